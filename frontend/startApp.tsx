import { registerRootComponent } from 'expo';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';
import { AppProviders } from './app/AppProviders';
import { isOfficePage } from './app/isOfficePage';
import { Root } from './app/Root';
import type { CameraProps } from './components/camera/types';
import { FieldServicesContext, type AppServices } from './contexts/FieldServicesContext';
import { startArrivalService } from './services/arrival';
import { createFieldServices, startFieldServices } from './services/fieldServices';
import type { BackgroundHandlers, Platform } from './services/platform/types';
import { loadPreferences } from './services/preferences';

export interface AppOptions {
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
  const services = isOfficePage() ? null : startAppServices(platform);

  function App(): ReactElement {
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
      await services?.sync.requestRun();
      await services?.arrival.refresh();
    },
    handleGeofenceEvent: async (event) => services?.arrival.handleGeofenceEvent(event),
  };
}
