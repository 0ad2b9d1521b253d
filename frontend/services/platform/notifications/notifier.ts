import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import { Platform } from 'react-native';
import { createArrivalReminder } from './arrivalReminder';
import type { NotificationTarget, Notifier, PermissionStatus, Reminder } from '../types';

/** Notifee throws when a trigger's time has passed by the moment it validates it. */
const MIN_TRIGGER_DELAY_MS = 1000;

const pressListeners = new Set<(target: NotificationTarget) => void>();
const reportedPressIds = new Set<string>();
/** Holds a press that arrived before the app subscribed. */
let pendingTarget: NotificationTarget | null = null;

function flushPendingTarget(): void {
  const target = pendingTarget;
  if (!target || pressListeners.size === 0) return;
  pendingTarget = null;
  pressListeners.forEach((listener) => listener(target));
}

/** One press can arrive as a foreground event, a background event and the initial notification. */
function reportPress(notification: Notification | undefined): void {
  const { pressId, target } = notification?.data ?? {};
  if (typeof pressId !== 'string' || typeof target !== 'string') return;
  if (reportedPressIds.has(pressId)) return;
  reportedPressIds.add(pressId);
  pendingTarget = JSON.parse(target) as NotificationTarget;
  flushPendingTarget();
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportPress(detail.notification);
}

export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

/** Notifee renders the title and the body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function scheduleNotification(
  reminder: Reminder,
  channelId: 'arrivals' | 'reminders',
): Promise<void> {
  // Creating an existing channel updates its name to the current language.
  await notifee.createChannel({
    id: channelId,
    name: i18next.t(`notifications:channels.${channelId}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const notification: Notification = {
    id: reminder.id,
    title: escapeText(reminder.title),
    body: escapeText(reminder.body),
    data: { pressId: randomUUID(), target: JSON.stringify(reminder.target) },
    android: { channelId, smallIcon: 'notification_icon', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  };

  await notifee.cancelNotification(reminder.id);
  const { showAt = 0 } = reminder;
  if (showAt > Date.now() + MIN_TRIGGER_DELAY_MS) {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: showAt,
    });
  } else {
    await notifee.displayNotification(notification);
  }
}

function mapSettings({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'Undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'Blocked' : 'Granted';
}

export const notifier: Notifier = {
  permission: {
    async getStatus() {
      const status = mapSettings(await notifee.getNotificationSettings());
      // Android also reports DENIED before its first prompt.
      return status === 'Blocked' && Platform.OS === 'android' ? 'Denied' : status;
    },
    request: () => notifee.requestPermission().then(mapSettings),
  },
  scheduleArrival: (site) => scheduleNotification(createArrivalReminder(site), 'arrivals'),
  scheduleReminder: (reminder) => scheduleNotification(reminder, 'reminders'),
  cancel: (id) => notifee.cancelNotification(id),
  onPress(listener) {
    pressListeners.add(listener);
    flushPendingTarget();
    void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
    return () => pressListeners.delete(listener);
  },
};
