import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,backend,frontend,dev,test}/**/*.test.ts'],
    // Files named *.phone.test.* run under jest-expo's iOS and Android presets.
    exclude: [...defaultExclude, '**/*.phone.test.*'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
