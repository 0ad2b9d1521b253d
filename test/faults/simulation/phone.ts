import type { Device } from '@crewstamp/core/office';
import {
  createFieldServices,
  startFieldServices,
  type FieldServices,
} from '../../../frontend/services/fieldServices';
import { selectActiveRecords } from '../../../frontend/services/store/fieldState';
import type { UserRecords } from '../../../frontend/services/store/records';
import { createTestClock, type TestClock } from '../../support/clock';
import { createMemoryPlatform, type MemoryPlatform } from '../../support/platform/memoryPlatform';
import { createDeviceStorage, type DeviceStorage } from '../../support/platform/storage';
import type { Random } from './random';
import { captureRequests, type InFlightRequest } from './transport';

export interface PhoneEnvironment {
  serverUrl: string;
  serverClock: TestClock;
  random: Random;
  /** Changes each new platform. Tests inject a fault with it. */
  modifyPlatform?(platform: MemoryPlatform): void;
}

/** One process of the field app, from its start until it is killed. */
interface App extends FieldServices {
  platform: MemoryPlatform;
  isKilled: boolean;
  /** True while its user waits for the result of an action. */
  isBusy: boolean;
}

/** The state of a phone that outlives the app's process. */
interface Hardware {
  storage: DeviceStorage;
  clock: TestClock;
  isOnline: boolean;
  requests: InFlightRequest[];
  /** The number of storage writes that succeed before the app is killed. */
  writesUntilKill: number;
  /** Resumes each key-value write that is waiting. Null while the storage is not stalled. */
  stalledWrites: (() => void)[] | null;
  /** The office's record of the phone's latest registration. */
  device: Device | null;
}

export interface Phone extends Hardware {
  app: App;
}

export function killApp(app: App): void {
  app.isKilled = true;
  app.sync.stop();
}

function makeWritesStallable({ keyValueStorage }: MemoryPlatform, hardware: Hardware): void {
  const { setItem, removeItems } = keyValueStorage;
  const waitForStorage = (): Promise<void> =>
    new Promise((resolve) =>
      hardware.stalledWrites ? hardware.stalledWrites.push(resolve) : resolve(),
    );
  keyValueStorage.setItem = (key, value) => waitForStorage().then(() => setItem(key, value));
  keyValueStorage.removeItems = (keys) => waitForStorage().then(() => removeItems(keys));
}

export function startApp(hardware: Hardware, environment: PhoneEnvironment): App {
  // The promises of a killed app still run, so it is cut off from the storage and the network.
  const storage: DeviceStorage = {
    ...hardware.storage,
    get isFull() {
      return hardware.storage.isFull;
    },
    beforeAccess({ operation }) {
      if (operation !== 'read' && !app.isKilled) {
        if (hardware.writesUntilKill === 0) killApp(app);
        hardware.writesUntilKill -= 1;
      }
      if (app.isKilled) throw new Error('The app has been killed');
    },
  };
  const platform = createMemoryPlatform(
    { url: environment.serverUrl, clock: hardware.clock },
    storage,
  );
  captureRequests(
    platform.httpClient,
    (request) => app.isKilled || hardware.requests.push(request),
  );
  makeWritesStallable(platform, hardware);
  platform.system.getRandomBytes = environment.random.getBytes;
  // Real compression ends after an unpredictable time, which a seed could not reproduce.
  platform.photoSource.compress = async (uri) => ({ uri, widthPx: 0, heightPx: 0, bytes: 0 });
  if (!hardware.isOnline) platform.network.goOffline();
  environment.modifyPlatform?.(platform);

  hardware.writesUntilKill = Infinity;
  const app: App = { ...createFieldServices(platform), platform, isKilled: false, isBusy: false };
  startFieldServices(app);
  return app;
}

export function createPhone(environment: PhoneEnvironment): Phone {
  const hardware: Hardware = {
    storage: createDeviceStorage(),
    clock: createTestClock(environment.serverClock),
    isOnline: true,
    requests: [],
    writesUntilKill: Infinity,
    stalledWrites: null,
    device: null,
  };
  return Object.assign(hardware, { app: startApp(hardware, environment) });
}

export function getRecords({ app }: Phone): UserRecords {
  return selectActiveRecords(app.store.getState());
}
