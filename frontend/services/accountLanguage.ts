import { acknowledgementSchema, type Language } from '@crewstamp/core';
import { isRequestFailure } from './api/requestFailure';
import type { FieldServices } from './fieldServices';
import { selectServerState } from './store/selectors';
import type { UserSync } from './sync/userSync';

/**
 * Queues `language` for the signed-in user's e-mails. Each change is sent once, so that two phones
 * with different languages do not overwrite each other on every sync.
 */
export async function queueAccountLanguage(
  { store, recordStore, sync }: FieldServices,
  language: Language,
): Promise<void> {
  const userId = store.getState().signedInUserId;
  if (userId === null) return;
  const previous = recordStore.getRecords(userId).accountLanguage.current;
  if (previous?.language === language) return;
  await recordStore.writeBestEffort(userId, 'accountLanguage', () => ({
    current: { language, isSent: false },
  }));
  // Undefined before the first pull, whose own run then sends the language.
  const account = previous ?? selectServerState(recordStore.getRecords(userId))?.profile;
  if (account && account.language !== language) void sync.requestRun();
}

/** Call it after a pull, because it compares the queued language with the stored profile. */
export async function pushAccountLanguage({ api, recordStore, userId }: UserSync): Promise<void> {
  const records = recordStore.getRecords(userId);
  const queued = records.accountLanguage.current;
  if (!queued || queued.isSent) return;
  const { language } = queued;
  if (selectServerState(records)?.profile.language !== language) {
    try {
      await api.requestJson(acknowledgementSchema, {
        method: 'PUT',
        url: '/me/language',
        data: { language },
      });
    } catch (error) {
      // A refused language would be refused again, and fail every later run.
      if (!isRequestFailure(error, 'Refused')) throw error;
    }
  }
  await recordStore.writeBestEffort(userId, 'accountLanguage', ({ current = queued }) => ({
    current: { ...current, isSent: current.language === language },
  }));
}
