import { t } from 'i18next';
import { expect, test } from 'vitest';
import { createFormatter } from '../i18n/format';
import { describeChanges, type AuditVocabulary } from './auditText';

const ID = '0197a3b2-0000-7000-8000-000000000001';
const VOCABULARY: AuditVocabulary = {
  fieldLabels: { siteName: 'Site' },
  valueLabels: { true: 'Yes' },
  emptyLabel: 'None',
  referenceLabel: 'Another record',
  formatter: createFormatter({ locale: 'en-US', uses24HourClock: true, usesMiles: false }, t),
  timeZone: 'Europe/Berlin',
  currency: 'EUR',
};

test.for([
  ['lockedAt', '2026-06-15T10:00:00.000Z', 'Locked at', 'Jun 15, 2026, 12:00'],
  ['periodStart', '2026-06-01', 'Period start', 'Jun 1, 2026'],
  ['reviewState', 'NeedsReview', 'Review state', 'Needs review'],
  ['approver', ID, 'Approver', 'Another record'],
  ['payRules', { paidTravel: true }, 'Pay rules', 'Paid travel: Yes'],
  ['limits', { daily: 8, weekly: null, yearly: 2 }, 'Limits', 'Daily: 8\nYearly: 2'],
  ['weekStartsOn', 1, 'Week starts on', 'Monday'],
  ['maxMinutesAtWork', 510, 'Max minutes at work', VOCABULARY.formatter.formatDuration(510)],
  ['nickname', 'McDonald', 'Nickname', 'McDonald'],
  ['overtimeCode', 'OverTime', 'Overtime code', 'OverTime'],
] as const)('the unlabelled field %s reads as plain words', ([field, value, label, after]) => {
  expect(describeChanges({ [field]: { before: null, after: value } }, VOCABULARY)).toEqual([
    { field, label, before: null, after },
  ]);
});

test('a changed reference is shown by its name alone', () => {
  const changes = {
    siteId: { before: ID, after: ID.replace(/1$/, '2') },
    siteName: { before: 'Depot', after: 'Yard' },
  };
  expect(describeChanges(changes, VOCABULARY)).toEqual([
    { field: 'siteName', label: 'Site', before: 'Depot', after: 'Yard' },
  ]);
});

test('an edited group of settings shows only the setting that changed', () => {
  const changes = { limits: { before: { daily: 8, weekly: 40 }, after: { daily: 8, weekly: 39 } } };
  expect(describeChanges(changes, VOCABULARY)).toEqual([
    { field: 'weekly', label: 'Weekly', before: '40', after: '39' },
  ]);
});
