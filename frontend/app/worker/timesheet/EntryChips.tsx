import { isEntrySubmitted, isReviewFlag } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/layouts/StatusChip';
import type { TimesheetEntry } from '../../../services/time/timesheet';
import { SyncStateChip } from '../sync/SyncStateChip';

export function needsReview({ status, flags }: TimesheetEntry): boolean {
  return !isEntrySubmitted(status) && flags.some(isReviewFlag);
}

/** The sync state, and the office's approval or the flags that it has yet to review. */
export function EntryChips({ entry }: { entry: TimesheetEntry }): ReactElement {
  const { t } = useTranslation('time');
  return (
    <>
      <SyncStateChip syncState={entry.syncState} />
      {isEntrySubmitted(entry.status) ? (
        <StatusChip tone="working" icon="check" label={t(`statuses.${entry.status}`)} />
      ) : (
        entry.flags
          .filter(isReviewFlag)
          .map((flag) => (
            <StatusChip
              key={flag}
              tone="error"
              icon="flag-outline"
              label={t(`flags.${flag}.label`)}
            />
          ))
      )}
    </>
  );
}
