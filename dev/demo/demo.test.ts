import { createContext } from '@crewstamp/backend/services/context';
import { createExternalServices } from '@crewstamp/backend/services/external/index';
import { getWorkerState } from '@crewstamp/backend/services/workerState';
import { getWorkOrderDelta } from '@crewstamp/backend/services/workOrders/phoneOrders';
import { readSettings } from '@crewstamp/backend/settings';
import { DAY_MS, HOUR_MS, SUBMITTED_EXPENSE_STATUSES } from '@crewstamp/core';
import { isSameDay } from 'date-fns';
import { expect, onTestFinished, test } from 'vitest';
import { createFrozenClock } from '../../test/support/clock';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';
import { advanceDemo } from '.';

async function seedDemo() {
  const settings = readSettings({ DATA_DIR: createTemporaryDirectory() });
  const clock = createFrozenClock('2027-03-21T12:00:00Z');
  const context = createContext(
    settings,
    { ...createExternalServices(settings), getTime: clock.getTime },
    ':memory:',
  );
  onTestFinished(context.database.close);
  const { phones } = await advanceDemo(context);
  return { context, clock, testWorker: phones.marta };
}

test('the test worker starts clocked out, with an expense in each status', async () => {
  const { context, testWorker } = await seedDemo();

  const { openEntry, expenses } = await getWorkerState(context, testWorker);

  expect(openEntry).toBeNull();
  expect(new Set(expenses.map(({ status }) => status))).toEqual(
    new Set(SUBMITTED_EXPENSE_STATUSES),
  );
});

test('only the planned incidents need review or are rejected', async () => {
  const { database } = (await seedDemo()).context;

  expect(database.getValue("SELECT count(*) FROM time_entries WHERE status = 'NeedsReview'")).toBe(
    3,
  );
  expect(database.getValue('SELECT count(*) FROM rejected_punches')).toBe(1);
});

test('someone is clocked in at every hour of a day', async () => {
  const { context, clock } = await seedDemo();

  for (let hour = 0; hour < 24; hour += 1) {
    clock.advance(HOUR_MS);
    await advanceDemo(context);
    const openCount = context.database.getValue(
      'SELECT count(*) FROM time_entries WHERE end_at IS NULL',
    );
    expect(openCount, clock.getInstant()).toBeGreaterThan(0);
  }
});

test('the test worker has orders today after a pause of three weeks', async () => {
  const { context, clock, testWorker } = await seedDemo();

  clock.advance(21 * DAY_MS);
  await advanceDemo(context);

  const todaysOrders = getWorkOrderDelta(context, testWorker).items.filter(({ startAt }) =>
    isSameDay(startAt, clock.getTime()),
  );
  expect(todaysOrders.map(({ status }) => status)).toEqual(['Assigned', 'Assigned']);
});
