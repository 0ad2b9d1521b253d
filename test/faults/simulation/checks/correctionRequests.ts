import type { World } from '../world';

/** Each confirmed correction request must be on the server exactly once. */
export function checkCorrectionRequests({ server, ledger }: World): string[] {
  return ledger.correctionReasons.flatMap((reason) => {
    const copyCount = server.context.database.getValue<number>(
      'SELECT count(*) FROM correction_requests WHERE reason = @reason',
      { reason },
    );
    return copyCount === 1
      ? []
      : `Correction request "${reason}" has ${copyCount} copies on the server; expected 1`;
  });
}
