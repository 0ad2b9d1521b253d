import type { ExpenseSubmission } from '@crewstamp/core';
import type { OfficeExpense, Page } from '@crewstamp/core/office';
import { describe, expect } from 'vitest';
import type { TestCompany } from '../../support/company';
import { buildExpense, createJpeg, submitWithPhotos } from '../../support/steps/expenses';
import { START_INSTANT } from '../../support/servers/fakeServer';
import { readBody } from '../../support/httpClient';
import { expectApiError, test as serverTest } from '../../support/serverTest';

const APPROVAL = { status: 'Approved' };
const REJECTION = { status: 'Rejected', reason: 'The total is unreadable' };

const test = serverTest.extend<{
  submitExpense(overrides?: Partial<ExpenseSubmission>, jpeg?: Buffer): Promise<ExpenseSubmission>;
  expense: ExpenseSubmission;
}>({
  submitExpense: ({ worker, site }, provide) =>
    provide((overrides, jpeg) =>
      submitWithPhotos(worker, buildExpense(site.clientId, START_INSTANT, overrides), jpeg),
    ),
  expense: async ({ submitExpense }, provide) => provide(await submitExpense()),
});

function getExpense(company: TestCompany, { id }: { id: string }) {
  return readBody(company.http.get<OfficeExpense>(`/api/v1/expenses/${id}`));
}

function listExpenses(company: TestCompany, query: string) {
  return readBody(company.http.get<Page<OfficeExpense>>(`/api/v1/expenses?${query}`));
}

function decideExpense(company: TestCompany, { id }: { id: string }, decision: object) {
  return company.http.patch(`/api/v1/expenses/${id}`, decision);
}

describe('the expense list', () => {
  test('pages by date, latest first', async ({ company, submitExpense }) => {
    for (const date of ['2026-06-02', '2026-06-03', '2026-06-01']) await submitExpense({ date });
    const firstPage = await listExpenses(company, 'limit=2');
    expect(firstPage.items).toMatchObject([{ date: '2026-06-03' }, { date: '2026-06-02' }]);
    expect(await listExpenses(company, `limit=2&cursor=${firstPage.nextCursor}`)).toMatchObject({
      items: [{ date: '2026-06-01' }],
      nextCursor: null,
    });
  });

  test('applies each filter and the search', async ({ company, expense }) => {
    await decideExpense(company, expense, APPROVAL);
    const colleague = await company.createWorker({ displayName: 'Şükrü Kaya' });
    const client = await company.createClient({ name: 'Contoso' });
    const fields = { supplier: 'Baumarkt', date: '2026-06-01' };
    const { id } = await submitWithPhotos(
      colleague,
      buildExpense(client.id, START_INSTANT, fields),
    );
    for (const query of [
      'status=Submitted',
      `userId=${colleague.id}`,
      `clientId=${client.id}`,
      'from=2026-06-01&to=2026-06-01',
      'search=sukru',
      'search=baumarkt',
      'search=contoso',
    ]) {
      expect((await listExpenses(company, query)).items, query).toMatchObject([{ id }]);
    }
  });
});

