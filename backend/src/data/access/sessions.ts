import type { DeviceStatus, Role } from '@crewstamp/core';
import type { Database } from '../database';

export interface NewSession {
  id: string;
  userId: string;
  deviceId: string | null;
  createdAt: string;
}

/** Everything that each request rechecks. */
export interface SessionState {
  signedIn: 0 | 1;
  canHandOver: 0 | 1;
  userIsActive: 0 | 1;
  companyId: string;
  displayName: string;
  role: Role;
  deviceStatus: DeviceStatus | null;
  lastSyncAt: string | null;
}

export function insertSession(database: Database, session: NewSession): void {
  database.run(
    `INSERT INTO sessions (id, user_id, device_id, created_at, signed_in, can_hand_over)
     VALUES (@id, @userId, @deviceId, @createdAt, 1, @deviceId IS NOT NULL)`,
    session,
  );
}

export function findSessionState(database: Database, sessionId: string): SessionState | undefined {
  return database.getRow(
    `SELECT signed_in AS signedIn, can_hand_over AS canHandOver, users.active AS userIsActive,
       users.company_id AS companyId, display_name AS displayName, role,
       devices.status AS deviceStatus, last_sync_at AS lastSyncAt
     FROM sessions
     JOIN users ON users.id = user_id
     LEFT JOIN devices ON devices.id = device_id AND devices.company_id = users.company_id
     WHERE sessions.id = @sessionId`,
    { sessionId },
  );
}

export function signOutSession(database: Database, sessionId: string): void {
  database.run('UPDATE sessions SET signed_in = 0 WHERE id = @sessionId', { sessionId });
}

export function signOutUser(database: Database, userId: string): void {
  database.run('UPDATE sessions SET signed_in = 0 WHERE user_id = @userId', { userId });
}

/** Deletes a session, and the earlier ones of the same user and device, which shared its queue. */
export function deleteSessionsUpTo(database: Database, sessionId: string): void {
  database.run(
    `DELETE FROM sessions WHERE id IN (
       SELECT earlier.id FROM sessions AS latest JOIN sessions AS earlier USING (user_id, device_id)
       WHERE latest.id = @sessionId AND earlier.id <= latest.id)`,
    { sessionId },
  );
}

export function disableHandover(database: Database, deviceId: string): void {
  database.run('UPDATE sessions SET can_hand_over = 0 WHERE device_id = @deviceId', { deviceId });
}
