import type { DerivedEntry, PunchReceipt } from '@crewstamp/core';
import { buildBatchClause } from '../batches';
import type { Database } from '../database';
import { hasRows } from '../hasRows';
import type { StoredPunch } from './punches';

export interface StoredReceipt {
  companyId: string;
  number: number;
  hash: Buffer;
}

interface SignedReceipt extends StoredReceipt {
  signature: Buffer;
}

/** Part of the stored format, including the order. Position and device are erasable, so not hashed. */
export const HASHED_FIELDS = [
  'companyId',
  'userId',
  'id',
  'type',
  'method',
  'reason',
  'inPunchId',
  'at',
  'claimedAt',
  'serverAt',
  'siteId',
  'workOrderId',
  'leadId',
] as const;
export type HashedPunch = Pick<StoredPunch, (typeof HASHED_FIELDS)[number]>;

const HASHED_COLUMNS = `company_id AS companyId, user_id AS userId, id, type, method, reason,
  in_punch_id AS inPunchId, at, claimed_at AS claimedAt, server_at AS serverAt, site_id AS siteId,
  work_order_id AS workOrderId, lead_id AS leadId`;
/** A row that was inserted without a receipt reads as number 0. */
const RECEIPT_COLUMNS =
  "coalesce(receipt_number, 0) AS number, coalesce(receipt_hash, x'') AS hash";

export function findChainHead(database: Database, companyId: string): SignedReceipt | undefined {
  return database.getRow(
    `SELECT company_id AS companyId, number, hash, signature FROM receipt_chain_heads
     WHERE company_id = @companyId`,
    { companyId },
  );
}

export function hasReceipts(database: Database): boolean {
  return hasRows(database, 'SELECT 1 FROM receipt_chain_heads');
}

export function saveChainHead(database: Database, head: SignedReceipt): void {
  database.run(
    `INSERT INTO receipt_chain_heads (company_id, number, hash, signature)
     VALUES (@companyId, @number, @hash, @signature)
     ON CONFLICT DO UPDATE SET number = @number, hash = @hash, signature = @signature`,
    head,
  );
}

export function listReceiptsOfEntries(
  database: Database,
  entries: readonly DerivedEntry[],
): PunchReceipt[] {
  const punchIds = entries.flatMap(({ inPunchId, outPunchId }) => [inPunchId, outPunchId]);
  return database.getRows(
    `SELECT id AS punchId, receipt_number AS number, lower(hex(receipt_hash)) AS hash
     FROM punches
     WHERE id IN (SELECT value FROM json_each(@punchIds)) AND receipt_number IS NOT NULL`,
    { punchIds: JSON.stringify(punchIds) },
  );
}

/** Returns the punch that was stored next after the row `rowId`. */
export function findNextPunch(
  database: Database,
  rowId: number,
): (HashedPunch & { rowId: number }) | undefined {
  return database.getRow(
    `SELECT rowid AS rowId, ${HASHED_COLUMNS} FROM punches WHERE rowid > @rowId ORDER BY rowid LIMIT 1`,
    { rowId },
  );
}

export function savePunchReceipt(database: Database, id: string, receipt: StoredReceipt): void {
  database.run('UPDATE punches SET receipt_number = @number, receipt_hash = @hash WHERE id = @id', {
    ...receipt,
    id,
  });
}

/** In the order of each company's numbers. */
export function iterateChainedPunches(database: Database): Iterable<HashedPunch & StoredReceipt> {
  return database.iterateRows(
    `SELECT ${HASHED_COLUMNS}, ${RECEIPT_COLUMNS} FROM punches ORDER BY number, rowid`,
  );
}

/** Yields the erased punches whose numbers lie strictly between `after` and `before`. */
export function iterateErasedPunches(
  database: Database,
  range: { companyId: string; after: number; before: number },
): Iterable<SignedReceipt> {
  return database.iterateRows(
    `SELECT company_id AS companyId, number, hash, signature FROM erased_punches
     WHERE company_id = @companyId AND number > @after AND number < @before ORDER BY number`,
    range,
  );
}

/** Deletes up to `BATCH_SIZE` of a person's punches. Must be called inside a commit. */
export function deletePunchBatch(database: Database, userId: string): StoredReceipt[] {
  return database.getRows(
    `DELETE FROM punches ${buildBatchClause('punches', 'user_id = @userId')}
     RETURNING company_id AS companyId, ${RECEIPT_COLUMNS}`,
    { userId },
  );
}

export function insertErasedPunch(database: Database, receipt: SignedReceipt): void {
  database.run(
    `INSERT INTO erased_punches (company_id, number, hash, signature)
     VALUES (@companyId, @number, @hash, @signature) ON CONFLICT DO NOTHING`,
    receipt,
  );
}
