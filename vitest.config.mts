import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,backend,frontend,dev,test}/**/*.test.ts'],
    // Files named *.phone.test.* run under jest-expo's iOS and Android presets.
    exclude: [...defaultExclude, '**/*.phone.test.*'],
    globalSetup: 'test/support/buildServer.ts',
    setupFiles: 'test/support/lowCostPasswords.ts',
    maxWorkers: 2,
    // Importing the server costs more than most test files do, so a worker's files share modules.
    isolate: false,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
