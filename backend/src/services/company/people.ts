import type { Language } from '@crewstamp/core';
import {
  getRangeOfDates,
  type NewPerson,
  type Page,
  type PeopleQuery,
  type Person,
  type PersonChange,
  type UpsertQuery,
} from '@crewstamp/core/office';
import { savePasswordHash } from '../../data/access/accounts';
import { deleteSecretsOfUser } from '../../data/access/oneTimeSecrets';
import type { Database } from '../../data/database';
import {
  findPersonBy,
  listActiveAdministrators,
  saveLanguage,
  savePerson,
  selectPeoplePage,
} from '../../data/company/people';
import { getPersonTimeZone } from '../../data/pay/payees';
import { hashPassword } from '../access/passwords';
import { revokeCredentials } from '../access/sessions';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller, PhoneCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { ApiError, assertUnique, createFieldError, requireRecord } from '../errors';
import { createId } from '../identifiers';
import { hasRoleChanged, recordRoleChange } from '../pay/roleHistory';
import { republishCrewOrders } from '../workOrders/versioning';

type PersonInput = Partial<Person> & Pick<Person, 'displayName' | 'email' | 'role'>;

const PERSON_DEFAULTS = {
  phone: null,
  language: 'en',
  timeZone: null,
  payrollNumber: null,
  firm: null,
  externalRef: null,
  active: true,
  hasPassword: false,
} satisfies Partial<Person>;

export function getPerson(
  context: ServerContext,
  { companyId }: { companyId: string },
  id: string,
): Person {
  return requireRecord(findPersonBy(context.database, companyId, 'id', id));
}

export function listPeople(
  context: ServerContext,
  caller: OfficeCaller,
  query: PeopleQuery,
): Page<Person> {
  return selectPeoplePage(context.database, caller.companyId, query);
}

export function assertMayManage(caller: OfficeCaller, person: Person): void {
  if (caller.type === 'ApiKey' && person.role === 'Admin') {
    throw new ApiError('Forbidden', {
      message: 'An API key cannot create, promote or change an administrator.',
    });
  }
}

/** Throws unless the company has an active administrator other than `person`. */
export function assertOtherAdministrator(database: Database, person: Person): void {
  const administrators = listActiveAdministrators(database, person.companyId);
  if (administrators.every(({ id }) => id === person.id)) throw new ApiError('LastAdministrator');
}

/** Which of a person's credentials a change invalidates: all, or only one-time codes and links. */
export type Revocation = 'Credentials' | 'OneTimeSecrets';

export function getRevocation(before: Person, after: Person): Revocation | null {
  if (!after.active || (before.role === 'Admin') !== (after.role === 'Admin')) return 'Credentials';
  // Codes and links may have been sent to the previous address or number.
  return before.email !== after.email || before.phone !== after.phone ? 'OneTimeSecrets' : null;
}

/** Must be called inside a commit. */
export function applyRevocation(
  context: ServerContext,
  userId: string,
  revocation: Revocation | null,
): void {
  if (revocation === 'Credentials') revokeCredentials(context, userId);
  if (revocation === 'OneTimeSecrets') deleteSecretsOfUser(context.database, userId);
}

/** Returns the person that results from applying `input`, or throws if a rule forbids it. Writes nothing. */
export function buildPerson(
  database: Database,
  caller: OfficeCaller,
  before: Person | undefined,
  input: PersonInput,
): Person {
  const { companyId } = caller;
  const after: Person = {
    ...(before ?? { ...PERSON_DEFAULTS, id: createId(), companyId }),
    ...input,
  };

  assertMayManage(caller, before ?? after);
  assertMayManage(caller, after);
  if (before?.email === null)
    throw new ApiError('InvalidTransition', {
      message: 'A person whose data has been deleted cannot be changed.',
    });
  if (after.email)
    assertUnique('email', findPersonBy(database, companyId, 'email', after.email), after.id);
  if (after.externalRef)
    assertUnique(
      'externalRef',
      findPersonBy(database, companyId, 'external_ref', after.externalRef),
      after.id,
    );
  return after;
}

function getRoleStart(context: ServerContext, userId: string, roleSince?: string | null): string {
  const now = getNow(context);
  if (!roleSince) return now;
  const timeZone = getPersonTimeZone(context.database, userId);
  const { from } = getRangeOfDates(roleSince, roleSince, timeZone);
  if (from > now) throw createFieldError('roleSince', 'InFuture');
  return from;
}

/** Creates a person, or updates `before`. Must be called inside a commit. */
export function writePerson(
  context: ServerContext,
  caller: OfficeCaller,
  before: Person | undefined,
  { roleSince, ...input }: PersonInput & Pick<PersonChange, 'roleSince'>,
): Person {
  const { database } = context;
  const after = buildPerson(database, caller, before, input);
  const isAdministrator = after.role === 'Admin' && after.active;
  if (before?.role === 'Admin' && !isAdministrator) assertOtherAdministrator(database, before);
  savePerson(database, after);
  if (before && (roleSince || hasRoleChanged(before, after))) {
    const since = getRoleStart(context, after.id, roleSince);
    recordRoleChange(database, { userId: after.id, before }, since);
  }
  if (before && before.displayName !== after.displayName)
    republishCrewOrders(context, after.companyId, [after.id]);
  if (before) applyRevocation(context, after.id, getRevocation(before, after));
  recordAuditEvent(context, caller, {
    subject: { type: 'Person', id: after.id, name: after.displayName },
    before,
    after: { ...after, roleSince },
  });
  return after;
}

/** Hashes `password` first, because a commit is synchronous. */
async function commitWithPassword(
  context: ServerContext,
  caller: OfficeCaller,
  password: string | undefined,
  write: () => Person,
): Promise<Person> {
  if (password === undefined) return context.database.commit(write);
  const passwordHash = await hashPassword(password);
  return context.database.commit(() => {
    const person = write();
    savePasswordHash(context.database, person.id, passwordHash);
    revokeCredentials(context, person.id);
    recordAuditEvent(context, caller, {
      subject: { type: 'Person', id: person.id, name: person.displayName },
      action: 'PasswordSet',
    });
    return { ...person, hasPassword: true };
  });
}

/** Creates a person, or updates the one that has `externalRef`. */
export function upsertPerson(
  context: ServerContext,
  caller: OfficeCaller,
  { password, ...input }: NewPerson,
  { createOnly }: UpsertQuery = {},
): Promise<Person> {
  return commitWithPassword(context, caller, password, () => {
    const before =
      input.externalRef && !createOnly
        ? findPersonBy(context.database, caller.companyId, 'external_ref', input.externalRef)
        : undefined;
    return writePerson(context, caller, before, input);
  });
}

export function updatePerson(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
  { password, ...change }: PersonChange,
): Promise<Person> {
  return commitWithPassword(context, caller, password, () => {
    const before = getPerson(context, caller, id);
    return writePerson(context, caller, before, { ...before, ...change });
  });
}

export function setOwnLanguage(
  { database }: ServerContext,
  caller: PhoneCaller,
  language: Language,
): Promise<void> {
  return database.commit(() => saveLanguage(database, caller.userId, language));
}
