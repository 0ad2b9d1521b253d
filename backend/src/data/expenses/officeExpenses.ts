import type { ExpensesQuery, OfficeExpense, Page } from '@crewstamp/core/office';
import { buildIndexClause, CANDIDATE_ROW_IDS } from '../search/candidates';
import type { Database } from '../database';
import { EXPENSE_COLUMNS, toExpense, type ExpenseRow } from './expenses';
import { selectJoinedPage } from '../pagination';
import { defineNameField, defineOwnTextField } from '../search/searchFields';
import { planSearch, type SearchedList } from '../search/searchPlan';

type OfficeExpenseRow = ExpenseRow &
  Pick<OfficeExpense, 'userName' | 'clientName' | 'workOrderTitle'> & {
    samePhotoId: string | null;
    sameDetailsId: string | null;
  };

// CROSS JOIN fixes the join order in SQLite, so that no query starts from a whole table.
const SELECT_SAME_PHOTO_ID = `
  SELECT other.id FROM receipt_photos AS photo
  CROSS JOIN receipt_photos AS other_photo ON other_photo.sha256 = photo.sha256
  CROSS JOIN expenses AS other ON other.id = other_photo.expense_id
  WHERE photo.expense_id = expenses.id AND other.id <> expenses.id
    AND other.company_id = expenses.company_id`;
const SELECT_SAME_DETAILS_ID = `
  SELECT other.id FROM expenses AS other INDEXED BY expenses_by_details
  WHERE other.company_id = expenses.company_id AND other.date = expenses.date
    AND other.amount_minor = expenses.amount_minor AND other.currency = expenses.currency
    AND other.search_text = expenses.search_text AND other.id <> expenses.id`;
const OFFICE_EXPENSE_COLUMNS = `${EXPENSE_COLUMNS},
  users.display_name AS userName, clients.name AS clientName, work_orders.title AS workOrderTitle,
  (${SELECT_SAME_PHOTO_ID}) AS samePhotoId, (${SELECT_SAME_DETAILS_ID}) AS sameDetailsId`;
const NAME_JOINS = `
  CROSS JOIN users ON users.id = expenses.user_id
  CROSS JOIN clients ON clients.id = expenses.client_id
  LEFT JOIN work_orders ON work_orders.id = expenses.work_order_id`;
// Reads only indexed columns of an expense, so one that does not match costs no row lookup.
const SEARCHED_LIST: SearchedList = {
  table: 'expenses',
  fields: [
    defineOwnTextField('expenses'),
    defineNameField('expenses', 'expenses.user_id', 'users'),
    defineNameField('expenses', 'expenses.client_id', 'clients'),
  ],
};

function getPossibleDuplicate(row: OfficeExpenseRow): OfficeExpense['possibleDuplicate'] {
  if (row.samePhotoId) return { id: row.samePhotoId, reason: 'SamePhoto' };
  return row.sameDetailsId ? { id: row.sameDetailsId, reason: 'SameDetails' } : null;
}

function toOfficeExpense(row: OfficeExpenseRow): OfficeExpense {
  const { userName, clientName, workOrderTitle } = row;
  return {
    ...toExpense(row),
    userName,
    clientName,
    workOrderTitle,
    possibleDuplicate: getPossibleDuplicate(row),
  };
}

export function findOfficeExpense(
  database: Database,
  companyId: string,
  id: string,
): OfficeExpense | undefined {
  const row = database.getRow<OfficeExpenseRow>(
    `SELECT ${OFFICE_EXPENSE_COLUMNS} FROM expenses ${NAME_JOINS}
     WHERE expenses.company_id = @companyId AND expenses.id = @id`,
    { companyId, id },
  );
  return row && toOfficeExpense(row);
}

/** Each of these indexes is in page order. The planner cannot tell which is the most selective. */
function chooseIndex({ userId, status, clientId }: ExpensesQuery): string {
  if (userId) return 'expenses_by_user_and_date';
  if (clientId) return 'expenses_by_client_and_date';
  return status ? 'expenses_by_status_and_date' : 'expenses_by_date';
}

export function selectExpensesPage(
  database: Database,
  companyId: string,
  query: ExpensesQuery,
): Page<OfficeExpense> {
  const { condition, candidates, parameters } = planSearch(database, SEARCHED_LIST, {
    ...query,
    companyId,
  });
  const page = selectJoinedPage<OfficeExpenseRow>(database, query, {
    table: 'expenses',
    columns: OFFICE_EXPENSE_COLUMNS,
    joinedTables: `expenses ${NAME_JOINS}`,
    from: `expenses ${buildIndexClause(candidates, chooseIndex(query))}`,
    where: [
      'expenses.company_id = @companyId',
      candidates && `expenses.rowid IN ${CANDIDATE_ROW_IDS}`,
      query.status && 'expenses.status = @status',
      query.userId && 'expenses.user_id = @userId',
      query.clientId && 'expenses.client_id = @clientId',
      query.from && 'expenses.date >= @from',
      query.to && 'expenses.date <= @to',
      condition,
    ],
    parameters,
    sortColumn: 'expenses.date',
    idColumn: 'expenses.id',
    defaultOrder: 'desc',
  });
  return { ...page, items: page.items.map(toOfficeExpense) };
}

export function saveExpenseDecision(
  database: Database,
  expense: Pick<OfficeExpense, 'id' | 'status' | 'rejectReason' | 'decidedAt'>,
): void {
  database.run(
    `UPDATE expenses SET status = @status, reject_reason = @rejectReason, decided_at = @decidedAt
     WHERE id = @id`,
    expense,
  );
}
