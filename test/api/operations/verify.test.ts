import { rmSync, writeFileSync } from 'node:fs';
import { openSnapshot } from '@crewstamp/backend/data/database';
import { getPhotoPath } from '@crewstamp/backend/services/external/photoFiles';
import { hashSha256 } from '@crewstamp/backend/services/identifiers';
import { enforceRetention } from '@crewstamp/backend/services/privacy/retention';
import {
  verifyData,
  type VerificationReport,
} from '@crewstamp/backend/services/verification/verifyData';
import { DAY_MS, HOUR_MS, type PunchInput } from '@crewstamp/core';
import Sqlite from 'better-sqlite3';
import { describe, expect } from 'vitest';
import type { TestWorker } from '../../support/company';
import { runSql } from '../../support/databaseRows';
import { voidEntry } from '../../support/steps/corrections';
import { buildExpense, createJpeg, submitWithPhotos } from '../../support/steps/expenses';
import { START_INSTANT, type FakeServer } from '../../support/servers/fakeServer';
import { readBody } from '../../support/httpClient';
import { eraseWorker } from '../../support/steps/privacy';
import { buildInPunch, buildOutPunch } from '../../support/steps/punches';
import { test as serverTest } from '../../support/serverTest';
import { buildSignOff, deliverSignOff } from '../../support/steps/signOffs';
import { createWorkOrder } from '../../support/steps/workOrders';

const test = serverTest.extend<{ punches: PunchInput[]; photoPath: string }>({
  punches: [
    async ({ server: { clock }, site, worker }, provide) => {
      const punches = [-8, -4].flatMap((hour) => {
        const inPunch = buildInPunch(site, clock.getInstant(hour * HOUR_MS));
        return [inPunch, buildOutPunch(inPunch, clock.getInstant((hour + 2) * HOUR_MS))];
      });
      await worker.sendPunches(punches);
      await provide(punches);
    },
    { auto: true },
  ],
  photoPath: async ({ server, site, worker }, provide) => {
    const jpeg = await createJpeg();
    await submitWithPhotos(worker, buildExpense(site.clientId, START_INSTANT), jpeg);
    await provide(getPhotoPath(server.dataDirectory, hashSha256(jpeg)));
  },
});

function verifyServer({ context, dataDirectory }: FakeServer): Promise<VerificationReport> {
  return verifyData({ ...context, dataDirectory });
}

async function listFindingCodes(server: FakeServer): Promise<string[]> {
  return (await verifyServer(server)).findings.map(({ code }) => code);
}

async function listReceiptNumbers(worker: TestWorker): Promise<number[] | undefined> {
  return (await worker.getState()).punchReceipts?.map(({ number }) => number).sort();
}

async function endRetention(server: FakeServer): Promise<void> {
  server.clock.advance(8 * 365 * DAY_MS);
  await enforceRetention(server.context);
}

describe('receipts', () => {
  test('the worker gets the number and hash that verify reports', async ({
    server,
    worker,
    punches,
  }) => {
    const { number, hash } = (await verifyServer(server)).newestReceipts[0]!;
    expect(hash).toMatch(/^[0-9a-f]{64}$/);
    expect((await worker.getState()).punchReceipts).toContainEqual({
      punchId: punches[3]!.id,
      number,
      hash,
    });
  });

  test('a repeated or rejected punch uses no number', async ({ site, worker, punches }) => {
    const rejectedPunch = buildInPunch(site, START_INSTANT, { siteToken: 'unknown' });
    await worker.sendPunches([...punches, rejectedPunch, buildInPunch(site, START_INSTANT)]);
    expect(await listReceiptNumbers(worker)).toEqual([1, 2, 3, 4, 5]);
  });

  test('each company counts from 1', async ({ otherCompany }) => {
    const otherWorker = await otherCompany.createWorker();
    await otherWorker.sendPunches([buildInPunch(await otherCompany.createSite(), START_INSTANT)]);
    expect(await listReceiptNumbers(otherWorker)).toEqual([1]);
  });
});

describe('authorized changes leave no finding', () => {
  test('added, amended and voided entries', async ({ server, company, site, worker, punches }) => {
    const buildTimes = (hour: number) => ({
      userId: worker.id,
      siteId: site.id,
      startAt: server.clock.getInstant(hour * HOUR_MS),
      endAt: server.clock.getInstant((hour + 1) * HOUR_MS),
      reason: 'Flat battery',
    });
    const path = '/api/v1/time-entries';
    await readBody(company.http.post(path, buildTimes(-30)));
    await readBody(company.http.post(`${path}/${punches[0]!.id}/amend`, buildTimes(-9)));
    await voidEntry(company, punches[2]!.id, 'Not at work');
    expect(await listFindingCodes(server)).toEqual([]);
  });

  test('erased coordinates', async ({ server, company, worker }) => {
    await eraseWorker(company, worker);
    expect(server.context.database.getValue('SELECT count(lat) FROM punches')).toBe(0);
    expect(await listFindingCodes(server)).toEqual([]);
  });

  test("punches erased before and after a colleague's", async ({
    server,
    company,
    site,
    worker,
  }) => {
    await (await company.createWorker()).sendPunches([buildInPunch(site, START_INSTANT)]);
    await worker.sendPunches([buildInPunch(site, START_INSTANT)]);
    await eraseWorker(company, worker);
    await endRetention(server);
    expect(server.context.database.getValue('SELECT count(*) FROM punches')).toBe(1);
    expect(await verifyServer(server)).toMatchObject({
      findings: [],
      newestReceipts: [{ number: 6 }],
    });
  });
});

