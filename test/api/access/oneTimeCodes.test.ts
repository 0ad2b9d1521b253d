import { MINUTE_MS } from '@crewstamp/core';
import { describe, expect } from 'vitest';
import { readRedirectParameters } from '../../support/signIn';
import { takeMessage } from '../../support/waitUntil';
import { test as signInTest } from './signInTest';

function extractCode({ text }: { text: string }): string {
  return /\b\d{6}\b/.exec(text)![0];
}

const test = signInTest.extend<{ code: string }>({
  code: async ({ server, signInPage, person }, provide) => {
    await signInPage.submit({ sendCodeBy: 'email' });
    await provide(extractCode(await takeMessage(server.inbox, person.email)));
  },
});

test('an e-mailed code signs in once', async ({ signInPage, code }) => {
  expect(readRedirectParameters(await signInPage.submit({ code }))).toHaveProperty('code');
  expect((await signInPage.submit({ code })).status).toBe(401);
});

test.for([
  { ageMs: 10 * MINUTE_MS - 1, status: 303 },
  { ageMs: 10 * MINUTE_MS, status: 401 },
])(
  'a code that is $ageMs ms old gets $status',
  async ({ ageMs, status }, { server, signInPage, code }) => {
    server.clock.advance(ageMs);
    expect((await signInPage.submit({ code })).status).toBe(status);
  },
);

test.for([
  { failureCount: 4, status: 303 },
  { failureCount: 5, status: 401 },
])(
  'the right code after $failureCount wrong ones gets $status',
  async ({ failureCount, status }, { signInPage, code }) => {
    await Promise.all(
      Array.from({ length: failureCount }, () => signInPage.submit({ code: 'wrong' })),
    );
    expect((await signInPage.submit({ code })).status).toBe(status);
  },
);

test('a changed e-mail address ends the code sent to the previous one', async ({
  company,
  person,
  signInPage,
  code,
}) => {
  const email = 'new@example.com';
  await company.http.patch(`/api/v1/people/${person.id}`, { email });
  expect((await signInPage.submit({ email, code })).status).toBe(401);
});

test('a request for a code is answered alike for an unknown account', async ({
  server,
  signInPage,
  person,
}) => {
  const known = await signInPage.submit({ sendCodeBy: 'email' });
  await takeMessage(server.inbox, person.email);
  const unknown = await signInPage.submit({ sendCodeBy: 'email', email: 'nobody@example.com' });
  expect(unknown.status).toBe(known.status);
  expect(unknown.body.replaceAll('nobody@example.com', person.email)).toBe(known.body);
});

test('SMS is not offered without SMS_URL', async ({ server, signInPage }) => {
  const { body } = await server.http.get(signInPage.path);
  expect(body).toContain('E-mail me a code');
  expect(body).not.toContain('Text me a code');
});

describe('with SMS_URL and without SMTP_URL', () => {
  test.override({ serverOptions: { enableSms: true, environment: { SMTP_URL: '' } } });

  test('only SMS is offered', async ({ server, signInPage }) => {
    const { body } = await server.http.get(signInPage.path);
    expect(body).toContain('Text me a code');
    expect(body).not.toContain('E-mail me a code');
  });

  test('a code sent by SMS signs in', async ({ server, signInPage, person }) => {
    await signInPage.submit({ sendCodeBy: 'sms' });
    const code = extractCode(await takeMessage(server.smsGateway, person.phone!));
    expect(readRedirectParameters(await signInPage.submit({ code }))).toHaveProperty('code');
  });
});
