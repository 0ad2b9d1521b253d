import { updateSearchIndexes } from '@crewstamp/backend/data/search/searchIndex';
import { enforceRetention } from '@crewstamp/backend/services/privacy/retention';
import { HOUR_MS, type ExpenseSubmission } from '@crewstamp/core';
import { createBillingSteps, issueInterruptedStatement } from '../support/steps/billing';
import { createTestCompany } from '../support/company';
import { buildExpense, submitWithPhotos } from '../support/steps/expenses';
import { START_INSTANT, type FakeServer } from '../support/servers/fakeServer';
import { readBody } from '../support/httpClient';
import { eraseWorker } from '../support/steps/privacy';
import { createId, punchShift } from '../support/steps/punches';
import { seedCompany, type Seed } from '../support/routes/seedCompany';
import { createScheduleClient } from '../support/steps/schedule';
import { buildAuthorizationRequest } from '../support/signIn';
import { takeMessage } from '../support/waitUntil';

/** Adds a company whose only worker was erased, and whose retention period has ended. */
async function addErasedPerson(server: FakeServer): Promise<void> {
  const { clock } = server;
  clock.setTime('2010-06-15T10:00:00.000Z');
  const company = await createTestCompany(server, { name: 'Bright Cleaners' });
  const site = await company.createSite();
  const worker = await company.createWorker();
  await punchShift(worker, site, {
    startAt: clock.getInstant(-HOUR_MS),
    endAt: clock.getInstant(),
  });
  await eraseWorker(company, worker);
  clock.setTime(START_INSTANT);
}

async function replaceReceiptPhoto(
  { company, worker }: Seed,
  expense: ExpenseSubmission,
): Promise<void> {
  await readBody(
    company.http.patch(`/api/v1/expenses/${expense.id}`, { status: 'Rejected', reason: 'Blurred' }),
  );
  await submitWithPhotos(worker, {
    ...expense,
    revision: 2,
    supplier: 'Harbour Fuel',
    photoIds: [createId()],
  });
}

/** Call this last, because a read of statements unpacks the rows of `statement_entry_chunks`. */
export async function addInterruptedStatement(server: FakeServer): Promise<void> {
  const company = await createTestCompany(server, { name: 'Swift Couriers' });
  const site = await company.createSite();
  const billing = createBillingSteps(company, site, await company.createWorker());
  await billing.setRate(5000);
  await billing.addTime(60);
  await issueInterruptedStatement(server, company, site.clientId);
}

/** With `addInterruptedStatement`, puts at least one row into every table. */
export async function fillServer(server: FakeServer): Promise<Seed> {
  await addErasedPerson(server);
  const seed = await seedCompany(server, 'Acme');
  const { company, site, worker, ids } = seed;
  const expense = await submitWithPhotos(worker, buildExpense(ids.client, START_INSTANT));
  await enforceRetention(server.context);
  // Each later change or deletion of a searched text leaves a row in a search backlog.
  const { database } = server.context;
  await updateSearchIndexes(database);
  await database.commit(() => database.run('DELETE FROM audit_events ORDER BY rowid LIMIT 1'));

  const schedule = createScheduleClient(company, site, worker);
  await readBody(schedule.postJob({ weekCount: 2 }));
  const order = await readBody(schedule.postOrder());
  await readBody(schedule.patchOrder(order.id, { assigneeId: ids.member, title: 'Move the safe' }));

  const secondSite = await company.createSite();
  await readBody(company.http.post(`/api/v1/sites/${secondSite.id}/replace-token`));
  await readBody(worker.http.put(`/time-entries/${ids.entry}/note`, { note: 'Lift broken' }));
  await readBody(company.http.put(`/api/v1/time-entries/${ids.entry}/travel`, { isTravel: true }));
  await readBody(company.http.patch('/api/v1/billing/settings', { dueDays: 14 }));
  await createBillingSteps(company, site, worker).addTime(60);
  await replaceReceiptPhoto(seed, expense);
  for (const path of [`clients/${ids.client}`, `sites/${secondSite.id}`, `devices/${ids.device}`])
    await readBody(company.http.patch(`/api/v1/${path}`, { name: 'Renamed' }));
  await readBody(company.http.patch(`/api/v1/people/${ids.member}`, { firm: 'Hoist Ltd' }));

  const { path } = buildAuthorizationRequest(worker.device.code);
  await readBody(server.http.postForm(path, { email: worker.email, sendCodeBy: 'email' }));
  await takeMessage(server.inbox, worker.email);
  return seed;
}
