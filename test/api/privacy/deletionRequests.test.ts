import { sendQueuedMail } from '@crewstamp/backend/services/mailOutbox';
import { enqueueChanges } from '@crewstamp/backend/services/webhooks/outbox';
import { DAY_MS, HOUR_MS } from '@crewstamp/core';
import { expect, vi } from 'vitest';
import { listTablesContaining } from '../../support/databaseRows';
import { START_INSTANT } from '../../support/servers/fakeServer';
import { readBody } from '../../support/httpClient';
import { getOfficeEntry } from '../../support/steps/corrections';
import { requestDeletion } from '../../support/steps/privacy';
import { buildInPunch, buildOutPunch, createId } from '../../support/steps/punches';
import { expectApiError } from '../../support/serverTest';
import { test } from './deletionTest';

const POSITION = { lat: 52.521987, lng: 13.413276 };

test('administrators get one e-mail with the due date', async ({
  server,
  company,
  worker,
  request,
}) => {
  await requestDeletion(worker);
  await sendQueuedMail(server.context);
  await sendQueuedMail(server.context);
  expect(await readBody(company.http.get(request.path))).toMatchObject({
    dueAt: '2026-07-15T10:00:00.000Z',
  });
  expect(server.inbox.messages).toMatchObject([
    { to: company.administrator.email, text: expect.stringContaining('July 15, 2026') },
  ]);
});

test('a notice is sent after an SMTP failure', async ({ server, worker }) => {
  vi.spyOn(server.context.mailer!, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));
  await requestDeletion(worker);
  await sendQueuedMail(server.context);
  expect(server.inbox.messages).toHaveLength(0);
  server.clock.advance(HOUR_MS);
  await sendQueuedMail(server.context);
  expect(server.inbox.messages).toHaveLength(1);
});

test('the worker gets one e-mail that says how long records are kept', async ({
  server,
  worker,
  request,
}) => {
  await Promise.all([readBody(request.complete()), readBody(request.complete())]);
  await sendQueuedMail(server.context);
  expect(server.inbox.messages.filter(({ to }) => to === worker.email)).toMatchObject([
    { text: expect.stringContaining('June 15, 2032') },
  ]);
});

test('no table keeps a contact detail, device name or coordinate', async ({
  server,
  company,
  site,
  worker,
  request,
}) => {
  const phone = '+4915112345678';
  const deviceName = 'Pixel of Maria';
  await readBody(company.http.patch(`/api/v1/people/${worker.id}`, { phone }));
  await readBody(company.http.patch(`/api/v1/devices/${worker.device.id}`, { name: deviceName }));
  await readBody(company.http.post('/api/v1/webhooks', { url: server.url }));
  const punches = Array.from({ length: 450 }, (_, index) =>
    buildInPunch(site, server.clock.getInstant(-index * DAY_MS), POSITION),
  );
  await worker.sendPunches([
    ...punches,
    buildInPunch(site, START_INSTANT, { ...POSITION, siteToken: 'unknown' }),
  ]);
  await enqueueChanges(server.context);
  expect(listTablesContaining(server, POSITION.lat)).toEqual(['punches', 'rejected_punches']);

  await readBody(request.complete());
  await sendQueuedMail(server.context);
  for (const value of [worker.email, phone, deviceName, POSITION.lat, POSITION.lng]) {
    expect(listTablesContaining(server, value), String(value)).toEqual([]);
  }
});

test('completion ends the login and unlinks the device', async ({ company, worker, request }) => {
  await readBody(request.complete());
  expectApiError(await worker.http.get('/me/state'), 'Unauthenticated');
  expect(await readBody(company.http.get(`/api/v1/people/${worker.id}`))).toMatchObject({
    active: false,
    hasPassword: false,
  });
  expect(await readBody(company.http.get(`/api/v1/devices/${worker.device.id}`))).toMatchObject({
    lastUserId: null,
  });
});

test('a queue that arrives after completion counts, without coordinates', async ({
  server,
  company,
  site,
  worker,
  request,
}) => {
  const inPunch = buildInPunch(site, server.clock.getInstant(-HOUR_MS), POSITION);
  await worker.sendPunches([inPunch]);
  await readBody(request.complete());
  const punches = [
    buildOutPunch(inPunch, START_INSTANT),
    buildInPunch(site, START_INSTANT, { ...POSITION, siteToken: 'unknown' }),
  ];
  await readBody(worker.handoverHttp.post('/punches', { sentAt: START_INSTANT, punches }));
  expect(await getOfficeEntry(company, inPunch.id)).toMatchObject({
    minutes: 60,
    userName: worker.displayName,
  });
  expect(listTablesContaining(server, POSITION.lat)).toEqual([]);
});

test('a queued request does not reopen a completed one', async ({ worker, request }) => {
  await readBody(request.complete());
  expect(
    await readBody(worker.handoverHttp.post('/deletion-requests', { id: createId() })),
  ).toMatchObject({ status: 'Done' });
});

test('another company can neither see nor complete a request', async ({
  otherCompany,
  request,
}) => {
  expect(await readBody(otherCompany.http.get('/api/v1/deletion-requests'))).toMatchObject({
    items: [],
  });
  expectApiError(await request.complete(otherCompany.http), 'NotFound');
});

test('a key cannot erase a person who has become an administrator', async ({
  company,
  worker,
  request,
}) => {
  await readBody(company.http.patch(`/api/v1/people/${worker.id}`, { role: 'Admin' }));
  expectApiError(await request.complete((await company.createApiKey()).http), 'Forbidden');
});
