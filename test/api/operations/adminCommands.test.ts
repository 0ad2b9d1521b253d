import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestCompany, type TestCompany } from '../../support/company';
import { createId } from '../../support/steps/punches';
import { startServerProcess, type ServerProcess } from '../../support/servers/serverProcess';

let server: ServerProcess;
let company: TestCompany;

beforeAll(async () => {
  server = await startServerProcess();
  company = await createTestCompany(server, { timeZone: 'America/Chicago', currency: 'usd' });
});
afterAll(() => server.close());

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
  await expect(server.runAdminCommand(['reset-password', '--email', email])).rejects.toMatchObject({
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
