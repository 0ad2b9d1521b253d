import { expect, test } from 'vitest';
import { inferDateOrder, parseDateTime } from './dates';

test.for([
  '2026-04-03T20:30:00',
  '2026/4/3 20:30',
  '20260403 20:30',
  '46115.854167',
  '03.04.2026 20:30',
  'Fr., 3.4.26, 20.30 Uhr',
  '3 April 2026 20:30',
  'Friday, April 3rd, 2026 at 8:30 PM',
  '03-Apr-26 8:30 p.m.',
  '3 de abril de 2026 20h30',
  '3 квітня 2026 року 20:30',
  '3 квіт. 2026 р., 20:30',
  'п’ятниця, 3 квітня 2026 р. о 20:30',
  'пт, 03.04.2026 р. 20:30',
])('%s is 3 April at 20:30', (text) => {
  expect(parseDateTime(text, undefined)).toEqual({ date: '2026-04-03', secondOfDay: 20.5 * 3600 });
});

test.for([
  ['12 am', 0],
  ['12:00 PM', 12],
  ['8h', 8],
  ['24:00', 24],
] as const)('%s is hour %i', ([text, hour]) => {
  expect(parseDateTime(text, undefined)).toEqual({ secondOfDay: hour * 3600 });
});

test.for([
  '2026-02-30',
  '31.04.2026',
  '25:00',
  '13:00 pm',
  '08:00-12:00',
  'April 2026',
  'soon',
  '8',
  '0.25',
])('%s is refused', (text) => {
  expect(() => parseDateTime(text, undefined)).toThrow('UnreadableDate');
});

test('a date that contradicts the given order is refused', () => {
  expect(() => parseDateTime('14/04/2026', 'MonthFirst')).toThrow('UnreadableDate');
});

test('dates that prove both orders settle neither', () => {
  expect(inferDateOrder(['14/04/2026', '04/14/2026'])).toBeUndefined();
});
