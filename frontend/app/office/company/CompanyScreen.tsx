import { CURRENCY_CODES } from '@crewstamp/core';
import { companyChangeSchema } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components/forms/PickerField';
import { TextField } from '../../../components/forms/TextField';
import type { Option } from '../../../components/forms/types';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { FormFrame } from '../../../components/office/form/FormFrame';
import { TimeZoneField } from '../../../components/office/form/TimeZoneField';
import { useSaveCompany } from '../../../hooks/office/company/company';
import { parseDecimal } from '../../../hooks/office/forms/formValues';
import { useOfficeSession } from '../../../hooks/office/session';
import { useOfficeForm } from '../../../hooks/office/forms/useOfficeForm';
import { useFormat } from '../../../hooks/useFormat';

function listCurrencyOptions(locale: string): Option[] {
  const names = new Intl.DisplayNames(locale, { type: 'currency' });
  return CURRENCY_CODES.map((code) => ({ value: code, label: `${code} · ${names.of(code)}` }));
}

export function CompanyScreen(): ReactElement {
  const { t } = useTranslation('company');
  const { locale } = useFormat();
  const { name, timeZone, currency, retentionYears } = useOfficeSession().company;
  const saveCompany = useSaveCompany();
  const { getFieldProps, ...form } = useOfficeForm({
    schema: companyChangeSchema,
    defaultValues: { name, timeZone, currency, retentionYears: String(retentionYears) },
    toInput: (values) => ({ ...values, retentionYears: parseDecimal(values.retentionYears) }),
    onSubmit: async (change) => {
      await saveCompany.mutateAsync(change);
    },
    successMessage: t('saved'),
  });
  const retentionField = getFieldProps('retentionYears');
  const typedYears = Number(retentionField.value);

  return (
    <FormFrame form={form}>
      <PageHeading title={name} subtitle={t('subtitle')} />
      <Fieldset legend={t('details')}>
        <TextField
          {...getFieldProps('name')}
          label={t('name')}
          hint={t('nameHint')}
          autoCapitalize="words"
        />
        <FieldColumns>
          <TimeZoneField
            {...getFieldProps('timeZone')}
            label={t('timeZone')}
            hint={t('timeZoneHint')}
          />
          <PickerField
            {...getFieldProps('currency')}
            label={t('currency')}
            hint={t('currencyHint')}
            options={listCurrencyOptions(locale)}
          />
        </FieldColumns>
      </Fieldset>
      <Fieldset legend={t('retention.title')}>
        <MutedText>{t('retention.explanation')}</MutedText>
        <TextField
          {...retentionField}
          label={t('retention.years')}
          hint={t('retention.hint')}
          inputMode="numeric"
        />
        {typedYears >= 1 && typedYears < retentionYears && (
          <Notice tone="attention" message={t('retention.shortened')} />
        )}
      </Fieldset>
    </FormFrame>
  );
}
