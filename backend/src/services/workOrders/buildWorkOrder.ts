import type { WorkOrderStatus } from '@crewstamp/core';
import { findTimeWindowErrors, type NewWorkOrder } from '@crewstamp/core/office';
import type { Database } from '../../data/database';
import { listJobOrders } from '../../data/workOrders/officeWorkOrders';
import { findPersonBy } from '../../data/company/people';
import { findSiteBy } from '../../data/company/sites';
import { findWorkOrderBy, type StoredWorkOrder } from '../../data/workOrders/workOrders';
import { assertNoFieldErrors, assertUnique, createFieldError, requireRecord } from '../errors';
import { createId } from '../identifiers';

export type UnpublishedWorkOrder = Omit<StoredWorkOrder, 'updatedAt'>;

type Progress = Pick<StoredWorkOrder, 'status' | 'startedAt' | 'completedAt' | 'cancelledAt'>;

/**
 * A sender that repeats an earlier status does not undo the worker's progress. To start an order
 * again, cancel it and then set it to Assigned.
 */
function resolveStatus(
  before: UnpublishedWorkOrder | undefined,
  input: NewWorkOrder,
): WorkOrderStatus {
  const status = input.status ?? before?.status ?? 'Assigned';
  if (status === 'Cancelled' || status === 'Completed') return status;
  if (before?.status === 'Completed') return 'Completed';
  if (before?.status !== 'InProgress') return status;
  // A new assignee has not started the order yet.
  return before.assigneeId === input.assigneeId ? 'InProgress' : 'Assigned';
}

function buildProgress(
  before: Progress | undefined,
  status: WorkOrderStatus,
  now: string,
): Progress {
  const { startedAt = null, completedAt = null, cancelledAt = null } = before ?? {};
  switch (status) {
    case 'Assigned':
      return { status, startedAt: null, completedAt: null, cancelledAt: null };
    case 'InProgress':
      return { status, startedAt: startedAt ?? now, completedAt: null, cancelledAt: null };
    case 'Completed':
      return { status, startedAt, completedAt: completedAt ?? now, cancelledAt: null };
    case 'Cancelled':
      return { status, startedAt, completedAt, cancelledAt: cancelledAt ?? now };
  }
}

/** Throws an error for `field` unless the person is active and not an administrator. */
export function assertAssignable(
  database: Database,
  companyId: string,
  personId: string,
  field: string,
): void {
  const person = requireRecord(findPersonBy(database, companyId, 'id', personId), field);
  if (!person.active) throw createFieldError(field, 'Inactive');
  if (person.role === 'Admin') throw createFieldError(field, 'NotAssignable');
}

function assertOneOrderPerMember(
  database: Database,
  before: UnpublishedWorkOrder,
  after: UnpublishedWorkOrder,
): void {
  const joinsCrew = before.assigneeId !== after.assigneeId || before.status === 'Cancelled';
  if (!joinsCrew || after.status === 'Cancelled') return;
  const isMember = listJobOrders(database, after.companyId, after.jobId).some(
    ({ assigneeId, status }) => assigneeId === after.assigneeId && status !== 'Cancelled',
  );
  if (isMember) throw createFieldError('assigneeId', 'AlreadyOnJob');
}

/** Returns the order that results from applying `input`, or throws if a rule forbids it. Writes nothing. */
export function buildWorkOrder(
  database: Database,
  { companyId }: { companyId: string },
  before: UnpublishedWorkOrder | undefined,
  input: NewWorkOrder,
  now: string,
): UnpublishedWorkOrder {
  const site = requireRecord(findSiteBy(database, companyId, 'id', input.siteId), 'siteId');
  if (site.id !== before?.siteId && !site.active) throw createFieldError('siteId', 'Inactive');
  if (input.assigneeId !== before?.assigneeId) {
    assertAssignable(database, companyId, input.assigneeId, 'assigneeId');
  }
  assertNoFieldErrors(findTimeWindowErrors(input));

  const id = createId();
  const after: UnpublishedWorkOrder = {
    id,
    jobId: id,
    companyId,
    externalRef: null,
    description: '',
    contactNotes: '',
    hourlyRateMinor: null,
    ...before,
    ...input,
    clientId: site.clientId,
    ...buildProgress(before, resolveStatus(before, input), now),
  };
  if (after.externalRef) {
    const holder = findWorkOrderBy(database, companyId, 'external_ref', after.externalRef);
    assertUnique('externalRef', holder, after.id);
  }
  if (before) assertOneOrderPerMember(database, before, after);
  return after;
}
