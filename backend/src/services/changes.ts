import {
  changeSchema,
  type Change,
  type ChangesPage,
  type ChangesQuery,
} from '@crewstamp/core/office';
import {
  getLatestSequence,
  selectChanges,
  type ChangeRange,
  type ChangeRow,
} from '../data/changes';
import { findOfficeExpense } from '../data/expenses/officeExpenses';
import { findNamedWorkOrderBy } from '../data/workOrders/officeWorkOrders';
import { findNamedEntry } from '../data/time/officeEntries';
import type { OfficeCaller } from './callers';
import type { ServerContext } from './context';
import { createFieldError } from './errors';
import { toOfficeTimeEntry } from './time/entries';

function findRecord(
  context: ServerContext,
  companyId: string,
  { type, id }: ChangeRow,
): Change['data'] | undefined {
  switch (type) {
    case 'TimeEntry': {
      const entry = findNamedEntry(context.database, companyId, id);
      return entry && toOfficeTimeEntry(entry, context.getTime());
    }
    case 'Expense':
      return findOfficeExpense(context.database, companyId, id);
    case 'WorkOrder':
      return findNamedWorkOrderBy(context.database, companyId, 'id', id);
  }
}

/** Returns each changed record in its current state, with only the fields that the API lists. */
export function readChanges(context: ServerContext, range: ChangeRange): Change[] {
  return selectChanges(context.database, range).map((row) => {
    const data = findRecord(context, range.companyId, row) ?? null;
    return changeSchema.parse({ ...row, deleted: data === null, data });
  });
}

export function listChanges(
  context: ServerContext,
  { companyId }: OfficeCaller,
  { cursor, limit }: ChangesQuery,
): ChangesPage {
  const afterSequence = Number(cursor ?? 0);
  const latestSequence = getLatestSequence(context.database, companyId);
  // Such a cursor is another company's, or predates a restore. Accepting it would skip changes.
  if (afterSequence > latestSequence) throw createFieldError('cursor', 'Invalid');

  const items = readChanges(context, { companyId, afterSequence, limit });
  const lastSequence = items.at(-1)?.sequence ?? afterSequence;
  return { items, nextCursor: String(lastSequence), hasMore: lastSequence < latestSequence };
}
