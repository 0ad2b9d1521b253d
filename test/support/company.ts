import { randomUUID } from 'node:crypto';
import type { PunchResult, WorkerState } from '@crewstamp/core';
import type {
  Device,
  NewClient,
  NewCompany,
  NewPerson,
  NewSite,
  OfficeClient,
  OfficeSession,
  OfficeSite,
  Person,
} from '@crewstamp/core/office';
import { createHttpClient, readBody, type HttpClient } from './httpClient';
import {
  createDeviceIdentity,
  signInPhone,
  type Credentials,
  type DeviceIdentity,
  type PhoneSession,
} from './signIn';
import type { TestServer } from './servers/testServer';

const PASSWORD = 'correct horse battery';
export const SITE_DEFAULTS = {
  name: 'Harbour Depot',
  address: 'Alexanderplatz 1, Berlin',
  lat: 52.5219,
  lng: 13.4132,
};

export type TestPerson = Person & Credentials;
export type TestDevice = Device & DeviceIdentity;

/** A person who is signed in on a registered device. */
export type TestWorker = TestPerson &
  PhoneSession & {
    device: TestDevice;
    /** Sends one batch from a phone whose clock is right. */
    sendPunches(punches: unknown[]): Promise<PunchResult[]>;
    getState(): Promise<WorkerState>;
  };

export interface TestCompany {
  id: string;
  name: string;
  administrator: TestPerson & { token: string };
  /** Sends the administrator's token. */
  http: HttpClient;
  createApiKey(): Promise<{ key: string; http: HttpClient }>;
  createClient(overrides?: Partial<NewClient>): Promise<OfficeClient>;
  /** Also creates a client, unless `overrides` has a `clientId`. */
  createSite(overrides?: Partial<NewSite>): Promise<OfficeSite>;
  createPerson(overrides?: Partial<NewPerson>): Promise<TestPerson>;
  /** Registers the code that an app shows. */
  registerDevice(code: string): Promise<Device>;
  /** Registers a device with a new install id. */
  createDevice(): Promise<TestDevice>;
  revokeDevice(device: { id: string }): Promise<Device>;
  /** Signs `person` in on a new device. */
  signInWorker(person: TestPerson): Promise<TestWorker>;
  createWorker(overrides?: Partial<NewPerson>): Promise<TestWorker>;
}

function createEmail(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates a company whose administrator has used the set-up link and signed in. */
export async function createTestCompany(
  server: TestServer,
  overrides: Partial<NewCompany> = {},
): Promise<TestCompany> {
  const settings = {
    name: 'Acme Movers',
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
    adminEmail: createEmail('admin'),
    ...overrides,
  };
  const { companyId, setupUrl } = await server.runCreateCompany(settings);
  const credentials = { email: settings.adminEmail, password: PASSWORD };
  await readBody(server.http.postForm(setupUrl, { password: PASSWORD }));
  const { token } = await readBody(
    server.http.post<{ token: string }>('/api/v1/session', { ...credentials, companyId }),
  );
  const http = createHttpClient(server.url, token);
  const session = await readBody(http.get<OfficeSession>('/api/v1/session'));

  function createRecord<Item>(resource: string, input: object): Promise<Item> {
    return readBody(http.post<Item>(`/api/v1/${resource}`, input));
  }

  const company: TestCompany = {
    id: companyId,
    name: settings.name,
    administrator: { ...session.person, ...credentials, token },
    http,
    async createApiKey() {
      const { key } = await server.runCreateApiKey(companyId);
      return { key, http: createHttpClient(server.url, key) };
    },
    createClient: (input) => createRecord('clients', { name: 'Northwind Offices', ...input }),
    async createSite(input) {
      const clientId = input?.clientId ?? (await company.createClient()).id;
      return createRecord('sites', { ...SITE_DEFAULTS, ...input, clientId });
    },
    async createPerson({ email = createEmail('worker'), password = PASSWORD, ...input } = {}) {
      const fields = { displayName: 'Maria Silva', role: 'Worker', email, password, ...input };
      return { ...(await createRecord<Person>('people', fields)), email, password };
    },
    registerDevice: (code) => createRecord('devices', { code }),
    async createDevice() {
      const identity = createDeviceIdentity();
      return { ...(await company.registerDevice(identity.code)), ...identity };
    },
    revokeDevice: ({ id }) =>
      readBody(http.patch<Device>(`/api/v1/devices/${id}`, { status: 'Revoked' })),
    signInWorker: async (person) => signInWorker(server, await company.createDevice(), person),
    createWorker: async (input) => company.signInWorker(await company.createPerson(input)),
  };
  return company;
}

async function signInWorker(
  server: TestServer,
  device: TestDevice,
  person: TestPerson,
): Promise<TestWorker> {
  const session = await signInPhone(server, device, person);
  return {
    ...person,
    ...session,
    device,
    async sendPunches(punches) {
      const batch = { sentAt: server.clock.getInstant(), punches };
      const reply = await readBody(
        session.http.post<{ results: PunchResult[] }>('/punches', batch),
      );
      return reply.results;
    },
    getState: () => readBody(session.http.get<WorkerState>('/me/state')),
  };
}
