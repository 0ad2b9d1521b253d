import { existsSync, utimesSync } from 'node:fs';
import { updateSearchIndexes } from '@crewstamp/backend/data/search/searchIndex';
import { getPhotoPath } from '@crewstamp/backend/services/external/photoFiles';
import { hashSha256 } from '@crewstamp/backend/services/identifiers';
import { sendQueuedMail } from '@crewstamp/backend/services/mailOutbox';
import { enforceRetention } from '@crewstamp/backend/services/privacy/retention';
import { addToInstant, DAY_MS, HOUR_MS } from '@crewstamp/core';
import { expect } from 'vitest';
import { listTablesContaining } from '../../support/databaseRows';
import { createBillingSteps } from '../../support/steps/billing';
import { buildExpense, createJpeg, submitWithPhotos } from '../../support/steps/expenses';
import { START_INSTANT, type FakeServer } from '../../support/servers/fakeServer';
import { readBody } from '../../support/httpClient';
import { readPdfPages } from '../../support/pdf';
import { buildInPunch } from '../../support/steps/punches';
import { expectApiError } from '../../support/serverTest';
import { buildSignOff, deliverSignOff } from '../../support/steps/signOffs';
import { createWorkOrder } from '../../support/steps/workOrders';
import { test as deletionTest } from './deletionTest';

const RETENTION_END = '2032-06-15T10:00:00.000Z';

/** Retention deletes no recently written file, and each upload writes its file again. */
function backdateFile(filePath: string): void {
  utimesSync(filePath, 0, 0);
}

/** `receipt` belongs to an approved expense of `worker`, and its file is old. */
const test = deletionTest.extend<{ receipt: { jpeg: Buffer; filePath: string } }>({
  receipt: async ({ server, company, site, worker }, provide) => {
    const jpeg = await createJpeg();
    const { id } = await submitWithPhotos(worker, buildExpense(site.clientId, START_INSTANT), jpeg);
    await readBody(company.http.patch(`/api/v1/expenses/${id}`, { status: 'Approved' }));
    const filePath = getPhotoPath(server.dataDirectory, hashSha256(jpeg));
    backdateFile(filePath);
    await provide({ jpeg, filePath });
  },
});

function enforceRetentionAt(server: FakeServer, instant: string): Promise<void> {
  server.clock.setTime(instant);
  return enforceRetention(server.context);
}

test('records stay until the period ends', async ({ server, receipt, request }) => {
  await readBody(request.complete());
  await enforceRetentionAt(server, addToInstant(RETENTION_END, -1));
  expect(listTablesContaining(server, 'City Fuel')).toContain('expenses');
  expect(existsSync(receipt.filePath)).toBe(true);
});

test('name, hours, expenses and photos are erased when the period ends', async ({
  server,
  company,
  site,
  worker,
  receipt,
  request,
}) => {
  const punch = buildInPunch(site, START_INSTANT);
  await worker.sendPunches([punch]);
  await readBody(worker.http.put(`/time-entries/${punch.id}/note`, { note: 'Lift was broken' }));
  const correction = {
    siteId: site.id,
    startAt: server.clock.getInstant(-HOUR_MS),
    endAt: START_INSTANT,
    reason: 'Late scan',
  };
  await readBody(company.http.post(`/api/v1/time-entries/${punch.id}/amend`, correction));
  await readBody(request.complete());
  await sendQueuedMail(server.context);
  await enforceRetentionAt(server, RETENTION_END);
  for (const value of [worker.displayName, 'City Fuel', 'Lift was broken']) {
    expect(listTablesContaining(server, value), value).toEqual([]);
  }
  expect(listTablesContaining(server, punch.id)).toEqual(['changes']);
  expect(existsSync(receipt.filePath)).toBe(false);
});

