import { compareCopies } from '../ledger';
import type { World } from '../world';

/** Each confirmed correction request must be on the server exactly once. */
export function checkCorrectionRequests({ server, ledger }: World): string[] {
  return ledger.correctionReasons.flatMap((reason) => {
    const copies = server.context.database.getRows(
      'SELECT reason FROM correction_requests WHERE reason = @reason',
      { reason },
    );
    return compareCopies('A correction request', copies, { reason });
  });
}
