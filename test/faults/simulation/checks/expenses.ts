import { readFileSync } from 'node:fs';
import type { ServerContext } from '@crewstamp/backend/services/context';
import { getPhotoPath } from '@crewstamp/backend/services/external/photoFiles';
import { hashSha256 } from '@crewstamp/backend/services/identifiers';
import { formatDecimalAmount, type Expense } from '@crewstamp/core';
import { compareCopies, type ConfirmedExpense } from '../ledger';
import type { World } from '../world';

function hashPhotoFiles({ database, settings }: ServerContext, expenseId: string): string[] {
  return database
    .getRows<{ sha256: string | null }>(
      'SELECT sha256 FROM receipt_photos WHERE expense_id = @expenseId ORDER BY position',
      { expenseId },
    )
    .map(({ sha256 }) =>
      sha256 ? hashSha256(readFileSync(getPhotoPath(settings.dataDirectory, sha256))) : 'missing',
    );
}

function listServerCopies(context: ServerContext, supplier: string): ConfirmedExpense[] {
  return context.database
    .getRows<Expense>(
      'SELECT id, user_id AS userId, amount_minor AS amountMinor, currency FROM expenses WHERE supplier = @supplier',
      { supplier },
    )
    .map(({ id, userId, amountMinor, currency }) => ({
      userId,
      supplier,
      amountText: formatDecimalAmount(amountMinor, currency),
      photoHashes: hashPhotoFiles(context, id),
    }));
}

/** Each submitted expense must be on the server exactly once, with every byte of its photos. */
export function checkExpenses({ server, ledger }: World): string[] {
  return [...ledger.expensesById].flatMap(([id, expected]) => {
    const copies = listServerCopies(server.context, expected.supplier);
    return compareCopies(`Expense ${id}`, copies, expected);
  });
}
