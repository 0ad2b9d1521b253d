import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildIn, buildOut, punchesArbitrary } from '../../../../test/support/countedPunches';
import { deriveEntries } from './entries';
import type { TimeEntry } from './schemas';
import { getUnapprovedStatus } from './flags';
import type { CountedPunch } from '../punches/merge';
import { overlayPunches } from './overlay';

const USER_ID = 'user';
const IN_PUNCH = buildIn('a', '08:00', { flags: ['NoLocation'] });
const OUT_PUNCH = buildOut('a', '09:00');

function deriveServerEntries(...punches: CountedPunch[]): TimeEntry[] {
  return deriveEntries(punches).map(({ extent, ...entry }) => ({
    ...entry,
    userId: USER_ID,
    status: getUnapprovedStatus(entry),
    exported: false,
  }));
}

test('a local In opens an entry', () => {
  expect(overlayPunches(USER_ID, [], [IN_PUNCH])).toMatchObject([{ id: 'a', status: 'Open' }]);
});

test("a local Out closes the server's open entry and keeps its flags", () => {
  expect(overlayPunches(USER_ID, deriveServerEntries(IN_PUNCH), [OUT_PUNCH])).toEqual(
    deriveServerEntries(IN_PUNCH, OUT_PUNCH),
  );
});

test('punches that the server already has change nothing', () => {
  const serverEntries = deriveServerEntries(IN_PUNCH, OUT_PUNCH);
  expect(overlayPunches(USER_ID, serverEntries, [IN_PUNCH, OUT_PUNCH])).toEqual(serverEntries);
});

test("a local In replaces the server's entry that merges into it", () => {
  const entries = overlayPunches(USER_ID, deriveServerEntries(IN_PUNCH, OUT_PUNCH), [
    buildIn('earlier', '07:59'),
  ]);
  expect(entries).toMatchObject([{ id: 'earlier', minutes: 61 }]);
});

test('a local In pairs with its Out that reached the server first', () => {
  const entries = overlayPunches(USER_ID, deriveServerEntries(OUT_PUNCH), [IN_PUNCH, OUT_PUNCH]);
  expect(entries).toMatchObject([{ id: 'a', minutes: 60 }]);
});

test('two entries that merged Outs closed both stay closed', () => {
  const serverEntries = deriveServerEntries(
    IN_PUNCH,
    OUT_PUNCH,
    buildIn('b', '08:30'),
    buildOut('b', '09:00:10'),
  );
  expect(overlayPunches(USER_ID, serverEntries, [])).toMatchObject([
    { minutes: 60 },
    { minutes: 30 },
  ]);
});

test("without local punches the phone shows exactly the server's entries", () => {
  const property = fc.property(punchesArbitrary, (punches) => {
    const serverEntries = deriveServerEntries(...punches);
    expect(overlayPunches(USER_ID, serverEntries, [])).toEqual(serverEntries);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
