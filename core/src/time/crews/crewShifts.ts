import { addToInstant, getElapsedMs, HOUR_MS, MINUTE_MS } from '../../durations';
import { compareStrings } from '../../text';
import { MAX_BREAK_MS } from '../entries/entryTimes';
import { MAX_ENTRY_DURATION_MS } from '../entries/flags';
import type { PunchGroup } from '../punches/merge';
import { followsBreak, getSpan, getStatedAt, listGroups, type Pairing } from '../entries/pairing';

/** Two punches at most this far apart state the same arrival or departure. */
const SAME_EVENT_WINDOW_MS = 15 * MINUTE_MS;
/** An older entry without an Out may have a missing clock-out, so a new In does not join it. */
const MAX_JOIN_AGE_MS = 6 * HOUR_MS;
/** A longer entry needs review unless the person, knowing that it was open, closed it. */
const MAX_UNCONFIRMED_DURATION_MS = 12 * HOUR_MS;

function getGapMs(earlier: PunchGroup, later: PunchGroup): number {
  return getElapsedMs(getStatedAt(earlier), getStatedAt(later));
}

function hasLeadPunch({ members }: PunchGroup): boolean {
  return members.some(({ leadName }) => leadName);
}

function hasOwnPunch({ members }: PunchGroup): boolean {
  return members.some(({ leadName }) => !leadName);
}

/** True when `out` names one of the Ins of `pairing`. */
function referencesPairing(out: PunchGroup, { first, laterIns }: Pairing): boolean {
  return [first, ...laterIns].some(({ members }) =>
    members.some(({ id }) => out.members.some(({ inPunchId }) => inPunchId === id)),
  );
}

/** Groups pairings whose spans are at most a break apart. */
function splitIntoShifts(pairings: readonly Pairing[]): Pairing[][] {
  const spans = pairings
    .map((pairing) => ({ pairing, ...getSpan(pairing) }))
    .sort((left, right) => compareStrings(left.from, right.from));
  const shifts: Pairing[][] = [];
  let latestJoinAt = '';
  for (const { pairing, from, to } of spans) {
    if (from > latestJoinAt) shifts.push([]);
    shifts.at(-1)?.push(pairing);
    const joinAt = addToInstant(to, MAX_BREAK_MS);
    if (joinAt > latestJoinAt) latestJoinAt = joinAt;
  }
  return shifts;
}

function joinsPairing(inGroup: PunchGroup, pairing: Pairing, outs: readonly PunchGroup[]): boolean {
  if (pairing.outs.length > 0) return false;
  const isClosedLater = outs.some(
    (out) =>
      referencesPairing(out, pairing) && getGapMs(pairing.first, out) <= MAX_ENTRY_DURATION_MS,
  );
  return isClosedLater || getGapMs(pairing.first, inGroup) <= MAX_JOIN_AGE_MS;
}

/** An Out belongs to the open entries that it names, or else to the latest entry. */
function findPairingsOfOut(out: PunchGroup, pairings: readonly Pairing[]): Pairing[] {
  const referencedPairings = pairings.filter((pairing) => referencesPairing(out, pairing));
  const openPairings = referencedPairings.filter(({ outs }) => outs.length === 0);
  if (openPairings.length > 0) return openPairings;
  const latest = pairings.at(-1);
  return latest?.first.kept.type === 'In' && getGapMs(latest.first, out) <= MAX_ENTRY_DURATION_MS
    ? [latest]
    : referencedPairings;
}

/** The person's first own Out takes precedence over the lead's. */
function addOut({ outs }: Pairing, out: PunchGroup): void {
  if (hasOwnPunch(out) && !outs.some(hasOwnPunch)) outs.unshift(out);
  else outs.push(out);
}

function hasStartConflict({ first, laterIns }: Pairing, previous: Pairing | undefined): boolean {
  if (laterIns.length > 0) {
    return laterIns.some(
      (group) =>
        getGapMs(first, group) > SAME_EVENT_WINDOW_MS || group.kept.siteId !== first.kept.siteId,
    );
  }
  const isAfterBreak =
    previous?.first.kept.type === 'In' &&
    previous.outs.length > 0 &&
    previous.outs.every(({ kept }) => followsBreak(first.kept, kept));
  return first.members.every(({ reason }) => reason === 'Resume') && !isAfterBreak;
}

function hasEndConflict(pairing: Pairing, shiftOuts: readonly PunchGroup[]): boolean {
  const [end, ...otherOuts] = pairing.outs;
  if (!end) return false;
  const isOtherTime = (out: PunchGroup): boolean =>
    Math.abs(getGapMs(end, out)) > SAME_EVENT_WINDOW_MS;
  // One side's break inside the other side's In and Out is no contradiction, but a clock-out is.
  const isTruncated =
    end.kept.reason !== 'Break' &&
    shiftOuts.some((out) => referencesPairing(out, pairing) && isOtherTime(out));
  const isConfirmed = end.members.some(({ leadName, inPunchId }) => !leadName && inPunchId);
  const isTooLong = !isConfirmed && getGapMs(pairing.first, end) > MAX_UNCONFIRMED_DURATION_MS;
  return otherOuts.some(isOtherTime) || isTruncated || isTooLong;
}

/** `groups` must be in the order of their stated times. */
function pairByTime(groups: readonly PunchGroup[]): Pairing[] {
  const outs = groups.filter(({ kept }) => kept.type === 'Out');
  const pairings: Pairing[] = [];
  for (const group of groups) {
    if (group.kept.type === 'In') {
      const latest = pairings.at(-1);
      if (latest && joinsPairing(group, latest, outs)) latest.laterIns.push(group);
      else pairings.push({ first: group, laterIns: [], outs: [], conditions: {} });
    } else {
      const closedPairings = findPairingsOfOut(group, pairings);
      for (const pairing of closedPairings) addOut(pairing, group);
      if (closedPairings.length === 0)
        pairings.push({ first: group, laterIns: [], outs: [group], conditions: {} });
    }
  }
  return pairings.map((pairing, index) => ({
    ...pairing,
    conditions: {
      CrewConflict: hasStartConflict(pairing, pairings[index - 1]) || hasEndConflict(pairing, outs),
    },
  }));
}

function endsBeforeStart({ first, outs }: Pairing): boolean {
  return outs.some((out) => getGapMs(first, out) < 0);
}

/**
 * Pairs each shift that has a lead's punch by time instead of by `inPunchId`, because an offline
 * lead and member do not know each other's punches. `linkedPairings` are those of `groups`.
 */
export function reconcileCrewShifts(
  groups: readonly PunchGroup[],
  linkedPairings: readonly Pairing[],
): readonly Pairing[] {
  if (!groups.some(hasLeadPunch)) return linkedPairings;
  const timeline = [...groups].sort((left, right) =>
    compareStrings(getStatedAt(left), getStatedAt(right)),
  );
  // Times from a wrong clock cannot be paired by time.
  const wrongClockPairings = linkedPairings.filter(endsBeforeStart);
  const shifts = splitIntoShifts(linkedPairings.filter((pairing) => !endsBeforeStart(pairing)));
  return shifts
    .flatMap((shift) => {
      const shiftGroups = shift.flatMap(listGroups);
      return shiftGroups.some(hasLeadPunch)
        ? pairByTime(timeline.filter((group) => shiftGroups.includes(group)))
        : shift;
    })
    .concat(wrongClockPairings);
}
