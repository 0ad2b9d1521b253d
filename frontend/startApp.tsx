import { registerRootComponent } from 'expo';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import { AppProviders } from './app/AppProviders';
import { isOfficePage } from './app/isOfficePage';
import { Root } from './app/Root';
import type { CameraProps } from './components/camera/types';
import { FieldServicesContext, type AppServices } from './contexts/FieldServicesContext';
import { startArrivalService } from './services/arrival';
import { createFieldServices, startFieldServices } from './services/fieldServices';
import { runWithTabLock } from './services/platform/storage/tabLock';
import type { BackgroundHandlers, Platform } from './services/platform/types';
import { loadPreferences } from './services/preferences';

interface AppOptions {
  platform: Platform;
  Camera: ComponentType<CameraProps>;
  /** Rendered around the screens, inside the providers. */
  Frame?: ComponentType<PropsWithChildren>;
}

function startAppServices(platform: Platform): AppServices {
  const services = createFieldServices(platform);
  startFieldServices(services);
  const arrival = startArrivalService(services, loadPreferences(platform.keyValueStorage));
  return { ...services, arrival };
}

/** Starts the services outside React, because the system runs background tasks without any screen. */
export function startApp({ platform, Camera, Frame = Fragment }: AppOptions): BackgroundHandlers {
  const servicesStore = createStore<AppServices | null>(() => null);

  if (!isOfficePage()) {
    runWithTabLock(async () => {
      // Nothing is awaited on a phone, where a background task needs the services at once.
      const isReloading = platform.offlineCache && (await platform.offlineCache.reloadIfOutdated());
      if (!isReloading) servicesStore.setState(startAppServices(platform));
    });
  }

  function App(): ReactElement {
    const services = useStore(servicesStore);
    return (
      <FieldServicesContext value={services}>
        <AppProviders platform={platform} Camera={Camera}>
          <Frame>
            <Root />
          </Frame>
        </AppProviders>
      </FieldServicesContext>
    );
  }
  registerRootComponent(App);

  return {
    async runSync() {
      const services = servicesStore.getState();
      await services?.sync.requestRun();
      await services?.arrival.refresh();
    },
    handleGeofenceEvent: async (event) =>
      servicesStore.getState()?.arrival.handleGeofenceEvent(event),
  };
}
