import { expect } from 'vitest';
import type { HttpReply } from '../../support/httpClient';
import { expectApiError } from '../../support/serverTest';
import { createDeviceIdentity } from '../../support/signIn';
import { test } from './signInTest';

async function countUnlimitedReplies(
  requestCount: number,
  sendRequest: () => Promise<HttpReply>,
): Promise<number> {
  const replies = await Promise.all(Array.from({ length: requestCount }, sendRequest));
  return replies.filter(({ status }) => status !== 429).length;
}

test('an account takes 10 wrong passwords, and then not even the right one', async ({
  signInPage,
  person,
}) => {
  expect(await countUnlimitedReplies(12, () => signInPage.submit({ password: 'wrong' }))).toBe(10);
  expect(await signInPage.submit({ password: person.password })).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
});

test('a limited account does not affect a colleague at the same address', async ({
  signInPage,
  company,
}) => {
  await countUnlimitedReplies(11, () => signInPage.submit({ code: 'wrong' }));
  const { email, password } = await company.createPerson();
  expect((await signInPage.submit({ email, password })).status).toBe(303);
});

test('the back office takes 10 wrong passwords for an account', async ({ server, company }) => {
  const credentials = { email: company.administrator.email, password: 'wrong' };
  expect(
    await countUnlimitedReplies(12, () => server.http.post('/api/v1/session', credentials)),
  ).toBe(10);
});

test('an e-mail address can ask for 5 codes', async ({ signInPage }) => {
  const fields = { email: 'nobody@example.com', sendCodeBy: 'email' };
  expect(await countUnlimitedReplies(7, () => signInPage.submit(fields))).toBe(5);
});

test('an address is limited after 100 failures, whatever X-Forwarded-For says', async ({
  server,
}) => {
  const request = {
    installId: createDeviceIdentity().installId,
    joinCode: 'AB01CD11',
    name: 'Phone',
  };
  expect(await countUnlimitedReplies(100, () => server.http.post('/device/join', request))).toBe(
    100,
  );
  expectApiError(
    await server.http.post('/device/join', request, { 'X-Forwarded-For': '127.0.0.2' }),
    'RateLimited',
  );
});

test('a device at its request limit does not affect another device', async ({
  server,
  company,
  worker,
}) => {
  const colleague = await company.createWorker();
  const limiter = server.context.rateLimiters.requestsPerDevice;
  await limiter.penalty(worker.device.id, limiter.points);
  expectApiError(await worker.http.get('/sites'), 'RateLimited');
  expect((await colleague.http.get('/sites')).status).toBe(200);
});
