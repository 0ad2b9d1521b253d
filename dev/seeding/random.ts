import { hash } from 'node:crypto';
import { createRecordId } from '@crewstamp/core';

// Each value is a hash of its key, so it does not depend on the order of the calls.

function hashKey(key: string): Buffer {
  return hash('sha256', key, 'buffer');
}

/** Returns a pseudo-random number in [0, 1). */
export function deriveFraction(key: string): number {
  return hashKey(key).readUInt32BE() / 2 ** 32;
}

/** Returns a pseudo-random integer from `min` to `max`, both inclusive. */
export function deriveInteger(key: string, min: number, max: number): number {
  return min + Math.floor(deriveFraction(key) * (max - min + 1));
}

/** Returns a UUIDv7 with the timestamp `epochMs`. */
export function deriveId(key: string, epochMs: number): string {
  return createRecordId(epochMs, hashKey(key));
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined)
    throw new RangeError(`index ${index} selects none of ${items.length} items`);
  return item;
}

export function pickItem<Item>(key: string, items: readonly Item[]): Item {
  return getCyclicItem(items, hashKey(key).readUInt32BE());
}
