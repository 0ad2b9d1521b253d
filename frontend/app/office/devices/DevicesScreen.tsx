import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { OptionFilter } from '../../../components/office/list/filters';
import { ResourceList } from '../../../components/office/list/ResourceList';
import { useDevices } from '../../../hooks/office/company/devices';
import { useListState } from '../../../hooks/office/listState';
import { useOfficeSession } from '../../../hooks/office/session';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeScreenProps } from '../shell/section';
import { ApproveDevicesButton, DeviceActions } from './deviceActions';
import { PendingDevices } from './PendingDevices';

const STATUSES = ['Pending', 'Registered', 'Revoked'] as const;
const STATUS_TONES = { Pending: 'attention', Registered: 'working', Revoked: 'neutral' } as const;

export function DevicesScreen({ navigation }: OfficeScreenProps<'Devices'>): ReactElement {
  const { t } = useTranslation(['devices', 'office']);
  const { formatDate, formatTimeAgo } = useFormat();
  const { company } = useOfficeSession();
  const list = useListState();
  const query = useDevices(list.queryParams);

  return (
    <Screen width="wide">
      <PageHeading
        title={t('heading')}
        subtitle={t('subtitle')}
        actions={
          <>
            <Button
              mode="tonal"
              icon="qrcode"
              label={t('join.title')}
              onPress={() => navigation.navigate('JoinCode')}
            />
            <Button
              icon="plus"
              label={t('register.title')}
              onPress={() => navigation.navigate('NewDevice')}
            />
          </>
        }
      />
      <PendingDevices />
      <ResourceList
        list={list}
        query={query}
        searchLabel={t('search')}
        filters={
          <OptionFilter
            name="status"
            label={t('office:status')}
            options={STATUSES.map((status) => ({ value: status, label: t(`statuses.${status}`) }))}
          />
        }
        nameColumn={{
          title: t('device'),
          flex: 1.5,
          getName: ({ name, code }) => name ?? code,
          getDescription: ({ name, code }) => (name ? code : null),
        }}
        columns={[
          { title: t('lastUser'), flex: 1.2, renderCell: (device) => device.lastUserName },
          {
            title: t('lastSync'),
            renderCell: ({ lastSyncAt }) =>
              lastSyncAt ? formatTimeAgo(lastSyncAt, query.dataUpdatedAt) : t('neverSynced'),
          },
          {
            title: t('added'),
            defaultOrder: 'desc',
            renderCell: ({ createdAt }) => formatDate(createdAt, 'medium', company.timeZone),
          },
          {
            title: t('office:status'),
            renderCell: ({ status }) => (
              <StatusChip tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
            ),
          },
        ]}
        renderActions={(device) => <DeviceActions key={device.status} device={device} />}
        isSelectable={({ status }) => status === 'Pending'}
        renderBulkActions={(devices, clearSelection) => (
          <ApproveDevicesButton devices={devices} onApproved={clearSelection} />
        )}
        emptyState={{ icon: 'cellphone', title: t('empty.title'), message: t('empty.message') }}
      />
    </Screen>
  );
}
