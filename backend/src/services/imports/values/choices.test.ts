import { expect, test } from 'vitest';
import { parseBoolean, parseRole, parseWorkOrderStatus } from './choices';

test.for([
  ['Працівник', 'Worker'],
  ['Субпідрядник', 'Subcontractor'],
  ['Адміністратор', 'Admin'],
] as const)('%s is the role %s', ([text, expected]) => {
  expect(parseRole(text)).toBe(expected);
});

test.for([
  ['Призначено', 'Assigned'],
  ['У роботі', 'InProgress'],
  ['Виконано', 'Completed'],
  ['Скасовано', 'Cancelled'],
] as const)('%s is the status %s', ([text, expected]) => {
  expect(parseWorkOrderStatus(text)).toBe(expected);
});

test.for([
  ['Так', true],
  ['Ні', false],
] as const)('%s is %s', ([text, expected]) => {
  expect(parseBoolean(text)).toBe(expected);
});
