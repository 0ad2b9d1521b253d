import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppProviders } from '../../frontend/app/AppProviders';
import { FieldApp } from '../../frontend/app/FieldApp';
import { DeviceCamera } from '../../frontend/components/camera/DeviceCamera';
import { FieldServicesContext } from '../../frontend/contexts/FieldServicesContext';
import { startArrivalService } from '../../frontend/services/arrival';
import { createFieldServices, startFieldServices } from '../../frontend/services/fieldServices';
import type { TestCompany, TestWorker } from '../support/company';
import type { MemoryPlatform } from '../support/platform/memoryPlatform';

// Jest transforms each lazily loaded screen when it is first opened.
configure({ asyncUtilTimeout: 30_000 });

// React's setting for end-to-end tests: a real server replies at times that no act() call covers.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

let stopServices: (() => void) | undefined;
afterEach(() => stopServices?.());

export function renderFieldApp(platform: MemoryPlatform): void {
  const services = createFieldServices(platform);
  stopServices = startFieldServices(services);
  const arrival = startArrivalService(services, Promise.resolve());
  render(
    <FieldServicesContext value={{ ...services, arrival }}>
      <AppProviders platform={platform} Camera={DeviceCamera}>
        <FieldApp />
      </AppProviders>
    </FieldServicesContext>,
  );
}

/** Renders the app of a signed-in phone, and waits for its first sync. */
export async function renderSynced(platform: MemoryPlatform): Promise<void> {
  renderFieldApp(platform);
  await screen.findByLabelText('Sync: All synced');
}

/** Makes the app start signed in, on the device of `worker`. */
export function storeSession({ storage }: MemoryPlatform, worker: TestWorker): void {
  storage.secrets.set('installId', worker.device.installId).set('token', worker.token);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Reports `text` from expo-camera's native view. */
export async function readQrCode(text: string): Promise<void> {
  const nativeView = await waitFor(() => screen.UNSAFE_getByProps({ barcodeScannerEnabled: true }));
  fireEvent(nativeView, 'barcodeScanned', { nativeEvent: { type: 'qr', data: text } });
}

/** Signs a new worker in on a registered device, and waits for the first sync. */
export async function renderSignedIn(
  platform: MemoryPlatform,
  company: TestCompany,
): Promise<void> {
  platform.signInBrowser.credentials = await company.createPerson();
  await platform.secretStorage.setItem('installId', (await company.createDevice()).installId);
  renderFieldApp(platform);
  await pressButton('Sign in');
  await screen.findByLabelText('Sync: All synced');
}
