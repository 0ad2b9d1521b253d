import { expect, test } from 'vitest';
import { resolveLanguage } from './languages';

test.each([
  [['de-AT'], 'de'],
  [['pt_PT'], 'pt-BR'],
  [['ja', 'PL'], 'pl'],
  [['ja'], 'en'],
])('the preferences %j resolve to %s', (preferredTags, expected) => {
  expect(resolveLanguage(preferredTags)).toBe(expected);
});
