import { PRESENCE_STATUSES, type Presence } from '@crewstamp/core/office';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { MutedText } from '../../../components/layouts/MutedText';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { formatTimeZone } from '../../../components/office/form/TimeZoneField';
import { OptionFilter, RecordFilter } from '../../../components/office/list/filters';
import { ResourceList } from '../../../components/office/list/ResourceList';
import { useListState } from '../../../hooks/office/listState';
import { useOfficeSession } from '../../../hooks/office/session';
import { usePresenceList } from '../../../hooks/office/time/liveBoard';
import { SITE_OPTIONS } from '../../../hooks/office/company/sites';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeNavigation } from '../shell/section';
import { STATUS_APPEARANCES } from './statusAppearances';

function WarningText({ text }: { text: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text variant="labelMedium" style={{ color: colors.attention }}>
      {text}
    </Text>
  );
}

function SiteCell({ presence, since }: { presence: Presence; since: string }): ReactElement {
  const { t } = useTranslation('liveBoard');
  const { formatTime, formatDateTime } = useFormat();
  const { company } = useOfficeSession();
  const { status, siteName, timeZone, lateOrderTitle, isClockOutMissing } = presence;
  const time = isClockOutMissing ? formatDateTime(since, timeZone) : formatTime(since, timeZone);

  return (
    <>
      <Text variant="bodyMedium">{siteName}</Text>
      <MutedText variant="bodySmall">
        {status === 'Late' ? t('expectedAt', { time }) : t('since', { time })}
        {timeZone !== company.timeZone && ` (${formatTimeZone(timeZone)})`}
      </MutedText>
      {isClockOutMissing && <WarningText text={t('missingClockOut')} />}
      {lateOrderTitle !== null && <WarningText text={t('lateFor', { title: lateOrderTitle })} />}
    </>
  );
}

function SyncCell({ presence, nowMs }: { presence: Presence; nowMs: number }): ReactElement {
  const { t } = useTranslation('liveBoard');
  const { formatTimeAgo } = useFormat();
  const { status, lastSyncAt, isSyncStale } = presence;
  if (lastSyncAt === null) return <MutedText>{t('noPhone')}</MutedText>;

  return (
    <>
      <Text variant="bodyMedium">{formatTimeAgo(lastSyncAt, nowMs)}</Text>
      {isSyncStale && status !== 'Off' && <WarningText text={t('mayBeOffline')} />}
    </>
  );
}

export function PresenceList(): ReactElement {
  const { t } = useTranslation(['liveBoard', 'office']);
  const navigation = useNavigation<OfficeNavigation>();
  const list = useListState();
  const query = usePresenceList(list.queryParams);

  return (
    <ResourceList
      list={list}
      query={query}
      searchLabel={t('search')}
      filters={
        <>
          <OptionFilter
            name="status"
            label={t('office:status')}
            options={PRESENCE_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
          />
          <RecordFilter name="siteId" label={t('site')} source={SITE_OPTIONS} />
        </>
      }
      nameColumn={{
        title: t('person'),
        flex: 1.4,
        defaultOrder: 'asc',
        getName: ({ displayName }) => displayName,
        getDescription: ({ phone }) => phone,
      }}
      columns={[
        {
          title: t('office:status'),
          renderCell: ({ status }) => (
            <StatusChip {...STATUS_APPEARANCES[status]} label={t(`statuses.${status}`)} />
          ),
        },
        {
          title: t('site'),
          flex: 1.7,
          renderCell: (presence) =>
            presence.since && <SiteCell presence={presence} since={presence.since} />,
        },
        {
          title: t('lastSync'),
          renderCell: (presence) => <SyncCell presence={presence} nowMs={query.dataUpdatedAt} />,
        },
      ]}
      onOpen={({ id }) => navigation.navigate('Person', { id })}
      emptyState={{
        icon: 'account-group-outline',
        title: t('empty.title'),
        message: t('empty.message'),
      }}
    />
  );
}
