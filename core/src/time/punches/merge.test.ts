import { expect, test } from 'vitest';
import { buildIn, buildOut } from '../../../../test/support/countedPunches';
import { mergePunches, type CountedPunch } from './merge';

function listKeptIds(...punches: CountedPunch[]): string[] {
  return mergePunches(punches).map(({ kept }) => kept.id);
}

test.each(['08:00:00.300', '08:01:00'])('an In at %s merges into the In at 08:00', (time) => {
  expect(listKeptIds(buildIn('later', time), buildIn('earlier', '08:00'))).toEqual(['earlier']);
});

test('punches over 60 seconds apart both stay', () => {
  expect(listKeptIds(buildIn('a', '08:00'), buildIn('b', '08:01:00.001'))).toEqual(['a', 'b']);
});

test('punches at different sites both stay', () => {
  expect(listKeptIds(buildIn('a', '08:00'), buildIn('b', '08:00:10', { siteId: 'B' }))).toEqual([
    'a',
    'b',
  ]);
});

test.each([
  ['within a minute', '08:00:10', '08:00:20'],
  ['at one instant', '08:00', '08:00'],
])('In, Out, In %s are three punches', (_name, outTime, inTime) => {
  const keptIds = listKeptIds(buildIn('b', '08:00'), buildOut('b', outTime), buildIn('a', inTime));
  expect(keptIds).toEqual(['b', 'b-out', 'a']);
});

test('the Out of a site switch precedes its In', () => {
  const keptIds = listKeptIds(
    buildIn('a', '12:00', { siteId: 'B' }),
    buildOut('b', '12:00'),
    buildIn('b', '08:00'),
  );
  expect(keptIds).toEqual(['b', 'b-out', 'a']);
});
