import type { Person } from '@crewstamp/core/office';
import { expect } from 'vitest';
import type { TestCompany } from '../../support/company';
import { listRecords, previewImport, runImport, sendImport } from '../../support/steps/imports';
import { expectApiError, test } from '../../support/serverTest';
import { getDelta } from '../../support/steps/schedule';
import { createWorkOrder } from '../../support/steps/workOrders';

const PEOPLE_CSV = `displayName,email,role,payrollNumber
Şükrü Yılmaz,sukru@example.com,Worker,007
=1+1,formula@example.com,Subcontractor,`;

async function listCrew(company: TestCompany): Promise<Person[]> {
  return (await listRecords<Person>(company, 'people')).filter(({ role }) => role !== 'Admin');
}

test('an import creates people and keeps their text as written', async ({ company }) => {
  const report = await runImport(company, 'people', PEOPLE_CSV);

  expect(report).toMatchObject({ created: 2, updated: 0, errors: [] });
  expect(await listCrew(company)).toMatchObject([
    { displayName: '=1+1', role: 'Subcontractor', payrollNumber: null },
    { displayName: 'Şükrü Yılmaz', email: 'sukru@example.com', payrollNumber: '007', active: true },
  ]);
});

test('a dry run reports the counts and writes nothing', async ({ company }) => {
  const report = await previewImport(company, 'people', PEOPLE_CSV);

  expect(report).toMatchObject({ created: 2, updated: 0, errors: [] });
  expect(report.preview[0]).toMatchObject({ row: 2, action: 'Create', name: 'Şükrü Yılmaz' });
  expect(await listCrew(company)).toEqual([]);
});

test('a second run of a file creates nobody', async ({ company }) => {
  await runImport(company, 'people', PEOPLE_CSV);

  expect(await runImport(company, 'people', PEOPLE_CSV)).toMatchObject({
    created: 0,
    updated: 2,
    unchanged: 2,
  });
  expect(await listCrew(company)).toHaveLength(2);
});

test('one bad cell refuses the whole file and is named by row and column', async ({ company }) => {
  const reply = await sendImport(company, 'people', 'Name,E-Mail\nAna,ana@example.com\n\nBo,bo@');

  expectApiError(reply, 'InvalidInput');
  expect(reply.body).toMatchObject({ created: 0, updated: 0 });
  expect(reply.body.errors).toEqual([
    {
      code: 'InvalidEmail',
      row: 4,
      column: 'E-Mail',
      field: 'email',
      value: 'bo@',
      message: 'Row 4, column "E-Mail": "bo@" must be an e-mail address.',
    },
  ]);
  expect(await listCrew(company)).toEqual([]);
});

test.for([
  'First name,Last name,Email address,Role,Language\nAna,Lima,ana@example.com,contractor,German',
  'Nombre;Apellidos;Correo electrónico;Rol;Idioma\nAna;Lima;ana@example.com;Subcontratista;alemán',
  'Nome;Sobrenome;E-mail;Perfil;Idioma\nAna;Lima;ana@example.com;Terceirizada;de-AT',
  'Name;Vorname;E-Mail;Rolle;Sprache\nLima;Ana;ANA@example.com;SUBUNTERNEHMER;Deutsch',
  "Прізвище;Ім'я;Ел. пошта;Роль;Мова\nLima;Ana;ana@example.com;Субпідрядник;Німецька",
])('usual headers and values are recognised: %j', async (csv, { company }) => {
  await runImport(company, 'people', csv);

  expect(await listCrew(company)).toMatchObject([
    { displayName: 'Ana Lima', email: 'ana@example.com', role: 'Subcontractor', language: 'de' },
  ]);
});

test('unknown headers are reported with the columns to map', async ({ company }) => {
  const report = await previewImport(company, 'people', 'Imię,Poczta\nJan,jan@example.com');

  expect(report.columns).toEqual([
    { header: 'Imię', sample: 'Jan', field: null },
    { header: 'Poczta', sample: 'jan@example.com', field: null },
  ]);
  expect(report.errors).toMatchObject([
    { code: 'MissingColumn', field: 'displayName' },
    { code: 'MissingColumn', field: 'email' },
  ]);
});

