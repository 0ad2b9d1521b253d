import {
  decidePunch,
  isTokenPunch,
  punchSchema,
  type DerivedEntry,
  type Punch,
  type PunchInput,
} from '@crewstamp/core';
import { createId, createQueued, getActiveRecords, getNow } from '../fieldContext';
import type { FieldServices } from '../fieldServices';
import { selectEntries } from './entries';

export type PunchDraft = Omit<PunchInput, 'id' | 'at'>;
export type ConfirmedPunch = Pick<
  Punch,
  'id' | 'type' | 'at' | 'siteId' | 'workOrderId' | 'reason' | 'claimedAt'
>;

export type PunchOutcome =
  /** After a double tap, `punch` is the earlier one. After a switch, it is the In. */
  | { result: 'Recorded'; punch: ConfirmedPunch }
  | { result: 'AlreadyClockedIn'; entry: DerivedEntry }
  | { result: 'AlreadyClockedOut' }
  | { result: 'OutsideGeofence'; distanceM: number };

function needsLatePosition(punch: Punch): boolean {
  return isTokenPunch(punch) || punch.reason === 'Break' || punch.reason === 'Resume';
}

async function storePunches(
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

/**
 * Stores `draft`, and `followingDraft` at the same instant, unless the merge or alternation rule
 * prevents it. Rejects when the storage is full. Must be called under `withPunchLock`.
 */
export async function recordPunches(
  services: FieldServices,
  draft: PunchDraft,
  followingDraft?: PunchDraft,
): Promise<PunchOutcome> {
  const records = getActiveRecords(services);
  const stamp = { at: getNow(services), clockJumpedBack: services.clockMonitor.hasJumpedBack() };
  const buildPunch = (fields: PunchDraft): Punch =>
    punchSchema.parse({ ...fields, ...stamp, id: createId(services) });
  const punch = buildPunch(draft);

  const decision = decidePunch(selectEntries(records), punch);
  if (decision.action === 'Merge') return { result: 'Recorded', punch: decision.into };
  if (decision.action === 'RefuseAlreadyIn')
    return { result: 'AlreadyClockedIn', entry: decision.entry };
  if (decision.action === 'RefuseAlreadyOut') return { result: 'AlreadyClockedOut' };

  const followingPunch = followingDraft && buildPunch(followingDraft);
  const punches = followingPunch ? [punch, followingPunch] : [punch];
  const store = (): Promise<void> => storePunches(services, records.userId, punches);
  try {
    if (needsLatePosition(punch))
      await services.punchLocator.storeAndLocate(
        records.userId,
        punches.map(({ id }) => id),
        store,
      );
    else await store();
    services.clockMonitor.resetJump();
  } finally {
    void services.sync.requestRun();
  }
  return { result: 'Recorded', punch: followingPunch ?? punch };
}
