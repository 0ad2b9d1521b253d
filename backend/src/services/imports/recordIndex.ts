import { ImportError } from './errors';
import { normalizeName } from './values/text';

export interface ImportRecord {
  id: string;
  externalRef: string | null;
  active?: boolean;
}

type RecordLookup<Item> = (key: string) => Item[];

export function indexRecords<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | null,
): RecordLookup<Item> {
  const itemsByKey = new Map<string | null, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) group.push(item);
    else itemsByKey.set(key, [item]);
  }
  return (key) => itemsByKey.get(key) ?? [];
}

/** Looks records up by externalRef, else by id, else by each of `nameGetters` in turn. */
export function indexReferences<Item extends ImportRecord>(
  items: readonly Item[],
  nameGetters: ((item: Item) => string | null)[],
): RecordLookup<Item> {
  const listByExternalRef = indexRecords(items, (item) => item.externalRef);
  const caseInsensitiveLookups = [
    (item: Item) => item.id,
    ...nameGetters,
    (item: Item) => item.externalRef,
  ].map((getName) => indexRecords(items, (item) => normalizeName(getName(item) ?? '')));
  return (text) => {
    const name = normalizeName(text);
    const groups = [
      listByExternalRef(text),
      ...caseInsensitiveLookups.map((listMatches) => listMatches(name)),
    ];
    return groups.find((matches) => matches.length > 0) ?? [];
  };
}

/** Returns the id of the only match, or of the only active one. */
export function resolveReference(matches: readonly ImportRecord[]): string {
  if (matches.length === 0) throw new ImportError('UnknownReference');
  const [match, otherMatch] =
    matches.length > 1 ? matches.filter(({ active }) => active !== false) : matches;
  if (!match || otherMatch) throw new ImportError('AmbiguousReference');
  return match.id;
}
