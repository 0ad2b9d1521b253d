import type { Expense } from '@crewstamp/core';
import type { Database } from '../database';
import { buildSearchText } from '../pagination';

export interface StoredExpense extends Expense {
  companyId: string;
  receivedAt: string;
  decidedAt: string | null;
  handedOver: boolean;
}

export type ExpenseRow = Omit<
  StoredExpense,
  'photoIds' | 'missingPhotoIds' | 'handedOver' | 'mileage'
> & {
  mileage: string | null;
  photoIds: string;
  missingPhotoIds: string;
  handedOver: number;
};

const SELECT_PHOTO_IDS = `
  SELECT json_group_array(id ORDER BY position) FROM receipt_photos WHERE expense_id = expenses.id`;
export const EXPENSE_COLUMNS = `
  expenses.id, expenses.company_id AS companyId, user_id AS userId, expenses.client_id AS clientId,
  work_order_id AS workOrderId, supplier, amount_minor AS amountMinor, expenses.currency, date,
  category, kind, paid_by AS paidBy, note, submitted_at AS submittedAt, received_at AS receivedAt,
  revision, handed_over AS handedOver, expenses.status, reject_reason AS rejectReason,
  decided_at AS decidedAt, mileage, (${SELECT_PHOTO_IDS}) AS photoIds,
  (${SELECT_PHOTO_IDS} AND sha256 IS NULL) AS missingPhotoIds`;

export function toExpense(row: ExpenseRow): StoredExpense {
  return {
    ...row,
    photoIds: JSON.parse(row.photoIds),
    missingPhotoIds: JSON.parse(row.missingPhotoIds),
    handedOver: Boolean(row.handedOver),
    mileage: row.mileage === null ? null : JSON.parse(row.mileage),
  };
}

/** Not scoped, because phones choose the ids and a collision must be seen. Callers check the owner. */
export function findExpense(database: Database, id: string): StoredExpense | undefined {
  const row = database.getRow<ExpenseRow>(
    `SELECT ${EXPENSE_COLUMNS} FROM expenses WHERE id = @id`,
    { id },
  );
  return row && toExpense(row);
}

/** Lists the user's expenses that await a decision, or were received or decided after `since`. */
export function listRecentExpenses(
  database: Database,
  userId: string,
  since: string,
): StoredExpense[] {
  return database
    .getRows<ExpenseRow>(
      `SELECT ${EXPENSE_COLUMNS} FROM expenses
       WHERE user_id = @userId AND (status = 'Submitted' OR coalesce(decided_at, received_at) >= @since)
       ORDER BY received_at`,
      { userId, since },
    )
    .map(toExpense);
}

export function saveExpense(
  database: Database,
  expense: Omit<StoredExpense, 'photoIds' | 'missingPhotoIds'>,
  searchKeywords: readonly string[] = [],
): void {
  database.run(
    `INSERT INTO expenses (id, company_id, user_id, client_id, work_order_id, supplier, amount_minor,
       currency, date, category, kind, paid_by, note, submitted_at, received_at, revision,
       handed_over, status, reject_reason, decided_at, search_text, mileage)
     VALUES (@id, @companyId, @userId, @clientId, @workOrderId, @supplier, @amountMinor,
       @currency, @date, @category, @kind, @paidBy, @note, @submittedAt, @receivedAt, @revision,
       @handedOver, @status, @rejectReason, @decidedAt, @searchText, @mileage)
     ON CONFLICT (id) DO UPDATE SET
       client_id = @clientId, work_order_id = @workOrderId, supplier = @supplier,
       amount_minor = @amountMinor, currency = @currency, date = @date, category = @category,
       kind = @kind, paid_by = @paidBy, note = @note, received_at = @receivedAt,
       revision = @revision, handed_over = @handedOver, status = @status,
       reject_reason = @rejectReason, decided_at = @decidedAt, search_text = @searchText,
       mileage = @mileage`,
    {
      ...expense,
      handedOver: Number(expense.handedOver),
      mileage: expense.mileage ? JSON.stringify(expense.mileage) : null,
      searchText: buildSearchText(expense.supplier, ...searchKeywords),
    },
  );
}

/** Makes `photoIds` the photos of the expense. Those that it already has keep their content. */
export function saveExpensePhotoIds(
  database: Database,
  expenseId: string,
  photoIds: string[],
): void {
  const parameters = { expenseId, photoIds: JSON.stringify(photoIds) };
  database.run(
    `DELETE FROM receipt_photos
     WHERE expense_id = @expenseId AND id NOT IN (SELECT value FROM json_each(@photoIds))`,
    parameters,
  );
  database.run(
    `INSERT INTO receipt_photos (expense_id, id, position)
     SELECT @expenseId, value, key FROM json_each(@photoIds) WHERE true
     ON CONFLICT DO UPDATE SET position = excluded.position`,
    parameters,
  );
}
