import type { Timesheet, TimesheetDay, TimesheetEntry } from '@crewstamp/core/office';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { ListRow } from '../../../components/lists/ListRow';
import { Dialog } from '../../../components/modals/Dialog';
import { useApproveClean, useMarkTravel } from '../../../hooks/office/pay/timesheets';
import { useAction } from '../../../hooks/office/forms/useAction';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import { useFormat } from '../../../hooks/useFormat';
import { useEntryText } from '../timeEntries/useEntryText';
import { MarkerChip } from './markers';
import { MinuteFigures } from './MinuteFigures';

function GapRow({ entry: { id, gapBefore: gap } }: { entry: TimesheetEntry }): ReactElement | null {
  const { t } = useTranslation('timesheets');
  const { formatDuration } = useFormat();
  const marking = useAction(useMarkTravel(id).mutateAsync);
  if (!gap || gap.type === 'Off' || gap.minutes === 0) return null;

  const text = t(`gaps.${gap.type}`, { duration: formatDuration(gap.minutes) });
  const isUnpaid = gap.type === 'UnpaidGap';
  const tone = isUnpaid ? 'attention' : 'primary';
  if (!isUnpaid && gap.type !== 'MarkedTravel')
    return <MutedText variant="bodySmall">{text}</MutedText>;
  return (
    <>
      <Notice tone={tone} icon="van-utility" message={text}>
        <Button
          tone={tone}
          label={t(isUnpaid ? 'markTravel' : 'unmarkTravel')}
          isLoading={marking.isRunning}
          onPress={() => marking.runAction(isUnpaid)}
        />
      </Notice>
      <ErrorNotice message={marking.errorMessage} />
    </>
  );
}

interface DayDialogProps {
  timesheet: Timesheet;
  day: TimesheetDay;
  onOpenEntry: (id: string) => void;
  onDismiss: () => void;
}

export function DayDialog({
  timesheet,
  day,
  onOpenEntry,
  onDismiss,
}: DayDialogProps): ReactElement {
  const { t } = useTranslation(['timesheets', 'common']);
  const { capitalizeText, formatCalendarDate, formatDuration } = useFormat();
  const { formatTimeRange } = useEntryText();
  const isWide = useBreakpoint('wide');
  const approval = useAction(useApproveClean().mutateAsync);
  const { userId, displayName, timeZone } = timesheet;

  return (
    <Dialog
      isVisible
      title={capitalizeText(formatCalendarDate(day.date, 'long'))}
      onDismiss={onDismiss}

      actions={
        <>
          <ErrorNotice message={approval.errorMessage} />
          <Button mode="text" label={t('common:close')} onPress={onDismiss} />
          {day.entries.some(({ status }) => status === 'Closed') && (
            <Button
              tone="working"
              label={t('approve.day')}
              isLoading={approval.isRunning}
              onPress={() => approval.runAction({ userId, from: day.date, to: day.date })}
            />
          )}
        </>
      }
    >
      <MutedText variant="titleMedium">{displayName}</MutedText>
      <MinuteFigures minutes={day} />
      {day.warnings.map(({ type, entryId, minutes }) => (
        <Notice
          key={type + entryId}
          tone="attention"
          message={t(`warnings.${type}`, { duration: formatDuration(minutes) })}
        />
      ))}
      {day.entries.map((entry) => (
        <Fragment key={entry.id}>
          <GapRow entry={entry} />
          <ListRow
            icon={isWide ? 'pencil-outline' : undefined}
            label={formatTimeRange({ ...entry, timeZone, workDate: day.date })}
            right={<MarkerChip name={entry.status} />}
            description={entry.siteName ?? undefined}
            onPress={() => onOpenEntry(entry.id)}
          />
        </Fragment>
      ))}
    </Dialog>
  );
}
