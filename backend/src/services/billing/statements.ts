import { addCalendarDays, type Language } from '@crewstamp/core';
import {
  formatStatementNumber,
  getLocalDate,
  type NewStatement,
  type Page,
  type StatementPreview,
  type StatementScope,
  type StatementsQuery,
  type StatementSummary,
  type UnbilledClient,
} from '@crewstamp/core/office';
import { unpackEntryChunks } from '../../data/billing/entryChunks';
import { hasWithdrawnExpense, insertStatementRows } from '../../data/billing/statementRows';
import {
  countClientStatements,
  findStatement,
  getNextStatementNumber,
  insertStatementHeader,
  selectStatementsPage,
  type StatementHeader,
  type StoredStatement,
} from '../../data/billing/statements';
import { getSitesVersion } from '../../data/company/companies';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller } from '../callers';
import { getClient } from '../company/clients';
import { getCompany } from '../company/companies';
import { getNow, type ServerContext } from '../context';
import { ApiError, requireRecord } from '../errors';
import { createId } from '../identifiers';
import { runBillingTask } from './runBillingTask';
import { getBillingSettings } from './billingSettings';
import type { DraftInput } from './drafts';

function resolveScope(
  context: ServerContext,
  caller: OfficeCaller,
  to?: string,
): Omit<DraftInput, 'clientId'> {
  const company = getCompany(context, caller);
  return { company, to: to ?? getLocalDate(getNow(context), company.timeZone) };
}

export function getStatement(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): StoredStatement {
  return requireRecord(findStatement(context.database, caller.companyId, id));
}

export function listStatements(
  context: ServerContext,
  caller: OfficeCaller,
  query: StatementsQuery,
): Page<StatementSummary> {
  return selectStatementsPage(context.database, caller.companyId, query);
}

export function listUnbilledClients(
  context: ServerContext,
  caller: OfficeCaller,
): Promise<UnbilledClient[]> {
  return runBillingTask(context, caller, 'sumUnbilledWork', resolveScope(context, caller));
}

export async function previewStatement(
  context: ServerContext,
  caller: OfficeCaller,
  { clientId, to }: StatementScope,
): Promise<StatementPreview> {
  const { name: clientName } = getClient(context, caller, clientId);
  const draft = await runBillingTask(context, caller, 'draftStatement', {
    ...resolveScope(context, caller, to),
    clientId,
  });
  return { ...draft, clientName };
}

/** Bills everything that is unbilled for the client up to `to`. The statement's files are in `language`. */
export async function issueStatement(
  context: ServerContext,
  caller: OfficeCaller,
  { clientId, to, previewHash }: NewStatement,
  language: Language,
): Promise<StoredStatement> {
  const { database } = context;
  const { name: clientName } = getClient(context, caller, clientId);
  const scope = resolveScope(context, caller, to);
  const statementCount = countClientStatements(database, clientId);
  const sitesVersion = getSitesVersion(database, caller.companyId);
  const plan = await runBillingTask(context, caller, 'planStatement', {
    ...scope,
    clientId,
    previewHash,
  });

  const statement = await database.commit(() => {
    // Another statement could have billed the plan's time: this client's, or that of a site's new client.
    const isOutdated =
      countClientStatements(database, clientId) !== statementCount ||
      getSitesVersion(database, caller.companyId) !== sitesVersion ||
      hasWithdrawnExpense(database, plan.rows);
    if (isOutdated) throw new ApiError('ChargesChanged');

    const settings = getBillingSettings(context, caller);
    const createdAt = getNow(context);
    const issueDate = getLocalDate(createdAt, scope.company.timeZone);
    const header: StatementHeader = {
      ...plan.summary,
      id: createId(),
      number: getNextStatementNumber(database, caller.companyId),
      companyId: caller.companyId,
      companyName: scope.company.name,
      clientId,
      clientName,
      language,
      settings,
      createdAt,
      issueDate,
      dueDate: addCalendarDays(issueDate, settings.dueDays),
    };
    insertStatementHeader(database, header);
    insertStatementRows(database, header.id, plan.rows);
    recordAuditEvent(context, caller, {
      subject: {
        type: 'Statement',
        id: header.id,
        name: `${formatStatementNumber(header.number)} ${clientName}`,
      },
    });
    return getStatement(context, caller, header.id);
  });
  await unpackEntryChunks(database);
  return statement;
}

export function renderStatementFile(
  context: ServerContext,
  caller: OfficeCaller,
  statement: StoredStatement,
  includesJobReports: boolean,
): Promise<Uint8Array> {
  return runBillingTask(context, caller, 'buildStatementPdf', {
    statement,
    includesJobReports,
    dataDirectory: context.settings.dataDirectory,
    timeZone: getCompany(context, caller).timeZone,
  });
}