describe('a decision', () => {
  test('reaches the worker with its reason', async ({ company, worker, expense }) => {
    await decideExpense(company, expense, REJECTION);
    expect((await worker.getState()).expenses).toMatchObject([
      { status: 'Rejected', rejectReason: REJECTION.reason },
    ]);
  });

  test('needs a reason to reject', async ({ company, expense }) => {
    const reply = await decideExpense(company, expense, { status: 'Rejected' });
    expectApiError(reply, 'InvalidInput', { reason: { code: 'Required' } });
  });

  test('cannot approve while a photo is missing', async ({ company, worker, site }) => {
    const expense = buildExpense(site.clientId, START_INSTANT);
    await worker.http.post('/expenses', expense);
    expectApiError(await decideExpense(company, expense, APPROVAL), 'PhotosMissing');
  });

  test('cannot approve a rejected expense', async ({ company, expense }) => {
    await decideExpense(company, expense, REJECTION);
    expectApiError(await decideExpense(company, expense, APPROVAL), 'InvalidTransition');
  });

  test('can withdraw an approval', async ({ company, expense }) => {
    await decideExpense(company, expense, APPROVAL);
    expect((await decideExpense(company, expense, REJECTION)).body).toMatchObject({
      status: 'Rejected',
    });
  });

  test('is refused for a superseded revision', async ({ company, worker, expense }) => {
    await decideExpense(company, expense, REJECTION);
    await readBody(worker.http.post('/expenses', { ...expense, revision: 2, amountMinor: 99_000 }));
    const reply = await decideExpense(company, expense, { ...APPROVAL, revision: 1 });
    expectApiError(reply, 'InvalidTransition');
  });

  test('is audited once, however often it is repeated', async ({ server, company, expense }) => {
    await readBody(decideExpense(company, expense, APPROVAL));
    await readBody(decideExpense(company, expense, APPROVAL));
    const events = server.context.database.getRows(
      'SELECT action, actor_id AS actorId FROM audit_events WHERE subject_id = @id',
      { id: expense.id },
    );
    expect(events).toEqual([{ action: 'Approved', actorId: company.administrator.id }]);
  });

  test('on many expenses skips only the refused ones', async ({
    company,
    expense,
    submitExpense,
  }) => {
    const { id } = await submitExpense();
    const expenses = [
      { id, revision: 7 },
      { id: expense.id, revision: 1 },
    ];
    const reply = await company.http.post('/api/v1/expenses/decisions', { ...APPROVAL, expenses });
    expect(reply.body).toEqual({
      results: [
        { id, errorCode: 'InvalidTransition' },
        { id: expense.id, errorCode: null },
      ],
    });
    expect((await listExpenses(company, 'status=Approved')).items).toMatchObject([
      { id: expense.id },
    ]);
  });
});

describe('a possible duplicate', () => {
  test('is marked on both expenses with the same photo', async ({ company, submitExpense }) => {
    const first = await submitExpense({ amountMinor: 100 }, await createJpeg());
    const second = await submitExpense({ amountMinor: 200 }, await createJpeg());
    const reason = 'SamePhoto';
    expect((await getExpense(company, first)).possibleDuplicate).toEqual({ id: second.id, reason });
    expect((await getExpense(company, second)).possibleDuplicate).toEqual({ id: first.id, reason });
  });

  test("ignores the supplier's letter case", async ({ company, expense, submitExpense }) => {
    const { id } = await submitExpense({ supplier: 'CITY FUEL' });
    expect((await getExpense(company, expense)).possibleDuplicate).toEqual({
      id,
      reason: 'SameDetails',
    });
  });

  test('needs every detail to match', async ({ company, expense, submitExpense }) => {
    await submitExpense({ supplier: 'Other Fuel' });
    await submitExpense({ date: '2026-06-01' });
    await submitExpense({ amountMinor: 1251 });
    await submitExpense({ currency: 'USD' });
    expect((await getExpense(company, expense)).possibleDuplicate).toBeNull();
  });

  test('is never in another company', async ({ company, otherCompany, submitExpense }) => {
    const jpeg = await createJpeg();
    const expense = await submitExpense({}, jpeg);
    const client = await otherCompany.createClient();
    await submitWithPhotos(
      await otherCompany.createWorker(),
      buildExpense(client.id, START_INSTANT),
      jpeg,
    );
    expect((await getExpense(company, expense)).possibleDuplicate).toBeNull();
  });
});

test('an expense that came by hand-over is marked', async ({ company, worker, site }) => {
  const expense = buildExpense(site.clientId, START_INSTANT);
  await company.revokeDevice(worker.device);
  await submitWithPhotos({ http: worker.handoverHttp }, expense);
  expect((await getExpense(company, expense)).handedOver).toBe(true);
});

test('the office gets a receipt photo', async ({ company, submitExpense }) => {
  const jpeg = await createJpeg();
  const { id, photoIds } = await submitExpense({}, jpeg);
  expect((await company.http.get(`/api/v1/expenses/${id}/photos/${photoIds[0]}`)).bytes).toEqual(
    jpeg,
  );
});

test('another company cannot reach an expense', async ({ otherCompany, worker, expense }) => {
  const path = `/api/v1/expenses/${expense.id}`;
  expectApiError(await otherCompany.http.get(path), 'NotFound');
  expectApiError(await otherCompany.http.get(`${path}/photos/${expense.photoIds[0]}`), 'NotFound');
  expectApiError(await decideExpense(otherCompany, expense, APPROVAL), 'NotFound');
  expect((await listExpenses(otherCompany, `userId=${worker.id}`)).items).toEqual([]);
});
