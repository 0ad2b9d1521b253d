import { addCalendarDays, DAY_MS } from '@crewstamp/core';
import type { OfficeExpense } from '@crewstamp/core/office';
import { describe, expect } from 'vitest';
import {
  deleteExpenseDraft,
  saveExpenseDraft,
  type ExpenseDraft,
} from '../../../frontend/services/expenses/drafts';
import {
  createExpenseDraft,
  selectRecentSuppliers,
} from '../../../frontend/services/expenses/expenseOptions';
import { localizeExpenseFields } from '../../../frontend/services/expenses/expenseViews';
import {
  addReceiptPhoto,
  removeReceiptPhoto,
} from '../../../frontend/services/expenses/receiptPhotos';
import { submitExpense } from '../../../frontend/services/expenses/submission';
import { loadPhoto } from '../../../frontend/services/photos/loadPhoto';
import type { TestCompany } from '../../support/company';
import { createJpeg } from '../../support/steps/expenses';
import { readBody } from '../../support/httpClient';
import {
  getRecords,
  reconnectPhone,
  registerPhone,
  signInAs,
  type TestPhone,
} from '../../support/phoneTest';
import { encodeDataUri } from '../../support/platform/storage';
import { createId } from '../../support/steps/punches';
import { changeDraft, test as expenseTest, listExpenses } from './expenseTest';

const test = expenseTest.extend<{ secondPhone: TestPhone }>({
  secondPhone: async ({ company, person, startPhone }, provide) => {
    const phone = await startPhone();
    await registerPhone(company, phone);
    await signInAs(phone, person);
    await provide(phone);
  },
});

async function submitAndSync(phone: TestPhone, draft: ExpenseDraft) {
  expect(await submitExpense(phone, draft)).toEqual({});
  await phone.sync.runNow();
}

function getOfficeExpense(company: TestCompany, { id }: ExpenseDraft) {
  return readBody(company.http.get<OfficeExpense>(`/api/v1/expenses/${id}`));
}

async function rejectAndSync(company: TestCompany, phone: TestPhone, { id }: ExpenseDraft) {
  await readBody(
    company.http.patch(`/api/v1/expenses/${id}`, { status: 'Rejected', reason: 'Wrong amount' }),
  );
  await phone.sync.runNow();
}

describe('submitting', () => {
  test('reports every invalid field at once', async ({ phone }) => {
    const draft = changeDraft(createExpenseDraft(phone), {
      amountText: '1,234',
      date: '2026-01-01',
      kind: 'Invoiceable',
    });
    expect(await submitExpense(phone, draft)).toEqual({
      amountMinor: { code: 'AmountAmbiguous' },
      clientId: { code: 'Required' },
      date: { code: 'DateTooOld', limit: 90 },
      paidBy: { code: 'Required' },
      photoIds: { code: 'PhotoRequired' },
      supplier: { code: 'Required' },
    });
  });

  test('locks the expense at once while offline', async ({ phone, draft }) => {
    phone.platform.network.goOffline();
    await submitExpense(phone, draft);
    await saveExpenseDraft(phone, changeDraft(draft, { supplier: 'Changed' }));
    await deleteExpenseDraft(phone, draft.id);
    expect(listExpenses(phone)).toMatchObject([
      { status: 'Submitted', isPending: true, fields: { supplier: 'City Fuel' } },
    ]);
  });

  test('twice by a double tap makes one revision', async ({ company, phone, draft }) => {
    await Promise.all([submitAndSync(phone, draft), submitAndSync(phone, draft)]);
    expect(await getOfficeExpense(company, draft)).toMatchObject({
      revision: 1,
      amountMinor: 1250,
    });
    expect(listExpenses(phone)).toMatchObject([{ status: 'Submitted', isPending: false }]);
  });

  test('offline delivers the photo after a restart', async ({
    company,
    phone,
    draft,
    restartOffline,
  }) => {
    phone.platform.network.goOffline();
    await submitExpense(phone, draft);
    await reconnectPhone(await restartOffline(phone));

    const { photoIds } = await getOfficeExpense(company, draft);
    const reply = await company.http.get(`/api/v1/expenses/${draft.id}/photos/${photoIds[0]}`);
    expect([reply.bytes]).toEqual([...phone.platform.storage.photos.values()]);
  });

  test('makes the supplier a suggestion', async ({ phone, draft }) => {
    await submitAndSync(phone, changeDraft(draft, { category: 'Tools' }));
    expect(selectRecentSuppliers(getRecords(phone))).toEqual([
      { supplier: 'City Fuel', category: 'Tools' },
    ]);
  });
});

