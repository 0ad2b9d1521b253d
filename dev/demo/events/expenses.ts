import type { ServerContext } from '@crewstamp/backend/services/context';
import { decideExpense } from '@crewstamp/backend/services/expenses/decisions';
import { uploadReceiptPhoto } from '@crewstamp/backend/services/expenses/receiptPhotos';
import { submitExpense } from '@crewstamp/backend/services/expenses/submission';
import { DAY_MS, MINUTE_MS, type Expense, type ExpenseSubmission } from '@crewstamp/core';
import { format, formatISO } from 'date-fns';
import { deriveId } from '../../seeding/random';
import { DEMO_COMPANY, type CrewKey } from '../people';
import { drawReceipt, getReceiptTotal, type Receipt } from './receiptImage';
import type { DemoEvent, Visit, Workday } from './workday';

type Purchase = Receipt & Pick<ExpenseSubmission, 'category' | 'kind' | 'paidBy'>;
type DemoExpense = Purchase & Pick<Expense, 'status'> & { note?: string; rejectReason?: string };

export const DIESEL: Purchase = {
  supplier: 'Quayside Fuel',
  address: 'East Wall Road, Dublin 3',
  items: { 'Diesel 38.2 L': 6643, Screenwash: 499 },
  category: 'Fuel',
  kind: 'Reimbursement',
  paidBy: 'Worker',
};
const PARKING: Purchase = {
  supplier: 'Docklands Parking',
  address: 'Lime Street, Dublin 2',
  items: { 'Parking, 4 hours': 1440 },
  category: 'Parking',
  kind: 'Reimbursement',
  paidBy: 'Worker',
};
const LUNCH: Purchase = {
  supplier: 'Copper Kettle Deli',
  address: 'Camden Street, Dublin 2',
  items: { 'Soup and roll': 850, Tea: 290 },
  category: 'Meals',
  kind: 'Reimbursement',
  paidBy: 'Worker',
};
const DETERGENTS: Purchase = {
  supplier: 'Brightway Supplies',
  address: 'Pearse Street, Dublin 2',
  items: { 'Oven cleaner x2': 1398, 'Microfibre cloths': 895, 'Descaler 1 L': 649 },
  category: 'Materials',
  kind: 'Invoiceable',
  paidBy: 'Worker',
};
const PACKING: Purchase = {
  supplier: 'Boxwell Packaging',
  address: 'Cork Street, Dublin 8',
  items: { 'Archive boxes x40': 9600, 'Bubble wrap 50 m': 2450, 'Tape x6': 1194 },
  category: 'Materials',
  kind: 'Invoiceable',
  paidBy: 'Company',
};
const DRILL_BITS: Purchase = {
  supplier: 'Doyle Hardware',
  address: 'Capel Street, Dublin 1',
  items: { 'Masonry bit set': 2295, 'Wall plugs x100': 675 },
  category: 'Tools',
  kind: 'Invoiceable',
  paidBy: 'Worker',
};

/** By person and `dayOffset`. The office decides a day later, so a decided expense needs -2 or less. */
export const EXPENSES: Partial<Record<CrewKey, Record<number, DemoExpense>>> = {
  marta: {
    // On any weekday, the closed pay period includes day -14 and ends before day -7.
    [-14]: { ...PARKING, status: 'Approved' },
    [-7]: { ...DIESEL, status: 'Approved' },
    [-4]: {
      ...LUNCH,
      status: 'Rejected',
      rejectReason: 'Meals are covered only on days of over 10 hours.',
    },
    [-1]: { ...DETERGENTS, status: 'Submitted', note: 'The oven needed a second round.' },
  },
  tunde: { [-2]: { ...DRILL_BITS, status: 'Submitted', note: 'The studio walls are concrete.' } },
  cian: { [-11]: { ...PACKING, status: 'Approved' }, [-1]: { ...DIESEL, status: 'Submitted' } },
  // The same receipt as his driver's, which the office sees as a possible duplicate.
  andrei: { [-1]: { ...DIESEL, status: 'Submitted' } },
  thiago: { [-5]: { ...PACKING, status: 'Approved' }, [-2]: { ...PARKING, status: 'Submitted' } },
  lucia: { [-3]: { ...DETERGENTS, status: 'Approved' } },
};

async function submitWithPhoto(
  context: ServerContext,
  { caller }: Workday,
  visit: Visit,
  id: string,
  expense: DemoExpense,
): Promise<void> {
  const { supplier, category, kind, paidBy, note = null } = expense;
  const purchaseMs = visit.startMs - 23 * MINUTE_MS;
  const photoId = deriveId(id, purchaseMs);
  await submitExpense(context, caller, {
    id,
    clientId: visit.site.clientId,
    workOrderId: visit.workOrderId,
    supplier,
    amountMinor: getReceiptTotal(expense),
    currency: DEMO_COMPANY.currency,
    date: format(purchaseMs, 'yyyy-MM-dd'),
    category,
    kind,
    paidBy,
    note,
    photoIds: [photoId],
    submittedAt: formatISO(context.getTime()),
    revision: 1,
  });
  await uploadReceiptPhoto(
    context,
    caller,
    { id, photoId },
    await drawReceipt(expense, purchaseMs),
  );
}

async function saveDecision(
  context: ServerContext,
  { administrator }: Workday,
  id: string,
  { status, rejectReason }: DemoExpense,
): Promise<void> {
  await decideExpense(context, administrator, id, {
    status: status === 'Rejected' ? 'Rejected' : 'Approved',
    reason: rejectReason,
  });
}

export function planExpenses(workday: Workday): DemoEvent[] {
  const expense = EXPENSES[workday.crewKey]?.[workday.dayOffset];
  const visit = workday.visits.at(-1);
  if (!expense || !visit) return [];

  const id = deriveId(`${workday.key}:expense`, visit.endMs);
  const submission: DemoEvent = {
    atMs: visit.endMs,
    run: (context) => submitWithPhoto(context, workday, visit, id, expense),
  };
  if (expense.status === 'Submitted') return [submission];
  return [
    submission,
    { atMs: visit.endMs + DAY_MS, run: (context) => saveDecision(context, workday, id, expense) },
  ];
}
