import { DAY_MS, formatSiteCode, HOUR_MS } from '@crewstamp/core';
import type { OfficeSite } from '@crewstamp/core/office';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { FlatList } from 'react-native';
import type { QueuedChange } from '../../frontend/services/store/records';
import { createTestCompany, type TestCompany, type TestWorker } from '../support/company';
import { sendCorrectionRequest } from '../support/steps/corrections';
import { readBody } from '../support/httpClient';
import { createMemoryPlatform, type MemoryPlatform } from '../support/platform/memoryPlatform';
import { buildInPunch, buildOutPunch, createId } from '../support/steps/punches';
import { startServerProcess, type ServerProcess } from '../support/servers/serverProcess';
import {
  pressButton,
  readQrCode,
  renderFieldApp,
  renderSynced,
  storeSession,
} from './renderFieldApp';

let server: ServerProcess;
let company: TestCompany;
let site: OfficeSite;
let otherSite: OfficeSite;
let worker: TestWorker;
let platform: MemoryPlatform;

beforeAll(async () => {
  server = await startServerProcess();
  company = await createTestCompany(server);
  site = await company.createSite();
  otherSite = await company.createSite({ name: 'North Yard' });
});
afterAll(() => server.close());
beforeEach(async () => {
  worker = await company.createWorker();
  platform = createMemoryPlatform(server);
  platform.locator.setPosition(site);
  storeSession(platform, worker);
});

async function renderClockedIn(hourCount: number): Promise<void> {
  await worker.sendPunches([buildInPunch(site, server.clock.getInstant(-hourCount * HOUR_MS))]);
  await renderSynced(platform);
}

async function renderMenuScreen(name: string): Promise<void> {
  await renderSynced(platform);
  await pressButton('Open menu');
  await pressButton(name);
}

describe('access', () => {
  test('a short join code is refused beside its field', async () => {
    platform.storage.secrets.clear();
    renderFieldApp(platform);
    await pressButton('Use a join code');
    fireEvent.changeText(await screen.findByLabelText('Join code'), 'ABC');
    await pressButton('Ask to join');
    expect(await screen.findByText('A join code has 8 letters and digits.')).toBeOnTheScreen();
  });

  test('an administrator is directed to the back office', async () => {
    platform.storage.secrets.delete('token');
    platform.signInBrowser.credentials = company.administrator;
    renderFieldApp(platform);
    await pressButton('Sign in');
    expect(await screen.findByText('Open the back office')).toBeOnTheScreen();
  });

  test('an expired token opens Sign-in with a notice', async () => {
    platform.clock.advance(31 * DAY_MS);
    renderFieldApp(platform);
    expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
  });
});

describe('the scanner', () => {
  beforeEach(async () => {
    await renderClockedIn(1);
    await pressButton('Scan QR');
    await screen.findByText('Turn light on');
  });

  test('switches the torch on', async () => {
    await pressButton('Turn light on');
    expect(screen.UNSAFE_getByType(CameraView).props.enableTorch).toBe(true);
  });

  test('restarts after a camera error', async () => {
    fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError');
    await screen.findByText('The camera didn’t start');
    await pressButton('Try again');
    expect(await screen.findByText('Turn light on')).toBeOnTheScreen();
  });

  test("clocks out with another site's code", async () => {
    await readQrCode(formatSiteCode(otherSite.siteToken));
    await pressButton('Clock out here');
    expect(await screen.findByText('OUT')).toBeOnTheScreen();
  });
});

describe('Today', () => {
  test('"End day" ends a break', async () => {
    await renderClockedIn(1);
    await pressButton('Start break');
    await pressButton('Done');
    await pressButton('End day');
    expect(await screen.findByText('Off')).toBeOnTheScreen();
  });

  test('a break after a long shift starts once it is confirmed', async () => {
    await renderClockedIn(11);
    await pressButton('Start break');
    await pressButton('Taking a break now');
    expect(await screen.findByText('Break started')).toBeOnTheScreen();
  });

  test('a break after a long shift offers the forgotten clock-out', async () => {
    await renderClockedIn(11);
    await pressButton('Start break');
    await pressButton('I forgot to clock out');
    expect(await screen.findByText('When did you finish?')).toBeOnTheScreen();
  });

  test('a clock-out away from site requires a note', async () => {
    await renderClockedIn(1);
    await pressButton('Clock out away from site');
    await pressButton('Clock out');
    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });
});

