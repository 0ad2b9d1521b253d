import { newDeviceSchema } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { MutedText } from '../../../components/layouts/MutedText';
import { FormFrame } from '../../../components/office/form/FormFrame';
import { useSaveDevice } from '../../../hooks/office/company/devices';
import { parseOptionalText } from '../../../hooks/office/forms/formValues';
import { useOfficeForm } from '../../../hooks/office/forms/useOfficeForm';
import type { OfficeScreenProps } from '../shell/section';
import { AppAddressCard } from './AppAddressCard';

export function NewDeviceScreen({ navigation }: OfficeScreenProps<'NewDevice'>): ReactElement {
  const { t } = useTranslation('devices');
  const saveDevice = useSaveDevice();
  const { getFieldProps, ...form } = useOfficeForm({
    schema: newDeviceSchema,
    defaultValues: { code: '', name: '' },
    toInput: (values) => ({ ...values, name: parseOptionalText(values.name) }),
    onSubmit: async (data) => {
      await saveDevice.mutateAsync({ data });
      navigation.goBack();
    },
    successMessage: t('register.done'),
    invalidMessages: { code: t('register.invalidCode') },
  });

  return (
    <FormFrame form={form} submitLabel={t('register.submit')}>
      <Fieldset legend={t('device')}>
        <MutedText>{t('register.message')}</MutedText>
        <FieldColumns>
          <TextField
            {...getFieldProps('code')}
            label={t('code')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
          />
          <TextField
            {...getFieldProps('name')}
            label={t('register.name')}
            hint={t('register.nameHint')}
            autoComplete="off"
          />
        </FieldColumns>
      </Fieldset>
      <AppAddressCard />
    </FormFrame>
  );
}
