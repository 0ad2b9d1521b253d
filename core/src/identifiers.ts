import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { v7 as createUuidV7 } from 'uuid';

export { bytesToHex };

/** Creates a UUIDv7 from 16 `randomBytes`. Hermes has no global source of randomness. */
export function createRecordId(epochMs: number, randomBytes: Uint8Array): string {
  return createUuidV7({ msecs: epochMs, random: randomBytes });
}

export function computeSha256(text: string): Uint8Array {
  return sha256(utf8ToBytes(text));
}

export function computeSha256Hex(text: string): string {
  return bytesToHex(computeSha256(text));
}
