import '../../../../test/phone/expoModules';
import { nativeNotifee } from '../../../../test/phone/nativeModules';
import { AuthorizationStatus, EventType } from '@notifee/react-native';
import i18next from 'i18next';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter, Platform } from 'react-native';
import notifications from '../../../locales/en/notifications.json';
import { notifier, registerNotificationHandlers } from './notifier';
import type { Reminder } from '../types';

const SITE = { id: 'site-1', name: 'Harbor Loft' };
const ARRIVAL_TARGET = { screen: 'Arrival', siteId: 'site-1' };
const REMINDER: Reminder = {
  id: 'shift',
  title: 'Title',
  body: 'Body',
  target: { screen: 'Today' },
};

async function showArrival(site = SITE) {
  await notifier.scheduleArrival(site);
  return nativeNotifee.displayNotification.mock.lastCall[0];
}

function emitPress(notification: object) {
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.PRESS,
    detail: { notification },
  });
}

/** Subscribes, runs `action`, and returns the targets that were reported. */
async function collectPresses(action?: () => Promise<void>) {
  const listener = jest.fn();
  const unsubscribe = notifier.onPress(listener);
  await action?.();
  await flushPromises();
  unsubscribe();
  return listener.mock.calls.flat();
}

beforeAll(async () => {
  await i18next.init({
    lng: 'en',
    resources: { en: { notifications } },
    interpolation: { escapeValue: false },
  });
  registerNotificationHandlers();
});

beforeEach(() => jest.clearAllMocks());

test('an arrival names the site and takes its id', async () => {
  expect(await showArrival()).toMatchObject({
    id: 'site-1',
    title: 'Arrived at Harbor Loft. Clock in?',
  });
});

if (Platform.OS === 'android') {
  test('an arrival has a named channel and opens the app when pressed', async () => {
    const { android } = await showArrival();
    expect(android).toMatchObject({
      channelId: 'arrivals',
      pressAction: { launchActivity: 'default' },
    });
    expect(nativeNotifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'arrivals', name: 'Arrivals' }),
    );
  });

  test('markup in a site name stays text', async () => {
    const { title } = await showArrival({ ...SITE, name: 'A&B <b>' });
    expect(title).toBe('Arrived at A&amp;B &lt;b>. Clock in?');
  });
}

test('a future reminder is scheduled with the system', async () => {
  const showAt = Date.now() + 3_600_000;
  await notifier.scheduleReminder({ ...REMINDER, showAt });
  expect(nativeNotifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'shift' }),
    expect.objectContaining({ timestamp: showAt }),
  );
});

test('an overdue reminder is shown at once', async () => {
  await notifier.scheduleReminder({ ...REMINDER, showAt: Date.now() - 1 });
  expect(nativeNotifee.displayNotification).toHaveBeenCalledTimes(1);
});

test('the press that launched the app is reported', async () => {
  nativeNotifee.getInitialNotification.mockResolvedValueOnce({ notification: await showArrival() });
  expect(await collectPresses()).toEqual([ARRIVAL_TARGET]);
});

test('a press before the app subscribes is kept', async () => {
  emitPress(await showArrival());
  expect(await collectPresses()).toEqual([ARRIVAL_TARGET]);
});

test('a press that arrives by two routes is reported once', async () => {
  const notification = await showArrival();
  nativeNotifee.getInitialNotification.mockResolvedValueOnce({ notification });
  expect(await collectPresses(async () => emitPress(notification))).toEqual([ARRIVAL_TARGET]);
});

test('presses on two arrivals at one site are both reported', async () => {
  const targets = await collectPresses(async () => {
    emitPress(await showArrival());
    emitPress(await showArrival());
  });
  expect(targets).toEqual([ARRIVAL_TARGET, ARRIVAL_TARGET]);
});

test('a denied permission can be requested again on Android only', async () => {
  nativeNotifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  expect(await notifier.permission.getStatus()).toBe(
    Platform.OS === 'android' ? 'Denied' : 'Blocked',
  );
});