describe('findings', () => {
  test.for([
    "at = '2026-06-15T05:00:00.000Z'",
    "claimed_at = '2026-06-15T03:00:00.000Z'",
    "type = 'In'",
    'site_id = NULL',
    'lead_id = user_id',
    "user_id = (SELECT id FROM users WHERE role = 'Admin')",
  ])('SET %s names that punch alone', async (assignment, { server, punches }) => {
    await runSql(server, `UPDATE punches SET ${assignment} WHERE receipt_number = 2`);
    const { findings } = await verifyServer(server);
    expect(findings.filter(({ code }) => code === 'PunchAltered')).toMatchObject([
      { recordId: punches[1]!.id },
    ]);
  });

  test.for([1, 2, 4])('a deleted punch with number %i of 4', async (number, { server }) => {
    await runSql(server, `DELETE FROM punches WHERE receipt_number = ${number}`);
    expect((await verifyServer(server)).findings[0]).toMatchObject({
      code: 'PunchMissing',
      message: `The punches with numbers ${number} to ${number} are missing.`,
    });
  });

  test.for([
    {
      name: 'a head that was moved back to hide a deletion',
      expected: 'ChainHeadInvalid',
      sql: `DELETE FROM punches WHERE receipt_number = 4;
        UPDATE receipt_chain_heads
        SET number = 3, hash = (SELECT receipt_hash FROM punches WHERE receipt_number = 3)`,
    },
    {
      name: 'a deleted head',
      expected: 'ChainHeadInvalid',
      sql: 'DELETE FROM receipt_chain_heads',
    },
    {
      name: 'a deletion that is presented as an erasure',
      expected: 'PunchMissing',
      sql: `DELETE FROM punches WHERE receipt_number = 4;
        INSERT INTO erased_punches SELECT * FROM receipt_chain_heads`,
    },
    {
      name: 'a punch that was inserted without a receipt',
      expected: 'PunchAltered',
      sql: `INSERT INTO punches (id, company_id, user_id, type, method, at, server_at, flags)
        SELECT 'inserted', company_id, user_id, type, method, at, server_at, flags FROM punches LIMIT 1`,
    },
    {
      name: 'changed minutes',
      expected: 'EntryMismatch',
      sql: 'UPDATE time_entries SET minutes = 1',
    },
    { name: 'a deleted entry', expected: 'EntryMismatch', sql: 'DELETE FROM time_entries' },
    { name: 'an entry without punches', expected: 'EntryMismatch', sql: 'DELETE FROM punches' },
    { name: 'unreadable JSON', expected: 'CheckFailed', sql: "UPDATE punches SET flags = '{'" },
  ])('$name is $expected', async ({ sql, expected }, { server }) => {
    await runSql(server, sql);
    expect(await listFindingCodes(server)).toContain(expected);
  });

  test('a row that refers to a deleted row', async ({ server }) => {
    const connection = new Sqlite(server.context.database.getSource() as Buffer);
    connection.exec('PRAGMA foreign_keys = OFF; DELETE FROM clients');
    const database = openSnapshot(connection.serialize());
    const { findings } = await verifyServer({
      ...server,
      context: { ...server.context, database },
    });
    expect(findings).toMatchObject([{ code: 'ForeignKeyViolated' }]);
  });

  test('an index that differs from its table', async ({ server, punches }) => {
    const content = server.context.database.getSource() as Buffer;
    const { rootpage, pageSize } = server.context.database.getRow<{
      rootpage: number;
      pageSize: number;
    }>(
      "SELECT rootpage, page_size AS pageSize FROM sqlite_schema, pragma_page_size WHERE name = 'punches_by_user'",
    )!;
    content.write('1999', content.indexOf(punches[0]!.at, (rootpage - 1) * pageSize));
    const context = { ...server.context, database: openSnapshot(content) };
    expect(await listFindingCodes({ ...server, context })).toContain('DatabaseCorrupt');
  });

  test('a deleted photo file', async ({ server, photoPath }) => {
    rmSync(photoPath);
    expect(await listFindingCodes(server)).toEqual(['PhotoMissing']);
  });

  test('a deleted sign-off photo', async ({ server, site, worker }) => {
    await deliverSignOff(worker, buildSignOff((await createWorkOrder(server, site, worker)).id));
    rmSync(getPhotoPath(server.dataDirectory, hashSha256(await createJpeg())));
    expect(await listFindingCodes(server)).toEqual(['PhotoMissing']);
  });

  test('a replaced photo file', async ({ server, photoPath }) => {
    writeFileSync(photoPath, await createJpeg({ color: 'red' }));
    expect(await listFindingCodes(server)).toEqual(['PhotoAltered']);
  });
});
