// Indexing a statement's entries in one commit would hold up punches. So the commit that issues it
// stores them as chunks of JSON, and short commits unpack those. A restart loses none of them.
import type { Database } from '../database';
import { hasRows } from '../hasRows';

function unpackOldestChunk(database: Database): void {
  const chunk = database.getRow<object>(
    `SELECT sequence, statement_id AS statementId, company_id AS companyId, entries
     FROM statement_entry_chunks CROSS JOIN statements ON statements.id = statement_id
     ORDER BY sequence LIMIT 1`,
  );
  if (!chunk) return;
  database.run(
    `INSERT INTO statement_entries (statement_id, position, original_line_id, entry_id, site_id,
       job_id, user_id, user_name, kind, local_start, local_end, minutes)
     SELECT @statementId, value ->> 'position', value ->> 'originalLineId', value ->> 'entryId',
       value ->> 'siteId', value ->> 'jobId', value ->> 'userId', value ->> 'userName',
       value ->> 'kind', value ->> 'localStart', value ->> 'localEnd', value ->> 'minutes'
     FROM jsonb_each(@entries) WHERE value ->> 'minutes' <> 0`,
    chunk,
  );
  // An entry that has changed since it was read stays queued, and corrects the next statement.
  database.run(
    `DELETE FROM billing_queue WHERE rowid IN (
       SELECT billing_queue.rowid FROM jsonb_each(@entries) CROSS JOIN billing_queue
       WHERE company_id = @companyId AND site_id = value ->> 'siteId'
         AND entry_id = value ->> 'entryId' AND revision = value ->> 'revision')`,
    chunk,
  );
  database.run('DELETE FROM statement_entry_chunks WHERE sequence = @sequence', chunk);
}

/** Must complete before `billing_queue` or `statement_entries` is read. */
export async function unpackEntryChunks(database: Database): Promise<void> {
  while (hasRows(database, 'SELECT 1 FROM statement_entry_chunks'))
    await database.commit(() => unpackOldestChunk(database));
}
