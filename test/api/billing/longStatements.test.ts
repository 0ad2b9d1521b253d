import { ROWS_PER_COMMIT } from '@crewstamp/backend/data/batches';
import { addToInstant, DAY_MS } from '@crewstamp/core';
import { describe, expect } from 'vitest';
import { readBody } from '../../support/httpClient';
import { expectApiError } from '../../support/serverTest';
import { issueInterruptedStatement, WORK_DATE } from '../../support/steps/billing';
import { test } from './billingTest';

test('a statement whose entries take several commits bills them all', async ({ billing }) => {
  const entryCount = ROWS_PER_COMMIT + 1;
  for (let index = 0; index < entryCount; index += 1)
    await billing.addTime(60, { startAt: addToInstant(`${WORK_DATE}T08:00:00Z`, index * DAY_MS) });
  expect(await billing.issueStatement()).toMatchObject({ minutes: entryCount * 60 });
  expect((await billing.getPreview()).lines).toEqual([]);
});

describe('a statement that was interrupted before its entries were unpacked', () => {
  let entryId: string;
  test.beforeEach(async ({ server, company, site, billing }) => {
    entryId = await billing.addTime(60);
    await issueInterruptedStatement(server, company, site.clientId);
  });

  test('is not billed again', async ({ company, site: { clientId } }) => {
    expectApiError(await company.http.post('/api/v1/statements', { clientId }), 'NothingToBill');
  });

  test('is not listed as unbilled', async ({ company }) => {
    expect(await readBody(company.http.get('/api/v1/billing/unbilled'))).toEqual({ items: [] });
  });

  test('is corrected by an amendment that was made meanwhile', async ({ billing }) => {
    await billing.amendTime(entryId, 90);
    expect((await billing.getPreview()).lines).toMatchObject([{ minutes: 30, correctedNumber: 1 }]);
  });
});
