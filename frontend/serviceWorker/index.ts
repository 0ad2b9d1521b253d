import { clientsClaim } from 'workbox-core';
import {
  cleanupOutdatedCaches,
  createHandlerBoundToURL,
  precacheAndRoute,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { APP_PATH, SKIP_WAITING_MESSAGE } from '../services/platform/network/serviceWorkerProtocol';

declare const self: ServiceWorkerGlobalScope;

async function forwardNotificationPress(notification: Notification): Promise<void> {
  notification.close();
  const [lastFocusedTab] = await self.clients.matchAll({ type: 'window' });
  const tab = lastFocusedTab ?? (await self.clients.openWindow(APP_PATH));
  tab?.postMessage(notification.data);
  await lastFocusedTab?.focus();
}

// No other route exists, so API requests always go to the network.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
cleanupOutdatedCaches();
clientsClaim();

self.addEventListener('message', ({ data }) => {
  if (data === SKIP_WAITING_MESSAGE) void self.skipWaiting();
});

self.addEventListener('notificationclick', (event) => {
  event.waitUntil(forwardNotificationPress(event.notification));
});
