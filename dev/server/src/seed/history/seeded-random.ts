import { createHash } from 'node:crypto';

/** Returns an integer from 0 to limit - 1 that depends only on seed. */
export function getSeededInteger(seed: string, limit: number): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() % limit;
}

export function selectSeededItem<Item>(seed: string, items: readonly Item[]): Item {
  return items[getSeededInteger(seed, items.length)] as Item;
}
