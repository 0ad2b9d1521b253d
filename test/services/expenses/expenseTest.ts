import type { StoredWorkOrder } from '@crewstamp/backend/data/workOrders/workOrders';
import type { ExpenseDraft } from '../../../frontend/services/expenses/drafts';
import { createExpenseDraft } from '../../../frontend/services/expenses/expenseOptions';
import { selectExpenses, type ExpenseView } from '../../../frontend/services/expenses/expenseViews';
import { addReceiptPhoto } from '../../../frontend/services/expenses/receiptPhotos';
import type { ExpenseFields } from '../../../frontend/services/store/records';
import { createJpeg } from '../../support/steps/expenses';
import { getRecords, test as phoneTest, type TestPhone } from '../../support/phoneTest';
import { encodeDataUri } from '../../support/platform/storage';
import { createWorkOrder } from '../../support/steps/workOrders';

interface ExpenseFixtures {
  /** Today's only order, which `phone` has. */
  order: StoredWorkOrder;
  /** A stored, valid draft with one photo. */
  draft: ExpenseDraft;
}

export function changeDraft(
  { id, fields }: ExpenseDraft,
  change: Partial<ExpenseFields>,
): ExpenseDraft {
  return { id, fields: { ...fields, ...change } };
}

export function listExpenses(phone: TestPhone): ExpenseView[] {
  return selectExpenses(getRecords(phone));
}

export const test = phoneTest.extend<ExpenseFixtures>({
  order: async ({ server, site, person, phone }, provide) => {
    const order = await createWorkOrder(server, site, person);
    await phone.sync.runNow();
    await provide(order);
  },
  draft: async ({ phone, order }, provide) => {
    const draft = changeDraft(createExpenseDraft(phone, order.id), {
      amountText: '12,50',
      supplier: 'City Fuel',
    });
    await addReceiptPhoto(phone, draft, encodeDataUri(await createJpeg()));
    await provide(draft);
  },
});
