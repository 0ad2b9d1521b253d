import { getJuneTimes, SECOND_WEEK } from '../steps/payroll';
import { JUNE, PAGE, type SampleTable } from './sampleRequest';
import type { Seed } from './seedCompany';

const REJECTION = { action: 'Reject', reason: 'Day off' };

function buildTime({ ids }: Seed): object {
  return { ...getJuneTimes(10, '08:00', '09:00'), siteId: ids.site, reason: 'Dead battery' };
}

/** Reads of time, pay, expenses and billing, which every API key may make. */
export const WAGE_READ_SAMPLES: SampleTable = {
  'GET /api/v1/time-entries': ({ ids }) => ({
    query: { ...PAGE, ...JUNE, userId: ids.worker, siteId: ids.site },
  }),
  'GET /api/v1/time-entries/:id': ({ ids }) => ({ params: [ids.entry] }),
  'GET /api/v1/time-entries/:id/history': ({ ids }) => ({ params: [ids.entry] }),
  'GET /api/v1/rejected-punches': () => ({ query: PAGE }),
  'GET /api/v1/review-items': ({ ids }) => ({ query: { ...PAGE, userId: ids.worker } }),
  'GET /api/v1/decision-counts': () => ({}),
  'GET /api/v1/live-board/people': ({ ids }) => ({ query: { ...PAGE, siteId: ids.site } }),
  'GET /api/v1/live-board/summary': () => ({}),
  'GET /api/v1/live-board/hours': () => ({}),
  'GET /api/v1/reports/hours': ({ ids }) => ({ query: { ...PAGE, ...JUNE, userId: ids.worker } }),
  'GET /api/v1/reports/work': () => ({ query: { ...JUNE, groupBy: 'site' } }),
  'GET /api/v1/reports/work/file': () => ({ query: { ...JUNE, kind: 'plan', format: 'csv' } }),
  'GET /api/v1/timesheets': ({ ids }) => ({ query: { ...PAGE, ...JUNE, userId: ids.worker } }),
  'GET /api/v1/people/:id/timesheet': ({ ids }) => ({
    params: [ids.worker],
    query: { month: '2026-06' },
  }),
  'GET /api/v1/monthly-timesheets': ({ unusedId }) => ({
    query: { month: '2026-06', progressId: unusedId },
  }),
  'GET /api/v1/payroll-previews/:format': () => ({ params: ['Csv'], query: SECOND_WEEK }),
  'GET /api/v1/payroll-batches': () => ({ query: PAGE }),
  'GET /api/v1/payroll-batches/:id': ({ ids }) => ({ params: [ids.payrollBatch] }),
  'GET /api/v1/payroll-batches/:id/files/:type': ({ ids }) => ({
    params: [ids.payrollBatch, 'Csv'],
  }),
  'GET /api/v1/expenses': ({ ids }) => ({
    query: { ...PAGE, ...JUNE, userId: ids.worker, clientId: ids.client },
  }),
  'GET /api/v1/expenses/:id': ({ ids }) => ({ params: [ids.expense] }),
  'GET /api/v1/expenses/:id/photos/:photoId': ({ ids }) => ({
    params: [ids.expense, ids.receiptPhoto],
  }),
  'GET /api/v1/mileage-rates': () => ({}),
  'GET /api/v1/billing/settings': () => ({}),
  'GET /api/v1/billing/unbilled': () => ({}),
  'GET /api/v1/billing/preview': ({ ids }) => ({
    query: { clientId: ids.client, to: SECOND_WEEK.to },
  }),
  'GET /api/v1/statements': ({ ids }) => ({ query: { ...PAGE, clientId: ids.client } }),
  'GET /api/v1/statements/:id': ({ ids }) => ({ params: [ids.statement] }),
  'GET /api/v1/statements/:id/pdf': ({ ids }) => ({ params: [ids.statement] }),
  'GET /api/v1/statements/:id/xero': ({ ids }) => ({ params: [ids.statement] }),
};

export const WAGE_WRITE_SAMPLES: SampleTable = {
  'POST /api/v1/time-entries': (seed) => ({
    body: { ...buildTime(seed), userId: seed.ids.worker },
  }),
  'PATCH /api/v1/time-entries/:id': ({ ids }) => ({
    params: [ids.entry],
    body: { status: 'Approved' },
  }),
  'POST /api/v1/time-entries/approvals': ({ ids }) => ({ body: { entries: [{ id: ids.entry }] } }),
  'POST /api/v1/time-entries/:id/amend': (seed) => ({
    params: [seed.ids.entry],
    body: buildTime(seed),
  }),
  'POST /api/v1/time-entries/:id/void': ({ ids }) => ({
    params: [ids.entry],
    body: { reason: 'Wrong day' },
  }),
  'PUT /api/v1/time-entries/:id/travel': ({ ids }) => ({
    params: [ids.entry],
    body: { isTravel: true },
  }),
  'POST /api/v1/rejected-punches/:id/reinstate': ({ ids }) => ({ params: [ids.rejectedPunch] }),
  'POST /api/v1/review-items/decision': ({ ids }) => ({
    body: { item: { kind: 'Request', id: ids.correctionRequest }, decision: REJECTION },
  }),
  'POST /api/v1/review-items/decisions': ({ ids }) => ({
    body: {
      items: [
        { kind: 'Entry', id: ids.entry },
        { kind: 'Punch', id: ids.rejectedPunch },
      ],
      decision: REJECTION,
    },
  }),
  'POST /api/v1/correction-requests/:id/amend': (seed) => ({
    params: [seed.ids.correctionRequest],
    body: buildTime(seed),
  }),
  'POST /api/v1/timesheets/approve-clean': ({ ids }) => ({ body: { ...JUNE, userId: ids.worker } }),
  'POST /api/v1/payroll-batches': () => ({ body: SECOND_WEEK }),
  'PATCH /api/v1/expenses/:id': ({ ids }) => ({
    params: [ids.expense],
    body: { status: 'Approved', revision: 1 },
  }),
  'POST /api/v1/expenses/decisions': ({ ids }) => ({
    body: { expenses: [{ id: ids.expense }], status: 'Rejected', reason: 'Blurred' },
  }),
  'POST /api/v1/mileage-rates': () => ({
    body: { validFrom: '2026-01-01', unit: 'km', rate: '0.30' },
  }),
  'DELETE /api/v1/mileage-rates/:id': ({ ids }) => ({ params: [ids.mileageRate] }),
  'PATCH /api/v1/billing/settings': () => ({ body: { dueDays: 14, paymentNote: 'By transfer' } }),
  'POST /api/v1/statements': ({ ids }) => ({ body: { clientId: ids.client, to: SECOND_WEEK.to } }),
};
