import { afterEach, expect, test, vi } from 'vitest';
import { getServerUrl } from './serverUrl';

afterEach(() => vi.unstubAllEnvs());

test('the server address loses its trailing slash', () => {
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', 'https://time.example.com:8443/');
  expect(getServerUrl()).toBe('https://time.example.com:8443');
});

test.each([undefined, 'time.example.com', 'https://time.example.com/app'])(
  'the server address %s is refused with the name of the setting',
  (value) => {
    vi.stubEnv('EXPO_PUBLIC_SERVER_URL', value);
    expect(getServerUrl).toThrow('EXPO_PUBLIC_SERVER_URL');
  },
);
