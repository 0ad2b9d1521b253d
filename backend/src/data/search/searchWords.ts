import { normalizeForSearch } from '@crewstamp/core';

/** Limits the size of a query, and the number of statements that are prepared. */
const MAX_WORD_COUNT = 8;

export interface SearchWord {
  text: string;
  /** The name of the SQL parameter that holds `text`. */
  parameter: string;
}

/** Returns the longest words of `search`, longest first, because those exclude the most rows. */
export function splitSearchWords(search = ''): SearchWord[] {
  return [...new Set(normalizeForSearch(search).match(/[^\s,]+/g))]
    .sort((left, right) => right.length - left.length)
    .slice(0, MAX_WORD_COUNT)
    .map((text, index) => ({ text, parameter: `word${index}` }));
}

export function getWordParameters(words: readonly SearchWord[]): Record<string, string> {
  return Object.fromEntries(words.map(({ parameter, text }) => [parameter, text]));
}

/** Returns a condition: `column` contains each of `words`. It is empty without words. */
export function buildWordsCondition(column: string, words: readonly SearchWord[]): string {
  return words.map(({ parameter }) => `instr(${column}, @${parameter})`).join(' AND ');
}
