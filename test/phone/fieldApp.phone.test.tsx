import { formatSiteCode, HOUR_MS } from '@crewstamp/core';
import type { OfficeSite } from '@crewstamp/core/office';
import { act, screen } from '@testing-library/react-native';
import { createTestCompany, type TestCompany } from '../support/company';
import { createMemoryPlatform, type MemoryPlatform } from '../support/platform/memoryPlatform';
import { startServerProcess, type ServerProcess } from '../support/servers/serverProcess';
import { pressButton, readQrCode, renderFieldApp, renderSignedIn } from './renderFieldApp';

let server: ServerProcess;
let company: TestCompany;
let site: OfficeSite;
let platform: MemoryPlatform;

beforeAll(async () => {
  server = await startServerProcess();
  company = await createTestCompany(server);
  site = await company.createSite();
});
afterAll(() => server.close());
beforeEach(() => {
  platform = createMemoryPlatform(server);
  platform.locator.setPosition(site);
});

async function clockInByQr(): Promise<void> {
  await pressButton('Scan QR');
  await readQrCode(formatSiteCode(site.siteToken));
  await pressButton('Done');
}

test('unreadable storage offers a retry', async () => {
  platform.storage.beforeAccess = () => {
    throw new Error('The keychain is locked');
  };
  renderFieldApp(platform);
  await screen.findByText('Your saved data can’t be read right now');

  platform.storage.beforeAccess = undefined;
  await pressButton('Try again');

  expect(await screen.findByText('Unregistered')).toBeOnTheScreen();
});

test('a QR clock-in appears on the timesheet', async () => {
  await renderSignedIn(platform, company);
  await clockInByQr();

  await pressButton('Open menu');
  await pressButton('Timesheet');
  await pressButton(/Harbour Depot/);

  expect(await screen.findByText(/ · QR$/)).toBeOnTheScreen();
});

test('an NFC clock-in is confirmed with one haptic signal', async () => {
  await renderSignedIn(platform, company);
  await pressButton('Tap NFC');
  await screen.findByText('Hold phone to tag');

  platform.nfcReader.presentTag('another record', formatSiteCode(site.siteToken));
  await pressButton('Done');

  expect(await screen.findByText('Clocked in at Harbour Depot')).toBeOnTheScreen();
  expect(platform.system.successSignalCount).toBe(1);
});

test('Select site clocks in once location has been switched on', async () => {
  platform.locator.setFailure('Disabled');
  await renderSignedIn(platform, company);
  await pressButton('Select site');
  await screen.findByText('Location is switched off');

  platform.locator.setPosition(site);
  await pressButton('Try again');
  await pressButton(/Harbour Depot/);
  await pressButton('Done');

  expect(await screen.findByText('Clocked in at Harbour Depot')).toBeOnTheScreen();
});

test('Tap NFC is hidden on a phone without NFC', async () => {
  platform.nfcReader.status = 'Unsupported';

  await renderSignedIn(platform, company);

  expect(screen.getByText('Select site')).toBeOnTheScreen();
  expect(screen.queryByText('Tap NFC')).toBeNull();
});

test('the NFC prompt appears on return from switching NFC on', async () => {
  platform.nfcReader.status = 'Disabled';
  await renderSignedIn(platform, company);
  await pressButton('Tap NFC');
  await screen.findByText('NFC is switched off');

  platform.nfcReader.status = 'Ready';
  await act(async () => platform.lifecycle.emitForeground());

  expect(await screen.findByText('Hold phone to tag')).toBeOnTheScreen();
});

test('a blocked camera links to the system settings', async () => {
  platform.cameraPermission.status = 'Blocked';
  await renderSignedIn(platform, company);

  await pressButton('Scan QR');
  await pressButton('Open settings');

  expect(platform.system.openSettingsCount).toBe(1);
});

test('a scan shows no location prompt', async () => {
  platform.locator.permission.status = 'Undetermined';
  await renderSignedIn(platform, company);

  await clockInByQr();

  expect(platform.locator.permission.requestCount).toBe(0);
});

test('"Finishing now" continues to the scanner after a long shift', async () => {
  await renderSignedIn(platform, company);
  await clockInByQr();
  platform.clock.advance(11 * HOUR_MS);

  await pressButton('Scan QR');
  await pressButton('Finishing now');
  await readQrCode(formatSiteCode(site.siteToken));

  expect(await screen.findByText('OUT')).toBeOnTheScreen();
});

test('an offline punch is listed in the sync queue', async () => {
  await renderSignedIn(platform, company);
  act(() => platform.network.goOffline());
  await clockInByQr();

  await pressButton('Sync: 1 pending');

  expect(await screen.findByText('Clock-in')).toBeOnTheScreen();
});
