import { expect } from 'vitest';
import {
  createSignOffDraft,
  saveSignOffDraft,
  selectSignOffDraft,
} from '../../../frontend/services/signOffs/drafts';
import { addSignOffPhoto } from '../../../frontend/services/signOffs/photos';
import { submitSignOff } from '../../../frontend/services/signOffs/submission';
import type { LocalSignOff } from '../../../frontend/services/store/records';
import { selectWorkOrders } from '../../../frontend/services/workOrders/workOrders';
import { createJpeg } from '../../support/steps/expenses';
import { getRecords, reconnectPhone } from '../../support/phoneTest';
import { encodeDataUri } from '../../support/platform/storage';
import { buildSignOff, fetchJobReport } from '../../support/steps/signOffs';
import { updateWorkOrder } from '../../support/steps/workOrders';
import { test as orderTest } from '../expenses/expenseTest';
import { listQueueItems } from '../queries';

const DELIVERED = {
  customerName: 'Aoife Byrne',
  photos: [{ stage: 'Before' }, { stage: 'After' }],
  missingPhotoIds: [],
};

/** `signOff` is a stored, signed draft with two photos. */
const test = orderTest.extend<{ signOff: LocalSignOff }>({
  signOff: async ({ phone, order }, provide) => {
    const { checklist, notes, customerName, signature } = buildSignOff(order.id);
    const draft = {
      ...createSignOffDraft(phone, order),
      fields: { checklist, notes, customerName, signature },
    };
    const uri = encodeDataUri(await createJpeg());
    await addSignOffPhoto(phone, draft, 'Before', uri);
    await addSignOffPhoto(phone, draft, 'After', uri);
    await saveSignOffDraft(phone, draft);
    await provide(selectSignOffDraft(getRecords(phone), order.id)!);
  },
});

test('a draft survives a restart with its signature and photos', async ({
  company,
  phone,
  order,
  signOff,
  restartOffline,
}) => {
  const restarted = await restartOffline(phone);
  await submitSignOff(restarted, selectSignOffDraft(getRecords(restarted), order.id)!);
  await reconnectPhone(restarted);
  expect((await fetchJobReport(company, order.jobId)).signOffs).toMatchObject([
    { ...DELIVERED, ...signOff.fields },
  ]);
});

test('offline, a sign-off is queued and completes its order', async ({ phone, signOff }) => {
  phone.platform.network.goOffline();
  await submitSignOff(phone, signOff);
  expect(listQueueItems(phone)).toMatchObject([{ kind: 'SignOff', syncState: 'Pending' }]);
  expect(selectWorkOrders(getRecords(phone))).toMatchObject([{ status: 'Completed' }]);
});

test('a sign-off arrives once after a lost reply and a restart', async ({
  server,
  company,
  phone,
  order,
  signOff,
  restartOffline,
}) => {
  phone.platform.network.goOffline();
  await submitSignOff(phone, signOff);
  server.proxy.injectFault('POST /sign-offs', { type: 'DropReply' }, 1);
  await reconnectPhone(phone);
  await reconnectPhone(await restartOffline(phone));
  expect((await fetchJobReport(company, order.jobId)).signOffs).toMatchObject([DELIVERED]);
});

test('a delivered sign-off leaves no record or photo on the phone', async ({ phone, signOff }) => {
  await submitSignOff(phone, signOff);
  await phone.sync.runNow();
  expect(getRecords(phone).signOffs).toEqual({});
  expect(phone.platform.storage.photos.size).toBe(0);
});

test('a draft can be submitted after its order was given to someone else', async ({
  server,
  company,
  phone,
  order,
  signOff,
}) => {
  await updateWorkOrder(server, order, { assigneeId: (await company.createPerson()).id });
  await phone.sync.runNow();
  await submitSignOff(phone, getRecords(phone).signOffs[signOff.id]!);
  await phone.sync.runNow();
  expect((await fetchJobReport(company, order.jobId)).signOffs).toMatchObject([DELIVERED]);
});

test('a revoked phone hands its sign-off over', async ({ company, phone, order, signOff }) => {
  phone.platform.network.goOffline();
  await submitSignOff(phone, signOff);
  await company.revokeDevice(phone.device);
  await reconnectPhone(phone);
  expect((await fetchJobReport(company, order.jobId)).signOffs).toMatchObject([
    { ...DELIVERED, handedOver: true },
  ]);
});

test('an unreadable photo does not hold back the others', async ({
  company,
  phone,
  order,
  signOff,
}) => {
  const unreadablePhoto = signOff.photos[0]!;
  phone.platform.storage.photos.delete(unreadablePhoto.localPath!);
  await submitSignOff(phone, signOff);
  await phone.sync.runNow();
  expect((await fetchJobReport(company, order.jobId)).signOffs).toMatchObject([
    { missingPhotoIds: [unreadablePhoto.id] },
  ]);
  expect(listQueueItems(phone)).toMatchObject([{ rejection: { code: 'PhotoUnreadable' } }]);
});
