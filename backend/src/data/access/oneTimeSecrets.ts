import type { Database } from '../database';

const SECRET_TABLES = ['authorization_codes', 'one_time_codes', 'password_links'];

export interface OneTimeSecret {
  hash: string;
  userId: string;
  expiresAt: string;
}

export interface AuthorizationGrant {
  userId: string;
  deviceCode: string;
  codeChallenge: string;
}

export function insertAuthorizationCode(
  database: Database,
  code: OneTimeSecret & AuthorizationGrant,
): void {
  database.run(
    `INSERT INTO authorization_codes (code_hash, user_id, device_code, code_challenge, expires_at)
     VALUES (@hash, @userId, @deviceCode, @codeChallenge, @expiresAt)`,
    code,
  );
}

export function consumeAuthorizationCode(
  database: Database,
  hash: string,
  now: string,
): AuthorizationGrant | undefined {
  return database.getRow(
    `DELETE FROM authorization_codes WHERE code_hash = @hash AND expires_at > @now
     RETURNING user_id AS userId, device_code AS deviceCode, code_challenge AS codeChallenge`,
    { hash, now },
  );
}

export function replaceOneTimeCode(database: Database, code: OneTimeSecret): void {
  database.run(
    `REPLACE INTO one_time_codes (user_id, code_hash, attempt_count, expires_at)
     VALUES (@userId, @hash, 0, @expiresAt)`,
    code,
  );
}

/** Counts an attempt on the user's unexpired code, and returns the code's hash and attempt count. */
export function countOneTimeCodeAttempt(
  database: Database,
  userId: string,
  now: string,
): { hash: string; attemptCount: number } | undefined {
  return database.getRow(
    `UPDATE one_time_codes SET attempt_count = attempt_count + 1
     WHERE user_id = @userId AND expires_at > @now
     RETURNING code_hash AS hash, attempt_count AS attemptCount`,
    { userId, now },
  );
}

export function deleteOneTimeCode(database: Database, userId: string): void {
  database.run('DELETE FROM one_time_codes WHERE user_id = @userId', { userId });
}

export function insertPasswordLink(database: Database, link: OneTimeSecret): void {
  database.run(
    'INSERT INTO password_links (key_hash, user_id, expires_at) VALUES (@hash, @userId, @expiresAt)',
    link,
  );
}

export function findPasswordLink(
  database: Database,
  hash: string,
  now: string,
): { userId: string } | undefined {
  return database.getRow(
    'SELECT user_id AS userId FROM password_links WHERE key_hash = @hash AND expires_at > @now',
    { hash, now },
  );
}

export function deleteSecretsOfUser(database: Database, userId: string): void {
  for (const table of SECRET_TABLES)
    database.run(`DELETE FROM ${table} WHERE user_id = @userId`, { userId });
}

export function deleteExpiredSecrets(database: Database, now: string): void {
  for (const table of [...SECRET_TABLES, 'join_codes']) {
    database.run(`DELETE FROM ${table} WHERE expires_at <= @now`, { now });
  }
}
