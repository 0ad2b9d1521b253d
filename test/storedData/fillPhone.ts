import { HOUR_MS } from '@crewstamp/core';
import { queueAccountLanguage } from '../../frontend/services/accountLanguage';
import { createExpenseDraft } from '../../frontend/services/expenses/expenseOptions';
import { addReceiptPhoto } from '../../frontend/services/expenses/receiptPhotos';
import { submitExpense } from '../../frontend/services/expenses/submission';
import { createFieldServices, startFieldServices } from '../../frontend/services/fieldServices';
import { createSignOffDraft, selectSignOffDraft } from '../../frontend/services/signOffs/drafts';
import { addSignOffPhoto } from '../../frontend/services/signOffs/photos';
import { submitSignOff } from '../../frontend/services/signOffs/submission';
import { requestCorrection } from '../../frontend/services/time/correctionRequests';
import { saveEntryNote, selectEntries } from '../../frontend/services/time/entries';
import { endDay, startBreak } from '../../frontend/services/time/punchActions';
import { buildCorrectedTime } from '../support/steps/corrections';
import { createJpeg } from '../support/steps/expenses';
import type { FakeServer } from '../support/servers/fakeServer';
import { readBody } from '../support/httpClient';
import { createMemoryPlatform } from '../support/platform/memoryPlatform';
import {
  getRecords,
  registerPhone,
  scanSiteCode,
  signInAs,
  type TestPhone,
} from '../support/testPhone';
import { encodeDataUri } from '../support/platform/storage';
import { createId } from '../support/steps/punches';
import type { Seed } from '../support/routes/seedCompany';
import { createScheduleClient } from '../support/steps/schedule';

async function createPhotoUri(color: string): Promise<string> {
  return encodeDataUri(await createJpeg({ width: 16, height: 16, color }));
}

async function saveDraft(phone: TestPhone, orderId: string, supplier: string) {
  const { id, fields } = createExpenseDraft(phone, orderId);
  const draft = { id, fields: { ...fields, amountText: '12,50', supplier } };
  await addReceiptPhoto(phone, draft, await createPhotoUri('ivory'));
  return draft;
}

/** Returns a stopped phone with a record in every collection, and with work that it has not sent. */
export async function fillPhone(server: FakeServer, { company, site }: Seed): Promise<TestPhone> {
  const person = await company.createPerson();
  const order = await readBody(createScheduleClient(company, site, person).postOrder());
  const platform = createMemoryPlatform(server);
  const phone = { ...createFieldServices(platform), platform };
  const stopPhone = startFieldServices(phone);
  await phone.sync.runNow();
  await registerPhone(company, phone);
  platform.locator.setPosition(site);
  await signInAs(phone, person);
  await scanSiteCode(phone, 'In', site);
  await saveEntryNote(phone, createId(), 'For an entry that the server lacks');
  await phone.sync.runNow();

  platform.network.goOffline();
  server.clock.advance(HOUR_MS);
  await saveEntryNote(phone, selectEntries(getRecords(phone))[0]!.id, 'Gate locked');
  await startBreak(phone);
  await endDay(phone);
  await queueAccountLanguage(phone, 'de');
  await requestCorrection(phone, { ...buildCorrectedTime(site, '08:00', '09:00'), entryId: null });
  await submitExpense(phone, await saveDraft(phone, order.id, 'Queued Fuel'));
  await saveDraft(phone, order.id, 'Draft Fuel');
  await addSignOffPhoto(
    phone,
    createSignOffDraft(phone, order),
    'After',
    await createPhotoUri('teal'),
  );
  await submitSignOff(phone, selectSignOffDraft(getRecords(phone), order.id)!);

  // A running app deletes a notice as soon as it has shown it.
  stopPhone();
  await phone.recordStore.write(person.id, 'orderNotices', () => ({
    [order.id]: { kind: 'Moved', orderTitle: order.title },
  }));
  return phone;
}
