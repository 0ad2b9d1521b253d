import { findTimeWindowErrors, type NewWorkOrder } from '@crewstamp/core/office';
import type { Database } from '../../data/database';
import { findPersonBy } from '../../data/people';
import { findSiteBy } from '../../data/sites';
import { findWorkOrderBy, type StoredWorkOrder } from '../../data/workOrders';
import { ApiError, assertUnique, createFieldError, requireRecord } from '../errors';
import { createId } from '../identifiers';

export type UnpublishedWorkOrder = Omit<StoredWorkOrder, 'updatedAt'>;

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
    const assignee = requireRecord(
      findPersonBy(database, companyId, 'id', input.assigneeId),
      'assigneeId',
    );
    if (!assignee.active) throw createFieldError('assigneeId', 'Inactive');
    if (assignee.role === 'Admin') throw createFieldError('assigneeId', 'Invalid');
  }
  const fields = findTimeWindowErrors(input);
  if (Object.keys(fields).length > 0) throw new ApiError('InvalidInput', { fields });

  const status = input.status ?? before?.status ?? 'Assigned';
  const after: UnpublishedWorkOrder = {
    id: createId(),
    companyId,
    externalRef: null,
    description: '',
    contactNotes: '',
    startedAt: null,
    ...before,
    ...input,
    clientId: site.clientId,
    status,
    completedAt: status === 'Completed' ? (before?.completedAt ?? now) : null,
    cancelledAt: status === 'Cancelled' ? (before?.cancelledAt ?? now) : null,
  };
  if (after.externalRef) {
    const holder = findWorkOrderBy(database, companyId, 'external_ref', after.externalRef);
    assertUnique('externalRef', holder, after.id);
  }
  return after;
}
