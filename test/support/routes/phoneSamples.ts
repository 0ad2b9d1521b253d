import { buildExpense } from '../steps/expenses';
import { START_INSTANT } from '../servers/fakeServer';
import { buildMileageClaim } from '../steps/mileage';
import { getJuneTimes } from '../steps/payroll';
import { buildInPunch } from '../steps/punches';
import { buildSignOff } from '../steps/signOffs';
import type { SampleTable } from './sampleRequest';

const SECOND_UNUSED_ID = '00000000-0000-7000-8000-000000000001';

/** Routes that need a signed-in phone. */
export const PHONE_SAMPLES: SampleTable = {
  'GET /me/state': () => ({}),
  'PUT /me/language': () => ({ body: { language: 'de' } }),
  'GET /me/timesheet': () => ({ query: { month: '2026-06' } }),
  'GET /sites': () => ({}),
  'GET /clients': () => ({}),
  'GET /workorders': () => ({ query: { since: '2026-06-01T00:00:00.000Z' } }),
  'GET /expenses/:id/photos/:photoId': ({ ids }) => ({ params: [ids.expense, ids.receiptPhoto] }),
};

/** Routes that also accept a hand-over token. */
export const UPLOAD_SAMPLES: SampleTable = {
  'POST /punches': ({ site, ids, unusedId }) => {
    const punch = buildInPunch(site, START_INSTANT, {
      id: unusedId,
      method: 'GPS',
      siteId: ids.site,
      workOrderId: ids.order,
    });
    const crewPunch = {
      ...punch,
      id: SECOND_UNUSED_ID,
      memberId: ids.member,
      workOrderId: ids.memberOrder,
    };
    return { body: { sentAt: START_INSTANT, punches: [punch, crewPunch] } };
  },
  'PUT /time-entries/:id/note': ({ ids }) => ({
    params: [ids.entry],
    body: { note: 'Lift broken' },
  }),
  'PUT /correction-requests/:id': ({ ids, unusedId }) => ({
    params: [unusedId],
    body: {
      ...getJuneTimes(9, '13:00', '16:00'),
      siteId: ids.site,
      entryId: ids.entry,
      reason: 'Dead battery',
    },
  }),
  'POST /workorders/:id/status': ({ ids }) => ({
    params: [ids.order],
    body: { status: 'Completed', at: START_INSTANT },
  }),
  'POST /expenses': ({ ids, unusedId }) => ({
    body: buildExpense(ids.client, START_INSTANT, {
      id: unusedId,
      workOrderId: ids.order,
      photoIds: [SECOND_UNUSED_ID],
    }),
  }),
  'POST /expenses/mileage': ({ ids, unusedId }) => ({
    body: buildMileageClaim(ids.client, START_INSTANT, { id: unusedId, workOrderId: ids.order }),
  }),
  'PUT /expenses/:id/photos/:photoId': ({ ids, jpeg }) => ({
    params: [ids.incompleteExpense, ids.missingPhoto],
    body: jpeg,
  }),
  'POST /sign-offs': ({ ids, unusedId }) => ({
    body: buildSignOff(ids.order, {
      id: unusedId,
      photos: [{ id: SECOND_UNUSED_ID, stage: 'After' }],
    }),
  }),
  'PUT /sign-offs/:id/photos/:photoId': ({ ids, jpeg }) => ({
    params: [ids.signOff, ids.signOffPhoto],
    body: jpeg,
  }),
  'POST /deletion-requests': ({ ids }) => ({ body: { id: ids.deletionRequest } }),
  'POST /auth/sign-out': () => ({}),
  'POST /auth/handover/complete': () => ({}),
};
