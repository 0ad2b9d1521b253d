import type { SignInRefusal } from '@crewstamp/core';
import { createPausableStore, type PausableStore } from './pausableStore';
import { createEmptyRecords, type DeviceRecords, type UserRecords } from './records';

export type SignInNotice = SignInRefusal | 'SessionExpired' | 'Failed';
export type SyncProblem = 'Unreachable' | 'ServerBusy' | 'StorageFull';

/** Everything that screens render. `device` and `users` mirror the key-value storage. */
export interface FieldState {
  loadStatus: 'Loading' | 'Ready' | 'Failed';
  device: DeviceRecords;
  users: Record<string, UserRecords>;
  deviceCode: string;
  /** The latest status call got a 403 that was not the server's own. */
  isStatusForbidden: boolean;
  signedInUserId: string | null;
  isSigningIn: boolean;
  signInNotice: SignInNotice | null;
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the latest run failed. */
  syncProblem: SyncProblem | null;
  lastSyncAt: string | null;
}

export type FieldStore = PausableStore<FieldState>;

export function createFieldStore(): FieldStore {
  return createPausableStore<FieldState>({
    loadStatus: 'Loading',
    device: {},
    users: {},
    deviceCode: '',
    isStatusForbidden: false,
    signedInUserId: null,
    isSigningIn: false,
    signInNotice: null,
    isOnline: true,
    isSyncing: false,
    syncProblem: null,
    lastSyncAt: null,
  });
}

const NO_RECORDS = createEmptyRecords('');

/** The signed-in user's records. Empty while nobody is signed in. */
export function selectActiveRecords({ users, signedInUserId }: FieldState): UserRecords {
  return users[signedInUserId ?? ''] ?? NO_RECORDS;
}
