import { DAY_MS } from '@crewstamp/core';
import { describe, expect } from 'vitest';
import { deleteExpenseDraft, saveExpenseDraft } from '../../../frontend/services/expenses/drafts';
import {
  createExpenseDraft,
  listOfferedClients,
} from '../../../frontend/services/expenses/expenseOptions';
import {
  addReceiptPhoto,
  pickReceiptPhoto,
  recoverPickedPhoto,
  removeReceiptPhoto,
} from '../../../frontend/services/expenses/receiptPhotos';
import { createJpeg } from '../../support/steps/expenses';
import { getRecords, scanSiteCode } from '../../support/phoneTest';
import { encodeDataUri } from '../../support/platform/storage';
import { createWorkOrder } from '../../support/steps/workOrders';
import { changeDraft, listExpenses, test } from './expenseTest';

test("a new expense has the current job and the company's currency", async ({
  server,
  company,
  site,
  person,
  phone,
}) => {
  const otherSite = await company.createSite({ name: 'Airport' });
  await createWorkOrder(server, site, person);
  const order = await createWorkOrder(server, otherSite, person);
  await phone.sync.runNow();
  await scanSiteCode(phone, 'In', otherSite);
  expect(createExpenseDraft(phone).fields).toMatchObject({
    clientId: otherSite.clientId,
    workOrderId: order.id,
    currency: 'EUR',
  });
});

test('a client is on offer until 90 days after its order', ({ server, phone, order }) => {
  const listClientsAfter = (dayCount: number) =>
    listOfferedClients(getRecords(phone), server.clock.getTime() + dayCount * DAY_MS);
  expect(listClientsAfter(90)).toMatchObject([{ id: order.clientId }]);
  expect(listClientsAfter(91)).toEqual([]);
});

describe('a draft', () => {
  test('survives a restart as it was typed', async ({ phone, draft, restartOffline }) => {
    await saveExpenseDraft(phone, changeDraft(draft, { amountText: '1,2,' }));
    expect(listExpenses(await restartOffline(phone))).toMatchObject([
      {
        status: 'Draft',
        fields: { amountText: '1,2,' },
        photos: [{ localPath: expect.any(String) }],
      },
    ]);
  });

  test('is deleted with its photo files', async ({ phone, draft }) => {
    await deleteExpenseDraft(phone, draft.id);
    expect(listExpenses(phone)).toEqual([]);
    expect(phone.platform.storage.photos.size).toBe(0);
  });

  test('is not left behind by a cancelled gallery', async ({ phone }) => {
    expect(await pickReceiptPhoto(phone, createExpenseDraft(phone))).toBe('Cancelled');
    expect(listExpenses(phone)).toEqual([]);
  });
});

describe('a receipt photo', () => {
  test('is refused when the file is not an image', async ({ phone, draft }) => {
    phone.platform.photoSource.galleryFile = Buffer.from('%PDF-1.7');
    expect(await pickReceiptPhoto(phone, draft)).toBe('NotAnImage');
    expect(listExpenses(phone)[0]?.photos).toHaveLength(1);
  });

  test('is removed with its file', async ({ phone, draft }) => {
    await removeReceiptPhoto(phone, draft, listExpenses(phone)[0]!.photos[0]!);
    expect(listExpenses(phone)).toMatchObject([{ photos: [] }]);
    expect(phone.platform.storage.photos.size).toBe(0);
  });

  test('does not undo what was typed during its compression', async ({ phone, draft }) => {
    const photoImport = addReceiptPhoto(phone, draft, encodeDataUri(await createJpeg()));
    await saveExpenseDraft(phone, changeDraft(draft, { note: 'Van 2' }));
    await photoImport;
    expect(listExpenses(phone)).toMatchObject([{ fields: { note: 'Van 2' } }]);
  });

  test('leaves no file when its record cannot be written', async ({ phone }) => {
    const uri = encodeDataUri(await createJpeg());
    phone.platform.storage.beforeAccess = ({ store, operation }) => {
      if (store === 'items' && operation === 'write') throw new Error('SQLITE_FULL');
    };
    await expect(addReceiptPhoto(phone, createExpenseDraft(phone), uri)).rejects.toThrow(
      'SQLITE_FULL',
    );
    expect(phone.platform.storage.photos.size).toBe(0);
  });

  test('is recovered when the app was destroyed behind the gallery', async ({
    phone,
    restartOffline,
  }) => {
    const draft = createExpenseDraft(phone);
    phone.platform.photoSource.pickFromGallery = () => new Promise(() => undefined);
    void pickReceiptPhoto(phone, draft);
    await expect.poll(() => [...phone.platform.storage.items.values()]).toContain(draft.id);
    const restartedPhone = await restartOffline(phone);
    restartedPhone.platform.photoSource.pendingFile = await createJpeg();
    expect(await recoverPickedPhoto(restartedPhone)).toBe(draft.id);
    expect(listExpenses(restartedPhone)[0]?.photos).toHaveLength(1);
  });
});
