import type { TimeEntry, UnpaidGap } from '@crewstamp/core';
import { findGaps, type Company, type Person } from '@crewstamp/core/office';
import type { Database } from '../../data/database';
import { deleteTravelMarks, insertTravelMark, listTravelMarks } from '../../data/pay/travelMarks';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller } from '../callers';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { getTimeEntry } from '../time/entries';
import { getDayCalendar, isClosedEntry } from './pricing';
import { listTimesheets } from './timesheets';

/** Finds the gaps between two sites that are too long to be paid. `entries` must be oldest first. */
export function listUnpaidGaps(
  database: Database,
  { payRules, timeZone }: Company,
  person: Person,
  entries: readonly TimeEntry[],
): UnpaidGap[] {
  if (!payRules) return [];
  return findGaps({
    entries: entries.filter(isClosedEntry).filter(({ status }) => status !== 'Voided'),
    travelMarks: listTravelMarks(database, person.id),
    rules: payRules,
    workdays: getDayCalendar(person.timeZone ?? timeZone, payRules.workdayStartsAt),
  }).flatMap(({ entry, gap }) => (gap?.type === 'UnpaidGap' ? { ...gap, entryId: entry.id } : []));
}

/** Decides whether the long gap before the entry `entryId` is paid. Repeating it changes nothing. */
export async function markTravel(
  context: ServerContext,
  caller: OfficeCaller,
  entryId: string,
  isTravel: boolean,
): Promise<void> {
  const { userId, userName, workDate } = getTimeEntry(context, caller, entryId);
  const { items } = await listTimesheets(context, caller, {
    userId,
    from: workDate,
    to: workDate,
    limit: 1,
  });
  const gap = items[0]?.days[0]?.entries.find(({ id }) => id === entryId)?.gapBefore;
  if (gap?.type !== 'UnpaidGap' && gap?.type !== 'MarkedTravel') {
    throw new ApiError('InvalidTransition', {
      message: 'The time entry follows no gap between two sites that exceeds maxPaidTravelMinutes.',
    });
  }

  await context.database.commit(() => {
    const range = { from: gap.startAt, to: gap.endAt };
    deleteTravelMarks(context.database, userId, range);
    if (isTravel) insertTravelMark(context.database, userId, range);
    recordAuditEvent(context, caller, {
      subject: { type: 'TimeEntry', id: entryId, name: userName },
      before: { travelMinutes: gap.type === 'MarkedTravel' ? gap.minutes : 0 },
      after: { travelMinutes: isTravel ? gap.minutes : 0 },
    });
  });
}
