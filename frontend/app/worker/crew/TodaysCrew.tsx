import { isLedByAssignee, isWorkOrderOpen, type ClockState } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { useActiveLeadName } from '../../../hooks/worker/time/crew';
import { useTodaysWorkOrders, useWorkOrders } from '../../../hooks/worker/workOrders';
import { CrewClockButton } from './CrewClockButton';

/** Renders nothing for a worker who is on no crew today. */
export function TodaysCrew({ state }: { state: ClockState }): ReactElement {
  const { t } = useTranslation('crew');
  const { openClockOutChoice } = usePunchFlow();
  const leadName = useActiveLeadName();
  const currentOrderId = state.status === 'Off' ? null : state.entry.workOrderId;
  const currentOrder = useWorkOrders()
    .filter(isLedByAssignee)
    .find(({ id }) => id === currentOrderId);
  const todaysOrders = useTodaysWorkOrders().filter(isLedByAssignee);
  const ledOrder = currentOrder ?? todaysOrders.find(isWorkOrderOpen) ?? todaysOrders.at(-1);

  return (
    <>
      {ledOrder && <CrewClockButton workOrderId={ledOrder.id} />}
      {state.status === 'Off' && leadName ? (
        <Notice tone="neutral" icon="account-multiple" message={t('unknownIn', { name: leadName })}>
          <Button mode="outlined" label={t('actions.Out')} onPress={openClockOutChoice} />
        </Notice>
      ) : null}
    </>
  );
}
