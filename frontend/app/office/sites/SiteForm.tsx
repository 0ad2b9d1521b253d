import { DEFAULT_SITE_RADIUS_M, newSiteSchema, type OfficeSite } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { TextField } from '../../../components/forms/TextField';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { Screen } from '../../../components/layouts/Screen';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ExternalRefField } from '../../../components/office/form/ExternalRefField';
import { FormFrame } from '../../../components/office/form/FormFrame';
import { RecordField } from '../../../components/office/form/RecordField';
import { QueryView } from '../../../components/office/QueryView';
import { CLIENT_OPTIONS, useClients } from '../../../hooks/office/company/clients';
import { parseDecimal, parseOptionalText } from '../../../hooks/office/forms/formValues';
import { useSaveSite, useSite } from '../../../hooks/office/company/sites';
import { useOfficeForm } from '../../../hooks/office/forms/useOfficeForm';
import type { OfficeScreenProps } from '../shell/section';
import { LocationFields } from './LocationFields';

interface SiteFormProps {
  site?: OfficeSite;
  defaultClientId?: string;
  onSaved: (site: OfficeSite) => void;
}

function SiteForm({ site, defaultClientId, onSaved }: SiteFormProps): ReactElement {
  const { t } = useTranslation('sites');
  const saveSite = useSaveSite();
  const { getFieldProps, ...form } = useOfficeForm({
    schema: newSiteSchema,
    defaultValues: {
      name: site?.name ?? '',
      clientId: site?.clientId ?? defaultClientId ?? null,
      address: site?.address ?? '',
      lat: String(site?.lat ?? ''),
      lng: String(site?.lng ?? ''),
      radiusM: String(site?.radiusM ?? DEFAULT_SITE_RADIUS_M),
      externalRef: site?.externalRef ?? '',
    },
    toInput: (values) => ({
      ...values,
      lat: parseDecimal(values.lat),
      lng: parseDecimal(values.lng),
      radiusM: parseDecimal(values.radiusM),
      externalRef: parseOptionalText(values.externalRef),
    }),
    onSubmit: async (data) => onSaved(await saveSite.mutateAsync({ id: site?.id, data })),
    successMessage: t('saved'),
  });

  return (
    <FormFrame form={form}>
      <Fieldset legend={t('site')}>
        <FieldColumns>
          <TextField
            {...getFieldProps('name')}
            label={t('fields.name')}
            hint={t('hints.name')}
            autoComplete="off"
            autoFocus={!site}
          />
          <RecordField
            {...getFieldProps('clientId')}
            label={t('fields.client')}
            source={CLIENT_OPTIONS}
          />
        </FieldColumns>
        <TextField {...getFieldProps('address')} label={t('fields.address')} autoComplete="off" />
        <ExternalRefField {...getFieldProps('externalRef')} />
      </Fieldset>
      <Fieldset legend={t('location')}>
        <LocationFields
          lat={getFieldProps('lat')}
          lng={getFieldProps('lng')}
          radiusM={getFieldProps('radiusM')}
        />
      </Fieldset>
    </FormFrame>
  );
}

export function NewSiteScreen({ navigation }: OfficeScreenProps<'NewSite'>): ReactElement {
  const { t } = useTranslation(['sites', 'clients']);
  return (
    <QueryView query={useClients({ limit: 1 })}>
      {({ items: [firstClient], nextCursor }) =>
        firstClient ? (
          <SiteForm
            defaultClientId={nextCursor ? undefined : firstClient.id}
            onSaved={({ id }) => navigation.replace('Site', { id })}
          />
        ) : (
          <Screen>
            <EmptyState
              icon="briefcase-outline"
              title={t('clients:empty.title')}
              message={t('noClients')}
            >
              <Button
                icon="plus"
                label={t('clients:add')}
                onPress={() => navigation.navigate('NewClient')}
              />
            </EmptyState>
          </Screen>
        )
      }
    </QueryView>
  );
}

export function EditSiteScreen({ navigation, route }: OfficeScreenProps<'EditSite'>): ReactElement {
  return (
    <QueryView query={useSite(route.params.id)}>
      {(site) => <SiteForm site={site} onSaved={() => navigation.goBack()} />}
    </QueryView>
  );
}
