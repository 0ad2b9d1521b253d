import { strFromU8, unzipSync } from 'fflate';
import { expect } from 'vitest';
import { buildExpense, createJpeg, submitWithPhotos } from '../../support/steps/expenses';
import { START_INSTANT } from '../../support/servers/fakeServer';
import { buildInPunch } from '../../support/steps/punches';
import { expectApiError, test } from '../../support/serverTest';

test("an export holds the person's records and photos, and nobody else's", async ({
  company,
  site,
  worker,
}) => {
  const punch = buildInPunch(site, START_INSTANT);
  await worker.sendPunches([punch]);
  const jpeg = await createJpeg();
  const expense = await submitWithPhotos(worker, buildExpense(site.clientId, START_INSTANT), jpeg);
  const colleague = await company.createWorker();
  await colleague.sendPunches([buildInPunch(site, START_INSTANT)]);
  await submitWithPhotos(colleague, buildExpense(site.clientId, START_INSTANT));

  const files = unzipSync((await company.http.get(`/api/v1/people/${worker.id}/export`)).bytes);
  const readJson = (name: string): unknown => JSON.parse(strFromU8(files[name]!));
  expect(readJson('profile.json')).toMatchObject({ email: worker.email });
  expect(readJson('punches.json')).toMatchObject([{ id: punch.id, lat: site.lat }]);
  expect(readJson('time-entries.json')).toMatchObject([{ id: punch.id }]);
  expect(readJson('expenses.json')).toMatchObject([{ id: expense.id }]);
  expect(jpeg.equals(files[`receipts/${expense.id}/${expense.photoIds[0]}.jpg`]!)).toBe(true);
});

test("another company's person cannot be exported", async ({ otherCompany, worker }) => {
  expectApiError(await otherCompany.http.get(`/api/v1/people/${worker.id}/export`), 'NotFound');
});
