import type {
  ListQuery,
  NewPayrollBatch,
  Page,
  PayrollCodes,
  PayrollSummary,
  PayRules,
} from '@crewstamp/core/office';
import type { Database } from '../database';
import { selectPage } from '../pagination';

export interface PaySettings {
  rules: PayRules;
  timeZone: string;
  /** By user id. */
  timeZoneOverrides: Record<string, string>;
  currency: string;
  codes: PayrollCodes;
}

export interface DraftBatch extends NewPayrollBatch {
  id: string;
  companyId: string;
  number: number;
  createdAt: string;
  settings: PaySettings;
  changeSequence: number;
}

export interface ClosedBatch extends DraftBatch {
  summary: PayrollSummary;
}

type BatchRow = Omit<DraftBatch, 'settings'> & { settings: string; summary: string };

const BATCH_COLUMNS = `id, company_id AS companyId, number, from_date AS "from", to_date AS "to",
  format, created_at AS createdAt, settings, change_sequence AS changeSequence, summary`;

function toClosedBatch(row: BatchRow): ClosedBatch {
  return { ...row, settings: JSON.parse(row.settings), summary: JSON.parse(row.summary) };
}

function selectBatches(database: Database, condition: string, parameters?: object): ClosedBatch[] {
  return database
    .getRows<BatchRow>(
      `SELECT ${BATCH_COLUMNS} FROM closed_payroll_batches WHERE ${condition} ORDER BY number`,
      parameters,
    )
    .map(toClosedBatch);
}

export function listClosedBatches(database: Database, companyId: string): ClosedBatch[] {
  return selectBatches(database, 'company_id = @companyId', { companyId });
}

export function findClosedBatch(
  database: Database,
  companyId: string,
  id: string,
): ClosedBatch | undefined {
  return selectBatches(database, 'company_id = @companyId AND id = @id', { companyId, id })[0];
}

export function listUnmarkedBatches(database: Database): ClosedBatch[] {
  return selectBatches(database, 'NOT records_marked');
}

export function selectBatchesPage(
  database: Database,
  companyId: string,
  query: ListQuery,
): Page<ClosedBatch> {
  return selectPage(
    database,
    query,
    {
      columns: BATCH_COLUMNS,
      from: 'closed_payroll_batches',
      where: ['company_id = @companyId'],
      parameters: { companyId },
      sortColumn: 'to_date',
      idColumn: 'id',
      defaultOrder: 'desc',
    },
    toClosedBatch,
  );
}

export function insertDraftBatch(database: Database, draft: DraftBatch): void {
  database.run(
    `INSERT INTO payroll_batches (id, company_id, number, from_date, to_date, format, created_at,
       settings, change_sequence)
     VALUES (@id, @companyId, @number, @from, @to, @format, @createdAt, @settings, @changeSequence)`,
    { ...draft, settings: JSON.stringify(draft.settings) },
  );
}

/** A company has at most one draft, because a draft holds the next batch number. */
export function findDraftBatchId(database: Database, companyId: string): string | undefined {
  return database.getRow<{ id: string }>(
    'SELECT id FROM payroll_batches WHERE company_id = @companyId AND summary IS NULL',
    { companyId },
  )?.id;
}

export function deleteDraftBatch(database: Database, id: string): void {
  database.run('DELETE FROM payroll_batches WHERE id = @id AND summary IS NULL', { id });
}

export function publishBatch(database: Database, { id, summary }: ClosedBatch): void {
  database.run('UPDATE payroll_batches SET summary = @summary WHERE id = @id', {
    id,
    summary: JSON.stringify(summary),
  });
}

export function saveRecordsMarked(database: Database, id: string): void {
  database.run('UPDATE payroll_batches SET records_marked = 1 WHERE id = @id', { id });
}
