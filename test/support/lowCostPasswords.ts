import type * as Argon2 from '@node-rs/argon2';
import { vi } from 'vitest';

// At its default cost, Argon2 takes a third of a server test's CPU time. This affects only the
// servers in Vitest's own process. `verify` reads the cost from the hash.
vi.mock('@node-rs/argon2', async (importOriginal) => {
  const { hash, verify } = await importOriginal<typeof Argon2>();
  return { verify, hash: (password: string) => hash(password, { memoryCost: 8, timeCost: 1 }) };
});
