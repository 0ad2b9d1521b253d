import { expect, test } from 'vitest';
import { filterBySearch } from './search';

const NAMES = ['Şükrü Yılmaz', 'Maria Silva', 'Maria Costa', 'Cian O’Brien'];

test.for([
  ['', NAMES],
  ['maria', ['Maria Silva', 'Maria Costa']],
  ['Silva, Maria', ['Maria Silva']],
  [' yilmaz  SUK ', ['Şükrü Yılmaz']],
  ["o'brien", ['Cian O’Brien']],
  ['silva costa', []],
] as const)('the search "%s" finds %j', ([search, expectedNames]) => {
  expect(filterBySearch(NAMES, search, (name) => name)).toEqual(expectedNames);
});
