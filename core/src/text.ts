const LETTERS_WITHOUT_DECOMPOSITION: Record<string, string> = {
  ł: 'l',
  ı: 'i',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
};

/** Keyboards differ in which they type. The last counts as a letter in Unicode. */
export const APOSTROPHE_PATTERN = /['‘’`ʼ]/g;

/** Removes case and diacritics, so that "sukru" matches "Şükrü". */
export function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łıøđß]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter] ?? letter)
    .trim();
}

/** Orders by code unit. Unlike `localeCompare`, the result is the same on every machine. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
