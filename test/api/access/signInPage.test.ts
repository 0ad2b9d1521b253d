import { MINUTE_MS, type TokenClaims, type TokenRequest } from '@crewstamp/core';
import { describe, expect } from 'vitest';
import { expectApiError } from '../../support/serverTest';
import {
  buildAuthorizationRequest,
  createDeviceIdentity,
  readRedirectParameters,
} from '../../support/signIn';
import { test as signInTest } from './signInTest';

const test = signInTest.extend<{ tokenRequest: TokenRequest }>({
  tokenRequest: async ({ signInPage, person, device }, provide) => {
    const { code } = readRedirectParameters(await signInPage.submit({ password: person.password }));
    await provide({
      code: code!,
      codeVerifier: signInPage.codeVerifier,
      installId: device.installId,
    });
  },
});

describe('the sign-in page', () => {
  test('redirects with a code and the state, and no token', async ({ signInPage, person }) => {
    const reply = await signInPage.submit({
      email: person.email.toUpperCase(),
      password: person.password,
    });
    expect(readRedirectParameters(reply)).toEqual({
      code: expect.stringMatching(/^[\w-]{43}$/),
      state: signInPage.state,
    });
  });

  test('is refused to an unregistered device', async ({ server }) => {
    const reply = await server.http.get(buildAuthorizationRequest('AB01CD11').path);
    expect(reply).toMatchObject({ status: 403, body: expect.not.stringContaining('<form') });
  });

  test('accepts only the listed redirect addresses', async ({ server, device }) => {
    const getStatus = async (redirectUri: string) =>
      (
        await server.http.get(
          buildAuthorizationRequest(device.code, { redirect_uri: redirectUri }).path,
        )
      ).status;
    expect(await getStatus(`${server.url}/app/signed-in`)).toBe(200);
    expect(await getStatus(`${server.url}/app/signed-in/other`)).toBe(400);
    expect(await getStatus('otherapp://signed-in')).toBe(400);
  });

  test.for<Record<string, string>>([
    { state: '' },
    { code_challenge: '' },
    { code_challenge_method: 'plain' },
  ])('refuses a request with %j', async (overrides, { server, device }) => {
    expect(
      (await server.http.get(buildAuthorizationRequest(device.code, overrides).path)).status,
    ).toBe(400);
  });

  test.for<Record<string, string>>([{ password: 'wrong password' }, { code: '000000' }])(
    'answers %j alike for a known and an unknown account',
    async (fields, { signInPage, person }) => {
      const known = await signInPage.submit(fields);
      const unknown = await signInPage.submit({ ...fields, email: 'nobody@example.com' });
      expect(unknown).toMatchObject({
        status: known.status,
        body: known.body.replaceAll(person.email, 'nobody@example.com'),
      });
    },
  );

  test('names another company only after the right credentials', async ({
    signInPage,
    otherCompany,
  }) => {
    const { email, password } = await otherCompany.createPerson();
    expect((await signInPage.submit({ email, password: 'wrong password' })).status).toBe(401);
    expect(readRedirectParameters(await signInPage.submit({ email, password }))).toEqual({
      error: 'OtherCompany',
      error_description: 'This device belongs to another company.',
      state: signInPage.state,
    });
  });

  test('gives an administrator no code', async ({ signInPage, company }) => {
    const { email, password } = company.administrator;
    const { error, code } = readRedirectParameters(await signInPage.submit({ email, password }));
    expect({ error, code }).toEqual({ error: 'Administrator' });
  });

  test("chooses between two accounts of one address by the device's company", async ({
    company,
    otherCompany,
    person,
  }) => {
    const otherWorker = await otherCompany.createWorker({
      email: person.email,
      role: 'Subcontractor',
    });
    const worker = await company.signInWorker(person);
    expect((await otherWorker.getState()).profile.companyId).toBe(otherCompany.id);
    expect((await worker.getState()).profile.companyId).toBe(company.id);
  });

  test('shows typed markup as text', async ({ signInPage }) => {
    expect((await signInPage.submit({ email: '"><b>bold' })).body).toContain(
      'value="&quot;&gt;&lt;b&gt;bold"',
    );
  });
});

describe('POST /auth/token', () => {
  test('issues a 30-day token that names user, company and device', ({ worker }) => {
    const claims: TokenClaims = JSON.parse(
      Buffer.from(worker.token.split('.')[1]!, 'base64url').toString(),
    );
    expect(claims).toMatchObject({
      sub: worker.id,
      companyId: worker.companyId,
      deviceId: worker.device.id,
      exp: claims.iat + 30 * 86_400,
    });
  });

  test('accepts a code once', async ({ server, tokenRequest }) => {
    expect((await server.http.post('/auth/token', tokenRequest)).status).toBe(200);
    expectApiError(await server.http.post('/auth/token', tokenRequest), 'InvalidGrant');
  });

  test('refuses an expired code', async ({ server, tokenRequest }) => {
    server.clock.advance(5 * MINUTE_MS);
    expectApiError(await server.http.post('/auth/token', tokenRequest), 'InvalidGrant');
  });

  test('refuses a wrong verifier, which also consumes the code', async ({
    server,
    tokenRequest,
  }) => {
    expectApiError(
      await server.http.post('/auth/token', { ...tokenRequest, codeVerifier: 'x'.repeat(43) }),
      'InvalidGrant',
    );
    expectApiError(await server.http.post('/auth/token', tokenRequest), 'InvalidGrant');
  });

  test('refuses an install id that does not yield the device code', async ({
    server,
    tokenRequest,
  }) => {
    const { installId } = createDeviceIdentity();
    expectApiError(
      await server.http.post('/auth/token', { ...tokenRequest, installId }),
      'DeviceMismatch',
    );
  });

  test('refuses a device that was revoked meanwhile', async ({
    server,
    company,
    device,
    tokenRequest,
  }) => {
    await company.revokeDevice(device);
    expectApiError(await server.http.post('/auth/token', tokenRequest), 'DeviceNotRegistered');
  });
});
