import { expect, test } from 'vitest';
import { toTimeFormValues, toTimeInput } from '../time/wallClock';
import { createZonedWallClock } from './zonedWallClock';

const BERLIN = createZonedWallClock('Europe/Berlin');

test.for([
  ['2026-06-15T08:00', '2026-06-15T06:00:00.000Z'],
  ['2026-01-15T08:00', '2026-01-15T07:00:00.000Z'],
  ['2026-06-15T', ''],
  ['2026-02-30T08:00', ''],
] as const)('%s in Berlin is "%s"', ([text, expected]) => {
  const values = { siteId: null, startAt: text, endAt: text, reason: '' };
  expect(toTimeInput(BERLIN, values, {}).startAt).toBe(expected);
});

test('unedited times keep their seconds and their side of a repeated hour', () => {
  const initial = { startAt: '2026-10-25T00:30:40.000Z', endAt: '2026-10-25T01:30:10.000Z' };
  expect(toTimeInput(BERLIN, toTimeFormValues(BERLIN, initial, 0), initial)).toMatchObject(initial);
});
