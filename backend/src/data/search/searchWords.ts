import { splitSearchText } from '@crewstamp/core';

export interface SearchWord {
  text: string;
  /** The name of the SQL parameter that holds `text`. */
  parameter: string;
}

export function splitSearchWords(search = ''): SearchWord[] {
  return splitSearchText(search).map((text, index) => ({ text, parameter: `word${index}` }));
}

export function getWordParameters(words: readonly SearchWord[]): Record<string, string> {
  return Object.fromEntries(words.map(({ parameter, text }) => [parameter, text]));
}

/** Returns a condition: `column` contains each of `words`. */
export function buildWordsCondition(column: string, words: readonly SearchWord[]): string {
  return words.map(({ parameter }) => `instr(${column}, @${parameter})`).join(' AND ');
}
