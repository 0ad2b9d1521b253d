import { addToInstant } from '@crewstamp/core';
import type { PayEntry, Person } from '@crewstamp/core/office';
import type { Database } from '../../data/database';
import { getPaidFirmsByEntryId } from '../../data/pay/ledger';
import {
  listPastRoles,
  saveLatestPastRole,
  type PastRole,
  type RoleAndFirm,
} from '../../data/pay/pastRoles';
import type { Payee } from '../../data/pay/payees';

export interface RoleChange {
  userId: string;
  before: RoleAndFirm;
}

export function hasRoleChanged(before: RoleAndFirm, after: RoleAndFirm): boolean {
  return before.role !== after.role || before.firm !== after.firm;
}

export function getRoleAt(
  current: RoleAndFirm,
  pastRoles: readonly PastRole[],
  instant: string,
): RoleAndFirm {
  const { role, firm } = pastRoles.find(({ endedAt }) => instant < endedAt) ?? current;
  return { role, firm };
}

/** Returns who invoices the person's work at `instant`, or null when they were an employee then. */
export function getInvoicingFirm(
  person: Pick<Person, 'displayName' | 'role' | 'firm'>,
  pastRoles: readonly PastRole[],
  instant: string,
): string | null {
  const { role, firm } = getRoleAt(person, pastRoles, instant);
  return role === 'Subcontractor' ? (firm ?? person.displayName) : null;
}

/**
 * Returns a function that tells who invoices an entry of `payee`, or null for payroll. A paid entry
 * stays with whoever was paid, so a backdated role takes back none of its overtime.
 */
export function createEntryFirmLookup(
  database: Database,
  payee: Payee,
): (entry: Pick<PayEntry, 'id' | 'startAt'>) => string | null {
  const pastRoles = listPastRoles(database, payee.userId);
  const paidFirms =
    pastRoles.length > 0 ? getPaidFirmsByEntryId(database, payee.userId) : undefined;
  return ({ id, startAt }) => {
    const paidFirm = paidFirms?.get(id);
    return paidFirm === undefined ? getInvoicingFirm(payee, pastRoles, startAt) : paidFirm;
  };
}

/** Makes the person's current role and firm apply from `since`. Must be called inside a commit. */
export function recordRoleChange(
  database: Database,
  { userId, before }: RoleChange,
  since: string,
): void {
  const previous = getRoleAt(before, listPastRoles(database, userId), addToInstant(since, -1));
  saveLatestPastRole(database, userId, { ...previous, endedAt: since });
}
