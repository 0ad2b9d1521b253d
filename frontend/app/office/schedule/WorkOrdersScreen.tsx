import { WORK_ORDER_STATUSES } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { DateRangeFilter } from '../../../components/office/list/DateRangeFilter';
import { OptionFilter, RecordFilter } from '../../../components/office/list/filters';
import { ResourceList } from '../../../components/office/list/ResourceList';
import { useListState } from '../../../hooks/office/listState';
import { PERSON_OPTIONS } from '../../../hooks/office/company/people';
import { useWorkOrders } from '../../../hooks/office/workOrders/schedule';
import { SITE_OPTIONS } from '../../../hooks/office/company/sites';
import type { OfficeScreenProps } from '../shell/section';
import { OpenImportButton } from '../imports/OpenImportButton';
import { OrderStatusChip, useFormatTimeWindow } from './orderDisplay';

export function WorkOrdersScreen({ navigation }: OfficeScreenProps<'WorkOrders'>): ReactElement {
  const { t } = useTranslation(['schedule', 'office', 'workOrders']);
  const formatTimeWindow = useFormatTimeWindow();
  const list = useListState();
  const query = useWorkOrders(list.queryParams);
  const statusOptions = WORK_ORDER_STATUSES.map((value) => ({
    value,
    label: t(`workOrders:statuses.${value}`),
  }));

  return (
    <Screen width="wide">
      <PageHeading
        title={t('list.open')}
        subtitle={t('list.subtitle')}
        actions={
          <Button icon="plus" label={t('plan')} onPress={() => navigation.navigate('NewJob')} />
        }
      />
      <ResourceList
        list={list}
        query={query}
        searchLabel={t('list.search')}
        filters={
          <>
            <DateRangeFilter />
            <RecordFilter name="assigneeId" label={t('board.person')} source={PERSON_OPTIONS} />
            <RecordFilter name="siteId" label={t('form.site')} source={SITE_OPTIONS} />
            <OptionFilter name="status" label={t('office:status')} options={statusOptions} />
          </>
        }
        nameColumn={{
          title: t('list.job'),
          flex: 2,
          getName: (order) => order.title,
          getDescription: (order) => `${order.siteName} · ${order.clientName}`,
        }}
        columns={[
          {
            title: t('list.time'),
            flex: 2,
            isFullWidth: true,
            defaultOrder: 'asc',
            renderCell: formatTimeWindow,
          },
          { title: t('board.person'), flex: 1.2, renderCell: (order) => order.assigneeName },
          {
            title: t('office:status'),
            flex: 1.2,
            renderCell: ({ status }) => <OrderStatusChip status={status} />,
          },
        ]}
        onOpen={({ id }) => navigation.navigate('WorkOrder', { id })}
        emptyState={{
          icon: 'clipboard-text-outline',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
          children: <OpenImportButton resource="work-orders" />,
        }}
      />
    </Screen>
  );
}