test('the columns option replaces the guessed mapping', async ({ company }) => {
  const csv = 'Imię,Typ,Poczta\nJan,Worker,jan@example.com';
  await runImport(company, 'people', csv, { columns: 'displayName,-,email' });

  expect(await listCrew(company)).toMatchObject([{ displayName: 'Jan', email: 'jan@example.com' }]);
});

test('the columns option refuses a field that cannot be imported', async ({ company }) => {
  const reply = await sendImport(company, 'people', PEOPLE_CSV, { columns: 'email,password' });

  expectApiError(reply, 'InvalidInput', { columns: { code: 'Invalid' } });
});

test('an empty cell keeps the stored value', async ({ company }) => {
  const { email } = await company.createPerson({ role: 'Subcontractor', firm: 'Lima Ltd' });
  await runImport(company, 'people', `name,email,role,firm\nMaria Lima,${email},,`);

  expect(await listCrew(company)).toMatchObject([
    { displayName: 'Maria Lima', role: 'Subcontractor', firm: 'Lima Ltd', hasPassword: true },
  ]);
});

test('a repeated e-mail address names the earlier row', async ({ company }) => {
  const csv = 'name,email,externalRef\nAna,ana@example.com,1\nAnna,ANA@example.com,2';

  expect((await previewImport(company, 'people', csv)).errors).toMatchObject([
    { code: 'DuplicateRow', row: 3, column: 'email', otherRow: 2 },
  ]);
});

test('an API key cannot import an administrator', async ({ company }) => {
  const apiKey = await company.createApiKey();
  const reply = await sendImport(apiKey, 'people', 'name,email,role\nEve,eve@example.com,Admin');

  expect(reply.body).toMatchObject({ created: 0, errors: [{ code: 'Forbidden', row: 2 }] });
});

test('the last administrator cannot be demoted', async ({ company }) => {
  const csv = `name,email,role\nBoss,${company.administrator.email},Worker`;

  expect((await sendImport(company, 'people', csv)).body).toMatchObject({
    updated: 0,
    errors: [{ code: 'LastAdministrator', row: 2 }],
  });
});

test('a person whom an import deactivated stays signed out after reactivation', async ({
  company,
  worker,
}) => {
  await runImport(company, 'people', `name,email,active\nMaria,${worker.email},no`);
  await runImport(company, 'people', `name,email,active\nMaria,${worker.email},yes`);

  expectApiError(await worker.http.get('/me/state'), 'Unauthenticated');
});

test('an import is one audit event', async ({ server, company }) => {
  await runImport(company, 'people', PEOPLE_CSV);

  const events = server.context.database.getRows(
    `SELECT subject_type AS subjectType, changes ->> '$.created.after' AS created
     FROM audit_events WHERE actor_type = 'Administrator' AND action <> 'PasswordSet'`,
  );
  expect(events).toEqual([{ subjectType: 'Import', created: 2 }]);
});

test("a person's new name reaches the phones of their crew", async ({
  server,
  company,
  site,
  worker,
}) => {
  const colleague = await company.createPerson({ displayName: 'Tom Weber' });
  const { jobId } = await createWorkOrder(server, site, worker);
  await createWorkOrder(server, site, colleague, { jobId });
  const { nextSince } = await getDelta(worker);
  await runImport(company, 'people', `name,email\nTom Vogel,${colleague.email}`);

  expect((await getDelta(worker, nextSince)).items).toMatchObject([
    { crew: [{ name: 'Maria Silva' }, { name: 'Tom Vogel' }] },
  ]);
});

test("only a new person without a language gets the request's", async ({ company }) => {
  const { email } = await company.createPerson({ language: 'pl' });
  const csv = `name,email,language\nAna,ana@example.com,\nBo,bo@example.com,es\nCy,${email},`;
  await company.http.post('/api/v1/imports/people', Buffer.from(csv), { 'Accept-Language': 'de' });

  expect((await listCrew(company)).map(({ language }) => language)).toEqual(['de', 'es', 'pl']);
});
