import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { ResourceList } from '../../../components/office/list/ResourceList';
import { useClients } from '../../../hooks/office/company/clients';
import { useListState } from '../../../hooks/office/listState';
import { useOfficeSession } from '../../../hooks/office/session';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeScreenProps } from '../shell/section';
import { OpenImportButton } from '../imports/OpenImportButton';

export function ClientsScreen({ navigation }: OfficeScreenProps<'Clients'>): ReactElement {
  const { t } = useTranslation(['clients', 'office', 'statements']);
  const { formatMoney } = useFormat();
  const { currency } = useOfficeSession().company;
  const list = useListState();
  const query = useClients(list.queryParams);

  return (
    <Screen width="wide">
      <PageHeading
        title={t('heading')}
        subtitle={t('subtitle')}
        actions={
          <Button icon="plus" label={t('add')} onPress={() => navigation.navigate('NewClient')} />
        }
      />
      <ResourceList
        list={list}
        query={query}
        searchLabel={t('search')}
        nameColumn={{
          title: t('name'),
          flex: 3,
          defaultOrder: 'asc',
          getName: (client) => client.name,
        }}
        columns={[
          { title: t('office:externalRef.label'), renderCell: (client) => client.externalRef },
          {
            title: t('statements:hourlyRate'),
            isNumeric: true,
            renderCell: ({ hourlyRateMinor }) =>
              hourlyRateMinor === null ? null : formatMoney(hourlyRateMinor, currency),
          },
          { title: t('siteCount'), isNumeric: true, renderCell: (client) => client.siteCount },
        ]}
        onOpen={({ id }) => navigation.navigate('EditClient', { id })}
        emptyState={{
          icon: 'briefcase-outline',
          title: t('empty.title'),
          message: t('empty.message'),
          children: <OpenImportButton resource="clients" />,
        }}
      />
    </Screen>
  );
}
