import type { Language, Role } from '@crewstamp/core';
import type { Database } from '../database';

/** An active user's login. Sign-in looks accounts up before the company is known. */
export interface Account {
  id: string;
  companyId: string;
  companyName: string;
  displayName: string;
  email: string;
  phone: string | null;
  role: Role;
  language: Language;
  passwordHash: string | null;
}

const SELECT_ACCOUNTS = `
  SELECT users.id, company_id AS companyId, companies.name AS companyName,
    display_name AS displayName, email, phone, role, language, password_hash AS passwordHash
  FROM users JOIN companies ON companies.id = company_id
  WHERE active AND email IS NOT NULL`;

export function listAccountsByEmail(database: Database, email: string): Account[] {
  return database.getRows(`${SELECT_ACCOUNTS} AND email = @email ORDER BY users.id`, { email });
}

export function findAccount(database: Database, userId: string): Account | undefined {
  return database.getRow(`${SELECT_ACCOUNTS} AND users.id = @userId`, { userId });
}

export function savePasswordHash(database: Database, userId: string, passwordHash: string): void {
  database.run('UPDATE users SET password_hash = @passwordHash WHERE id = @userId', {
    userId,
    passwordHash,
  });
}
