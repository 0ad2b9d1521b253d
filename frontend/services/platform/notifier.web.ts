import { createArrivalReminder } from './arrivalReminder';
import type { NotificationTarget, Notifier, PermissionStatus, Reminder } from './types';

const IS_SUPPORTED = 'Notification' in window;
/** setTimeout fires at once when its delay exceeds this value. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

const PERMISSION_STATUSES: Record<NotificationPermission, PermissionStatus> = {
  default: 'Undetermined',
  denied: 'Blocked',
  granted: 'Granted',
};

const pressListeners = new Set<(target: NotificationTarget) => void>();
const timers = new Map<string, number>();
const notifications = new Map<string, Notification>();

function getPermissionStatus(): PermissionStatus {
  return IS_SUPPORTED ? PERMISSION_STATUSES[Notification.permission] : 'Blocked';
}

function cancelReminder(id: string): void {
  window.clearTimeout(timers.get(id));
  timers.delete(id);
  notifications.get(id)?.close();
  notifications.delete(id);
}

function showNotification({ id, title, body, target }: Reminder): void {
  if (getPermissionStatus() !== 'Granted') return;
  try {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      cancelReminder(id);
      pressListeners.forEach((listener) => listener(target));
    };
    notifications.set(id, notification);
  } catch (error) {
    // Mobile browsers throw a TypeError: they show notifications only for a service worker.
    if (!(error instanceof TypeError)) throw error;
  }
}

/** A scheduled reminder lasts only while the page stays open. */
async function scheduleReminder(reminder: Reminder): Promise<void> {
  cancelReminder(reminder.id);
  const delayMs = (reminder.showAt ?? 0) - Date.now();
  if (delayMs <= 0) {
    showNotification(reminder);
  } else if (delayMs <= MAX_TIMER_DELAY_MS) {
    const timer = window.setTimeout(() => showNotification(reminder), delayMs);
    timers.set(reminder.id, timer);
  }
}

export const notifier: Notifier = {
  permission: {
    getStatus: async () => getPermissionStatus(),
    async request() {
      if (IS_SUPPORTED) await Notification.requestPermission();
      return getPermissionStatus();
    },
  },
  scheduleArrival: (site) => scheduleReminder(createArrivalReminder(site)),
  scheduleReminder,
  cancel: async (id) => cancelReminder(id),
  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
