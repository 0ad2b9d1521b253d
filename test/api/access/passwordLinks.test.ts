import { DAY_MS, HOUR_MS } from '@crewstamp/core';
import type { Invitation } from '@crewstamp/core/office';
import { describe, expect } from 'vitest';
import type { TestCompany, TestPerson } from '../../support/company';
import { readBody } from '../../support/httpClient';
import type { TestServer } from '../../support/servers/testServer';
import { takeMessage } from '../../support/waitUntil';
import { test } from './signInTest';

const NEW_PASSWORD = { password: 'a new password' };

function invitePerson(company: TestCompany, person: TestPerson): Promise<Invitation> {
  return readBody(company.http.post<Invitation>(`/api/v1/people/${person.id}/invitation`, {}));
}

async function takeLink(server: TestServer, email: string): Promise<string> {
  return /http\S+/.exec((await takeMessage(server.inbox, email)).text)![0];
}

async function requestResetLink(server: TestServer, email: string): Promise<string> {
  await server.http.postForm('/auth/forgot-password', { email });
  return takeLink(server, email);
}

test('an e-mailed invitation sets the password', async ({
  server,
  company,
  person,
  signInPage,
}) => {
  await invitePerson(company, person);
  await server.http.postForm(await takeLink(server, person.email), NEW_PASSWORD);
  expect((await signInPage.submit(NEW_PASSWORD)).status).toBe(303);
});

test('a reset link replaces the password', async ({ server, person, signInPage }) => {
  await server.http.postForm(await requestResetLink(server, person.email), NEW_PASSWORD);
  expect((await signInPage.submit({ password: person.password })).status).toBe(401);
  expect((await signInPage.submit(NEW_PASSWORD)).status).toBe(303);
});

test('a link works once, also when it is submitted twice at the same time', async ({
  server,
  company,
  person,
}) => {
  const { setupUrl } = await invitePerson(company, person);
  const replies = await Promise.all([
    server.http.postForm(setupUrl, NEW_PASSWORD),
    server.http.postForm(setupUrl, NEW_PASSWORD),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 410]);
});

test('a short password is refused and leaves the link valid', async ({
  server,
  company,
  person,
}) => {
  const { setupUrl } = await invitePerson(company, person);
  expect((await server.http.postForm(setupUrl, { password: 'short' })).status).toBe(400);
  expect((await server.http.postForm(setupUrl, NEW_PASSWORD)).status).toBe(200);
});

test('an invitation expires after 7 days', async ({ server, company, person }) => {
  const { setupUrl } = await invitePerson(company, person);
  server.clock.advance(7 * DAY_MS);
  expect((await server.http.get(setupUrl)).status).toBe(410);
});

test('a reset link expires after an hour', async ({ server, person }) => {
  const resetUrl = await requestResetLink(server, person.email);
  server.clock.advance(HOUR_MS);
  expect((await server.http.get(resetUrl)).status).toBe(410);
});

test('a reset request does not reveal that an account is missing', async ({ server }) => {
  const reply = await server.http.postForm('/auth/forgot-password', {
    email: 'nobody@example.com',
  });
  expect(reply).toMatchObject({
    status: 200,
    body: expect.stringContaining('If nobody@example.com has an account'),
  });
});

test("a company's name stays text in the invitation and on its page", async ({
  server,
  company,
  person,
}) => {
  const name = '<b>$t(access.email) $&';
  await company.http.patch('/api/v1/company', { name });
  const { setupUrl } = await invitePerson(company, person);
  expect((await takeMessage(server.inbox, person.email)).subject).toContain(name);
  expect((await server.http.get(setupUrl)).body).toContain('&lt;b&gt;$t(access.email) $&amp;');
});

describe('without SMTP_URL', () => {
  test.override({ serverOptions: { environment: { SMTP_URL: '' } } });

  test('an invitation still yields a working link', async ({ server, company, person }) => {
    const { setupUrl, emailSent } = await invitePerson(company, person);
    expect(emailSent).toBe(false);
    expect((await server.http.postForm(setupUrl, NEW_PASSWORD)).status).toBe(200);
  });
});
