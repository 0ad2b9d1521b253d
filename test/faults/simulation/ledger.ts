import { isDeepStrictEqual } from 'node:util';
import type { TimeEntry } from '@crewstamp/core';
import type { ConfirmedPunch } from '../../../frontend/services/time/recordPunches';

export interface ConfirmedExpense {
  userId: string;
  /** Unique in a run, so that a copy under another id is found. */
  supplier: string;
  amountText: string;
  photoHashes: string[];
}

/** What the app has confirmed to its users. It is kept outside the phones, so no fault changes it. */
export interface Ledger {
  /** The values are from `getPunchKey`. */
  punchKeysById: Map<string, string>;
  /** Each entry as the phone showed it after its clock-out. */
  closedEntries: TimeEntry[];
  expensesById: Map<string, ConfirmedExpense>;
  /** Each `note` is unique in a run. */
  mileageClaims: { userId: string; note: string; amountMinor: number }[];
  /** Each `customerName` is unique in a run. */
  signOffs: { userId: string; customerName: string; photoHashes: string[] }[];
  /** The reason of each correction request, which is unique in a run. */
  correctionReasons: string[];
  /** Everyone who was deactivated at some time during the run. */
  deactivatedUserIds: string[];
}

/** Identifies a punch by its content, so that a copy under another id is found. */
export function getPunchKey(userId: string, punch: ConfirmedPunch): string {
  return [userId, punch.type, punch.claimedAt ?? punch.at, punch.siteId, punch.reason].join(' ');
}

/** Returns a violation unless the server's `copies` are exactly one `expected`. */
export function compareCopies(name: string, copies: unknown[], expected: unknown): string[] {
  return isDeepStrictEqual(copies, [expected])
    ? []
    : [
        `${name} is ${JSON.stringify(copies)} on the server; expected ${JSON.stringify([expected])}`,
      ];
}

export function countConfirmedItems({
  punchKeysById,
  expensesById,
  mileageClaims,
  signOffs,
}: Ledger): Record<string, number> {
  return {
    punches: punchKeysById.size,
    expenses: expensesById.size,
    mileageClaims: mileageClaims.length,
    signOffs: signOffs.length,
    receiptPhotos: [...expensesById.values()].flatMap(({ photoHashes }) => photoHashes).length,
  };
}
