import { HOUR_MS } from '@crewstamp/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestCompany, type TestCompany } from '../../support/company';
import { buildInPunch, createId } from '../../support/steps/punches';
import { startServerProcess, type ServerProcess } from '../../support/servers/serverProcess';

let server: ServerProcess;
let company: TestCompany;

beforeAll(async () => {
  server = await startServerProcess();
  company = await createTestCompany(server, { timeZone: 'America/Chicago', currency: 'usd' });
});
afterAll(() => server.close());

describe('admin commands', () => {
  test('create-company prints a link with which the administrator gets in', async () => {
    expect((await company.http.get('/api/v1/company')).body).toMatchObject({
      id: company.id,
      timeZone: 'America/Chicago',
      currency: 'USD',
    });
  });

  test('create-company names each invalid option', async () => {
    await expect(
      server.runAdminCommand(['create-company', '--time-zone', 'Mars/Base']),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('name is required. time-zone must be an IANA time zone'),
    });
  });

  test('reset-password prints a link with which the administrator sets a new password', async () => {
    const { email } = await company.createPerson({ role: 'Admin' });
    const password = 'a replacement password';
    const [link] = await server.runAdminCommand<{ setupUrl: string }[]>([
      'reset-password',
      '--email',
      email.toUpperCase(),
    ]);
    await server.http.postForm(link!.setupUrl, { password });
    expect((await server.http.post('/api/v1/session', { email, password })).body).toHaveProperty(
      'token',
    );
  });

  test("reset-password refuses a worker's address", async () => {
    const { email } = await company.createPerson();
    await expect(
      server.runAdminCommand(['reset-password', '--email', email]),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No active administrator'),
    });
  });

  test('create-api-key prints a key that opens the API', async () => {
    const { http } = await company.createApiKey();
    expect((await http.get('/api/v1/company')).body).toMatchObject({ id: company.id });
  });

  test('create-api-key refuses an unknown company', async () => {
    await expect(server.runCreateApiKey(createId())).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('company does not exist.'),
    });
  });
});

test('every acknowledged punch survives SIGKILL', async () => {
  const [site, worker] = await Promise.all([company.createSite(), company.createWorker()]);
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
