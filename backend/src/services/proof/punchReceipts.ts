import { createHmac, type KeyObject } from 'node:crypto';
import type { Database } from '../../data/database';
import {
  findChainHead,
  findNextPunch,
  HASHED_FIELDS,
  saveChainHead,
  savePunchReceipt,
  type HashedPunch,
  type SignedReceipt,
  type StoredReceipt,
} from '../../data/proof/punchReceipts';

const HASH_BYTE_COUNT = 32;
const FIRST_SCHEMA_VERSION_WITH_RECEIPTS = 15;

export interface ReceiptContext {
  database: Database;
  receiptKey: KeyObject;
}

/** The predecessor of a company's first receipt. */
export function getChainStart(companyId: string): StoredReceipt {
  return { companyId, number: 0, hash: Buffer.alloc(0) };
}

/** One HMAC yields both values: its first half is the hash, and its second half signs the head. */
export function computeReceipt(
  receiptKey: KeyObject,
  previous: StoredReceipt,
  punch: HashedPunch,
): SignedReceipt {
  const number = previous.number + 1;
  const digest = createHmac('sha512', receiptKey)
    .update(JSON.stringify([number, ...HASHED_FIELDS.map((field) => punch[field])]))
    .update(previous.hash)
    .digest();
  return {
    companyId: punch.companyId,
    number,
    hash: digest.subarray(0, HASH_BYTE_COUNT),
    signature: digest.subarray(HASH_BYTE_COUNT),
  };
}

export function signErasure(receiptKey: KeyObject, receipt: StoredReceipt): Buffer {
  return createHmac('sha256', receiptKey)
    .update(JSON.stringify(['erased', receipt.companyId, receipt.number]))
    .update(receipt.hash)
    .digest();
}

/** Appends `punch` to its company's chain. The same commit must store the result with the punch. */
export function issueReceipt(
  { database, receiptKey }: ReceiptContext,
  punch: HashedPunch,
): StoredReceipt {
  const previous = findChainHead(database, punch.companyId) ?? getChainStart(punch.companyId);
  const receipt = computeReceipt(receiptKey, previous, punch);
  saveChainHead(database, receipt);
  return receipt;
}

/** Issues the receipts of a database that predates them. SQL cannot, because it lacks the key. */
export function backfillReceipts(context: ReceiptContext, previousSchemaVersion: number): void {
  if (previousSchemaVersion >= FIRST_SCHEMA_VERSION_WITH_RECEIPTS) return;
  const { database } = context;
  for (let punch = findNextPunch(database, 0); punch; punch = findNextPunch(database, punch.rowId))
    savePunchReceipt(database, punch.id, issueReceipt(context, punch));
}
