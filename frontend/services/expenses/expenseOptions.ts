import {
  compareStrings,
  DAY_MS,
  isScheduledWithin,
  MAX_EXPENSE_AGE_DAYS,
  normalizeForSearch,
  toInstant,
  type Client,
  type ExpenseContent,
  type WorkOrder,
} from '@crewstamp/core';
import { formatISO } from 'date-fns/formatISO';
import { createId, getActiveRecords, type FieldContext } from '../fieldContext';
import type { ExpenseFields, UserRecords } from '../store/records';
import {
  createRecordsSelector,
  selectClientsById,
  selectServerState,
  selectSitesById,
} from '../store/selectors';
import { getLocalDay, selectClockState } from '../time/entries';
import { selectWorkOrders } from '../workOrders/workOrders';
import type { ExpenseDraft } from './drafts';
import { selectExpenses } from './expenseViews';
import { EMPTY_TRIP } from './mileage';

export type RecentSupplier = Pick<ExpenseContent, 'supplier' | 'category'>;

/** The orders that can take an expense, cancelled ones included, latest first. */
export function listOfferedWorkOrders(records: UserRecords, nowMs: number): WorkOrder[] {
  const earliestEndAt = toInstant(nowMs - MAX_EXPENSE_AGE_DAYS * DAY_MS);
  return selectWorkOrders(records)
    .filter(({ endAt }) => endAt >= earliestEndAt)
    .reverse();
}

export function listOfferedClients(records: UserRecords, nowMs: number): Client[] {
  const clientIds = new Set(listOfferedWorkOrders(records, nowMs).map(({ clientId }) => clientId));
  return [...clientIds]
    .flatMap((id) => selectClientsById(records).get(id) ?? [])
    .sort((left, right) => left.name.localeCompare(right.name));
}

/** Each supplier once, with its latest category, most recently submitted first. */
export const selectRecentSuppliers = createRecordsSelector(
  [selectExpenses],
  (expenses): RecentSupplier[] => {
    const submissions = expenses
      .flatMap(({ submitted }) => submitted ?? [])
      .filter(({ mileage }) => !mileage)
      .sort((left, right) => compareStrings(right.submittedAt, left.submittedAt));
    const suppliersByKey = new Map<string, RecentSupplier>();
    for (const { supplier, category } of submissions) {
      const key = normalizeForSearch(supplier);
      if (!suppliersByKey.has(key)) suppliersByKey.set(key, { supplier, category });
    }
    return [...suppliersByKey.values()];
  },
);

function getOnlyItem<Item>(items: readonly Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** Prefers `workOrderId`, then where the worker is clocked in, then today's only order. */
function getDefaultJob(
  records: UserRecords,
  nowMs: number,
  workOrderId: string | undefined,
): Pick<ExpenseFields, 'clientId' | 'workOrderId'> {
  const clockState = selectClockState(records, nowMs);
  const entry = clockState.status === 'Off' ? undefined : clockState.entry;
  const site = selectSitesById(records).get(entry?.siteId ?? '');
  const clients = listOfferedClients(records, nowMs);
  const siteClient = clients.find(({ id }) => id === site?.clientId);

  const orders = selectWorkOrders(records);
  const todaysOrders = orders
    .filter((order) => order.status !== 'Cancelled' && isScheduledWithin(order, getLocalDay(nowMs)))
    .filter((order) => !siteClient || order.clientId === siteClient.id);
  const order =
    orders.find(({ id }) => id === (workOrderId ?? entry?.workOrderId)) ??
    getOnlyItem(todaysOrders);

  if (order) return { clientId: order.clientId, workOrderId: order.id };
  return { clientId: (siteClient ?? getOnlyItem(clients))?.id ?? null, workOrderId: null };
}

/** Returns a new expense with its defaults. Nothing is stored until it is saved. */
export function createExpenseDraft(context: FieldContext, workOrderId?: string): ExpenseDraft {
  const records = getActiveRecords(context);
  const nowMs = context.platform.clock.getTime();
  return {
    id: createId(context),
    fields: {
      ...getDefaultJob(records, nowMs, workOrderId),
      amountText: '',
      // Before the first sync the company's currency is unknown, so the worker chooses one.
      currency: selectServerState(records)?.company.currency ?? '',
      date: formatISO(nowMs, { representation: 'date' }),
      supplier: '',
      category: 'Fuel',
      kind: 'Reimbursement',
      paidBy: null,
      note: '',
    },
  };
}

export function createMileageDraft(context: FieldContext, workOrderId?: string): ExpenseDraft {
  const { id, fields } = createExpenseDraft(context, workOrderId);
  return { id, fields: { ...fields, category: 'Mileage', trip: EMPTY_TRIP } };
}
