import { isWorkOrderOpen } from '@crewstamp/core';
import { createRecordsSelector } from '../store/selectors';
import { selectWorkOrders } from './workOrders';

/** The number of the worker's open orders, by site id. A site without any is absent. */
export const selectOpenOrderCounts = createRecordsSelector(
  [selectWorkOrders],
  (orders): ReadonlyMap<string, number> => {
    const counts = new Map<string, number>();
    for (const { siteId } of orders.filter(isWorkOrderOpen)) {
      counts.set(siteId, (counts.get(siteId) ?? 0) + 1);
    }
    return counts;
  },
);
