import type { Invitation } from '@crewstamp/core/office';
import { expect } from 'vitest';
import { createStatementText } from '../../backend/src/services/billing/statementText';
import { readBody } from '../support/httpClient';
import { buildAuthorizationRequest } from '../support/signIn';
import { takeMessage } from '../support/waitUntil';
import { test } from './access/signInTest';

test("the sign-in page is in the app's language", async ({ server, device }) => {
  const { path } = buildAuthorizationRequest(device.code, { language: 'es' });
  const html = await readBody(server.http.get<string>(path));
  expect(html).toContain('<html lang="es">');
  expect(html).toContain('¿Olvidaste tu contraseña?');
});

test("the sign-in page follows the browser's language when the app names none", async ({
  server,
  signInPage,
}) => {
  const response = await fetch(server.url + signInPage.path, {
    headers: { 'Accept-Language': 'ja, de-AT;q=0.8, en;q=0.5' },
  });
  expect(await response.text()).toContain('Passwort vergessen?');
});

test("an invitation is e-mailed in the person's language", async ({ server, company }) => {
  const person = await company.createPerson({ language: 'pt-BR' });
  await readBody(company.http.post(`/api/v1/people/${person.id}/invitation`, {}));
  expect(await takeMessage(server.inbox, person.email)).toMatchObject({
    subject: expect.stringContaining('convidou você para o Crewstamp'),
    text: expect.stringContaining('Escolha sua senha aqui'),
  });
});

test('the password page states the allowed length', async ({ server, company, person }) => {
  const { setupUrl } = await readBody(
    company.http.post<Invitation>(`/api/v1/people/${person.id}/invitation`, {}),
  );
  expect(await readBody(server.http.get<string>(setupUrl))).toMatch(/Use \d+ to \d+ characters\./);
});

test("a French amount has only spaces that the PDF's font has", () => {
  expect(createStatementText('fr').formatMoney(123456, 'EUR')).toBe('1\u00a0234,56\u00a0€');
});
