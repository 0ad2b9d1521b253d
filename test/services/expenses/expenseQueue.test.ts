import { expect } from 'vitest';
import { requestDataDeletion } from '../../../frontend/services/deletionRequest';
import { createExpenseDraft } from '../../../frontend/services/expenses/expenseOptions';
import { addReceiptPhoto } from '../../../frontend/services/expenses/receiptPhotos';
import { submitExpense } from '../../../frontend/services/expenses/submission';
import { createJpeg } from '../../support/steps/expenses';
import { getRecords, reconnectPhone, scanSiteCode, test } from '../../support/phoneTest';
import { encodeDataUri } from '../../support/platform/storage';
import { createWorkOrder } from '../../support/steps/workOrders';
import { listQueueItems } from '../queries';
import { listExpenses } from './expenseTest';

test.beforeEach(async ({ phone, site }) => {
  const { clientId } = site;
  phone.platform.network.goOffline();
  const { id, fields } = createExpenseDraft(phone);
  const draft = { id, fields: { ...fields, clientId, amountText: '12.50', supplier: 'City Fuel' } };
  await addReceiptPhoto(phone, draft, encodeDataUri(await createJpeg()));
  await submitExpense(phone, draft);
});

test('punches are pushed first, then changes, expenses and photos', async ({
  server,
  phone,
  site,
}) => {
  await requestDataDeletion(phone);
  await scanSiteCode(phone, 'In', site);
  server.proxy.requests.length = 0;
  await reconnectPhone(phone);
  expect(server.proxy.requests.filter((request) => !request.startsWith('GET'))).toEqual([
    'POST /punches',
    'POST /deletion-requests',
    'POST /expenses',
    expect.stringMatching(/^PUT .*photos/),
  ]);
});

test("a resubmission arrives after a lost reply and a proxy's refusal", async ({
  server,
  phone,
}) => {
  server.proxy.injectFault('POST /expenses', { type: 'DropReply' }, 1);
  server.proxy.injectFault('POST /expenses', { type: 'Fail', status: 403 }, 1);
  await reconnectPhone(phone);
  await phone.sync.runNow();
  await submitExpense(phone, listExpenses(phone)[0]!);
  await phone.sync.runNow();
  expect(listExpenses(phone)).toMatchObject([
    { status: 'Submitted', isPending: false, submitted: { revision: 2 } },
  ]);
});

test('an expense is delivered while an earlier change gets a 500', async ({ server, phone }) => {
  await requestDataDeletion(phone);
  server.proxy.injectFault('POST /deletion-requests', { type: 'Fail', status: 500 });
  await reconnectPhone(phone);
  expect(Object.values(getRecords(phone).expenses)).toMatchObject([
    { submission: { syncState: 'Synced' } },
  ]);
});

test('a new order arrives while a photo upload gets no reply', async ({
  server,
  site,
  person,
  phone,
}) => {
  const order = await createWorkOrder(server, site, person);
  server.proxy.injectFault('PUT /expenses', { type: 'Refuse' });
  await reconnectPhone(phone);
  expect(Object.keys(getRecords(phone).workOrders)).toEqual([order.id]);
  expect(listQueueItems(phone)).toMatchObject([{ kind: 'Expense', syncState: 'Pending' }]);
});

test.for([undefined, 5])(
  'a 503 for every request leaves the whole queue Pending (Retry-After: %s)',
  async (retryAfterSeconds, { server, phone, site }) => {
    await scanSiteCode(phone, 'In', site);
    await scanSiteCode(phone, 'Out', site);
    await requestDataDeletion(phone);
    const body = { error: { code: 'Unavailable', message: 'The database is locked.' } };
    server.proxy.injectFault('*', { type: 'Fail', status: 503, retryAfterSeconds, body });
    await reconnectPhone(phone);
    expect(server.proxy.requests).toContain('POST /punches');
    expect(listQueueItems(phone).map(({ syncState }) => syncState)).toEqual(
      Array(4).fill('Pending'),
    );
  },
);
