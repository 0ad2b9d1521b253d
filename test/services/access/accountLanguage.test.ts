import { expect } from 'vitest';
import { queueAccountLanguage } from '../../../frontend/services/accountLanguage';
import { selectServerState } from '../../../frontend/services/store/selectors';
import { getRecords, reconnectPhone, test } from '../../support/phoneTest';

test('a language that was changed offline is sent after a restart', async ({
  phone,
  restartOffline,
}) => {
  phone.platform.network.goOffline();
  await queueAccountLanguage(phone, 'de');
  const restarted = await restartOffline(phone);
  await reconnectPhone(restarted);
  await restarted.sync.runNow();
  expect(selectServerState(getRecords(restarted))?.profile.language).toBe('de');
});

test('an unchanged language does not overwrite one from another phone', async ({
  company,
  person,
  phone,
}) => {
  await queueAccountLanguage(phone, 'de');
  await phone.sync.runNow();
  const otherPhone = await company.signInWorker(person);
  await otherPhone.http.put('/me/language', { language: 'pl' });

  await queueAccountLanguage(phone, 'de');
  await phone.sync.runNow();
  expect((await otherPhone.getState()).profile.language).toBe('pl');
});
