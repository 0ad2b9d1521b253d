import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import type { OfficeSite } from '@crewstamp/core/office';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestCompany, type TestWorker } from '../../support/company';
import { buildInPunch } from '../../support/steps/punches';
import { startServerProcess, type ServerProcess } from '../../support/servers/serverProcess';
import { waitUntil } from '../../support/waitUntil';

let server: ServerProcess;
let site: OfficeSite;
let worker: TestWorker;

beforeAll(async () => {
  server = await startServerProcess({ environment: { LOG_LEVEL: 'debug' } });
  const company = await createTestCompany(server);
  [site, worker] = await Promise.all([company.createSite(), company.createWorker()]);
});
afterAll(() => server.close());

async function waitForLogRecord<LogRecord>(text: string): Promise<LogRecord> {
  return JSON.parse(await waitUntil(() => server.logLines.findLast((line) => line.includes(text))));
}

test('a request is logged as JSON with its route and status', async () => {
  await server.http.get('/clients');
  expect(await waitForLogRecord('"route":"/clients","status"')).toMatchObject({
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
  await waitForLogRecord('/tiles/');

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

test('SIGTERM lets a request finish that has already started', async () => {
  const { address } = await waitForLogRecord<{ address: { port: number } }>('"listening"');
  const request = createRequest(`http://127.0.0.1:${address.port}/punches`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${worker.token}`, Expect: '100-continue' },
  });
  await once(request, 'continue');
  const exitCode = server.stop('SIGTERM');
  await waitForLogRecord('shutting down');

  const sentAt = server.clock.getInstant();
  request.end(JSON.stringify({ sentAt, punches: [buildInPunch(site, sentAt)] }));
  const [response] = await once(request, 'response');
  expect(await json(response)).toMatchObject({ results: [{ syncState: 'Synced' }] });
  expect(await exitCode).toBe(0);
  await server.start();
});
