import { findExpense, saveExpense } from '@crewstamp/backend/data/expenses/expenses';
import { DAY_MS, type ExpenseSubmission, type FieldErrors } from '@crewstamp/core';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { buildExpense, createJpeg } from '../../support/steps/expenses';
import { START_INSTANT, type FakeServer } from '../../support/servers/fakeServer';
import { readBody } from '../../support/httpClient';
import { createId } from '../../support/steps/punches';
import { expectApiError, test as serverTest } from '../../support/serverTest';

const test = serverTest.extend<{ expense: ExpenseSubmission; photoPath: string }>({
  expense: async ({ worker, site }, provide) => {
    const expense = buildExpense(site.clientId, START_INSTANT);
    await readBody(worker.http.post('/expenses', expense));
    await provide(expense);
  },
  photoPath: ({ expense }, provide) =>
    provide(`/expenses/${expense.id}/photos/${expense.photoIds[0]}`),
});

function rejectExpense({ context: { database } }: FakeServer, id: string): Promise<void> {
  return database.commit(() =>
    saveExpense(database, {
      ...findExpense(database, id)!,
      status: 'Rejected',
      rejectReason: 'Unreadable',
    }),
  );
}

describe('POST /expenses', () => {
  test('stores a submitted expense that waits for its photos', async ({ worker, expense }) => {
    expect((await worker.getState()).expenses).toMatchObject([
      { ...expense, paidBy: 'Worker', status: 'Submitted', missingPhotoIds: expense.photoIds },
    ]);
  });

  test.for<[Partial<ExpenseSubmission>, FieldErrors]>([
    [{ photoIds: [] }, { photoIds: { code: 'PhotoRequired' } }],
    [{ amountMinor: 0 }, { amountMinor: { code: 'AmountOutOfRange' } }],
    [{ date: '2026-03-16' }, { date: { code: 'DateTooOld' } }],
    [
      { supplier: ' ', currency: 'ABC' },
      { supplier: { code: 'Required' }, currency: { code: 'InvalidCurrency' } },
    ],
  ])('refuses %j by field', async ([overrides, fields], { worker, site }) => {
    expectApiError(
      await worker.http.post('/expenses', buildExpense(site.clientId, START_INSTANT, overrides)),
      'InvalidInput',
      fields,
    );
  });

  test('counts the 90 days from submission, not from arrival', async ({ server, worker, site }) => {
    server.clock.advance(10 * DAY_MS);
    const reply = await worker.http.post(
      '/expenses',
      buildExpense(site.clientId, START_INSTANT, { date: '2026-03-17' }),
    );
    expect(reply.status).toBe(200);
  });

  test('refuses a new revision of a submitted expense', async ({ worker, expense }) => {
    expectApiError(
      await worker.http.post('/expenses', { ...expense, revision: 2 }),
      'ExpenseLocked',
    );
  });

  test('accepts a new revision that replaces a refused photo', async ({ worker, expense }) => {
    const change = { revision: 2, photoIds: [createId()] };
    await worker.http.post('/expenses', { ...expense, ...change, followsPhotoRefusal: true });
    expect((await worker.getState()).expenses).toMatchObject([change]);
  });

  test('ignores followsPhotoRefusal once all photos have arrived', async ({
    worker,
    expense,
    photoPath,
  }) => {
    await worker.http.put(photoPath, await createJpeg());
    expectApiError(
      await worker.http.post('/expenses', { ...expense, revision: 2, followsPhotoRefusal: true }),
      'ExpenseLocked',
    );
  });

  test('ignores a replayed revision', async ({ server, worker, expense }) => {
    await rejectExpense(server, expense.id);
    await readBody(worker.http.post('/expenses', { ...expense, amountMinor: 9900 }));
    expect((await worker.getState()).expenses).toMatchObject([
      { amountMinor: 1250, status: 'Rejected', rejectReason: 'Unreadable' },
    ]);
  });

  test('accepts a new revision of a rejected expense', async ({ server, worker, expense }) => {
    await rejectExpense(server, expense.id);
    await worker.http.post('/expenses', { ...expense, amountMinor: 9900, revision: 2 });
    expect((await worker.getState()).expenses).toMatchObject([
      { amountMinor: 9900, status: 'Submitted', rejectReason: null },
    ]);
  });

  test("refuses the id of a colleague's expense", async ({ company, expense }) => {
    expectApiError(
      await (await company.createWorker()).http.post('/expenses', expense),
      'Conflict',
    );
  });
});

describe('a receipt photo', () => {
  test('completes its expense', async ({ worker, photoPath }) => {
    await worker.http.put(photoPath, await createJpeg());
    expect((await worker.getState()).expenses).toMatchObject([{ missingPhotoIds: [] }]);
  });

  test('is served as it was first uploaded', async ({ worker, photoPath }) => {
    const jpeg = await createJpeg();
    await worker.http.put(photoPath, jpeg);
    await readBody(worker.http.put(photoPath, await createJpeg({ color: 'red' })));
    expect((await worker.http.get(photoPath)).bytes).toEqual(jpeg);
  });

  test('is not served to a colleague', async ({ company, worker, photoPath }) => {
    await worker.http.put(photoPath, await createJpeg());
    expectApiError(await (await company.createWorker()).http.get(photoPath), 'NotFound');
  });

  test('is stored upright and without its GPS tags', async ({ worker, photoPath }) => {
    const taggedJpeg = await sharp(await createJpeg({ width: 1600, height: 1200 }))
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    await worker.http.put(photoPath, taggedJpeg);
    const { width, height, exif } = await sharp(
      (await worker.http.get(photoPath)).bytes,
    ).metadata();
    expect({ width, height, exif }).toEqual({ width: 1200, height: 1600 });
  });

  test.for<[string, () => Promise<Buffer>]>([
    ['text', async () => Buffer.from('not an image')],
    [
      'a PNG',
      async () =>
        sharp(await createJpeg())
          .png()
          .toBuffer(),
    ],
    ['truncated', async () => (await createJpeg()).subarray(0, 1000)],
    ['over 1600 px wide', () => createJpeg({ width: 1601 })],
  ])('is refused when it is %s', async ([_name, createFile], { worker, photoPath }) => {
    expectApiError(await worker.http.put(photoPath, await createFile()), 'InvalidImage');
  });

  test('is refused over 1.5 MB', async ({ worker, photoPath }) => {
    expectApiError(await worker.http.put(photoPath, Buffer.alloc(1_500_001)), 'PayloadTooLarge');
  });

  test('is refused when the expense does not name it', async ({ worker, expense }) => {
    expectApiError(
      await worker.http.put(`/expenses/${expense.id}/photos/${createId()}`, await createJpeg()),
      'NotFound',
    );
  });
});
