import { describe, expect } from 'vitest';
import { START_INSTANT } from '../../support/servers/fakeServer';
import { buildInPunch } from '../../support/steps/punches';
import { expectApiError, test } from '../../support/serverTest';

test('an unknown route is a JSON error', async ({ server }) => {
  expectApiError(await server.http.get('/unknown'), 'NotFound');
});

test('invalid JSON is named without details of the parser', async ({ worker }) => {
  expect((await worker.http.post('/punches', Buffer.from('{"sentAt'))).body).toEqual({
    error: { code: 'InvalidInput', message: 'The request body is not valid JSON.' },
  });
});

test.for(['%E0%A4', 'not-an-id'])(
  'the path parameter %s is invalid input',
  async (id, { company }) => {
    expectApiError(await company.http.get(`/api/v1/sites/${id}`), 'InvalidInput');
  },
);

describe('when the database fails', () => {
  test.override({ serverOptions: { environment: { LOG_LEVEL: 'silent' } } });

  test('a JSON reply holds no stack trace', async ({ server }) => {
    server.context.database.close();
    const { status, body } = await server.http.get('/health');
    expect({ status, body }).toEqual({
      status: 500,
      body: {
        error: { code: 'InternalError', message: 'The server failed to process the request.' },
      },
    });
  });

  test('a page holds no stack trace', async ({ server }) => {
    server.context.database.close();
    const { body } = await server.http.get('/auth/set-password?key=any');
    expect(body).toContain('The server could not finish this.');
    expect(body).not.toMatch(/database|\.ts:\d/);
  });

  test('a batch that does not fit gets a retryable error and stores nothing', async ({
    server,
    worker,
    site,
  }) => {
    server.context.database.getValue('PRAGMA max_page_count = 1');
    const punches = Array.from({ length: 200 }, () => buildInPunch(site, START_INSTANT));
    const reply = await worker.http.post('/punches', { sentAt: START_INSTANT, punches });
    expect(reply).toMatchObject({ status: 503, headers: { 'retry-after': '5' } });
    expect((await worker.getState()).entries).toEqual([]);
  });
});
