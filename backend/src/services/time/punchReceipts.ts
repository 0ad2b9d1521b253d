import { createHmac, type KeyObject } from 'node:crypto';
import { commitInBatches } from '../../data/batches';
import type { Database } from '../../data/database';
import {
  deletePunchBatch,
  findChainHead,
  findNextPunch,
  HASHED_FIELDS,
  insertErasedPunch,
  saveChainHead,
  savePunchReceipt,
  type HashedPunch,
  type StoredReceipt,
} from '../../data/time/punchReceipts';

const FIRST_SCHEMA_VERSION_WITH_RECEIPTS = 15;

export interface ReceiptContext {
  database: Database;
  receiptKey: KeyObject;
}

/** The predecessor of a company's first receipt. */
export function getChainStart(companyId: string): StoredReceipt {
  return { companyId, number: 0, hash: Buffer.alloc(0) };
}

export function computeReceipt(
  receiptKey: KeyObject,
  previous: StoredReceipt,
  punch: HashedPunch,
): StoredReceipt {
  const number = previous.number + 1;
  const hash = createHmac('sha256', receiptKey)
    .update(JSON.stringify([number, ...HASHED_FIELDS.map((field) => punch[field])]))
    .update(previous.hash)
    .digest();
  return { companyId: punch.companyId, number, hash };
}

/** Attests that `receipt` is the head of its chain, or that the server erased its punch. */
export function signReceipt(
  receiptKey: KeyObject,
  claim: 'head' | 'erased',
  receipt: StoredReceipt,
): Buffer {
  return createHmac('sha256', receiptKey)
    .update(JSON.stringify([claim, receipt.companyId, receipt.number]))
    .update(receipt.hash)
    .digest();
}

/** Appends one company's `punches` to its chain. The caller must store the receipts in the same commit. */
export function issueReceipts<Punch extends HashedPunch>(
  { database, receiptKey }: ReceiptContext,
  punches: readonly Punch[],
): { punch: Punch; receipt: StoredReceipt }[] {
  const companyId = punches[0]?.companyId;
  if (companyId === undefined) return [];
  let receipt: StoredReceipt = findChainHead(database, companyId) ?? getChainStart(companyId);
  const receipts = punches.map((punch) => {
    receipt = computeReceipt(receiptKey, receipt, punch);
    return { punch, receipt };
  });
  saveChainHead(database, { signature: signReceipt(receiptKey, 'head', receipt), ...receipt });
  return receipts;
}

/** Issues the receipts of a database that predates them. SQL cannot, because it lacks the key. */
export function backfillReceipts(context: ReceiptContext, previousSchemaVersion: number): void {
  if (previousSchemaVersion >= FIRST_SCHEMA_VERSION_WITH_RECEIPTS) return;
  const { database } = context;
  for (
    let punch = findNextPunch(database, 0);
    punch;
    punch = findNextPunch(database, punch.rowId)
  ) {
    for (const { receipt } of issueReceipts(context, [punch]))
      savePunchReceipt(database, punch.id, receipt);
  }
}

/** Deletes a person's punches, and keeps each one's number and hash so that the chain stays whole. */
export function erasePunches(
  { database, receiptKey }: ReceiptContext,
  userId: string,
): Promise<void> {
  return commitInBatches(database, () => {
    const receipts = deletePunchBatch(database, userId);
    for (const receipt of receipts)
      insertErasedPunch(database, {
        ...receipt,
        signature: signReceipt(receiptKey, 'erased', receipt),
      });
    return receipts.length;
  });
}
