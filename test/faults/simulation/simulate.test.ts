import { expect, test, vi } from 'vitest';
import type { MemoryPlatform } from '../../support/platform/memoryPlatform';
import { runSimulation } from './simulate';

// These tests are CPU-bound, and take several times longer on a busy machine.
vi.setConfig({ testTimeout: 240_000 });

/** Reports punches as stored without storing them. */
function skipPunchWrites({ keyValueStorage }: MemoryPlatform): void {
  const { setItem } = keyValueStorage;
  keyValueStorage.setItem = async (key, value) => {
    if (!key.includes('/punches/')) await setItem(key, value);
  };
}

/** Drops the last byte of each photo. The rest is still a valid JPEG. */
function truncatePhotos({ photoStorage }: MemoryPlatform): void {
  const { readBytes } = photoStorage;
  photoStorage.readBytes = async (localPath) => (await readBytes(localPath)).slice(0, -1);
}

test('nothing that the app confirmed is lost or duplicated', async () => {
  const { violations, confirmedCounts } = await runSimulation({ seed: 1, operationCount: 2000 });
  expect(violations).toEqual([]);
  expect(Math.min(...Object.values(confirmedCounts))).toBeGreaterThan(5);
});

test('an injected loss of punches is caught, and its seed reproduces it', async () => {
  const options = { seed: 2, operationCount: 400, modifyPlatform: skipPunchWrites };
  const firstRun = await runSimulation(options);
  const secondRun = await runSimulation(options);
  expect(firstRun.violations).toContainEqual(expect.stringMatching(/^Punch .* 0 times/));
  expect(secondRun.traceHash).toBe(firstRun.traceHash);
  expect(secondRun.violations).toHaveLength(firstRun.violations.length);
});

test('an injected corruption of photos is caught', async () => {
  const { violations } = await runSimulation({
    seed: 3,
    operationCount: 500,
    modifyPlatform: truncatePhotos,
  });
  expect(violations).toContainEqual(expect.stringMatching(/^Expense /));
});
