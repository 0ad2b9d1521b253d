import { APOSTROPHE_PATTERN, normalizeForSearch } from './text';

/** Limits the size of the server's query, and the number of statements that it prepares. */
const MAX_WORD_COUNT = 8;

/** Returns the longest words of `search`, longest first, because those exclude the most. */
export function splitSearchText(search: string): string[] {
  // An apostrophe ends a word, so that it matches any of its forms in the stored text.
  const text = normalizeForSearch(search).replace(APOSTROPHE_PATTERN, ' ');
  return [...new Set(text.match(/[^\s,]+/g))]
    .sort((left, right) => right.length - left.length)
    .slice(0, MAX_WORD_COUNT);
}

/** Returns the items whose text contains each word of `search`. */
export function filterBySearch<Item>(
  items: readonly Item[],
  search: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const words = splitSearchText(search);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeForSearch(getText(item));
    return words.every((word) => text.includes(word));
  });
}
