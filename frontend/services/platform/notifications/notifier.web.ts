import { createArrivalReminder } from './arrivalReminder';
import type { NotificationTarget, Notifier, PermissionStatus, Reminder } from '../types';

const IS_SUPPORTED = 'Notification' in window;
const ICON_URL = '/icons/icon-192.png';
/** setTimeout fires at once when its delay exceeds this value. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

const PERMISSION_STATUSES: Record<NotificationPermission, PermissionStatus> = {
  default: 'Undetermined',
  denied: 'Blocked',
  granted: 'Granted',
};

const pressListeners = new Set<(target: NotificationTarget) => void>();
const timers = new Map<string, number>();
const pageNotifications = new Map<string, Notification>();
/** The press that opened this page, until the first listener subscribes. */
let unreportedPress: NotificationTarget | null = null;

function getPermissionStatus(): PermissionStatus {
  return IS_SUPPORTED ? PERMISSION_STATUSES[Notification.permission] : 'Blocked';
}

function reportPress(target: NotificationTarget): void {
  unreportedPress = pressListeners.size === 0 ? target : null;
  pressListeners.forEach((listener) => listener(target));
}

// The service worker's only message is the target of a pressed notification.
navigator.serviceWorker?.addEventListener('message', ({ data }) => reportPress(data));

async function getActiveRegistration(): Promise<ServiceWorkerRegistration | null> {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : null;
}

async function cancelReminder(id: string): Promise<void> {
  window.clearTimeout(timers.get(id));
  timers.delete(id);
  pageNotifications.get(id)?.close();
  pageNotifications.delete(id);
  if (getPermissionStatus() !== 'Granted') return;
  const registration = await getActiveRegistration();
  const notifications = await registration?.getNotifications({ tag: id });
  notifications?.forEach((notification) => notification.close());
}

function showPageNotification({ id, title, body, target }: Reminder): void {
  try {
    const notification = new Notification(title, { body, tag: id, icon: ICON_URL });
    notification.onclick = () => {
      window.focus();
      notification.close();
      reportPress(target);
    };
    pageNotifications.set(id, notification);
  } catch (error) {
    // Mobile browsers throw a TypeError: they show notifications only for a service worker.
    if (!(error instanceof TypeError)) throw error;
  }
}

async function showNotification(reminder: Reminder): Promise<void> {
  if (getPermissionStatus() !== 'Granted') return;
  const registration = await getActiveRegistration();
  if (!registration) return showPageNotification(reminder);
  const { id, title, body, target } = reminder;
  await registration.showNotification(title, { body, tag: id, icon: ICON_URL, data: target });
}

/** A scheduled reminder lasts only while the page stays open. */
async function scheduleReminder(reminder: Reminder): Promise<void> {
  await cancelReminder(reminder.id);
  const delayMs = (reminder.showAt ?? 0) - Date.now();
  if (delayMs <= 0) {
    await showNotification(reminder);
  } else if (delayMs <= MAX_TIMER_DELAY_MS) {
    const timer = window.setTimeout(() => void showNotification(reminder), delayMs);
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
  cancel: cancelReminder,
  onPress(listener) {
    pressListeners.add(listener);
    if (unreportedPress) reportPress(unreportedPress);
    return () => pressListeners.delete(listener);
  },
};
