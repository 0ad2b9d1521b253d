import { DAY_MS, getElapsedMs } from '@crewstamp/core';
import {
  shiftTimeWindow,
  type Assignee,
  type ScheduledOrder,
  type TimeWindow,
} from '@crewstamp/core/office';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../../contexts/SnackbarContext';
import { useScopedChange, type ChangeScope } from '../../../../hooks/office/workOrders/schedule';
import { useOfficeSession } from '../../../../hooks/office/session';
import { useFormat } from '../../../../hooks/useFormat';
import { ScopeDialog } from '../changeScope';
import { useDescribeOrderError } from '../../../../hooks/office/workOrders/useDescribeOrderError';

interface Move {
  order: ScheduledOrder;
  assignee: Assignee;
  timeWindow: TimeWindow;
}

interface OrderDrag {
  startDrag: (order: ScheduledOrder, date: string) => void;
  dropOrder: (assignee: Assignee, date: string) => void;
  /** Asks whether a move to another day includes the order's crew or its later weeks. */
  scopeDialog: ReactElement | null;
}

export function useOrderDrag(): OrderDrag {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormat();
  const { timeZone } = useOfficeSession().company;
  const showSnackbar = useSnackbar();
  const describeError = useDescribeOrderError();
  const scopedChange = useScopedChange();
  const sourceRef = useRef<{ order: ScheduledOrder; date: string }>(null);
  const [pendingMove, setPendingMove] = useState<Move | null>(null);

  function describeMove({
    order,
    assignee,
    timeWindow,
  }: Move): Record<'title' | 'name' | 'date', string> {
    const date = formatDate(timeWindow.startAt, 'shortWithWeekday', timeZone);
    return { title: order.title, name: assignee.displayName, date };
  }

  async function saveMove(move: Move, scope: ChangeScope): Promise<void> {
    const assigneeIds = scope === 'Order' ? [move.assignee.id] : undefined;
    await scopedChange.mutateAsync({
      order: move.order,
      scope,
      change: { ...move.timeWindow, assigneeIds },
    });
    showSnackbar(t('move.done', describeMove(move)));
  }

  function dropOrder(assignee: Assignee, date: string): void {
    if (!sourceRef.current) return;
    const { order, date: sourceDate } = sourceRef.current;
    sourceRef.current = null;
    const isReassigned = assignee.id !== order.assigneeId;
    if (!isReassigned && date === sourceDate) return;

    const dayCount = getElapsedMs(sourceDate, date) / DAY_MS;
    const move = { order, assignee, timeWindow: shiftTimeWindow(order, dayCount, timeZone) };
    if (!isReassigned && (order.crewSize > 1 || order.seriesId)) setPendingMove(move);
    else saveMove(move, 'Order').catch((error: unknown) => showSnackbar(describeError(error)));
  }

  return {
    startDrag: (order, date) => {
      sourceRef.current = { order, date };
    },
    dropOrder,
    scopeDialog: pendingMove && (
      <ScopeDialog
        title={t('move.question', describeMove(pendingMove))}
        confirmLabel={t('move.confirm')}
        context={{
          assigneeName: pendingMove.order.assigneeName,
          hasCrew: pendingMove.order.crewSize > 1,
          hasFollowingWeeks: pendingMove.order.seriesId !== null,
        }}
        onConfirm={(scope) => saveMove(pendingMove, scope)}
        onDismiss={() => setPendingMove(null)}
      />
    ),
  };
}
