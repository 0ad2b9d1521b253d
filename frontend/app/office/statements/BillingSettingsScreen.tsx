import { billingSettingsSchema, DATE_ORDERS, type BillingSettings } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { TextField } from '../../../components/forms/TextField';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { MutedText } from '../../../components/layouts/MutedText';
import { FormFrame } from '../../../components/office/form/FormFrame';
import { QueryView } from '../../../components/office/QueryView';
import { parseDecimal } from '../../../hooks/office/forms/formValues';
import {
  useBillingSettings,
  useSaveBillingSettings,
} from '../../../hooks/office/billing/statements';
import { useOfficeForm } from '../../../hooks/office/forms/useOfficeForm';
import type { OfficeScreenProps } from '../shell/section';

interface BillingSettingsFormProps {
  settings: BillingSettings;
  onSaved: () => void;
}

function BillingSettingsForm({ settings, onSaved }: BillingSettingsFormProps): ReactElement {
  const { t } = useTranslation('statements', { keyPrefix: 'settings' });
  const saveSettings = useSaveBillingSettings();
  const { getFieldProps, ...form } = useOfficeForm({
    schema: billingSettingsSchema,
    defaultValues: { ...settings, dueDays: String(settings.dueDays) },
    toInput: (values) => ({ ...values, dueDays: parseDecimal(values.dueDays) }),
    onSubmit: async (data) => {
      await saveSettings.mutateAsync(data);
      onSaved();
    },
    successMessage: t('saved'),
  });

  return (
    <FormFrame form={form}>
      <MutedText>{t('scope')}</MutedText>
      <Fieldset legend={t('payment')}>
        <TextField {...getFieldProps('dueDays')} label={t('dueDays')} inputMode="numeric" />
        <TextField
          {...getFieldProps('paymentNote')}
          label={t('paymentNote')}
          hint={t('paymentNoteHint')}
          multiline
        />
      </Fieldset>
      <Fieldset legend={t('xero')}>
        <FieldColumns>
          <TextField
            {...getFieldProps('accountCode')}
            label={t('accountCode')}
            hint={t('accountCodeHint')}
          />
          <TextField {...getFieldProps('taxType')} label={t('taxType')} hint={t('taxTypeHint')} />
        </FieldColumns>
        <ChoiceChips
          {...getFieldProps('dateOrder')}
          label={t('dateOrder')}
          options={DATE_ORDERS.map((value) => ({ value, label: t(`dateOrders.${value}`) }))}
        />
      </Fieldset>
    </FormFrame>
  );
}

export function BillingSettingsScreen({
  navigation,
}: OfficeScreenProps<'BillingSettings'>): ReactElement {
  return (
    <QueryView query={useBillingSettings()}>
      {(settings) => <BillingSettingsForm settings={settings} onSaved={navigation.goBack} />}
    </QueryView>
  );
}
