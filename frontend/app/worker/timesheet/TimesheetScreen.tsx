import { TIMESHEET_DAY_COUNT } from '@crewstamp/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useStartOfToday } from '../../../hooks/worker/time/clock';
import { useTimesheet } from '../../../hooks/worker/time/timesheet';
import { SyncedListEmptyState } from '../sync/SyncedListEmptyState';
import { DayRow } from './DayRow';
import { MonthlyPdfDialog } from './MonthlyPdfDialog';
import { TimesheetLinks } from './TimesheetLinks';

function Timesheet({ links }: { links: ReactElement }): ReactElement {
  const { t } = useTranslation('timesheet');
  const { formatDuration } = useFormat();
  const days = useTimesheet();
  const startOfToday = useStartOfToday();
  const totalMinutes = days.reduce((sum, day) => sum + day.totalMinutes, 0);

  if (days.every((day) => day.entries.length + day.rejectedPunches.length === 0)) {
    return (
      <Screen>
        <SyncedListEmptyState
          icon="calendar-clock-outline"
          title={t('empty')}
          message={t('emptyHint')}
        />
        {links}
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      <FlatList
        tabIndex={0}
        data={days}
        keyExtractor={(day) => day.startAt}
        renderItem={({ item }) => <DayRow day={item} isToday={item.startAt === startOfToday} />}
        ListHeaderComponent={
          <>
            <PageHeading
              title={formatDuration(totalMinutes)}
              subtitle={t('subtitle', { count: TIMESHEET_DAY_COUNT })}
            />
            {links}
          </>
        }
        ListHeaderComponentStyle={styles.heading}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

export function TimesheetScreen(): ReactElement {
  const [isPdfDialogOpen, setIsPdfDialogOpen] = useState(false);
  return (
    <>
      <Timesheet links={<TimesheetLinks onOpenPdf={() => setIsPdfDialogOpen(true)} />} />
      {/* Outside the FlatList, which would capture its picker's taps on phones and scrolling on web. */}
      {isPdfDialogOpen && <MonthlyPdfDialog onDismiss={() => setIsPdfDialogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md, marginBottom: SPACING.sm },
  list: { gap: SPACING.sm, padding: SPACING.lg },
});
