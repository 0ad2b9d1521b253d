import { DAY_MS, findOpenEntry, LONG_SHIFT_MS } from '@crewstamp/core';
import i18next from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';
import type { FieldContext } from '../fieldContext';
import type { Reminder } from '../platform/types';
import { selectActiveRecords, type FieldState } from '../store/fieldState';
import { selectSitesById } from '../store/selectors';
import { selectQueueItems } from '../sync/queue';
import { isPending } from '../sync/userSync';
import { selectEntries } from '../time/entries';
import { showOrderNotices } from '../workOrders/orderNotices';
import { selectArrivalRecord } from './arrivalRecord';
import { claimNotification, dismissPrompts, selectPromptSite } from './visits';

function listShiftReminders(state: FieldState): Reminder[] {
  const records = selectActiveRecords(state);
  const entry = findOpenEntry(selectEntries(records));
  if (!entry) return [];

  const reminders: Reminder[] = [
    {
      id: `longShift.${entry.id}`,
      title: i18next.t('arrival:reminders.longShift.title'),
      body: i18next.t('arrival:reminders.longShift.body'),
      target: { screen: 'Today' },
      showAt: Date.parse(entry.startAt) + LONG_SHIFT_MS,
    },
  ];
  const site = selectSitesById(records).get(entry.siteId ?? '');
  if (site && selectArrivalRecord(state).departedEntryId === entry.id) {
    reminders.push({
      id: `leftSite.${entry.id}`,
      title: i18next.t('arrival:reminders.leftSite.title', { site: site.name }),
      body: i18next.t('arrival:reminders.leftSite.body'),
      target: { screen: 'Today' },
    });
  }
  return reminders;
}

/** Covers every user of the device, since signing out keeps the queue. */
function listQueueReminders({ users }: FieldState): Reminder[] {
  const [oldestCreatedAt] = Object.values(users)
    .flatMap((records) => selectQueueItems(records).filter(isPending))
    .map(({ createdAt }) => createdAt)
    .sort();
  if (!oldestCreatedAt) return [];
  return [
    {
      id: `unsent.${oldestCreatedAt}`,
      title: i18next.t('arrival:reminders.unsent.title'),
      body: i18next.t('arrival:reminders.unsent.body'),
      target: { screen: 'SyncQueue' },
      showAt: Date.parse(oldestCreatedAt) + DAY_MS,
    },
  ];
}

/** Schedules each notification that the state calls for once, and cancels those that it no longer does. */
export async function reconcileNotifications(context: FieldContext): Promise<void> {
  const { store, recordStore, platform } = context;
  const openEntry = findOpenEntry(selectEntries(selectActiveRecords(store.getState())));
  if (openEntry) await dismissPrompts(context);

  const state = store.getState();
  const promptSite = selectPromptSite(state);
  const previousLanguages = state.device.notificationLanguages ?? {};
  const languages: Record<string, string> = {};

  if (promptSite) {
    languages[promptSite.id] = i18next.language;
    if (await claimNotification(context, promptSite.id)) {
      await platform.notifier.scheduleArrival(promptSite);
    }
  }
  for (const reminder of [...listShiftReminders(state), ...listQueueReminders(state)]) {
    const { id, showAt = 0 } = reminder;
    languages[id] = i18next.language;
    const wasShown = id in previousLanguages && showAt <= platform.clock.getTime();
    if (!wasShown && languages[id] !== previousLanguages[id]) {
      await platform.notifier.scheduleReminder(reminder);
    }
  }
  for (const id of Object.keys(previousLanguages)) {
    if (!(id in languages)) await platform.notifier.cancel(id);
  }
  if (!shallow(languages, previousLanguages)) {
    await recordStore.writeDeviceRecord('notificationLanguages', languages);
  }
  await showOrderNotices(context);
}
