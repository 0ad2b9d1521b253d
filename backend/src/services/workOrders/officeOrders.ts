import { isDeepStrictEqual } from 'node:util';
import {
  getOpenRangeOfDates,
  type NewWorkOrder,
  type Page,
  type WorkOrderChange,
  type WorkOrdersQuery,
} from '@crewstamp/core/office';
import {
  findNamedWorkOrderBy,
  selectWorkOrdersPage,
  type NamedWorkOrder,
} from '../../data/workOrders/officeWorkOrders';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller } from '../callers';
import { getCompany } from '../company/companies';
import { getNow, type ServerContext } from '../context';
import { requireRecord } from '../errors';
import { buildWorkOrder } from './buildWorkOrder';
import { publishWorkOrder } from './versioning';

export function getWorkOrder(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): NamedWorkOrder {
  return requireRecord(findNamedWorkOrderBy(context.database, caller.companyId, 'id', id));
}

export function listWorkOrders(
  context: ServerContext,
  caller: OfficeCaller,
  { from, to, ...query }: WorkOrdersQuery,
): Page<NamedWorkOrder> {
  const { timeZone } = getCompany(context, caller);
  return selectWorkOrdersPage(context.database, caller.companyId, {
    ...query,
    ...getOpenRangeOfDates(from, to, timeZone),
  });
}

function findByExternalRef(
  context: ServerContext,
  caller: OfficeCaller,
  { externalRef }: NewWorkOrder,
): NamedWorkOrder | undefined {
  return externalRef
    ? findNamedWorkOrderBy(context.database, caller.companyId, 'external_ref', externalRef)
    : undefined;
}

/**
 * Creates an order, or updates `before`. An update that changes nothing is not published. Must be
 * called inside a commit.
 */
export function writeWorkOrder(
  context: ServerContext,
  caller: OfficeCaller,
  before: NamedWorkOrder | undefined,
  input: NewWorkOrder & { jobId?: string },
): NamedWorkOrder {
  const order = buildWorkOrder(context.database, caller, before, input, getNow(context));
  if (before && isDeepStrictEqual(before, order)) return before;

  publishWorkOrder(context, before, order);
  const after = getWorkOrder(context, caller, order.id);
  recordAuditEvent(context, caller, {
    subject: { type: 'WorkOrder', id: after.id, name: after.title },
    before,
    after,
  });
  return after;
}

/** Creates an order, or updates the one that has `externalRef`. */
export function upsertWorkOrder(
  context: ServerContext,
  caller: OfficeCaller,
  input: NewWorkOrder,
): Promise<NamedWorkOrder> {
  return context.database.commit(() =>
    writeWorkOrder(context, caller, findByExternalRef(context, caller, input), input),
  );
}

/** Must be called inside a commit. */
export function writeWorkOrderChange(
  context: ServerContext,
  caller: OfficeCaller,
  before: NamedWorkOrder,
  change: WorkOrderChange,
): NamedWorkOrder {
  return writeWorkOrder(context, caller, before, { ...before, ...change });
}

export function updateWorkOrder(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
  change: WorkOrderChange,
): Promise<NamedWorkOrder> {
  return context.database.commit(() =>
    writeWorkOrderChange(context, caller, getWorkOrder(context, caller, id), change),
  );
}
