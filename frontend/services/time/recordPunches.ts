import {
  decidePunch,
  isBreakPunch,
  isTokenPunch,
  punchSchema,
  type DerivedEntry,
  type Punch,
  type PunchInput,
} from '@crewstamp/core';
import { createId, createQueued, getActiveRecords, getNow } from '../fieldContext';
import type { FieldServices } from '../fieldServices';
import { findActiveLead } from './crewStates';
import { selectEntries } from './entries';

export type PunchDraft = Omit<PunchInput, 'id' | 'at'>;
export type ConfirmedPunch = Pick<
  Punch,
  'id' | 'type' | 'at' | 'siteId' | 'workOrderId' | 'reason' | 'claimedAt'
>;

export interface CrewConfirmation {
  names: string[];
  punches: Punch[];
}

export type PunchOutcome =
  /** After a double tap, `punch` is the earlier one. After a switch, it is the In. */
  | { result: 'Recorded'; punch: ConfirmedPunch; crew?: CrewConfirmation }
  /** None of the ticked members can take the punch any more. */
  | { result: 'CrewChanged' }
  | { result: 'AlreadyClockedIn'; entry: DerivedEntry }
  | { result: 'AlreadyClockedOut' }
  | { result: 'OutsideGeofence'; distanceM: number };

function needsLatePosition(punch: Punch): boolean {
  return isTokenPunch(punch) || isBreakPunch(punch);
}

/** True for a clock-out at a site while a lead may have clocked the user in. */
function mayEndLeadEntry(services: FieldServices, { reason, at }: Punch): boolean {
  return (
    reason === null && findActiveLead(getActiveRecords(services), Date.parse(at)) !== undefined
  );
}

async function writePunches(
  services: FieldServices,
  userId: string,
  punches: Punch[],
): Promise<void> {
  // One after the other, so that a crash cannot keep the In of a switch without its Out.
  for (const punch of punches) {
    await services.recordStore.write(userId, 'punches', () => ({
      [punch.id]: { ...createQueued(services, punch.id), punch },
    }));
  }
}

/** Gives each draft an id, and all of them the current instant. */
export function buildPunches(services: FieldServices, drafts: readonly PunchDraft[]): Punch[] {
  const stamp = { at: getNow(services), clockJumpedBack: services.clockMonitor.hasJumpedBack() };
  return drafts.map((draft) => punchSchema.parse({ ...draft, ...stamp, id: createId(services) }));
}

/** Queues `punches` and requests a sync. Rejects when the storage is full. */
export async function storePunches(services: FieldServices, punches: Punch[]): Promise<void> {
  const { userId } = getActiveRecords(services);
  const writeRecords = (): Promise<void> => writePunches(services, userId, punches);
  try {
    if (punches.some(needsLatePosition))
      await services.punchLocator.storeAndLocate(
        userId,
        punches.map(({ id }) => id),
        writeRecords,
      );
    else await writeRecords();
    services.clockMonitor.resetJump();
    // A sync observes the clock too, but a Retry-After or a running upload can delay it.
    void services.store.waitUntilResumed().then(services.clockMonitor.observeClock);
  } finally {
    void services.sync.requestRun();
  }
}

/**
 * Stores the user's own `drafts` at one instant, unless the merge or alternation rule prevents the
 * first. Rejects when the storage is full. Must be called under `withPunchLock`.
 */
export async function recordPunches(
  services: FieldServices,
  ...drafts: PunchDraft[]
): Promise<PunchOutcome> {
  const punches = buildPunches(services, drafts);
  const [punch, followingPunch] = punches;
  if (!punch) throw new Error('drafts is empty');

  const decision = decidePunch(selectEntries(getActiveRecords(services)), punch);
  if (decision.action === 'Merge') return { result: 'Recorded', punch: decision.into };
  if (decision.action === 'RefuseAlreadyIn')
    return { result: 'AlreadyClockedIn', entry: decision.entry };
  if (decision.action === 'RefuseAlreadyOut' && !mayEndLeadEntry(services, punch))
    return { result: 'AlreadyClockedOut' };

  await storePunches(services, punches);
  return { result: 'Recorded', punch: followingPunch ?? punch };
}
