import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { HOUR_MS } from '@crewstamp/core';
import type { OfficeSite } from '@crewstamp/core/office';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestCompany, type TestWorker } from '../../support/company';
import { buildInPunch } from '../../support/steps/punches';
import { startServerProcess, type ServerProcess } from '../../support/servers/serverProcess';

let server: ServerProcess;
let site: OfficeSite;
let worker: TestWorker;

beforeAll(async () => {
  server = await startServerProcess();
  const company = await createTestCompany(server);
  [site, worker] = await Promise.all([company.createSite(), company.createWorker()]);
});
afterAll(() => server.close());

test('every acknowledged punch survives SIGKILL', async () => {
  const requests = Array.from({ length: 30 }, (_, index) =>
    worker.sendPunches([buildInPunch(site, server.clock.getInstant(-index * HOUR_MS))]),
  );
  const outcomes = Promise.allSettled(requests);
  await Promise.any(requests);
  await server.stop('SIGKILL');
  const acknowledgedIds = (await outcomes).flatMap((outcome) =>
    outcome.status === 'fulfilled' ? outcome.value[0]!.id : [],
  );

  await server.start();

  const { entries } = await worker.getState();
  expect(entries.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedIds));
});

test('SIGTERM ends the server with exit code 0', async () => {
  expect(await server.stop('SIGTERM')).toBe(0);
  await server.start();
});

test('SIGTERM lets a request finish that has already started', async () => {
  const { address } = await server.waitForLogRecord<{ address: { port: number } }>('"listening"');
  const request = createRequest(`http://127.0.0.1:${address.port}/punches`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${worker.token}`, Expect: '100-continue' },
  });
  await once(request, 'continue');
  const exitCode = server.stop('SIGTERM');
  await server.waitForLogRecord('shutting down');

  const sentAt = server.clock.getInstant();
  request.end(JSON.stringify({ sentAt, punches: [buildInPunch(site, sentAt)] }));
  const [response] = await once(request, 'response');
  expect(await json(response)).toMatchObject({ results: [{ syncState: 'Synced' }] });
  expect(await exitCode).toBe(0);
  await server.start();
});
