import { MINUTE_MS, toInstant } from '@crewstamp/core';
import { selectServerState } from '../../../services/store/selectors';
import { selectCorrectionRequests } from '../../../services/time/correctionRequests';
import { useRecords } from '../useFieldStore';

interface UnpaidGapView {
  minutes: number;
  /** True while a report on the gap waits for the office. */
  isReported: boolean;
  reportTimes: { startAt: string; endAt: string };
}

/** Returns the unpaid gap before the entry `entryId`, if there is one. */
export function useUnpaidGap(entryId: string): UnpaidGapView | null {
  const gap = useRecords(selectServerState)?.unpaidGaps?.find((item) => item.entryId === entryId);
  const requests = useRecords(selectCorrectionRequests);
  if (!gap) return null;

  // The form drops seconds, which would move the start into the previous entry.
  const startAt = toInstant(Math.ceil(Date.parse(gap.startAt) / MINUTE_MS) * MINUTE_MS);
  return {
    minutes: gap.minutes,
    isReported: requests.some(
      (request) =>
        request.status === 'Open' && request.startAt < gap.endAt && request.endAt > startAt,
    ),
    reportTimes: { startAt, endAt: gap.endAt },
  };
}
