import { TIMESHEET_DAY_COUNT } from '@crewstamp/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useStartOfToday } from '../../../hooks/worker/time/clock';
import { useHasSynced } from '../../../hooks/worker/sync/syncStatus';
import { useTimesheet } from '../../../hooks/worker/time/timesheet';
import { CorrectionLinks } from './CorrectionLinks';
import { DayRow } from './DayRow';
import { MonthlyPdfDialog } from './MonthlyPdfDialog';

function Timesheet({ pdfButton }: { pdfButton: ReactElement }): ReactElement {
  const { t } = useTranslation(['timesheet', 'sync']);
  const { formatDuration } = useFormat();
  const days = useTimesheet();
  const startOfToday = useStartOfToday();
  const hasSynced = useHasSynced();
  const totalMinutes = days.reduce((sum, day) => sum + day.totalMinutes, 0);

  if (days.every((day) => day.entries.length + day.rejectedPunches.length === 0)) {
    return (
      <Screen>
        <EmptyState
          icon="calendar-clock-outline"
          title={t('empty')}
          message={t(hasSynced ? 'emptyHint' : 'sync:firstSyncWaiting')}
        />
        <CorrectionLinks />
        {pdfButton}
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
              actions={pdfButton}
            />
            <CorrectionLinks />
          </>
        }
        ListHeaderComponentStyle={styles.heading}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

export function TimesheetScreen(): ReactElement {
  const { t } = useTranslation('proof');
  const [isPdfDialogOpen, setIsPdfDialogOpen] = useState(false);
  return (
    <>
      <Timesheet
        pdfButton={
          <Button
            mode="tonal"
            icon="file-document-outline"
            label={t('monthly.open')}
            onPress={() => setIsPdfDialogOpen(true)}
          />
        }
      />
      {/* Outside the FlatList, which would capture its picker's taps on phones and scrolling on web. */}
      {isPdfDialogOpen && <MonthlyPdfDialog onDismiss={() => setIsPdfDialogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md, marginBottom: SPACING.sm },
  list: { gap: SPACING.sm, padding: SPACING.lg },
});
