import type { Change } from '@crewstamp/core/office';
import type { Database } from './database';

export type ChangeRow = Pick<Change, 'type' | 'id' | 'sequence'>;

export interface ChangeRange {
  companyId: string;
  afterSequence: number;
  limit: number;
}

export function selectChanges(database: Database, range: ChangeRange): ChangeRow[] {
  return database.getRows(
    `SELECT type, record_id AS id, sequence FROM changes
     WHERE company_id = @companyId AND sequence > @afterSequence ORDER BY sequence LIMIT @limit`,
    range,
  );
}

export function getLatestSequence(database: Database, companyId: string): number {
  return database.getValue(
    'SELECT coalesce(max(sequence), 0) FROM changes WHERE company_id = @companyId',
    { companyId },
  );
}
