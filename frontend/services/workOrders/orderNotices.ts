import {
  isScheduledWithin,
  isWorkOrderOpen,
  type WorkOrder,
  type WorkOrderDelta,
} from '@crewstamp/core';
import i18next from 'i18next';
import type { FieldContext } from '../fieldContext';
import { selectActiveRecords } from '../store/fieldState';
import type { OrderNotice, RecordsById } from '../store/records';
import { getLocalDay } from '../time/entries';

/** `before` is undefined for a new order, and `after` for one that was given to someone else. */
function classifyChange(
  before: WorkOrder | undefined,
  after: WorkOrder | undefined,
  nowMs: number,
): OrderNotice['kind'] | null {
  const today = getLocalDay(nowMs);
  const todayAndTomorrow = { from: today.from, to: getLocalDay(Date.parse(today.to)).to };
  const isUpcoming = [before, after].some(
    (order) => order && isWorkOrderOpen(order) && isScheduledWithin(order, todayAndTomorrow),
  );
  if (!isUpcoming) return null;
  if (!after) return 'Removed';
  if (after.status === 'Cancelled') return 'Cancelled';
  if (!before || before.status === 'Cancelled')
    return isScheduledWithin(after, today) ? 'NewToday' : 'NewTomorrow';
  const isMoved =
    before.startAt !== after.startAt ||
    before.endAt !== after.endAt ||
    before.siteId !== after.siteId;
  return isMoved ? 'Moved' : null;
}

export function findOrderNotices(
  storedOrders: RecordsById<'workOrders'>,
  { items, removedIds }: WorkOrderDelta,
  nowMs: number,
): RecordsById<'orderNotices'> {
  const notices: RecordsById<'orderNotices'> = {};
  for (const order of removedIds.flatMap((id) => storedOrders[id] ?? [])) {
    const kind = classifyChange(order, undefined, nowMs);
    if (kind) notices[order.id] = { kind, orderTitle: order.title };
  }
  for (const order of items) {
    const kind = classifyChange(storedOrders[order.id], order, nowMs);
    if (kind) notices[order.id] = { kind, orderTitle: order.title };
  }
  return notices;
}

/** Shows a notification for each stored notice of the signed-in user, and deletes the notice. */
export async function showOrderNotices({
  store,
  recordStore,
  platform,
}: FieldContext): Promise<void> {
  const { userId, orderNotices } = selectActiveRecords(store.getState());
  for (const [workOrderId, notice] of Object.entries(orderNotices)) {
    await platform.notifier.scheduleReminder({
      id: `order.${workOrderId}`,
      title: i18next.t(`crew:notices.${notice.kind}`),
      body: notice.orderTitle,
      target:
        notice.kind === 'Removed' ? { screen: 'Today' } : { screen: 'WorkOrder', workOrderId },
    });
    // A sync may have replaced the notice meanwhile.
    await recordStore.writeBestEffort(userId, 'orderNotices', (current) =>
      current[workOrderId] === notice ? { [workOrderId]: null } : {},
    );
  }
}
