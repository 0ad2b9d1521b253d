import { createCipheriv, createHash } from 'node:crypto';

export interface Random {
  getBytes(byteCount: number): Buffer;
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  pickWeighted<Item extends { weight: number }>(items: readonly Item[]): Item;
}

/** Draws from an AES keystream, because Node has no seeded generator. */
export function createRandom(seed: number): Random {
  const key = createHash('sha256').update(String(seed)).digest();
  const cipher = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  const getBytes = (byteCount: number): Buffer => cipher.update(Buffer.alloc(byteCount));
  const getFraction = (): number => getBytes(4).readUInt32BE() / 2 ** 32;
  const getInteger = (min: number, max: number): number =>
    min + Math.floor(getFraction() * (max - min + 1));

  return {
    getBytes,
    getInteger,
    pickItem: (items) => items[getInteger(0, items.length - 1)]!,
    pickWeighted(items) {
      let remainingWeight = getFraction() * items.reduce((sum, { weight }) => sum + weight, 0);
      for (const item of items) {
        remainingWeight -= item.weight;
        if (remainingWeight < 0) return item;
      }
      throw new RangeError('items has no positive weight');
    },
  };
}
