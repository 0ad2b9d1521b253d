import { newClientSchema, type OfficeClient } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { ExternalRefField } from '../../../components/office/form/ExternalRefField';
import { FormFrame } from '../../../components/office/form/FormFrame';
import { HourlyRateField } from '../../../components/office/form/HourlyRateField';
import { QueryView } from '../../../components/office/QueryView';
import { useClient, useSaveClient } from '../../../hooks/office/company/clients';
import {
  formatOptionalAmount,
  parseOptionalAmount,
  parseOptionalText,
} from '../../../hooks/office/forms/formValues';
import { useOfficeSession } from '../../../hooks/office/session';
import { useOfficeForm } from '../../../hooks/office/forms/useOfficeForm';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeScreenProps } from '../shell/section';

interface ClientFormProps {
  client?: OfficeClient;
  onSaved: () => void;
}

function ClientForm({ client, onSaved }: ClientFormProps): ReactElement {
  const { t } = useTranslation(['clients', 'office']);
  const { currency } = useOfficeSession().company;
  const { locale } = useFormat();
  const saveClient = useSaveClient();
  const { getFieldProps, ...form } = useOfficeForm({
    schema: newClientSchema,
    defaultValues: {
      name: client?.name ?? '',
      externalRef: client?.externalRef ?? '',
      hourlyRateMinor: formatOptionalAmount(client?.hourlyRateMinor ?? null, currency, locale),
    },
    toInput: (values) => ({
      ...values,
      externalRef: parseOptionalText(values.externalRef),
      hourlyRateMinor: parseOptionalAmount(values.hourlyRateMinor, currency),
    }),
    onSubmit: async (data) => {
      await saveClient.mutateAsync({ id: client?.id, data });
      onSaved();
    },
    successMessage: t('saved'),
    invalidMessages: { hourlyRateMinor: t('office:invalidAmount') },
  });

  return (
    <FormFrame form={form}>
      <Fieldset legend={t('client')}>
        <TextField
          {...getFieldProps('name')}
          label={t('name')}
          autoCapitalize="words"
          autoComplete="off"
          autoFocus={!client}
        />
        <FieldColumns>
          <HourlyRateField {...getFieldProps('hourlyRateMinor')} owner="client" />
          <ExternalRefField {...getFieldProps('externalRef')} />
        </FieldColumns>
      </Fieldset>
    </FormFrame>
  );
}

export function NewClientScreen({ navigation }: OfficeScreenProps<'NewClient'>): ReactElement {
  return <ClientForm onSaved={navigation.goBack} />;
}

export function EditClientScreen({
  navigation,
  route,
}: OfficeScreenProps<'EditClient'>): ReactElement {
  return (
    <QueryView query={useClient(route.params.id)}>
      {(client) => <ClientForm client={client} onSaved={navigation.goBack} />}
    </QueryView>
  );
}
