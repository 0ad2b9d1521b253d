import { expect } from 'vitest';
import type { ExpenseDraft } from '../../../frontend/services/expenses/drafts';
import { createMileageDraft } from '../../../frontend/services/expenses/expenseOptions';
import { EMPTY_TRIP } from '../../../frontend/services/expenses/mileage';
import { submitExpense } from '../../../frontend/services/expenses/submission';
import { setMileageRate } from '../../support/steps/mileage';
import { reconnectPhone } from '../../support/phoneTest';
import { changeDraft, listExpenses, test } from './expenseTest';

function setDistance(draft: ExpenseDraft, distanceText: string): ExpenseDraft {
  return changeDraft(draft, { trip: { ...EMPTY_TRIP, distanceText } });
}

test('without a rate, a claim stays a draft', async ({ phone, order }) => {
  expect(
    await submitExpense(phone, setDistance(createMileageDraft(phone, order.id), '10')),
  ).toEqual({ date: { code: 'NoMileageRate' } });
  expect(listExpenses(phone)).toMatchObject([{ status: 'Draft' }]);
});

test("a claim is priced offline, and then takes the server's price", async ({
  company,
  phone,
  order,
}) => {
  await setMileageRate(company);
  await phone.sync.runNow();
  phone.platform.network.goOffline();
  await submitExpense(phone, setDistance(createMileageDraft(phone, order.id), '42,5'));
  expect(listExpenses(phone)).toMatchObject([{ isPending: true, fields: { amountText: '30.81' } }]);

  await setMileageRate(company, { rate: '1' });
  await reconnectPhone(phone);
  expect(listExpenses(phone)).toMatchObject([
    { isPending: false, fields: { amountText: '42.50' } },
  ]);
});

test('a rejected claim is corrected and priced again', async ({ company, phone, order }) => {
  await setMileageRate(company);
  await phone.sync.runNow();
  const draft = createMileageDraft(phone, order.id);
  await submitExpense(phone, setDistance(draft, '400'));
  await phone.sync.runNow();
  await company.http.patch(`/api/v1/expenses/${draft.id}`, {
    status: 'Rejected',
    reason: 'Too far',
  });
  await phone.sync.runNow();

  await submitExpense(phone, setDistance(draft, '40'));
  await phone.sync.runNow();
  expect((await company.http.get(`/api/v1/expenses/${draft.id}`)).body).toMatchObject({
    status: 'Submitted',
    revision: 2,
    amountMinor: 2900,
  });
});
