import { deriveDeviceCode } from '@crewstamp/core';
import { SITE_DEFAULTS } from '../company';
import { JOB_DEFAULTS } from '../steps/schedule';
import { JUNE, PAGE, type SampleTable } from './sampleRequest';
import type { Seed } from './seedCompany';

const PERSON = {
  displayName: 'Ana',
  email: 'ana@example.com',
  role: 'Worker',
  phone: '+15551234567',
  timeZone: 'Europe/Lisbon',
  payrollNumber: '7',
  externalRef: 'P-1',
};
const CLIENT = { name: 'Contoso', externalRef: 'C-1', hourlyRateMinor: 5000 };

function buildSite({ ids }: Seed): object {
  return { ...SITE_DEFAULTS, clientId: ids.client, radiusM: 200, active: true };
}

function buildJob({ ids }: Seed): object {
  return {
    ...JOB_DEFAULTS,
    siteId: ids.site,
    assigneeIds: [ids.worker, ids.member],
    leadId: ids.worker,
  };
}

function buildOrder({ ids }: Seed): object {
  return {
    ...JOB_DEFAULTS,
    siteId: ids.site,
    assigneeId: ids.member,
    checklist: 'Wrap the desks',
    hourlyRateMinor: 5000,
  };
}

/** Routes that no API key opens. */
export const ADMINISTRATOR_SAMPLES: SampleTable = {
  'GET /api/v1/session': () => ({}),
  'DELETE /api/v1/session': () => ({}),
  'GET /api/v1/people/:id/export': ({ ids }) => ({ params: [ids.worker] }),
  'GET /api/v1/audit-events': ({ ids }) => ({ query: { ...PAGE, ...JUNE, subjectId: ids.site } }),
  'GET /api/v1/api-keys': () => ({ query: PAGE }),
  'POST /api/v1/api-keys': () => ({ body: { name: 'Reports', access: 'ReadOnly' } }),
  'POST /api/v1/api-keys/:id/revoke': ({ ids }) => ({ params: [ids.apiKey] }),
};

/** Reads of the company's set-up and plans, which every API key may make. */
export const OFFICE_READ_SAMPLES: SampleTable = {
  'GET /api/v1/company': () => ({}),
  'GET /api/v1/setup-progress': () => ({}),
  'GET /api/v1/people': () => ({ query: { ...PAGE, active: true } }),
  'GET /api/v1/people/:id': ({ ids }) => ({ params: [ids.worker] }),
  'GET /api/v1/devices': () => ({ query: PAGE }),
  'GET /api/v1/devices/:id': ({ ids }) => ({ params: [ids.device] }),
  'GET /api/v1/clients': () => ({ query: PAGE }),
  'GET /api/v1/clients/:id': ({ ids }) => ({ params: [ids.client] }),
  'GET /api/v1/sites': ({ ids }) => ({ query: { ...PAGE, clientId: ids.client } }),
  'GET /api/v1/sites/:id': ({ ids }) => ({ params: [ids.site] }),
  'GET /api/v1/imports/:resource/template': () => ({ params: ['sites'], query: { format: 'csv' } }),
  'GET /api/v1/progress/:id': ({ unusedId }) => ({ params: [unusedId] }),
  'GET /api/v1/work-orders': ({ ids }) => ({
    query: { ...PAGE, ...JUNE, assigneeId: ids.worker, siteId: ids.site },
  }),
  'GET /api/v1/work-orders/:id': ({ ids }) => ({ params: [ids.order] }),
  'GET /api/v1/jobs/:id': ({ ids }) => ({ params: [ids.job] }),
  'GET /api/v1/jobs/:id/report': ({ ids }) => ({ params: [ids.job] }),
  'GET /api/v1/jobs/:id/report/pdf': ({ ids }) => ({ params: [ids.job] }),
  'GET /api/v1/jobs/:id/report/photos/:photoId': ({ ids }) => ({
    params: [ids.job, ids.signOffPhoto],
  }),
  'GET /api/v1/schedule': () => ({ query: { ...PAGE, from: '2026-06-15' } }),
  'GET /api/v1/schedule/people': () => ({ query: PAGE }),
  'GET /api/v1/schedule/double-bookings': ({ ids }) => ({
    query: { ...JOB_DEFAULTS, assigneeIds: ids.member, weekCount: 2, jobId: ids.job },
  }),
  'GET /api/v1/deletion-requests': ({ ids }) => ({ query: { ...PAGE, userId: ids.worker } }),
  'GET /api/v1/deletion-requests/:id': ({ ids }) => ({ params: [ids.deletionRequest] }),
  'GET /api/v1/webhooks/:id/deliveries': ({ ids }) => ({ params: [ids.webhook], query: PAGE }),
  'GET /api/v1/changes': () => ({ query: PAGE }),
};

