import { randomBytes } from 'node:crypto';
import { savePasswordHash } from '@crewstamp/backend/data/access/accounts';
import { createApiKey } from '@crewstamp/backend/services/access/apiKeys';
import { hashPassword } from '@crewstamp/backend/services/access/passwords';
import type { AdministratorCaller, PhoneCaller } from '@crewstamp/backend/services/callers';
import { writeClient } from '@crewstamp/backend/services/company/clients';
import type { ServerContext } from '@crewstamp/backend/services/context';
import { joinCompany } from '@crewstamp/backend/services/company/deviceActivation';
import { registerDevice, updateDevice } from '@crewstamp/backend/services/company/devices';
import { upsertMileageRate } from '@crewstamp/backend/services/expenses/mileageRates';
import { createId } from '@crewstamp/backend/services/identifiers';
import { createJoinCode } from '@crewstamp/backend/services/company/joinCodes';
import { writePerson } from '@crewstamp/backend/services/company/people';
import { requestDeletion } from '@crewstamp/backend/services/privacy/deletionRequests';
import { writeSite } from '@crewstamp/backend/services/company/sites';
import { DAY_MS, deriveDeviceCode, HOUR_MS } from '@crewstamp/core';
import { createAdministeredCompany } from '../seeding/company';
import { insertSignedInPhone } from '../seeding/phones';
import {
  ADMINISTRATOR_NAME,
  CREW_KEYS,
  DEMO_COMPANY,
  DEMO_PASSWORD,
  getCrewMember,
  type CrewKey,
} from './people';
import { SITE_KEYS, SITES, type SiteKey } from './sites';
import { freezeClock } from './events/workday';

const COMPANY_AGE_MS = 30 * DAY_MS;
const PENDING_DEVICE_NAMES = ['Andrei’s new Galaxy A55', 'Van 2 tablet'];

export interface DemoRecords {
  administrator: AdministratorCaller;
  siteIds: Record<SiteKey, string>;
  phones: Record<CrewKey, PhoneCaller>;
}

function createInstallId(): string {
  return randomBytes(32).toString('hex');
}

function insertSites(context: ServerContext, caller: AdministratorCaller): DemoRecords['siteIds'] {
  const clientIds = new Map<string, string>();
  const entries = SITE_KEYS.map((key) => {
    const { clientName, ...site } = SITES[key];
    const clientId =
      clientIds.get(clientName) ?? writeClient(context, caller, undefined, { name: clientName }).id;
    clientIds.set(clientName, clientId);
    return [key, writeSite(context, caller, undefined, { ...site, clientId }).id];
  });
  return Object.fromEntries(entries);
}

function insertCrew(
  context: ServerContext,
  caller: AdministratorCaller,
  passwordHash: string,
): DemoRecords['phones'] {
  const entries = CREW_KEYS.map((key) => {
    const member = getCrewMember(key);
    const person = writePerson(context, caller, undefined, member.person);
    savePasswordHash(context.database, person.id, passwordHash);
    const subject = insertSignedInPhone(context, person, {
      installId: createInstallId(),
      name: member.deviceName,
    });
    const phone: PhoneCaller = {
      ...subject,
      type: 'Phone',
      isHandover: false,
      token: '',
      tokenIssuedAtMs: context.getTime(),
      lastSyncAt: null,
    };
    return [key, phone];
  });
  return Object.fromEntries(entries);
}

async function addRevokedDevice(
  context: ServerContext,
  caller: AdministratorCaller,
): Promise<void> {
  const code = deriveDeviceCode(createInstallId());
  const { id } = await registerDevice(context, caller, { code, name: 'Lost depot phone' });
  await updateDevice(context, caller, id, { status: 'Revoked' });
}

async function addPendingDevices(
  context: ServerContext,
  caller: AdministratorCaller,
): Promise<void> {
  const { joinCode } = await createJoinCode(context, caller);
  for (const name of PENDING_DEVICE_NAMES) {
    await joinCompany(context, { installId: createInstallId(), joinCode, name }, '127.0.0.1');
  }
}

/** Creates the company with its clients, sites, people and devices. */
export async function createDemoCompany(context: ServerContext): Promise<DemoRecords> {
  const setupContext = freezeClock(context, context.getTime() - COMPANY_AGE_MS);
  const administrator = await createAdministeredCompany(setupContext, DEMO_COMPANY, {
    displayName: ADMINISTRATOR_NAME,
    password: DEMO_PASSWORD,
  });
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const records = await context.database.commit(() => ({
    administrator,
    siteIds: insertSites(setupContext, administrator),
    phones: insertCrew(setupContext, administrator, passwordHash),
  }));
  await upsertMileageRate(setupContext, administrator, {
    validFrom: '2022-09-01',
    unit: 'km',
    rate: '0.418',
  });
  await addRevokedDevice(setupContext, administrator);
  await addPendingDevices(freezeClock(context, context.getTime() - 3 * HOUR_MS), administrator);
  await createApiKey(setupContext, administrator, { name: 'Accounting', access: 'ReadOnly' });
  await requestDeletion(
    freezeClock(context, context.getTime() - 2 * DAY_MS),
    records.phones.jonas,
    createId(),
  );
  return records;
}
