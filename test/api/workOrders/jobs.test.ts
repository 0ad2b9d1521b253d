import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createTestCompany } from '../../support/company';
import { readBody } from '../../support/httpClient';
import { createScheduleClient, getDelta, JOB_DEFAULTS } from '../../support/steps/schedule';
import { expectApiError } from '../../support/serverTest';
import { test } from './scheduleTest';

test('each crew member gets one order of the same job', async ({ schedule, worker, colleague }) => {
  const { id: jobId, orders } = await readBody(
    schedule.postJob({ assigneeIds: [worker.id, colleague.id, worker.id] }),
  );
  expect(orders).toMatchObject([
    { jobId, assigneeId: colleague.id },
    { jobId, assigneeId: worker.id },
  ]);
});

test.for([
  [
    'Europe/Berlin',
    '2026-03-23T08:00+01:00/2026-03-23T16:00+01:00',
    '2026-03-30T08:00+02:00/2026-03-30T16:00+02:00',
  ],
  [
    'Europe/Berlin',
    '2026-10-17T22:00+02:00/2026-10-18T06:00+02:00',
    '2026-10-24T22:00+02:00/2026-10-25T06:00+01:00',
  ],
  [
    'America/Chicago',
    '2026-10-26T08:00-05:00/2026-10-26T16:00-05:00',
    '2026-11-02T08:00-06:00/2026-11-02T16:00-06:00',
  ],
  // 02:30 does not exist on 8 March.
  [
    'America/Chicago',
    '2026-03-01T02:30-06:00/2026-03-01T03:00-06:00',
    '2026-03-08T03:30-05:00/2026-03-08T04:00-05:00',
  ],
] as const)(
  'in %s, %s repeats as %s',
  async ([timeZone, firstInterval, expectedInterval], { server }) => {
    const parseInterval = (interval: string): { startAt?: string; endAt?: string } => {
      const [startAt, endAt] = interval.split('/').map((text) => new Date(text).toISOString());
      return { startAt, endAt };
    };
    const company = await createTestCompany(server, { timeZone });
    const schedule = createScheduleClient(
      company,
      await company.createSite(),
      await company.createPerson(),
    );
    await schedule.postJob({ ...parseInterval(firstInterval), weekCount: 2 });
    expect(await schedule.listOrders()).toMatchObject(
      [firstInterval, expectedInterval].map(parseInterval),
    );
  },
);

test('a job with one deactivated member creates no order', async ({
  schedule,
  company,
  worker,
  colleague,
}) => {
  await company.http.patch(`/api/v1/people/${colleague.id}`, { active: false });
  const reply = await schedule.postJob({ assigneeIds: [worker.id, colleague.id] });

  expectApiError(reply, 'InvalidInput', { assigneeIds: { code: 'Inactive' } });
  expect(await schedule.listOrders()).toEqual([]);
});

test('a series above 1,000 orders is refused with the week limit for its crew', async ({
  schedule,
}) => {
  const assigneeIds = Array.from({ length: 40 }, () => randomUUID());
  expectApiError(await schedule.postJob({ assigneeIds, weekCount: 26 }), 'InvalidInput', {
    weekCount: { code: 'TooLarge', limit: 25 },
  });
});

test('a job cannot end before it starts', async ({ schedule }) => {
  expectApiError(
    await schedule.postJob({ endAt: '2026-06-15T05:00:00Z', weekCount: 2 }),
    'InvalidInput',
    { endAt: { code: 'EndBeforeStart' } },
  );
});

test("a change to one week's job leaves the other weeks alone", async ({
  schedule,
  worker,
  colleague,
}) => {
  const { id } = await readBody(
    schedule.postJob({ assigneeIds: [worker.id, colleague.id], weekCount: 2 }),
  );
  await schedule.patchJob(id, { title: 'Pack' });
  expect((await schedule.listOrders()).map(({ title }) => title)).toEqual([
    'Pack',
    'Pack',
    JOB_DEFAULTS.title,
    JOB_DEFAULTS.title,
  ]);
});

test('a move of the following weeks reaches the phone at the same local time', async ({
  schedule,
  worker,
}) => {
  await schedule.postJob({
    startAt: '2026-10-12T06:00:00Z',
    endAt: '2026-10-12T10:00:00Z',
    weekCount: 3,
  });
  const [, secondOrder] = await schedule.listOrders();
  const { nextSince } = await getDelta(worker);
  await schedule.patchJob(secondOrder!.jobId, {
    startAt: '2026-10-20T07:00:00Z',
    endAt: '2026-10-20T11:00:00Z',
    includeFollowing: true,
  });

  expect((await getDelta(worker, nextSince)).items.map(({ startAt }) => startAt)).toEqual([
    '2026-10-20T07:00:00.000Z',
    '2026-10-27T08:00:00.000Z',
  ]);
});

test('cancelling a series keeps its completed orders', async ({ schedule, worker, colleague }) => {
  const job = await readBody(
    schedule.postJob({ assigneeIds: [worker.id, colleague.id], weekCount: 2 }),
  );
  await schedule.patchOrder(job.orders[0]!.id, { status: 'Completed' });
  await schedule.patchJob(job.id, { status: 'Cancelled', includeFollowing: true });
  expect((await schedule.listOrders()).map(({ status }) => status).sort()).toEqual([
    'Cancelled',
    'Cancelled',
    'Cancelled',
    'Completed',
  ]);
});

test('an added member gets an order in each following week', async ({
  schedule,
  worker,
  colleague,
}) => {
  const { id } = await readBody(schedule.postJob({ weekCount: 2 }));
  await schedule.patchJob(id, { assigneeIds: [worker.id, colleague.id], includeFollowing: true });
  expect(await schedule.listOrders(`assigneeId=${colleague.id}`)).toMatchObject([
    { ...JOB_DEFAULTS, jobId: id },
    { startAt: '2026-06-22T06:00:00.000Z' },
  ]);
});

test("a removed member's order is cancelled", async ({ schedule, worker, colleague }) => {
  const { id } = await readBody(schedule.postJob({ assigneeIds: [worker.id, colleague.id] }));
  await schedule.patchJob(id, { assigneeIds: [colleague.id] });
  expect(await schedule.listOrders('status=Cancelled')).toMatchObject([{ assigneeId: worker.id }]);
});

test("a replacement takes over the removed member's order", async ({ schedule, colleague }) => {
  const { id, jobId } = await readBody(schedule.postOrder());
  await schedule.patchJob(jobId, { assigneeIds: [colleague.id] });
  expect(await schedule.listOrders()).toMatchObject([{ id, assigneeId: colleague.id }]);
});

test('a member cannot get a second order of the same job', async ({
  schedule,
  worker,
  colleague,
}) => {
  const { orders } = await readBody(schedule.postJob({ assigneeIds: [worker.id, colleague.id] }));
  expectApiError(
    await schedule.patchOrder(orders[0]!.id, { assigneeId: worker.id }),
    'InvalidInput',
    { assigneeId: { code: 'AlreadyOnJob' } },
  );
});
