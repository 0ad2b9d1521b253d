import { expect } from 'vitest';
import { createExpenseDraft } from '../../../frontend/services/expenses/expenseOptions';
import { addReceiptPhoto } from '../../../frontend/services/expenses/receiptPhotos';
import { submitExpense } from '../../../frontend/services/expenses/submission';
import type { LocalExpense } from '../../../frontend/services/store/records';
import { getRecords, reconnectPhone, type TestPhone } from '../../support/phoneTest';
import { encodeDataUri } from '../../support/platform/storage';
import { createJpeg } from '../../support/steps/expenses';
import { changeDraft, test as orderTest } from './expenseTest';

async function submitWithTwoPhotos(phone: TestPhone, workOrderId: string): Promise<LocalExpense> {
  const fields = { amountText: '12.50', supplier: 'City Fuel' };
  const draft = changeDraft(createExpenseDraft(phone, workOrderId), fields);
  const uri = encodeDataUri(await createJpeg());
  await addReceiptPhoto(phone, draft, uri);
  await addReceiptPhoto(phone, draft, uri);
  await submitExpense(phone, draft);
  return getRecords(phone).expenses[draft.id]!;
}

function listMissingPhotoIds(phone: TestPhone): (string | null)[] {
  return Object.values(getRecords(phone).expenses).flatMap(
    ({ submission }) => submission!.missingPhotoIds,
  );
}

/** `firstPhoto` is the first of four photos that the offline `phone` has queued for two expenses. */
const test = orderTest.extend<{ firstPhoto: { id: string; route: string } }>({
  firstPhoto: async ({ phone, order }, provide) => {
    phone.platform.network.goOffline();
    const expense = await submitWithTwoPhotos(phone, order.id);
    await submitWithTwoPhotos(phone, order.id);
    await phone.sync.runNow();
    const { id } = expense.photos[0]!;
    await provide({ id, route: `PUT /expenses/${expense.id}/photos/${id}` });
  },
});

test('a photo that never gets a reply does not block the others', async ({
  server,
  phone,
  firstPhoto,
  restartOffline,
}) => {
  server.proxy.injectFault(firstPhoto.route, { type: 'Refuse' });
  await reconnectPhone(phone);
  const restarted = await restartOffline(phone);
  await reconnectPhone(restarted);
  expect(listMissingPhotoIds(restarted)).toEqual([firstPhoto.id]);
});

test('a photo that got no reply is delivered later', async ({ server, phone, firstPhoto }) => {
  server.proxy.injectFault(firstPhoto.route, { type: 'Refuse' }, 1);
  await reconnectPhone(phone);
  await phone.sync.runNow();
  expect(listMissingPhotoIds(phone)).toEqual([]);
});

test('a run tries one photo when no upload gets a reply', async ({ server, phone, firstPhoto }) => {
  server.proxy.injectFault('PUT /expenses', { type: 'Refuse' });
  await reconnectPhone(phone);
  expect(server.proxy.requests.filter((request) => request.includes('/photos/'))).toEqual([
    firstPhoto.route,
  ]);
});
