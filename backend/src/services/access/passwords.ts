import { hash, verify } from '@node-rs/argon2';
import type { Account } from '../../data/access/accounts';

/** Argon2id with the library's defaults. Runs off the main thread. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Returns the accounts whose password is `password`. */
export async function filterByPassword(accounts: Account[], password: string): Promise<Account[]> {
  // Hash at least once, so that timing does not reveal whether an account exists.
  if (!accounts.some(({ passwordHash }) => passwordHash)) await hashPassword(password);
  const matches = await Promise.all(
    accounts.map(
      ({ passwordHash }) =>
        passwordHash !== null && verify(passwordHash, password.normalize('NFKC')),
    ),
  );
  return accounts.filter((_account, index) => matches[index]);
}
