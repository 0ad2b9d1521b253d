import type { Client } from '@crewstamp/core';
import type {
  ClientChange,
  ListQuery,
  NewClient,
  OfficeClient,
  Page,
  UpsertQuery,
} from '@crewstamp/core/office';
import {
  findClientBy,
  saveClient,
  selectAllClients,
  selectClientsPage,
} from '../../data/company/clients';
import type { Database } from '../../data/database';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller, PhoneCaller } from '../callers';
import type { ServerContext } from '../context';
import { assertUnique, requireRecord } from '../errors';
import { createId } from '../identifiers';

export function getClient(context: ServerContext, caller: OfficeCaller, id: string): OfficeClient {
  return requireRecord(findClientBy(context.database, caller.companyId, 'id', id));
}

export function listClients(
  context: ServerContext,
  caller: OfficeCaller,
  query: ListQuery,
): Page<OfficeClient> {
  return selectClientsPage(context.database, caller.companyId, query);
}

export function listClientsForPhone(context: ServerContext, caller: PhoneCaller): Client[] {
  return selectAllClients(context.database, caller.companyId);
}

function findByExternalRef(
  database: Database,
  caller: OfficeCaller,
  { externalRef }: NewClient,
): OfficeClient | undefined {
  return externalRef
    ? findClientBy(database, caller.companyId, 'external_ref', externalRef)
    : undefined;
}

/** Returns the client that results from applying `input`, or throws if a rule forbids it. Writes nothing. */
export function buildClient(
  database: Database,
  caller: OfficeCaller,
  before: OfficeClient | undefined,
  input: NewClient,
): OfficeClient {
  const after: OfficeClient = {
    id: createId(),
    companyId: caller.companyId,
    externalRef: null,
    hourlyRateMinor: null,
    siteCount: 0,
    ...before,
    ...input,
  };
  assertUnique('externalRef', findByExternalRef(database, caller, after), after.id);
  return after;
}

/** Creates a client, or updates `before`. Must be called inside a commit. */
export function writeClient(
  context: ServerContext,
  caller: OfficeCaller,
  before: OfficeClient | undefined,
  input: NewClient,
): OfficeClient {
  const after = buildClient(context.database, caller, before, input);
  saveClient(context.database, after);
  recordAuditEvent(context, caller, {
    subject: { type: 'Client', id: after.id, name: after.name },
    before,
    after,
  });
  return after;
}

/** Creates a client, or updates the one that has `externalRef`. */
export function upsertClient(
  context: ServerContext,
  caller: OfficeCaller,
  input: NewClient,
  { createOnly }: UpsertQuery = {},
): Promise<OfficeClient> {
  return context.database.commit(() => {
    const before = createOnly ? undefined : findByExternalRef(context.database, caller, input);
    return writeClient(context, caller, before, input);
  });
}

export function updateClient(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
  change: ClientChange,
): Promise<OfficeClient> {
  return context.database.commit(() => {
    const before = getClient(context, caller, id);
    return writeClient(context, caller, before, { ...before, ...change });
  });
}
