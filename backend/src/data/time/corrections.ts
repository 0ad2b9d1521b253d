import type { RecordedCorrection } from '@crewstamp/core';
import type { Database } from '../database';

type JsonColumn = 'before' | 'after' | 'seenPunchTimes';
type CorrectionRow = Omit<RecordedCorrection, JsonColumn> & Record<JsonColumn, string>;

interface NewCorrection extends Omit<RecordedCorrection, 'sequence'> {
  companyId: string;
  userId: string;
  actorId: string | null;
}

const CORRECTION_COLUMNS = `
  sequence, id, entry_id AS entryId, kind, times_before AS "before", times_after AS "after",
  seen_punch_times AS seenPunchTimes, seen_correction_count AS seenCorrectionCount, reason,
  actor_name AS actorName, at`;

function toCorrection(row: CorrectionRow): RecordedCorrection {
  return {
    ...row,
    before: JSON.parse(row.before),
    after: JSON.parse(row.after),
    seenPunchTimes: JSON.parse(row.seenPunchTimes),
  };
}

export function insertCorrection(database: Database, correction: NewCorrection): void {
  database.run(
    `INSERT INTO corrections (id, company_id, user_id, entry_id, kind, times_before, times_after,
       seen_punch_times, seen_correction_count, reason, actor_id, actor_name, at)
     VALUES (@id, @companyId, @userId, @entryId, @kind, @before, @after,
       @seenPunchTimes, @seenCorrectionCount, @reason, @actorId, @actorName, @at)`,
    {
      ...correction,
      before: JSON.stringify(correction.before),
      after: JSON.stringify(correction.after),
      seenPunchTimes: JSON.stringify(correction.seenPunchTimes),
    },
  );
}

export function listCorrectionsOfEntries(
  database: Database,
  entryIds: readonly string[],
): RecordedCorrection[] {
  return database
    .getRows<CorrectionRow>(
      `SELECT ${CORRECTION_COLUMNS} FROM corrections
       WHERE entry_id IN (SELECT value FROM json_each(@entryIds))`,
      { entryIds: JSON.stringify(entryIds) },
    )
    .map(toCorrection);
}

/** Lists the corrections that were made at or after `since`, oldest first. */
export function listCorrectionsOfUser(
  database: Database,
  userId: string,
  since: string,
): RecordedCorrection[] {
  return database
    .getRows<CorrectionRow>(
      `SELECT ${CORRECTION_COLUMNS} FROM corrections
       WHERE user_id = @userId AND at >= @since ORDER BY at, sequence`,
      { userId, since },
    )
    .map(toCorrection);
}
