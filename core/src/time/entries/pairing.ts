import { addToInstant, getElapsedMs } from '../../durations';
import { getCoveringRange, MAX_BREAK_MS, type TimeRange } from './entryTimes';
import { MAX_ENTRY_DURATION_MS } from './flags';
import type { CountedPunch, PunchGroup } from '../punches/merge';

/** The punches of one entry. */
export interface Pairing {
  /** The In, or the Out when its In is missing. */
  first: PunchGroup;
  /** Ins of a crew shift that were made while the entry was open. */
  laterIns: PunchGroup[];
  /** The first of these ends the entry. */
  outs: PunchGroup[];
  conditions: { Overlap?: boolean; SelfReported?: boolean; CrewConflict?: boolean };
}

export function getStatedAt({ kept }: PunchGroup): string {
  return kept.claimedAt ?? kept.at;
}

export function listGroups({ first, laterIns, outs }: Pairing): PunchGroup[] {
  return [...new Set([first, ...laterIns, ...outs])];
}

/** Covers the stated times of `pairing`, and 16 hours while it has no Out. */
export function getSpan({ first, outs }: Pairing): TimeRange {
  const startAt = getStatedAt(first);
  return getCoveringRange(
    startAt,
    outs.length > 0 ? outs.map(getStatedAt) : [addToInstant(startAt, MAX_ENTRY_DURATION_MS)],
  );
}

export function followsBreak(resume: CountedPunch, previous: CountedPunch | undefined): boolean {
  return (
    previous?.reason === 'Break' &&
    previous.siteId === resume.siteId &&
    getElapsedMs(previous.at, resume.at) <= MAX_BREAK_MS
  );
}

/** Pairs each In with the Outs that name it. `groups` must be in time order. */
export function pairGroups(groups: readonly PunchGroup[]): Pairing[] {
  const pairings: Pairing[] = [];
  const pairingsByInId = new Map<string | null, Pairing>();

  groups.forEach((group, index) => {
    if (group.kept.type !== 'In') return;
    const isUnexplainedResume =
      group.kept.reason === 'Resume' && !followsBreak(group.kept, groups[index - 1]?.kept);
    const pairing: Pairing = {
      first: group,
      laterIns: [],
      outs: [],
      conditions: { SelfReported: isUnexplainedResume },
    };
    pairings.push(pairing);
    for (const member of group.members) pairingsByInId.set(member.id, pairing);
  });

  for (const group of groups) {
    if (group.kept.type !== 'Out') continue;
    // Merged Outs from two phones can name different Ins. The Out that stays closes each of them.
    const closedPairings = new Set(
      group.members.flatMap((member) => pairingsByInId.get(member.inPunchId) ?? []),
    );
    for (const pairing of closedPairings) {
      pairing.outs.push(group);
      pairing.conditions.Overlap = pairing.outs.length > 1;
    }
    if (closedPairings.size === 0)
      pairings.push({ first: group, laterIns: [], outs: [group], conditions: {} });
  }
  return pairings;
}
