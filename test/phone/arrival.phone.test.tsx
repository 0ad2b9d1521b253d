import type { OfficeSite } from '@crewstamp/core/office';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { NotificationTarget } from '../../frontend/services/platform/types';
import { createTestCompany, type TestCompany } from '../support/company';
import { createMemoryPlatform, type MemoryPlatform } from '../support/platform/memoryPlatform';
import { startServerProcess, type ServerProcess } from '../support/servers/serverProcess';
import { pressButton, renderFieldApp, renderSignedIn, storeSession } from './renderFieldApp';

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

/** The notifier reports the press that launched the app as soon as a listener subscribes. */
async function launchFromNotification(target: NotificationTarget): Promise<void> {
  const { onPress } = platform.notifier;
  platform.notifier.onPress = (listener) => {
    platform.notifier.onPress = onPress;
    listener(target);
    return onPress(listener);
  };
  storeSession(platform, await company.createWorker());
  renderFieldApp(platform);
}

function getRequestCounts() {
  return {
    foreground: platform.locator.permission.requestCount,
    background: platform.geofencer.permission.requestCount,
    notifications: platform.notifier.permission.requestCount,
  };
}

test('the arrival notification that launched the app leads to a clock-in', async () => {
  await launchFromNotification({ screen: 'Arrival', siteId: site.id });
  await pressButton('Clock in');
  await pressButton('Done');
  expect(await screen.findByText('Clocked in at Harbour Depot')).toBeOnTheScreen();
});

test('an arrival notification pressed after clocking in offers no second punch', async () => {
  await launchFromNotification({ screen: 'Arrival', siteId: site.id });
  await pressButton('Clock in');
  await pressButton('Done');
  act(() => platform.notifier.emitPress({ screen: 'Arrival', siteId: site.id }));
  await screen.findByText('Already clocked in at Harbour Depot.');
  expect(screen.queryByRole('button', { name: 'Clock in' })).toBeNull();
});

test('an arrival notification for an unknown site says that it is unavailable', async () => {
  await launchFromNotification({ screen: 'Arrival', siteId: 'deleted-site' });
  expect(await screen.findByText('This site is no longer available')).toBeOnTheScreen();
});

test('auto-detect explains itself between the foreground and the background prompt', async () => {
  for (const { permission } of [platform.locator, platform.geofencer, platform.notifier]) {
    permission.status = 'Undetermined';
  }
  await renderSignedIn(platform, company);
  await pressButton('Turn on');
  await screen.findByText(/even when the app is closed or not in use/);
  expect(getRequestCounts()).toEqual({ foreground: 1, background: 0, notifications: 0 });

  await pressButton('Continue');
  await waitFor(() => expect(platform.geofencer.regions).toHaveLength(1));
  expect(getRequestCounts()).toEqual({ foreground: 1, background: 1, notifications: 1 });
});

test('Today says on resume that auto-detect is off without "always"', async () => {
  await renderSignedIn(platform, company);
  expect(screen.queryByText('Auto-detect is off')).toBeNull();
  platform.geofencer.permission.status = 'Blocked';
  act(() => platform.lifecycle.emitForeground());
  expect(await screen.findByText('Auto-detect is off')).toBeOnTheScreen();
});
