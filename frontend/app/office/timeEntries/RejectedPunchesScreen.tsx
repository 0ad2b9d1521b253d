import type { OfficeRejectedPunch } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/layouts/DetailRow';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { DecisionCard } from '../../../components/office/DecisionCard';
import { PagedView } from '../../../components/office/list/PagedView';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { useListState } from '../../../hooks/office/listState';
import { useReinstatePunch, useRejectedPunches } from '../../../hooks/office/time/timeEntries';
import { useFormat } from '../../../hooks/useFormat';

function RejectedPunchCard({ punch }: { punch: OfficeRejectedPunch }): ReactElement {
  const { t } = useTranslation(['timeEntries', 'time']);
  const { formatDateTime, formatNumber } = useFormat();
  const showSnackbar = useSnackbar();
  const { mutateAsync } = useReinstatePunch();
  const { distanceM, radiusM } = punch;
  const summaryParts = [
    punch.type && t(`time:types.${punch.type}`),
    formatDateTime(punch.at ?? punch.serverAt, punch.timeZone),
    punch.siteName,
    punch.method && t(`time:methods.${punch.method}`),
    punch.leadName && t('time:byLead', { name: punch.leadName }),
  ];
  const reasonParts = [
    t(`time:rejectReasons.${punch.rejectReason}`),
    distanceM &&
      radiusM &&
      t('rejected.distance', {
        distance: formatNumber(distanceM),
        radius: formatNumber(radiusM),
      }),
  ];
  const canReinstate = punch.rejectReason !== 'Malformed' && punch.rejectReason !== 'IdConflict';

  async function reinstatePunch(): Promise<void> {
    await mutateAsync(punch.id);
    showSnackbar(t('rejected.reinstated'));
  }

  return (
    <DecisionCard
      icon={punch.type === 'Out' ? 'logout' : 'login'}
      title={punch.userName}
      subtitle={summaryParts.filter(Boolean).join(' · ')}
      approveLabel={t('rejected.reinstate')}
      onApprove={canReinstate ? reinstatePunch : undefined}
    >
      <Notice tone="attention" message={reasonParts.filter(Boolean).join(' ')} />
      {punch.dismissReason ? (
        <DetailRow label={t('rejected.dismissed')} value={punch.dismissReason} />
      ) : null}
    </DecisionCard>
  );
}

export function RejectedPunchesScreen(): ReactElement {
  const { t } = useTranslation('timeEntries');
  const list = useListState();
  const query = useRejectedPunches(list.queryParams);

  return (
    <Screen>
      <PageHeading title={t('rejected.heading')} subtitle={t('rejected.subtitle')} />
      <PagedView
        list={list}
        query={query}
        searchLabel={t('search')}
        emptyState={{ icon: 'check-all', tone: 'working', title: t('rejected.empty') }}
      >
        {(punches) => punches.map((punch) => <RejectedPunchCard key={punch.id} punch={punch} />)}
      </PagedView>
    </Screen>
  );
}
