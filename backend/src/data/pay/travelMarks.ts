import type { TimeRange } from '@crewstamp/core';
import type { Database } from '../database';

export function listTravelMarks(database: Database, userId: string): TimeRange[] {
  return database.getRows(
    'SELECT start_at AS "from", end_at AS "to" FROM travel_marks WHERE user_id = @userId',
    { userId },
  );
}

export function insertTravelMark(database: Database, userId: string, gap: TimeRange): void {
  database.run(
    'INSERT INTO travel_marks (user_id, start_at, end_at) VALUES (@userId, @from, @to)',
    { userId, ...gap },
  );
}

/** Deletes every mark that covers `gap`. */
export function deleteTravelMarks(database: Database, userId: string, gap: TimeRange): void {
  database.run(
    'DELETE FROM travel_marks WHERE user_id = @userId AND start_at <= @from AND end_at >= @to',
    { userId, ...gap },
  );
}
