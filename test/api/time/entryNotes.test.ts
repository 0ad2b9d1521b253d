import { addToInstant, MINUTE_MS, type PunchInput } from '@crewstamp/core';
import { describe, expect } from 'vitest';
import { runSql } from '../../support/databaseRows';
import { START_INSTANT, type FakeServer } from '../../support/servers/fakeServer';
import type { HttpClient } from '../../support/httpClient';
import { buildInPunch, buildOutPunch } from '../../support/steps/punches';
import { expectApiError, test as serverTest } from '../../support/serverTest';

const test = serverTest.extend<{ shift: { inPunch: PunchInput; outPunch: PunchInput } }>({
  shift: async ({ worker, site }, provide) => {
    const inPunch = buildInPunch(site, addToInstant(START_INSTANT, -2 * MINUTE_MS));
    const outPunch = buildOutPunch(inPunch, START_INSTANT);
    await worker.sendPunches([inPunch, outPunch]);
    await provide({ inPunch, outPunch });
  },
});

function putNote(http: HttpClient, { id }: PunchInput, note: string) {
  return http.put(`/time-entries/${id}/note`, { note });
}

function approveEntries(server: FakeServer) {
  return runSql(server, "UPDATE time_entries SET status = 'Approved'");
}

test('a note is stored as typed', async ({ worker, shift }) => {
  await putNote(worker.http, shift.inPunch, "=1+1 <b> it's");
  expect((await worker.getState()).entries).toMatchObject([{ note: "=1+1 <b> it's", flags: [] }]);
});

test('an empty note removes the note', async ({ worker, shift }) => {
  await putNote(worker.http, shift.inPunch, 'Lift broken');
  await putNote(worker.http, shift.inPunch, '');
  expect((await worker.getState()).entries).toMatchObject([{ note: null }]);
});

test('a note sent under the id of a merged In replaces the note of its entry', async ({
  worker,
  site,
  shift,
}) => {
  const earlierIn = buildInPunch(site, addToInstant(shift.inPunch.at, -300));
  await worker.sendPunches([earlierIn]);
  await putNote(worker.http, earlierIn, 'First');
  await putNote(worker.http, shift.inPunch, 'Second');
  expect((await worker.getState()).entries).toMatchObject([{ id: earlierIn.id, note: 'Second' }]);
});

test('a note that comes by hand-over needs review', async ({ worker, shift }) => {
  await putNote(worker.handoverHttp, shift.inPunch, 'Lift broken');
  expect((await worker.getState()).entries).toMatchObject([
    { flags: ['HandedOver'], status: 'NeedsReview' },
  ]);
});

test("a colleague's entry is not found", async ({ company, shift }) => {
  expectApiError(
    await putNote((await company.createWorker()).http, shift.inPunch, 'Hello'),
    'NotFound',
  );
});

describe('an approved entry', () => {
  test.for(['inPunch', 'outPunch'] as const)(
    'refuses a note under the id of its %s',
    async (punchName, { server, worker, shift }) => {
      await approveEntries(server);
      expectApiError(await putNote(worker.http, shift[punchName], 'Too late'), 'EntryLocked');
    },
  );

  test('stays approved when the next entry starts', async ({ server, worker, site, shift }) => {
    await approveEntries(server);
    await worker.sendPunches([buildInPunch(site, shift.outPunch.at)]);
    expect((await worker.getState()).entries).toMatchObject([
      { status: 'Approved' },
      { status: 'Open' },
    ]);
  });
});
