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

test('a preferred language that is not offered yields to the next one', () => {
  expect(resolveLanguage(['uk-UA', 'de-DE'], ['en', 'de'])).toBe('de');
});
