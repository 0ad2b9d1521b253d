import { expect, test } from 'vitest';
import { parseTime } from '../../../../test/support/countedPunches';
import { ENTRY_FLAGS, ENTRY_STATUSES } from './schemas';
import { getCurrentFlags, getUnapprovedStatus, isEntrySubmitted } from './flags';

test('every flag except SyncedLate and NoLocation needs review', () => {
  const informationalFlags = ENTRY_FLAGS.filter(
    (flag) => getUnapprovedStatus({ endAt: parseTime('09:00'), flags: [flag] }) !== 'NeedsReview',
  );
  expect(informationalFlags).toEqual(['SyncedLate', 'NoLocation']);
});

test.each([
  ['16:00:00', []],
  ['16:00:01', ['MissingClockOut']],
])('an entry that has been open for %s has the flags %j', (time, expected) => {
  const entry = { startAt: parseTime('00:00'), endAt: null, flags: [] };
  expect(getCurrentFlags(entry, Date.parse(parseTime(time)))).toEqual(expected);
});

test('an entry is submitted once it is approved or exported', () => {
  expect(ENTRY_STATUSES.filter(isEntrySubmitted)).toEqual(['Approved', 'Exported']);
});
