import { DAY_MS } from '@crewstamp/core';
import { expect } from 'vitest';
import { completeSignIn, signIn, signOut } from '../../../frontend/services/access/signIn';
import { selectUnsentCount } from '../../../frontend/services/sync/queue';
import {
  getAccessStage,
  reconnectPhone,
  scanSiteCode,
  signInAs,
  test,
  type TestPhone,
} from '../../support/phoneTest';
import type { Credentials } from '../../support/signIn';
import { waitUntil } from '../../support/waitUntil';
import { getClockState, listQueueItems } from '../queries';

/** Returns the redirect URL of a sign-in page that the browser has reported as dismissed. */
async function submitDismissedPage(phone: TestPhone, credentials: Credentials): Promise<string> {
  const browser = phone.platform.signInBrowser;
  await signOut(phone);
  browser.credentials = null;
  await signIn(phone, 'en');
  return (await browser.submitForm(browser.openedUrls.at(-1)!, credentials))!;
}

test('a link completes a sign-in after a dismissal and a restart', async ({
  phone,
  person,
  restartOffline,
}) => {
  const redirectUrl = await submitDismissedPage(phone, person);
  const restarted = await restartOffline(phone);
  await reconnectPhone(restarted);
  restarted.platform.signInBrowser.emitRedirect(redirectUrl);
  expect(await waitUntil(() => restarted.store.getState().signedInUserId)).toBe(person.id);
});

test('a redirect that is reported twice signs in without a notice', async ({ phone, person }) => {
  const redirectUrl = await submitDismissedPage(phone, person);
  await Promise.all([completeSignIn(phone, redirectUrl), completeSignIn(phone, redirectUrl)]);
  expect(phone.store.getState()).toMatchObject({ signedInUserId: person.id, signInNotice: null });
});

test('a redirect with another state is ignored', async ({ phone, person }) => {
  const redirectUrl = await submitDismissedPage(phone, person);
  await completeSignIn(phone, redirectUrl.replace('state=', 'state=0'));
  expect(getAccessStage(phone)).toBe('SignIn');
});

test("another company's worker is refused", async ({ phone, otherCompany }) => {
  await signOut(phone);
  await signInAs(phone, await otherCompany.createPerson());
  expect(phone.store.getState()).toMatchObject({
    signedInUserId: null,
    signInNotice: 'OtherCompany',
  });
});

test('an administrator is pointed to the back office', async ({ phone, company }) => {
  await signOut(phone);
  await signInAs(phone, company.administrator);
  expect(phone.store.getState()).toMatchObject({
    signedInUserId: null,
    signInNotice: 'Administrator',
  });
});

test('an expired token opens Sign-in and keeps the queue', async ({ server, phone, site }) => {
  phone.platform.network.goOffline();
  await scanSiteCode(phone, 'In', site);
  server.clock.advance(31 * DAY_MS);
  await phone.sync.runNow();
  expect(phone.store.getState()).toMatchObject({
    signedInUserId: null,
    signInNotice: 'SessionExpired',
  });
  expect(selectUnsentCount(phone.store.getState())).toBe(1);
});

test('a 401 opens Sign-in and keeps the queue', async ({ server, phone, site }) => {
  server.proxy.injectFault('POST /punches', { type: 'Fail', status: 401 });
  await scanSiteCode(phone, 'In', site);
  await phone.sync.runNow();
  expect(getAccessStage(phone)).toBe('SignIn');
  expect(selectUnsentCount(phone.store.getState())).toBe(1);
});

test('syncing renews the token', async ({ server, phone }) => {
  server.clock.advance(20 * DAY_MS);
  await phone.sync.runNow();
  server.clock.advance(20 * DAY_MS);
  await phone.sync.runNow();
  expect(getAccessStage(phone)).toBe('SignedIn');
});

test('signing out does not clock out', async ({ phone, person, site }) => {
  await scanSiteCode(phone, 'In', site);
  await signOut(phone);
  await phone.sync.runNow();
  await signInAs(phone, person);
  expect(getClockState(phone).status).toBe('ClockedIn');
});

test("a user sees nothing of the previous user's queue", async ({
  server,
  company,
  phone,
  site,
}) => {
  server.proxy.injectFault('POST /punches', { type: 'Refuse' });
  await scanSiteCode(phone, 'In', site);
  await signOut(phone);
  await signInAs(phone, await company.createPerson());
  expect(getClockState(phone).status).toBe('Off');
  expect(listQueueItems(phone)).toEqual([]);
  expect(selectUnsentCount(phone.store.getState())).toBe(1);
});
