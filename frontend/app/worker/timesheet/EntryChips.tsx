import { isEntrySubmitted, isReviewFlag } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { CorrectionChip } from '../../../components/time/CorrectionChip';
import type { TimesheetEntry } from '../../../services/time/timesheet';
import { SyncStateChip } from '../sync/SyncStateChip';

/** The sync state, and the office's approval or the flags that it has yet to review. */
export function EntryChips({ entry }: { entry: TimesheetEntry }): ReactElement {
  const { t } = useTranslation('time');
  if (entry.status === 'Voided') return <StatusChip icon="cancel" label={t('statuses.Voided')} />;
  const isSubmitted = isEntrySubmitted(entry.status);
  const isSyncImplied = isSubmitted && entry.syncState === 'Synced';
  return (
    <>
      {!isSyncImplied && <SyncStateChip syncState={entry.syncState} />}
      <CorrectionChip correction={entry.correction} />
      {isSubmitted ? (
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
