import { addToInstant } from '@crewstamp/core';
import type { Person } from '@crewstamp/core/office';
import type { Database } from '../../data/database';
import {
  listPastRoles,
  saveLatestPastRole,
  type PastRole,
  type RoleAndFirm,
} from '../../data/pay/pastRoles';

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

/** Makes the person's current role and firm apply from `since`. Must be called inside a commit. */
export function recordRoleChange(
  database: Database,
  { userId, before }: RoleChange,
  since: string,
): void {
  const previous = getRoleAt(before, listPastRoles(database, userId), addToInstant(since, -1));
  saveLatestPastRole(database, userId, { ...previous, endedAt: since });
}
