import type { OfficeSite } from '@crewstamp/core/office';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestCompany, type TestWorker } from '../../support/company';
import { buildInPunch } from '../../support/steps/punches';
import { startServerProcess, type ServerProcess } from '../../support/servers/serverProcess';

let server: ServerProcess;
let site: OfficeSite;
let worker: TestWorker;

beforeAll(async () => {
  server = await startServerProcess({ environment: { LOG_LEVEL: 'debug' } });
  const company = await createTestCompany(server);
  [site, worker] = await Promise.all([company.createSite(), company.createWorker()]);
});
afterAll(() => server.close());

test('a request is logged as JSON with its route and status', async () => {
  await server.http.get('/clients');
  expect(await server.waitForLogRecord('"route":"/clients","status"')).toMatchObject({
    method: 'GET',
    status: 401,
    durationMs: expect.any(Number),
    msg: 'request completed',
  });
});

test('the log holds no token, code, address or position', async () => {
  const { tileKey } = await worker.getState();
  await worker.sendPunches([buildInPunch(site, server.clock.getInstant())]);
  await worker.http.post('/punches', Buffer.from(`{"lat":${site.lat}`));
  await server.http.get(`/device/status?code=${worker.device.code}`);
  await server.http.get(`/unknown/${worker.token}`);
  await server.http.get(`/tiles/17/70419/42984.png?key=${tileKey}`);
  await server.waitForLogRecord('/tiles/');

  const { token, handoverToken, password, email, device } = worker;
  const privateValues = [
    token,
    handoverToken,
    password,
    email,
    device.code,
    device.installId,
    tileKey,
    site.siteToken,
    String(site.lat),
    '70419/42984',
  ];
  const log = server.logLines.join('\n');
  expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
});
