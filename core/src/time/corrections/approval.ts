import type { DerivedEntry } from '../entries/schemas';
import { isReviewFlag } from '../entries/flags';

/** The fields that pay and invoices are calculated from. */
export const APPROVED_FIELDS = [
  'startAt',
  'endAt',
  'minutes',
  'siteId',
  'outSiteId',
  'workOrderId',
  'outReason',
] as const;

/** True when `current` pays the same as `approved`, and has no review flag that the approver did not see. */
export function keepsApproval(approved: DerivedEntry, current: DerivedEntry): boolean {
  const hasNewFlag = current.flags.some(
    (flag) => isReviewFlag(flag) && !approved.flags.includes(flag),
  );
  const hasNewConflict =
    current.flags.includes('CorrectionConflict') &&
    (current.inPunchId !== approved.inPunchId || current.outPunchId !== approved.outPunchId);
  return (
    current.correction !== 'Voided' &&
    !hasNewFlag &&
    !hasNewConflict &&
    APPROVED_FIELDS.every((field) => approved[field] === current[field])
  );
}
