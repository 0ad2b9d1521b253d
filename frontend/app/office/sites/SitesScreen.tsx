import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { ActiveChip, ActiveFilter } from '../../../components/office/activeStatus';
import { RecordFilter } from '../../../components/office/list/filters';
import { ResourceList } from '../../../components/office/list/ResourceList';
import { CLIENT_OPTIONS } from '../../../hooks/office/company/clients';
import { useListState } from '../../../hooks/office/listState';
import { useSites } from '../../../hooks/office/company/sites';
import type { OfficeScreenProps } from '../shell/section';
import { OpenImportButton } from '../imports/OpenImportButton';
import { PrintPostersButton } from './PrintPostersButton';

export function SitesScreen({ navigation }: OfficeScreenProps<'Sites'>): ReactElement {
  const { t } = useTranslation(['sites', 'office', 'common']);
  const list = useListState();
  const query = useSites(list.queryParams);
  const { search, clientId, active } = list.queryParams;

  return (
    <Screen width="wide">
      <PageHeading
        title={t('heading')}
        subtitle={t('subtitle')}
        actions={
          <>
            <PrintPostersButton
              mode="tonal"
              label={search || clientId ? t('posters.matching') : t('posters.all')}
              params={{ search, clientId }}
              isDisabled={!query.data?.items.length || active === 'false'}
            />
            <Button icon="plus" label={t('add')} onPress={() => navigation.navigate('NewSite')} />
          </>
        }
      />
      <ResourceList
        list={list}
        query={query}
        searchLabel={t('search')}
        filters={
          <>
            <RecordFilter name="clientId" label={t('fields.client')} source={CLIENT_OPTIONS} />
            <ActiveFilter />
          </>
        }
        nameColumn={{
          title: t('fields.name'),
          flex: 3,
          defaultOrder: 'asc',
          getName: (site) => site.name,
          getDescription: (site) => site.address,
        }}
        columns={[
          { title: t('fields.client'), flex: 2, renderCell: (site) => site.clientName },
          {
            title: t('radius'),
            renderCell: (site) => t('common:units.meters', { value: site.radiusM }),
          },
          {
            title: t('office:status'),
            renderCell: (site) => <ActiveChip isActive={site.active} />,
          },
        ]}
        onOpen={({ id }) => navigation.navigate('Site', { id })}
        isSelectable={(site) => site.active}
        renderBulkActions={(sites) => (
          <PrintPostersButton
            label={t('posters.selected')}
            params={{ ids: sites.map(({ id }) => id).join(',') }}
          />
        )}
        emptyState={{
          icon: 'map-marker-outline',
          title: t('empty.title'),
          message: t('empty.message'),
          children: <OpenImportButton resource="sites" />,
        }}
      />
    </Screen>
  );
}
