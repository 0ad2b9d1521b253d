import { randomBytes } from 'node:crypto';
import { findPayrollFile, PART_BYTES, storePayrollFile } from '@crewstamp/backend/data/pay/files';
import type { PayrollBatch } from '@crewstamp/core/office';
import { expect } from 'vitest';
import { test as serverTest } from '../../support/serverTest';
import { closePeriod, downloadFile, FIRST_WEEK, setPayRules } from '../../support/steps/payroll';

const test = serverTest.extend<{ batch: PayrollBatch }>({
  async batch({ company }, provide) {
    await setPayRules(company, { preset: 'US' });
    await provide(await closePeriod(company, { ...FIRST_WEEK, format: 'Excel' }));
  },
});

test('a file of several parts is read back whole', async ({ server, batch }) => {
  const { database } = server.context;
  const key = { batchId: batch.id, type: batch.format };
  const expected = randomBytes(2 * PART_BYTES + 1);

  await storePayrollFile(database, key, expected);

  expect(expected.equals(findPayrollFile(database, key) ?? Buffer.alloc(0))).toBe(true);
});

test('a file that lacks a part is written again', async ({ server, company, batch }) => {
  const { database } = server.context;
  const key = { batchId: batch.id, type: batch.format };
  await storePayrollFile(database, key, randomBytes(2 * PART_BYTES));
  await database.commit(() => database.run('DELETE FROM payroll_files WHERE part_index = 1'));

  const workbook = await downloadFile(company, batch);

  expect(workbook.includes('xl/workbook.xml')).toBe(true);
});

test('two first downloads at once get the same bytes', async ({ company, batch }) => {
  const [first, second] = await Promise.all([
    downloadFile(company, batch),
    downloadFile(company, batch),
  ]);

  expect(second).toEqual(first);
});
