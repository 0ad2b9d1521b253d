import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('by default the server listens on loopback, trusts no proxy and sends nothing', () => {
  expect(readSettings({})).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'http://localhost:3000',
    trustProxy: 0,
    mail: null,
    smsUrl: null,
  });
});

test('an empty variable counts as unset', () => {
  expect(readSettings({ PORT: '', SMTP_URL: '' })).toEqual(readSettings({}));
});

test('PUBLIC_URL loses its trailing slash', () => {
  expect(readSettings({ PUBLIC_URL: 'https://time.example.com/' }).publicUrl).toBe(
    'https://time.example.com',
  );
});

test.each([
  ['true', 1],
  ['2', 2],
  ['loopback', 'loopback'],
])('TRUST_PROXY=%s becomes %j', (value, expected) => {
  expect(readSettings({ TRUST_PROXY: value }).trustProxy).toBe(expected);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['PUBLIC_URL', 'time.example.com'],
  ['PUBLIC_URL', 'https://example.com/time'],
  ['SMTP_URL', 'https://example.com'],
  ['MAIL_FROM', 'Crewstamp'],
  ['SMS_URL', 'ftp://example.com'],
  ['TILE_URL', 'https://example.com/tile.png'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`Invalid settings: ${name} `);
});
