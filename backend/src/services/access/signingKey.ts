import { createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const KEY_BYTE_COUNT = 32;

/** Reads the key that signs tokens, and generates it on the first start. */
export function loadSigningKey(dataDirectory: string): KeyObject {
  const keyPath = path.join(dataDirectory, 'signing.key');
  if (!existsSync(keyPath)) {
    writeFileSync(keyPath, randomBytes(KEY_BYTE_COUNT), { flag: 'wx', mode: 0o600, flush: true });
  }
  const key = readFileSync(keyPath);
  if (key.length !== KEY_BYTE_COUNT) {
    throw new Error(
      `${keyPath} has ${key.length} bytes; expected ${KEY_BYTE_COUNT}. Restore it from a backup.`,
    );
  }
  return createSecretKey(key);
}
