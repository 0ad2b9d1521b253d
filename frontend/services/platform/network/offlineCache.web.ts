import { createStore } from 'zustand/vanilla';
import { APP_PATH, SKIP_WAITING_MESSAGE } from './serviceWorkerProtocol';
import { raceTimeout } from '../timeout';
import type { OfflineCache } from '../types';

const SCRIPT_URL = '/service-worker.js';
const ACTIVATION_TIMEOUT_MS = 5000;

function createOfflineCache(container: ServiceWorkerContainer): OfflineCache {
  // Read before the app removes the parameters of a sign-in redirect.
  const initialUrl = window.location.href;
  const initialController = container.controller;
  const updateStore = createStore(() => ({ isUpdateReady: false }));

  async function activateWaitingWorker(): Promise<void> {
    const waitingWorker = (await container.getRegistration(APP_PATH))?.waiting;
    if (!waitingWorker) return;
    const controllerChange = new Promise((resolve) =>
      container.addEventListener('controllerchange', resolve, { once: true }),
    );
    waitingWorker.postMessage(SKIP_WAITING_MESSAGE);
    await raceTimeout(controllerChange, ACTIVATION_TIMEOUT_MS);
  }

  return {
    hasServedPage: initialController !== null,
    updateStore,

    async download() {
      await document.fonts.ready;
      const registration = await container.register(SCRIPT_URL, { scope: APP_PATH });
      function reportUpdate(): void {
        if (registration.active && registration.waiting)
          updateStore.setState({ isUpdateReady: true });
      }
      await registration.update();
      registration.installing?.addEventListener('statechange', reportUpdate);
      reportUpdate();
    },

    async reloadIfOutdated() {
      if (!initialController) return false;
      await activateWaitingWorker().catch((error: unknown) =>
        console.warn('Failed to activate the waiting service worker', error),
      );
      if (container.controller === initialController) return false;
      window.history.replaceState(null, '', initialUrl);
      window.location.reload();
      return true;
    },
  };
}

/** Browsers have no service workers outside a secure context. */
export const offlineCache: OfflineCache | null =
  'serviceWorker' in navigator ? createOfflineCache(navigator.serviceWorker) : null;
