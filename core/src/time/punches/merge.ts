import { getElapsedMs, SECOND_MS } from '../../durations';
import { compareStrings } from '../../text';
import type { EntryFlag } from '../entries/schemas';
import type { Punch } from './schemas';

export const MERGE_WINDOW_MS = 60 * SECOND_MS;

/** An accepted punch, reduced to what entries are derived from. */
export type CountedPunch = Pick<
  Punch,
  | 'id'
  | 'type'
  | 'method'
  | 'at'
  | 'siteId'
  | 'workOrderId'
  | 'inPunchId'
  | 'reason'
  | 'claimedAt'
  | 'note'
> & {
  flags: readonly EntryFlag[];
  /** A note that the worker added later to this punch's entry. Empty when it was removed. */
  editedNote?: string | null;
  /** Set when the crew's lead made the punch for this person. */
  leadName?: string | null;
};

export type MergeKey = Pick<Punch, 'type' | 'siteId' | 'at'>;

export interface PunchGroup {
  /** The earliest punch, which the others were merged into. */
  kept: CountedPunch;
  /** All punches of the group in time order, `kept` included. */
  members: CountedPunch[];
}

/** The double-tap rule. `previous` must be the person's directly preceding punch. */
export function isDuplicatePunch(previous: MergeKey, punch: MergeKey): boolean {
  if (previous.type !== punch.type || previous.siteId !== punch.siteId) return false;
  const gapMs = getElapsedMs(previous.at, punch.at);
  return gapMs >= 0 && gapMs <= MERGE_WINDOW_MS;
}

/** Removes repeated ids and sorts into an order that does not depend on arrival. */
export function sortPunches(punches: readonly CountedPunch[]): CountedPunch[] {
  const punchesById = new Map(punches.map((punch) => [punch.id, punch]));
  const uniquePunches = [...punchesById.values()];
  const zeroLengthEntryIds = new Set(
    uniquePunches
      .filter(
        ({ type, at, inPunchId }) => type === 'Out' && punchesById.get(inPunchId ?? '')?.at === at,
      )
      .map(({ inPunchId }) => inPunchId),
  );

  // At one instant: Outs of earlier entries (a site switch), then each zero-length entry, then Ins.
  function getTieBreaker({ id, type, at, inPunchId }: CountedPunch): string {
    if (type === 'In') return zeroLengthEntryIds.has(id) ? `1 ${id}` : `2 ${id}`;
    return punchesById.get(inPunchId ?? '')?.at === at ? `1 ${inPunchId} ${id}` : `0 ${id}`;
  }

  return uniquePunches.sort(
    (left, right) =>
      compareStrings(left.at, right.at) ||
      compareStrings(getTieBreaker(left), getTieBreaker(right)),
  );
}

/** Groups one person's punches by the double-tap rule, in time order. */
export function mergePunches(punches: readonly CountedPunch[]): PunchGroup[] {
  const groups: PunchGroup[] = [];
  for (const punch of sortPunches(punches)) {
    const group = groups.at(-1);
    const previous = group?.members.at(-1);
    if (group && previous && isDuplicatePunch(previous, punch)) group.members.push(punch);
    else groups.push({ kept: punch, members: [punch] });
  }
  return groups;
}
