import type { PayrollFileType } from '@crewstamp/core/office';
import type { Database } from '../database';

/** A large company's workbook has 10 MB, and punches would wait 0.2 s for one commit of that size. */
export const PART_BYTES = 128 * 1024;

export interface PayrollFileKey {
  batchId: string;
  type: PayrollFileType;
}

/** Returns undefined for a file that is missing or whose storing was interrupted. */
export function findPayrollFile(database: Database, key: PayrollFileKey): Uint8Array | undefined {
  const parts = database.getRows<{ partCount: number; gzip: Buffer }>(
    `SELECT part_count AS partCount, gzip FROM payroll_files
     WHERE batch_id = @batchId AND type = @type ORDER BY part_index`,
    key,
  );
  const isComplete = parts.length === parts[0]?.partCount;
  return isComplete ? Buffer.concat(parts.map(({ gzip }) => gzip)) : undefined;
}

/** Replaces any parts of the file. Two calls for one `key` must not overlap. */
export async function storePayrollFile(
  database: Database,
  key: PayrollFileKey,
  gzip: Uint8Array,
): Promise<void> {
  await database.commit(() =>
    database.run('DELETE FROM payroll_files WHERE batch_id = @batchId AND type = @type', key),
  );
  const partCount = Math.ceil(gzip.length / PART_BYTES);
  for (let partIndex = 0; partIndex < partCount; partIndex += 1) {
    const part = gzip.subarray(partIndex * PART_BYTES, (partIndex + 1) * PART_BYTES);
    await database.commit(() =>
      database.run(
        `INSERT INTO payroll_files (batch_id, type, part_index, part_count, gzip)
         VALUES (@batchId, @type, @partIndex, @partCount, @part)`,
        { ...key, partIndex, partCount, part },
      ),
    );
  }
}
