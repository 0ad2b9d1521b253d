import type { Person } from '@crewstamp/core/office';
import type { Database } from '../database';

export type RoleAndFirm = Pick<Person, 'role' | 'firm'>;

export interface PastRole extends RoleAndFirm {
  endedAt: string;
}

/** Oldest first. */
export function listPastRoles(database: Database, userId: string): PastRole[] {
  return database.getRows(
    'SELECT role, firm, ended_at AS endedAt FROM past_roles WHERE user_id = @userId ORDER BY ended_at',
    { userId },
  );
}

/** Makes `pastRole` the person's latest, in place of those that ended at or after its `endedAt`. */
export function saveLatestPastRole(database: Database, userId: string, pastRole: PastRole): void {
  const parameters = { ...pastRole, userId };
  database.run(
    'DELETE FROM past_roles WHERE user_id = @userId AND ended_at >= @endedAt',
    parameters,
  );
  database.run(
    'INSERT INTO past_roles (user_id, ended_at, role, firm) VALUES (@userId, @endedAt, @role, @firm)',
    parameters,
  );
}