test('the search index keeps no trigram of an erased name', async ({
  server,
  company,
  worker,
  request,
}) => {
  const { database } = server.context;
  // FTS5 omits the prefix that a trigram shares with the previous one. No other text has this character.
  const character = '李';
  const countIndexPages = (): number =>
    database.getValue(
      'SELECT count(*) FROM users_search_data WHERE instr(block, CAST(@character AS BLOB))',
      { character },
    );
  await readBody(
    company.http.patch(`/api/v1/people/${worker.id}`, { displayName: `${character} Wei` }),
  );
  // FTS5 merges a segment by itself once a tenth of its rows are deleted.
  for (let index = 0; index < 20; index += 1) await company.createPerson();
  await updateSearchIndexes(database);
  expect(countIndexPages()).toBe(1);

  await readBody(request.complete());
  await enforceRetentionAt(server, RETENTION_END);
  await updateSearchIndexes(database);
  expect(countIndexPages()).toBe(0);
});

test('a sign-off and its photo are erased when the period ends', async ({
  server,
  site,
  worker,
  request,
}) => {
  await deliverSignOff(worker, buildSignOff((await createWorkOrder(server, site, worker)).id));
  const filePath = getPhotoPath(server.dataDirectory, hashSha256(await createJpeg()));
  backdateFile(filePath);
  await readBody(request.complete());
  await enforceRetentionAt(server, RETENTION_END);
  expect(listTablesContaining(server, 'Aoife Byrne')).toEqual([]);
  expect(existsSync(filePath)).toBe(false);
});

test("a photo file that a colleague's sign-off also uses stays", async ({
  server,
  company,
  site,
  receipt,
  request,
}) => {
  const colleague = await company.createWorker();
  await deliverSignOff(
    colleague,
    buildSignOff((await createWorkOrder(server, site, colleague)).id),
  );
  backdateFile(receipt.filePath);
  await readBody(request.complete());
  await enforceRetentionAt(server, RETENTION_END);
  expect(existsSync(receipt.filePath)).toBe(true);
});

test("the name is erased from a reassigned order's history", async ({
  server,
  company,
  site,
  worker,
  request,
}) => {
  const order = {
    siteId: site.id,
    title: 'Move',
    externalRef: 'W-1',
    startAt: START_INSTANT,
    endAt: server.clock.getInstant(DAY_MS),
  };
  const successor = await company.createPerson({ displayName: 'Jonas Weber' });
  for (const { id: assigneeId } of [worker, successor]) {
    await readBody(company.http.post('/api/v1/work-orders', { ...order, assigneeId }));
  }
  await readBody(request.complete());
  await enforceRetentionAt(server, RETENTION_END);
  expect(listTablesContaining(server, worker.displayName)).not.toContain('audit_events');
});

test("a photo file that another person's expense shares is kept", async ({
  server,
  company,
  site,
  receipt,
  request,
}) => {
  await submitWithPhotos(
    await company.createWorker(),
    buildExpense(site.clientId, START_INSTANT),
    receipt.jpeg,
  );
  backdateFile(receipt.filePath);
  await readBody(request.complete());
  await enforceRetentionAt(server, RETENTION_END);
  expect(existsSync(receipt.filePath)).toBe(true);
});

test('an open request starts no period', async ({ server, company, receipt, request }) => {
  expect(await readBody(company.http.get(request.path))).toMatchObject({ retainedUntil: null });
  await enforceRetentionAt(server, RETENTION_END);
  expect(existsSync(receipt.filePath)).toBe(true);
});

test('the hand-over session ends 90 days after completion', async ({ server, worker, request }) => {
  await readBody(request.complete());
  await enforceRetentionAt(server, addToInstant(START_INSTANT, 91 * DAY_MS));
  expect(listTablesContaining(server, worker.id)).not.toContain('sessions');
  expectApiError(await worker.handoverHttp.post('/punches'), 'Unauthenticated');
});

test('a statement keeps its total and loses the name and the receipt', async ({
  server,
  company,
  site,
  worker,
  request,
}) => {
  const { http } = await company.createApiKey();
  const billing = createBillingSteps(company, site, worker);
  await billing.setRate(10_000);
  await billing.addTime(60);
  await billing.addExpense();
  const { id } = await billing.issueStatement();
  await readBody(request.complete());
  await sendQueuedMail(server.context);
  await enforceRetentionAt(server, RETENTION_END);
  expect(listTablesContaining(server, worker.displayName)).toEqual([]);
  const { bytes } = await http.get(`/api/v1/statements/${id}/pdf`);
  expect(await readPdfPages(bytes)).toEqual([expect.stringContaining('€112.50')]);
});
