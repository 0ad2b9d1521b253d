import { compareCopies } from '../ledger';
import type { World } from '../world';

/** Each submitted claim must be on the server exactly once, at its price. */
export function checkMileage({ server, ledger }: World): string[] {
  return ledger.mileageClaims.flatMap((expected) => {
    const copies = server.context.database.getRows(
      'SELECT user_id AS userId, note, amount_minor AS amountMinor FROM expenses WHERE note = @note',
      expected,
    );
    return compareCopies('A mileage claim', copies, expected);
  });
}
