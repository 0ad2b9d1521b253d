import type { CorrectedTime, DerivedEntry } from '@crewstamp/core';
import { getLocalDate, getRangeOfDates } from '@crewstamp/core/office';
import {
  findWorkOrderBy,
  listPlannedOrderIds,
  wasEverAssigned,
} from '../../data/workOrders/workOrders';
import type { OfficeCaller } from '../callers';
import { getCompany } from '../company/companies';
import type { ServerContext } from '../context';
import { createFieldError } from '../errors';
import { getPerson } from '../company/people';

type PersonTime = CorrectedTime & { userId: string };

/** The rule of a plain clock-in: the person's order, when they have exactly one at the site that day. */
function findOnlyOrderId(
  context: ServerContext,
  caller: OfficeCaller,
  time: PersonTime,
): string | undefined {
  const timeZone =
    getPerson(context, caller, time.userId).timeZone ?? getCompany(context, caller).timeZone;
  const date = getLocalDate(time.startAt, timeZone);
  const ids = listPlannedOrderIds(context.database, time, getRangeOfDates(date, date, timeZone));
  return ids.length === 1 ? ids[0] : undefined;
}

/** Returns the order at whose rate `time` is billed. `entry` is the one that `time` replaces. */
export function resolveCorrectedOrderId(
  context: ServerContext,
  caller: OfficeCaller,
  time: PersonTime,
  entry: DerivedEntry | undefined,
): string | undefined {
  const { database } = context;
  if (time.workOrderId) {
    const order = findWorkOrderBy(database, caller.companyId, 'id', time.workOrderId);
    if (order?.siteId !== time.siteId || !wasEverAssigned(database, time.userId, order.id))
      throw createFieldError('workOrderId', 'NotFound');
    return order.id;
  }
  if (entry?.workOrderId && entry.siteId === time.siteId) return entry.workOrderId;
  return findOnlyOrderId(context, caller, time);
}
