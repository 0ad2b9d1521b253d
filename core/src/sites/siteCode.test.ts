import { expect, test } from 'vitest';
import { formatSiteCode, parseSiteCode } from './siteCode';

const TOKEN = 'aB3_-6789012345678901234';

test('a site code yields its token, also with surrounding white space', () => {
  expect(parseSiteCode(` ${formatSiteCode(TOKEN)}\n`)).toBe(TOKEN);
});

test.each(['', 'hello', TOKEN, 'site:short', `site:${TOKEN}5`, `website:${TOKEN}`])(
  '%j is not a site code',
  (text) => {
    expect(parseSiteCode(text)).toBeNull();
  },
);
