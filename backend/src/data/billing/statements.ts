import type { Language } from '@crewstamp/core';
import {
  formatStatementNumber,
  type BillingSettings,
  type Page,
  type Statement,
  type StatementExpense,
  type StatementLine,
  type StatementsQuery,
  type StatementSummary,
} from '@crewstamp/core/office';
import type { Database } from '../database';
import { buildSearchText, selectPage } from '../pagination';
import type { UnbilledEntry } from './unbilled';

export interface StatementHeader extends StatementSummary {
  companyId: string;
  companyName: string;
  language: Language;
  settings: BillingSettings;
}

export type StoredStatement = StatementHeader & Statement;

export interface StatementEntry extends Pick<
  UnbilledEntry,
  'jobId' | 'userName' | 'kind' | 'minutes'
> {
  siteName: string;
  /** `YYYY-MM-DDTHH:mm` */
  localStart: string;
  localEnd: string;
}

type HeaderRow = Omit<StatementHeader, 'totals' | 'settings'> & {
  totals: string;
  settings: string;
};

const HEADER_COLUMNS = `
  id, company_id AS companyId, client_id AS clientId, number, company_name AS companyName,
  client_name AS clientName, language, created_at AS createdAt, issue_date AS issueDate,
  due_date AS dueDate, first_date AS firstDate, last_date AS lastDate, minutes, totals, settings`;

function toHeader(row: HeaderRow): StatementHeader {
  return { ...row, totals: JSON.parse(row.totals), settings: JSON.parse(row.settings) };
}

export function findStatement(
  database: Database,
  companyId: string,
  id: string,
): StoredStatement | undefined {
  const row = database.getRow<HeaderRow>(
    `SELECT ${HEADER_COLUMNS} FROM statements WHERE company_id = @companyId AND id = @id`,
    { companyId, id },
  );
  if (!row) return undefined;
  const lines = database.getRows<StatementLine>(
    `SELECT line.site_name AS siteName, line.order_title AS orderTitle, line.minutes, line.currency,
       line.hourly_rate_minor AS hourlyRateMinor, line.amount_minor AS amountMinor,
       iif(original.id = line.id, NULL, statements.number) AS correctedNumber
     FROM statement_lines AS line
       JOIN statement_lines AS original ON original.id = line.original_line_id
       JOIN statements ON statements.id = original.statement_id
     WHERE line.statement_id = @id ORDER BY line.position`,
    { id },
  );
  const expenses = database.getRows<StatementExpense>(
    `SELECT expense_id AS id, date, supplier, category, amount_minor AS amountMinor, currency
     FROM statement_expenses WHERE statement_id = @id ORDER BY date, expense_id`,
    { id },
  );
  return { ...toHeader(row), lines, expenses };
}

export function selectStatementsPage(
  database: Database,
  companyId: string,
  query: StatementsQuery,
): Page<StatementSummary> {
  return selectPage(
    database,
    query,
    {
      columns: HEADER_COLUMNS,
      from: 'statements',
      where: ['company_id = @companyId', query.clientId && 'client_id = @clientId'],
      parameters: { companyId, clientId: query.clientId },
      sortColumn: 'created_at',
      idColumn: 'id',
      defaultOrder: 'desc',
      searchColumns: ['search_text'],
    },
    toHeader,
  );
}

export function listStatementEntries(database: Database, statementId: string): StatementEntry[] {
  return database.getRows(
    `SELECT job_id AS jobId, user_name AS userName, site_name AS siteName, kind, entry.minutes,
       local_start AS localStart, local_end AS localEnd
     FROM statement_entries AS entry JOIN statement_lines ON id = entry.original_line_id
     WHERE entry.statement_id = @statementId ORDER BY entry.position`,
    { statementId },
  );
}

export function listStatementReceipts(
  database: Database,
  statementId: string,
): { expenseId: string; sha256: string }[] {
  return database.getRows(
    `SELECT expense_id AS expenseId, sha256 FROM statement_expenses JOIN receipt_photos USING (expense_id)
     WHERE statement_id = @statementId AND sha256 IS NOT NULL ORDER BY expense_id, position`,
    { statementId },
  );
}

export function countClientStatements(database: Database, clientId: string): number {
  return database.getValue('SELECT count(*) FROM statements WHERE client_id = @clientId', {
    clientId,
  });
}

export function getNextStatementNumber(database: Database, companyId: string): number {
  return database.getValue(
    'SELECT coalesce(max(number), 0) + 1 FROM statements WHERE company_id = @companyId',
    { companyId },
  );
}

export function insertStatementHeader(database: Database, header: StatementHeader): void {
  database.run(
    `INSERT INTO statements (id, company_id, client_id, number, company_name, client_name, language,
       created_at, issue_date, due_date, first_date, last_date, minutes, totals, settings, search_text)
     VALUES (@id, @companyId, @clientId, @number, @companyName, @clientName, @language,
       @createdAt, @issueDate, @dueDate, @firstDate, @lastDate, @minutes, @totals, @settings, @searchText)`,
    {
      ...header,
      totals: JSON.stringify(header.totals),
      settings: JSON.stringify(header.settings),
      searchText: buildSearchText(header.clientName, formatStatementNumber(header.number)),
    },
  );
}
