import { formatSiteCode, HOUR_MS } from '@crewstamp/core';
import type { OfficeSite } from '@crewstamp/core/office';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTestCompany, type TestCompany, type TestWorker } from '../support/company';
import { createCrewJob } from '../support/steps/crews';
import { createMemoryPlatform } from '../support/platform/memoryPlatform';
import { startServerProcess, type ServerProcess } from '../support/servers/serverProcess';
import { pressButton, readQrCode, renderSynced, storeSession } from './renderFieldApp';

let server: ServerProcess;
let company: TestCompany;
let site: OfficeSite;
let member: TestWorker;
let absentMember: TestWorker;

beforeAll(async () => {
  server = await startServerProcess();
  company = await createTestCompany(server);
  site = await company.createSite();
  member = await company.createWorker();
  absentMember = await company.createWorker({ displayName: 'Jörg Brandt' });
});
afterAll(() => server.close());
beforeEach(async () => {
  const lead = await company.createWorker({ displayName: 'Lena Fischer' });
  await createCrewJob(company, site, lead, [member, absentMember], {
    startAt: server.clock.getInstant(-HOUR_MS),
    endAt: server.clock.getInstant(HOUR_MS),
    contactPhone: '+49305550123',
  });
  const platform = createMemoryPlatform(server);
  storeSession(platform, lead);
  platform.locator.setPosition(site);
  await renderSynced(platform);
});

test('one scan clocks in the ticked members only', async () => {
  await pressButton('Crew clock');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Jörg Brandt/ }));
  await pressButton('Scan QR');
  await readQrCode(formatSiteCode(site.siteToken));

  expect(await screen.findByText('Lena Fischer, Maria Silva')).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await member.getState()).openEntry?.inLeadName).toBe('Lena Fischer'),
  );
  expect((await absentMember.getState()).entries).toEqual([]);
});

test('an order dials its contact', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(undefined);
  await pressButton(/Move the archive/);
  await pressButton('Call +49305550123');
  expect(openUrl).toHaveBeenCalledWith('tel:+49305550123');
});
