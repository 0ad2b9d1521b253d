import { listAllIds } from '../../data/integrity';
import {
  findChainHead,
  iterateChainedPunches,
  iterateErasedPunches,
  type HashedPunch,
  type StoredReceipt,
} from '../../data/time/punchReceipts';
import {
  computeReceipt,
  getChainStart,
  signReceipt,
  type ReceiptContext,
} from '../time/punchReceipts';
import type { Finding } from './finding';

/** The latest receipt of a company that has been checked. */
interface ChainCursor {
  latest: StoredReceipt;
}

function* checkGap({ companyId, number }: StoredReceipt, nextNumber: number): Iterable<Finding> {
  if (nextNumber <= number + 1) return;
  const message = `The punches with numbers ${number + 1} to ${nextNumber - 1} are missing.`;
  yield { code: 'PunchMissing', companyId, message };
}

/** Checks that every number between the cursor and `nextNumber` is a signed erasure. */
function* checkErasures(
  { database, receiptKey }: ReceiptContext,
  cursor: ChainCursor,
  nextNumber: number,
): Iterable<Finding> {
  const { companyId, number } = cursor.latest;
  if (nextNumber === number + 1) return;
  const range = { companyId, after: number, before: nextNumber };
  for (const erased of iterateErasedPunches(database, range)) {
    if (!erased.signature.equals(signReceipt(receiptKey, 'erased', erased))) continue;
    yield* checkGap(cursor.latest, erased.number);
    cursor.latest = erased;
  }
  yield* checkGap(cursor.latest, nextNumber);
}

function* checkPunch(
  context: ReceiptContext,
  cursor: ChainCursor,
  punch: HashedPunch & StoredReceipt,
): Iterable<Finding> {
  yield* checkErasures(context, cursor, punch.number);
  // After a gap the preceding hash is unknown, so this punch's hash cannot be computed.
  const followsGap = punch.number > cursor.latest.number + 1;
  const expected = computeReceipt(context.receiptKey, cursor.latest, punch);
  if (!followsGap && (punch.number !== expected.number || !punch.hash.equals(expected.hash))) {
    const message = `The punch with number ${punch.number} does not match its hash.`;
    yield { code: 'PunchAltered', companyId: punch.companyId, recordId: punch.id, message };
  }
  if (punch.number > cursor.latest.number) cursor.latest = punch;
}

function* checkHead(context: ReceiptContext, cursor: ChainCursor): Iterable<Finding> {
  const { companyId } = cursor.latest;
  const head = findChainHead(context.database, companyId);
  if (head) yield* checkErasures(context, cursor, head.number + 1);

  const { latest } = cursor;
  const isValid = head
    ? head.number >= latest.number &&
      head.signature.equals(signReceipt(context.receiptKey, 'head', head))
    : latest.number === 0;
  if (isValid) return;
  const message = `The record of the newest receipt is invalid. Punches after number ${latest.number} may have been removed.`;
  yield { code: 'ChainHeadInvalid', companyId, message };
}

/** Checks all companies in one pass over the punches. */
export function* checkReceiptChains(context: ReceiptContext): Iterable<Finding> {
  const cursorsByCompanyId = new Map<string, ChainCursor>(
    listAllIds(context.database, 'companies').map((id) => [id, { latest: getChainStart(id) }]),
  );
  for (const punch of iterateChainedPunches(context.database)) {
    const cursor = cursorsByCompanyId.get(punch.companyId);
    // The foreign key check reports a punch of an unknown company.
    if (cursor) yield* checkPunch(context, cursor, punch);
  }
  for (const cursor of cursorsByCompanyId.values()) yield* checkHead(context, cursor);
}
