import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { QueryView } from '../../../components/office/QueryView';
import { SPACING } from '../../../constants/theme';
import { useDescribeError } from '../../../hooks/office/api/useDescribeError';
import { useCompanyToday } from '../../../hooks/office/dates';
import { useListParams, type ListParams } from '../../../hooks/office/listState';
import { usePresenceSummary, useSetupProgress } from '../../../hooks/office/time/liveBoard';
import { useOfficeSession } from '../../../hooks/office/session';
import { useFormat } from '../../../hooks/useFormat';
import { DecisionsCard } from './DecisionsCard';
import { LiveMap } from './LiveMap';
import { PresenceList } from './PresenceList';
import { isSetupComplete, SetupChecklist } from './SetupChecklist';
import { StatusTiles } from './StatusTiles';
import { WeekHoursCard } from './WeekHoursCard';

/** The window width from which the drawer, the table and a sidebar fit side by side. */
const SIDEBAR_BREAKPOINT = 1260;

function LiveBoard(): ReactElement {
  const { t } = useTranslation('liveBoard');
  const { capitalizeText, formatCalendarDate, formatTime } = useFormat();
  const { company } = useOfficeSession();
  const describeError = useDescribeError();
  const today = useCompanyToday();
  const hasSidebar = useWindowDimensions().width >= SIDEBAR_BREAKPOINT;
  const summaryQuery = usePresenceSummary();
  const [, setParams] = useListParams();
  const listRef = useRef<View & HTMLElement>(null);
  const updateTime = formatTime(summaryQuery.dataUpdatedAt, company.timeZone);

  function filterList(change: ListParams): void {
    setParams(change);
    if (!hasSidebar) listRef.current?.scrollIntoView();
  }

  // One error replaces the board, whose four parts would each show their own.
  if (summaryQuery.isLoadingError) {
    return (
      <ErrorState message={describeError(summaryQuery.error)} onRetry={summaryQuery.refetch} />
    );
  }

  return (
    <Screen width="wide">
      <PageHeading
        title={capitalizeText(formatCalendarDate(today, 'long'))}
        subtitle={summaryQuery.data ? t('updated', { time: updateTime }) : t('refreshHint')}
        status={
          summaryQuery.isRefetchError && (
            <StatusChip tone="attention" icon="alert-outline" label={t('outdated')} />
          )
        }
      />
      <StatusTiles
        counts={summaryQuery.data?.counts}
        onSelect={(status) => filterList({ status })}
      />
      <View style={[styles.stack, hasSidebar && styles.columns]}>
        <View style={[styles.stack, hasSidebar && styles.sidebar]}>
          <DecisionsCard />
          {summaryQuery.data && (
            <LiveMap
              sites={summaryQuery.data.sites}
              onSelect={(siteId) => filterList({ siteId })}
            />
          )}
          {hasSidebar && <WeekHoursCard />}
        </View>
        <View ref={listRef} style={hasSidebar && styles.main}>
          <PresenceList />
        </View>
        {!hasSidebar && <WeekHoursCard />}
      </View>
    </Screen>
  );
}

export function LiveBoardScreen(): ReactElement {
  return (
    <QueryView query={useSetupProgress()}>
      {(progress) =>
        isSetupComplete(progress) ? <LiveBoard /> : <SetupChecklist progress={progress} />
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.lg },
  columns: { flexDirection: 'row-reverse', alignItems: 'flex-start' },
  main: { flex: 2 },
  sidebar: { flex: 1 },
});
