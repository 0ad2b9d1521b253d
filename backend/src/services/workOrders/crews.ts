import type { WorkOrder } from '@crewstamp/core';
import { listCrewMembers, saveJobLead } from '../../data/workOrders/crews';
import type { Database } from '../../data/database';
import type { StoredWorkOrder } from '../../data/workOrders/workOrders';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { createFieldError } from '../errors';
import { republishOrders } from './versioning';

export function attachCrew(database: Database, order: StoredWorkOrder): WorkOrder {
  const crew = order.status === 'Cancelled' ? [] : listCrewMembers(database, order.jobId);
  return crew.length > 1 ? { ...order, crew } : order;
}

export function assertLeadOnCrew(leadId: string | null | undefined, memberIds: string[]): void {
  if (leadId && !memberIds.includes(leadId)) throw createFieldError('leadId', 'NotOnJob');
}

/**
 * Names the lead of the job that `order` belongs to. A job keeps its lead when `leadId` is not on its
 * crew, as in a later week with a substitute. Must be called inside a commit.
 */
export function writeJobLead(
  context: ServerContext,
  caller: OfficeCaller,
  { jobId, title }: Pick<StoredWorkOrder, 'jobId' | 'title'>,
  leadId: string | null,
): void {
  const crew = listCrewMembers(context.database, jobId);
  const previousLead = crew.find(({ isLead }) => isLead);
  const lead = crew.find(({ userId }) => userId === leadId);
  if (leadId !== null && !lead) return;

  saveJobLead(context.database, { jobId, leadId, at: getNow(context) });
  const changedMember = lead ?? previousLead;
  if (!changedMember || lead === previousLead) return;
  const orderIds = crew.map(({ workOrderId }) => workOrderId);
  republishOrders(context, caller.companyId, orderIds);
  recordAuditEvent(context, caller, {
    subject: { type: 'WorkOrder', id: changedMember.workOrderId, name: title },
    before: { leadName: previousLead?.name ?? null },
    after: { leadName: lead?.name ?? null },
  });
}