describe('Timesheet', () => {
  test('the month picker is not nested in the list of days', async () => {
    await worker.sendPunches([buildInPunch(site, server.clock.getInstant(-HOUR_MS))]);
    await renderMenuScreen('Timesheet');
    await pressButton('Monthly PDF');
    const dayList = screen.UNSAFE_getByType(FlatList);
    await pressButton(/^Month: /);

    expect(screen.getByLabelText('Search')).toBeOnTheScreen();
    expect(within(dayList).queryByLabelText('Search')).toBeNull();
  });

  test('locks the note of an approved entry', async () => {
    const inPunch = buildInPunch(site, server.clock.getInstant(-1));
    await worker.sendPunches([inPunch, buildOutPunch(inPunch, server.clock.getInstant())]);
    await readBody(
      company.http.patch(`/api/v1/time-entries/${inPunch.id}`, { status: 'Approved' }),
    );
    await renderMenuScreen('Timesheet');
    await pressButton(/Harbour Depot/);
    expect(await screen.findByText(/approved this entry, so its note/)).toBeOnTheScreen();
  });

  test('opens the form for missed time', async () => {
    await renderMenuScreen('Timesheet');
    fireEvent.press(await screen.findByText('Report missed time'));
    expect(await screen.findByText('When did you work?')).toBeOnTheScreen();
  });

  test('lists a report under its changes', async () => {
    await sendCorrectionRequest(worker, {
      siteId: site.id,
      startAt: server.clock.getInstant(-2 * HOUR_MS),
      endAt: server.clock.getInstant(-HOUR_MS),
      reason: 'Dead battery',
    });
    await renderMenuScreen('Timesheet');
    fireEvent.press(await screen.findByText('Changes to your hours'));
    expect(await screen.findByText(/Dead battery/)).toBeOnTheScreen();
  });
});

describe('a rejected change', () => {
  beforeEach(async () => {
    const queued: QueuedChange = {
      id: createId(),
      createdAt: server.clock.getInstant(),
      syncState: 'Rejected',
      rejection: { code: null },
      change: { type: 'DeletionRequest' },
      sequence: 1,
    };
    platform.storage.items.set(`user/${worker.id}/changes/${queued.id}`, JSON.stringify(queued));
    renderFieldApp(platform);
    await pressButton('See why');
  });

  test('is delivered by "Send again"', async () => {
    await pressButton('Send again');
    await screen.findByText('Nothing is waiting');
    await waitFor(async () => expect((await worker.getState()).deletionRequest).not.toBeNull());
  });

  test('is kept when "Discard" is cancelled', async () => {
    await pressButton('Discard');
    await pressButton('Cancel');
    expect(screen.getByText('Data deletion request')).toBeOnTheScreen();
  });

  test('is removed unsent by "Discard"', async () => {
    await pressButton('Discard');
    await pressButton('Delete');
    await screen.findByText('Nothing is waiting');
    await waitFor(async () => expect((await worker.getState()).deletionRequest).toBeNull());
  });
});

describe('Settings', () => {
  test('signs out after a confirmation', async () => {
    await renderMenuScreen('Settings');
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    fireEvent.press(screen.getAllByLabelText('Sign out').at(-1)!);
    expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  });

  test('stores the theme', async () => {
    await renderMenuScreen('Settings');
    fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
    await waitFor(() => expect(platform.storage.items.get('preferences')).toContain('"dark"'));
  });

  test("the account follows the device's language", async () => {
    await readBody(worker.http.put('/me/language', { language: 'pl' }));
    await renderSynced(platform);
    await waitFor(async () => expect((await worker.getState()).profile.language).toBe('en'));
  });
});

describe('the notification permission', () => {
  const allowLabel = 'Allow notifications';

  async function waitForOfferToClose(): Promise<void> {
    await waitFor(() => expect(screen.queryByText(allowLabel)).not.toBeOnTheScreen());
  }

  beforeEach(() => {
    platform.notifier.permission.status = 'Undetermined';
  });

  test('is not offered before a clock-in', async () => {
    await renderSynced(platform);
    expect(screen.queryByText(allowLabel)).toBeNull();
  });

  test('is offered after a clock-in, without a system prompt', async () => {
    await renderSynced(platform);
    await pressButton('Scan QR');
    await readQrCode(formatSiteCode(site.siteToken));
    await pressButton('Done');
    await screen.findByText(allowLabel);
    expect(platform.notifier.permission.requestCount).toBe(0);
  });

  test('is requested when the offer is accepted', async () => {
    await renderClockedIn(1);
    await pressButton(allowLabel);
    await waitForOfferToClose();
    expect(platform.notifier.permission.status).toBe('Granted');
  });

  test('is not requested when the offer is declined', async () => {
    await renderClockedIn(1);
    await pressButton('Not now');
    await waitForOfferToClose();
    expect(platform.notifier.permission.requestCount).toBe(0);
  });

  test('can be granted in Settings', async () => {
    await renderMenuScreen('Settings');
    await pressButton(allowLabel);
    await waitForOfferToClose();
    expect(platform.notifier.permission.status).toBe('Granted');
  });
});
