import { createRecordId, toInstant } from '@crewstamp/core';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Platform } from './platform/types';
import { createFieldStore, type FieldStore } from './store/fieldState';
import type { Queued, UserRecords } from './store/records';
import { createRecordStore, type RecordStore } from './store/recordStore';

const UUID_BYTE_COUNT = 16;

/** The platform and the stored state: all that a sync run needs. */
export interface FieldContext {
  platform: Platform;
  store: FieldStore;
  recordStore: RecordStore;
  /** Serializes changes to the stored tokens, so that a late reply cannot undo a newer sign-in. */
  withTokenLock: LimitFunction;
}

export function createFieldContext(platform: Platform): FieldContext {
  const store = createFieldStore();
  return {
    platform,
    store,
    recordStore: createRecordStore(platform.keyValueStorage, store),
    withTokenLock: pLimit(1),
  };
}

export function getNow({ platform }: FieldContext): string {
  return toInstant(platform.clock.getTime());
}

export function createId({ platform }: Pick<FieldContext, 'platform'>): string {
  return createRecordId(platform.clock.getTime(), platform.system.getRandomBytes(UUID_BYTE_COUNT));
}

export function createQueued(context: FieldContext, id: string): Queued {
  return { id, createdAt: getNow(context), syncState: 'Pending', rejection: null };
}

export function getActiveRecords({ store, recordStore }: FieldContext): UserRecords {
  const { signedInUserId } = store.getState();
  if (signedInUserId === null) throw new Error('signedInUserId is null');
  return recordStore.getRecords(signedInUserId);
}
