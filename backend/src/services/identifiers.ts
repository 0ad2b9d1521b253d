import { hash, randomBytes } from 'node:crypto';

export { v7 as createId } from 'uuid';

/** Returns `characterCount` URL-safe characters, each with 6 bits of entropy. */
export function createSecret(characterCount = 43): string {
  return randomBytes(characterCount).toString('base64url').slice(0, characterCount);
}

/** The native counterpart of core's `computeSha256Hex`. */
export function hashSha256(content: string | Buffer): string {
  return hash('sha256', content);
}
