import { DAY_MS, HOUR_MS } from '@crewstamp/core';
import type { TimeWindow } from '@crewstamp/core/office';
import i18next from 'i18next';
import { expect } from 'vitest';
import crewTexts from '../../../frontend/locales/en/crew.json';
import type { FakeServer } from '../../support/servers/fakeServer';
import { registerPhone, signInAs } from '../../support/phoneTest';
import { createWorkOrder, updateWorkOrder } from '../../support/steps/workOrders';
import { startArrival, test, type ArrivalPhone } from '../arrival/arrivalTest';

function buildWindow({ clock }: FakeServer, dayOffset: number): TimeWindow {
  const offsetMs = dayOffset * DAY_MS;
  return { startAt: clock.getInstant(offsetMs), endAt: clock.getInstant(offsetMs + HOUR_MS) };
}

/** Runs the steps of a background sync, and returns the titles of the notifications that it shows. */
async function runBackgroundSync({ sync, arrival, platform }: ArrivalPhone): Promise<string[]> {
  i18next.addResourceBundle('en', 'crew', crewTexts);
  await sync.runNow();
  await arrival.refresh();
  return platform.notifier.reminders.splice(0).map(({ title }) => title);
}

test.for([
  [0, ['New job today']],
  [1, ['New job tomorrow']],
  [2, []],
] as const)(
  'a new order in %i days shows %j',
  async ([dayOffset, expected], { app, server, site, person }) => {
    await createWorkOrder(server, site, person, buildWindow(server, dayOffset));
    expect(await runBackgroundSync(app)).toEqual(expected);
  },
);

test.for([
  [{ startAt: '2030-01-01T08:00:00.000Z', endAt: '2030-01-01T09:00:00.000Z' }, ['Job moved']],
  [{ status: 'Cancelled' }, ['Job cancelled']],
  [{ status: 'Completed' }, []],
  [{ description: 'Bring gloves' }, []],
] as const)(
  "the change %j to today's order shows %j",
  async ([change, expected], { app, server, site, person }) => {
    const order = await createWorkOrder(server, site, person);
    await runBackgroundSync(app);
    await updateWorkOrder(server, order, change);
    expect(await runBackgroundSync(app)).toEqual(expected);
  },
);

test('an order that goes to someone else is announced', async ({
  app,
  server,
  site,
  person,
  worker,
}) => {
  const order = await createWorkOrder(server, site, person);
  await runBackgroundSync(app);
  await updateWorkOrder(server, order, { assigneeId: worker.id });
  expect(await runBackgroundSync(app)).toEqual(['You are no longer on this job']);
});

test('a first sync shows nothing', async ({ server, company, site, person, startPhone }) => {
  await createWorkOrder(server, site, person);
  const app = await startArrival(await startPhone());
  await registerPhone(company, app);
  await signInAs(app, person);
  expect(await runBackgroundSync(app)).toEqual([]);
});
