import type { Device } from '@crewstamp/core/office';
import { signIn, signOut } from '../../../../frontend/services/access/signIn';
import { readBody } from '../../../support/httpClient';
import { acceptsInput, defineUserAction, type Operation } from '../operation';

export const registerDevice: Operation = {
  name: 'office: register a device',
  weight: 50,
  isEnabled: (phone) =>
    acceptsInput(phone, 'Activation') &&
    phone.device?.code !== phone.app.store.getState().deviceCode,
  async run(phone, { office }) {
    const code = phone.app.store.getState().deviceCode;
    phone.device = await readBody(office.post<Device>('/api/v1/devices', { code }));
    void phone.app.sync.runNow();
  },
};

/** Picks any person, so that people swap phones and are signed in on several at once. */
export const signInUser: Operation = {
  name: 'worker: sign in',
  weight: 50,
  isEnabled: (phone) =>
    acceptsInput(phone, 'SignIn') &&
    phone.isOnline &&
    !phone.storage.isFull &&
    !phone.app.store.getState().isSigningIn,
  async run({ app }, { people, random }) {
    const browser = app.platform.signInBrowser;
    await signIn(app, 'en').catch((error: unknown) => {
      if (!app.isKilled) throw error;
    });
    if (app.isKilled) return;
    const person = random.pickItem(people.filter(({ active }) => active));
    const redirectUrl = await browser.submitForm(browser.openedUrls.at(-1)!, person);
    if (redirectUrl) browser.emitRedirect(redirectUrl);
  },
};

export const accessActions: Operation[] = [
  registerDevice,
  signInUser,
  defineUserAction({ name: 'sign out', weight: 1, run: ({ app }) => signOut(app) }),
];