describe("the office's decision", () => {
  test('comes back as an approval', async ({ company, phone, draft }) => {
    await submitAndSync(phone, draft);
    await company.http.patch(`/api/v1/expenses/${draft.id}`, { status: 'Approved' });
    await phone.sync.runNow();
    expect(listExpenses(phone)).toMatchObject([{ status: 'Approved' }]);
  });

  test('comes back as an editable rejection with its reason', async ({ company, phone, draft }) => {
    await submitAndSync(phone, draft);
    await rejectAndSync(company, phone, draft);
    await saveExpenseDraft(phone, changeDraft(draft, { amountText: '21' }));
    expect(listExpenses(phone)).toMatchObject([
      { status: 'Rejected', rejectReason: 'Wrong amount', fields: { amountText: '21' } },
    ]);
  });
});

describe('resubmitting', () => {
  test('counts the 90 days from the first submission', async ({
    server,
    company,
    phone,
    draft,
  }) => {
    const oldDraft = changeDraft(draft, { date: addCalendarDays(draft.fields.date, -90) });
    await submitAndSync(phone, oldDraft);
    const { submittedAt } = await getOfficeExpense(company, draft);
    await rejectAndSync(company, phone, draft);
    server.clock.advance(2 * DAY_MS);
    await submitAndSync(phone, oldDraft);
    expect(listExpenses(phone)).toMatchObject([
      { status: 'Submitted', isPending: false, submitted: { revision: 2, submittedAt } },
    ]);
  });

  test('corrects what the server refused', async ({ company, phone, draft }) => {
    await submitAndSync(phone, changeDraft(draft, { clientId: createId() }));
    expect(listExpenses(phone)).toMatchObject([
      { status: 'Rejected', rejection: { code: 'NotFound' } },
    ]);
    await submitAndSync(phone, draft);
    expect(await getOfficeExpense(company, draft)).toMatchObject({ missingPhotoIds: [] });
  });

  test('replaces a photo that was refused', async ({ server, company, phone, draft }) => {
    server.proxy.injectFault('PUT /expenses', { type: 'Fail', status: 413 }, 1);
    await submitAndSync(phone, draft);
    await removeReceiptPhoto(phone, draft, listExpenses(phone)[0]!.photos[0]!);
    await addReceiptPhoto(phone, draft, encodeDataUri(await createJpeg()));
    await submitAndSync(phone, draft);
    expect(await getOfficeExpense(company, draft)).toMatchObject({
      revision: 2,
      missingPhotoIds: [],
    });
  });
});

describe('a second phone', () => {
  test("loads the server's photo with its token", async ({ server, phone, secondPhone, draft }) => {
    await submitAndSync(phone, draft);
    await secondPhone.sync.runNow();
    const { id, localPath } = listExpenses(secondPhone)[0]!.photos[0]!;
    const { source } = await loadPhoto(
      secondPhone,
      localPath,
      `/expenses/${draft.id}/photos/${id}`,
    );
    const { uri, headers } = [source].flat()[0]!;
    expect((await server.http.get(uri!, headers)).headers['content-type']).toBe('image/jpeg');
  });

  test("shows the server's amount with the locale's decimal separator", async ({
    phone,
    secondPhone,
    draft,
  }) => {
    await submitAndSync(phone, draft);
    await secondPhone.sync.runNow();
    const { fields } = listExpenses(secondPhone)[0]!;
    expect(localizeExpenseFields(fields, 'de-DE').amountText).toBe('12,50');
  });

  test("supersedes the first phone's revision", async ({ company, phone, secondPhone, draft }) => {
    await submitAndSync(phone, draft);
    await rejectAndSync(company, secondPhone, draft);
    await submitAndSync(secondPhone, changeDraft(draft, { amountText: '21' }));
    await rejectAndSync(company, phone, draft);
    await submitAndSync(phone, listExpenses(phone)[0]!);
    expect(await getOfficeExpense(company, draft)).toMatchObject({
      revision: 3,
      amountMinor: 2100,
      missingPhotoIds: [],
    });
  });
});
