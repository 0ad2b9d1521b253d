import type { DoubleBookings, OfficeWorkOrder, Page, ScheduleRow } from '@crewstamp/core/office';
import { expect } from 'vitest';
import type { TestCompany } from '../../support/company';
import { readBody } from '../../support/httpClient';
import { JOB_DEFAULTS } from '../../support/steps/schedule';
import { test } from './scheduleTest';

function getBoard({ http }: TestCompany, query = ''): Promise<Page<ScheduleRow>> {
  return readBody(http.get<Page<ScheduleRow>>(`/api/v1/schedule?from=2026-06-15&${query}`));
}

async function listDoubleBookings(
  { http }: TestCompany,
  params: Record<string, string>,
): Promise<OfficeWorkOrder[]> {
  const query = new URLSearchParams({
    startAt: JOB_DEFAULTS.startAt,
    endAt: JOB_DEFAULTS.endAt,
    ...params,
  });
  return (await readBody(http.get<DoubleBookings>(`/api/v1/schedule/double-bookings?${query}`)))
    .items;
}

test('the board pages through the workers by name', async ({ company, worker, colleague }) => {
  const firstPage = await getBoard(company, 'limit=1');
  expect(firstPage.items).toMatchObject([{ id: colleague.id }]);
  expect(await getBoard(company, `limit=1&cursor=${firstPage.nextCursor}`)).toMatchObject({
    items: [{ id: worker.id }],
    nextCursor: null,
  });
});

test('a deactivated person has a row only while they hold an open order', async ({
  company,
  schedule,
  worker,
}) => {
  const { id } = await readBody(schedule.postOrder());
  await company.http.patch(`/api/v1/people/${worker.id}`, { active: false });
  expect((await getBoard(company)).items).toMatchObject([{ active: false, orders: [{ id }] }]);

  await schedule.patchOrder(id, { status: 'Cancelled' });
  expect((await getBoard(company)).items).toEqual([]);
});

test('planned time leaves out cancelled orders and hours outside the week', async ({
  company,
  schedule,
}) => {
  await schedule.postOrder({
    startAt: '2026-06-14T22:00:00+02:00',
    endAt: '2026-06-15T06:00:00+02:00',
  });
  await schedule.postOrder({ status: 'Cancelled' });
  expect((await getBoard(company)).items).toMatchObject([{ plannedMinutes: 360 }]);
});

test('overlapping orders are double-booked and adjacent ones are not', async ({
  company,
  schedule,
}) => {
  await schedule.postOrder();
  await schedule.postOrder({ startAt: '2026-06-15T09:00:00Z', endAt: '2026-06-15T11:00:00Z' });
  await schedule.postOrder({ startAt: '2026-06-15T11:00:00Z', endAt: '2026-06-15T12:00:00Z' });
  const [row] = (await getBoard(company)).items;
  expect(row?.orders.map(({ isDoubleBooked }) => isDoubleBooked)).toEqual([true, true, false]);
});

test('a planned series is checked against its later weeks', async ({
  company,
  schedule,
  worker,
}) => {
  const { id } = await readBody(
    schedule.postOrder({ startAt: '2026-06-29T09:00:00Z', endAt: '2026-06-29T11:00:00Z' }),
  );
  expect(
    await listDoubleBookings(company, { assigneeIds: worker.id, weekCount: '3' }),
  ).toMatchObject([{ id }]);
});

test('a job does not double-book itself', async ({ company, schedule, worker }) => {
  const { id: jobId } = await readBody(schedule.postJob({ weekCount: 2 }));
  expect(
    await listDoubleBookings(company, { assigneeIds: worker.id, weekCount: '2', jobId }),
  ).toEqual([]);
});

test("another company's orders are not reported", async ({ otherCompany, schedule, worker }) => {
  await readBody(schedule.postOrder());
  expect(await listDoubleBookings(otherCompany, { assigneeIds: worker.id })).toEqual([]);
});
