import { SECOND_MS, type Punch } from '@crewstamp/core';
import type { FieldContext } from '../fieldContext';
import { raceTimeout } from '../platform/timeout';
import type { PositionResult } from '../platform/types';

const MAX_UPLOAD_DELAY_MS = 5 * SECOND_MS;
/** How long a request that was started ahead of a punch runs, and how long its result stays usable. */
const EARLY_REQUEST_LIFETIME_MS = 60 * SECOND_MS;

type PositionFields = Partial<
  Pick<Punch, 'lat' | 'lng' | 'accuracyM' | 'mocked' | 'locationDisabled'>
>;

/** Adds a position to QR, NFC and break punches after they have been confirmed. */
export interface PunchLocator {
  /** Call when a scanner opens, so that the position is usually known by the time of the read. */
  startLocating(): void;
  /** Runs `storePunches`, and holds back every upload until those punches have their position. */
  storeAndLocate(
    userId: string,
    punchIds: string[],
    storePunches: () => Promise<void>,
  ): Promise<void>;
  isAttachingPositions(): boolean;
  waitForPositions(): Promise<unknown>;
}

export function toPositionFields(result: PositionResult): PositionFields {
  if ('failure' in result) return { locationDisabled: result.failure !== 'Timeout' };
  const { lat, lng, accuracyM, mocked = false } = result.position;
  return { lat, lng, accuracyM, mocked };
}

export function createPunchLocator({ platform, store, recordStore }: FieldContext): PunchLocator {
  const attachments = new Set<Promise<void>>();
  let earlyRequest: { startedAtMs: number; result: Promise<PositionResult> } | null = null;

  async function getPosition(): Promise<PositionResult> {
    const isFresh =
      earlyRequest &&
      Math.abs(platform.clock.getTime() - earlyRequest.startedAtMs) < EARLY_REQUEST_LIFETIME_MS;
    const earlyResult = isFresh ? earlyRequest?.result : undefined;
    earlyRequest = null;
    const result = await earlyResult;
    // An early failure is retried, because the permission may have been granted since.
    return result && 'position' in result
      ? result
      : platform.locator.getPosition(MAX_UPLOAD_DELAY_MS);
  }

  async function attachPosition(
    userId: string,
    punchIds: string[],
    storing: Promise<void>,
  ): Promise<void> {
    // The confirmation is painted first.
    await store.waitUntilResumed();
    const result = await raceTimeout(getPosition(), MAX_UPLOAD_DELAY_MS);
    if (!result) return;
    await Promise.allSettled([storing]);
    await recordStore.writeBestEffort(userId, 'punches', (punches) => {
      const storedPunches = punchIds.flatMap((id) => punches[id] ?? []);
      return Object.fromEntries(
        storedPunches.map((queued) => [
          queued.id,
          { ...queued, punch: { ...queued.punch, ...toPositionFields(result) } },
        ]),
      );
    });
  }

  return {
    startLocating() {
      earlyRequest = {
        startedAtMs: platform.clock.getTime(),
        result: platform.locator.getPosition(EARLY_REQUEST_LIFETIME_MS),
      };
    },
    storeAndLocate(userId, punchIds, storePunches) {
      const storing = storePunches();
      const attachment = attachPosition(userId, punchIds, storing).finally(() =>
        attachments.delete(attachment),
      );
      attachments.add(attachment);
      return storing;
    },
    isAttachingPositions: () => attachments.size > 0,
    waitForPositions: () => Promise.all(attachments),
  };
}
