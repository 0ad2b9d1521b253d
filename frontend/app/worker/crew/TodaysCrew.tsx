import type { ClockState } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { useActiveLeadName, useLedWorkOrder } from '../../../hooks/worker/time/crew';
import { CrewClockButton } from './CrewClockButton';

/** Renders nothing for a worker who is on no crew today. */
export function TodaysCrew({ state }: { state: ClockState }): ReactElement {
  const { t } = useTranslation('crew');
  const { openClockOutChoice } = usePunchFlow();
  const leadName = useActiveLeadName();
  const ledOrder = useLedWorkOrder(state);

  return (
    <>
      {ledOrder && <CrewClockButton workOrderId={ledOrder.id} />}
      {state.status === 'Off' && leadName ? (
        <Notice tone="neutral" icon="account-multiple" message={t('unknownIn', { name: leadName })}>
          <Button
            mode="outlined"
            tone="neutral"
            label={t('actions.Out')}
            onPress={openClockOutChoice}
          />
        </Notice>
      ) : null}
    </>
  );
}