/** Changes to the set-up and plans, and reads that reveal a secret. */
export const OFFICE_WRITE_SAMPLES: SampleTable = {
  'PATCH /api/v1/company': () => ({
    body: {
      name: 'Renamed',
      timeZone: 'Europe/Berlin',
      currency: 'EUR',
      retentionYears: 10,
      payRules: {
        preset: 'US',
        weekStartsOn: 1,
        workdayStartsAt: '00:00',
        maxPaidBreakMinutes: 15,
      },
    },
  }),
  'POST /api/v1/people': () => ({ query: { createOnly: true }, body: PERSON }),
  'PATCH /api/v1/people/:id': ({ ids }) => ({ params: [ids.member], body: PERSON }),
  'POST /api/v1/people/:id/invitation': ({ ids }) => ({
    params: [ids.member],
    body: { sendEmail: false },
  }),
  'POST /api/v1/people/:id/invitation-letter': ({ ids }) => ({ params: [ids.member] }),
  // A device code is unique across companies, so each seed needs its own.
  'POST /api/v1/devices': ({ ids }) => ({
    body: { code: deriveDeviceCode(ids.pendingDevice), name: 'Van' },
  }),
  'PATCH /api/v1/devices/:id': ({ ids }) => ({
    params: [ids.pendingDevice],
    body: { status: 'Revoked', name: 'Lost' },
  }),
  'POST /api/v1/devices/approve': ({ ids }) => ({ body: { ids: [ids.pendingDevice] } }),
  'POST /api/v1/devices/:id/stop-handover': ({ ids }) => ({ params: [ids.device] }),
  'GET /api/v1/join-code': () => ({}),
  'GET /api/v1/join-code/poster': () => ({}),
  'POST /api/v1/join-code': () => ({}),
  'POST /api/v1/clients': () => ({ body: CLIENT }),
  'PATCH /api/v1/clients/:id': ({ ids }) => ({ params: [ids.client], body: CLIENT }),
  'POST /api/v1/sites': (seed) => ({ body: buildSite(seed) }),
  'PATCH /api/v1/sites/:id': (seed) => ({ params: [seed.ids.site], body: buildSite(seed) }),
  'POST /api/v1/sites/:id/replace-token': ({ ids }) => ({ params: [ids.site] }),
  'GET /api/v1/sites/:id/poster': ({ ids }) => ({ params: [ids.site] }),
  'GET /api/v1/site-posters': ({ ids }) => ({ query: { clientId: ids.client, ids: ids.site } }),
  'POST /api/v1/imports/:resource': ({ unusedId }) => ({
    params: ['clients'],
    query: { progressId: unusedId, dryRun: false, columns: '', sheet: '' },
    body: Buffer.from('Name\nFabrikam\n'),
  }),
  'POST /api/v1/work-orders': (seed) => ({ body: buildOrder(seed) }),
  'PATCH /api/v1/work-orders/:id': (seed) => ({
    params: [seed.ids.memberOrder],
    body: buildOrder(seed),
  }),
  'POST /api/v1/jobs': (seed) => ({ body: { ...buildJob(seed), weekCount: 2 } }),
  'PATCH /api/v1/jobs/:id': (seed) => ({ params: [seed.ids.job], body: buildJob(seed) }),
  'PATCH /api/v1/deletion-requests/:id': ({ ids }) => ({
    params: [ids.deletionRequest],
    body: { status: 'Done' },
  }),
  'GET /api/v1/webhooks': () => ({ query: PAGE }),
  'GET /api/v1/webhooks/:id': ({ ids }) => ({ params: [ids.webhook] }),
  'POST /api/v1/webhooks': ({ serverUrl }) => ({ body: { url: serverUrl, types: ['Expense'] } }),
  'PATCH /api/v1/webhooks/:id': ({ ids }) => ({ params: [ids.webhook], body: { active: false } }),
  'DELETE /api/v1/webhooks/:id': ({ ids }) => ({ params: [ids.webhook] }),
  'POST /api/v1/webhooks/:id/test': ({ ids }) => ({ params: [ids.webhook] }),
  'POST /api/v1/webhook-deliveries/:id/resend': ({ ids }) => ({ params: [ids.delivery] }),
};
