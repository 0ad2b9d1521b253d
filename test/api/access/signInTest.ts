import type { TestDevice, TestPerson } from '../../support/company';
import type { HttpReply } from '../../support/httpClient';
import { test as serverTest } from '../../support/serverTest';
import { buildAuthorizationRequest } from '../../support/signIn';

export interface SignInPage extends ReturnType<typeof buildAuthorizationRequest> {
  /** `email` defaults to that of the `person` fixture. */
  submit(fields: Record<string, string>): Promise<HttpReply<string>>;
}

/** Adds a person who is about to sign in on a registered device. */
export const test = serverTest.extend<{
  person: TestPerson;
  device: TestDevice;
  signInPage: SignInPage;
}>({
  person: async ({ company }, provide) =>
    provide(await company.createPerson({ phone: '+15555550100' })),
  device: async ({ company }, provide) => provide(await company.createDevice()),
  signInPage: async ({ server, device, person }, provide) => {
    const request = buildAuthorizationRequest(device.code);
    await provide({
      ...request,
      submit: (fields) => server.http.postForm(request.path, { email: person.email, ...fields }),
    });
  },
});
