import { isWorkOrderOpen } from '@crewstamp/core';
import type { OfficeWorkOrder } from '@crewstamp/core/office';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/buttons/Button';
import { PageHeading } from '../../../../components/layouts/PageHeading';
import { StatusChip } from '../../../../components/feedback/StatusChip';
import { useSnackbar } from '../../../../contexts/SnackbarContext';
import {
  useSaveWorkOrder,
  useScopedChange,
  type ChangeScope,
} from '../../../../hooks/office/workOrders/schedule';
import { ScopeDialog, type ScopeContext } from '../changeScope';
import { OrderStatusChip, useFormatTimeWindow } from '../orderDisplay';
import { useDescribeOrderError } from '../../../../hooks/office/workOrders/useDescribeOrderError';

interface OrderHeadingProps {
  order: OfficeWorkOrder;
  scopeContext: ScopeContext;
  onStatusChanged: () => void;
}

/** Names the order, and cancels or restores it. */
export function OrderHeading({
  order,
  scopeContext,
  onStatusChanged,
}: OrderHeadingProps): ReactElement {
  const { t } = useTranslation('schedule');
  const formatTimeWindow = useFormatTimeWindow();
  const showSnackbar = useSnackbar();
  const describeError = useDescribeOrderError();
  const scopedChange = useScopedChange();
  const saveOrder = useSaveWorkOrder();
  const [isCancelling, setIsCancelling] = useState(false);

  async function cancelOrder(scope: ChangeScope): Promise<void> {
    await scopedChange.mutateAsync({ order, scope, change: { status: 'Cancelled' } });
    showSnackbar(t('cancel.done'));
    onStatusChanged();
  }

  async function restoreOrder(): Promise<void> {
    try {
      await saveOrder.mutateAsync({ id: order.id, data: { status: 'Assigned' } });
      showSnackbar(t('cancel.restored'));
      onStatusChanged();
    } catch (error) {
      showSnackbar(describeError(error));
    }
  }

  return (
    <>
      <PageHeading
        title={order.title}
        subtitle={`${order.assigneeName}\n${formatTimeWindow(order)}`}
        status={
          <>
            <OrderStatusChip status={order.status} />
            {order.seriesId ? <StatusChip icon="repeat" label={t('board.weekly')} /> : null}
            {order.externalRef ? (
              <StatusChip icon="link-variant" label={order.externalRef} />
            ) : null}
          </>
        }
        actions={
          <>
            {isWorkOrderOpen(order) && (
              <Button
                mode="outlined"
                tone="error"
                label={t('cancel.action')}
                onPress={() => setIsCancelling(true)}
              />
            )}
            {order.status === 'Cancelled' && (
              <Button
                mode="tonal"
                label={t('cancel.restore')}
                isLoading={saveOrder.isPending}
                onPress={restoreOrder}
              />
            )}
          </>
        }
      />
      {isCancelling && (
        <ScopeDialog
          title={t('cancel.question', { title: order.title })}
          message={t('cancel.message')}
          confirmLabel={t('cancel.action')}
          cancelLabel={t('cancel.keep')}
          tone="error"
          context={scopeContext}
          onConfirm={cancelOrder}
          onDismiss={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
