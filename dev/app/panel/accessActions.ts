import { refreshDeviceStatus } from '@crewstamp/frontend/services/access/deviceStatus';
import { signIn } from '@crewstamp/frontend/services/access/signIn';
import type { FieldServices } from '@crewstamp/frontend/services/fieldServices';
import { DEV_PATHS, type TestLogin } from '../../demoApi';

export async function registerThisDevice(services: FieldServices): Promise<void> {
  const { deviceCode } = services.store.getState();
  await services.platform.httpClient.post(DEV_PATHS.devices, {
    code: deviceCode,
    name: 'Simulator',
  });
  await refreshDeviceStatus(services);
}

/** Resolves to the address that the sign-in page redirects to. */
async function submitSignInPage(url: string, { email, password }: TestLogin): Promise<string> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ email, password }),
  });
  if (!response.redirected)
    throw new Error(`The sign-in page refused ${email} with status ${response.status}`);
  return response.url;
}

/** Runs the app's own sign-in, and submits the page's form instead of showing it. */
export function signInAs(services: FieldServices, login: TestLogin): Promise<void> {
  const { platform } = services;
  const signInBrowser = {
    ...platform.signInBrowser,
    open: (url: string) => submitSignInPage(url, login),
  };
  return signIn({ ...services, platform: { ...platform, signInBrowser } }, 'en');
}
