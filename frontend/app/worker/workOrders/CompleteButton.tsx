import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/buttons/Button';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/layouts/Notice';
import { Dialog } from '../../../components/modals/Dialog';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { useClockState } from '../../../hooks/worker/clock';
import { useStorageWrite } from '../../../hooks/worker/useStorageWrite';
import { useCompleteWorkOrder } from '../../../hooks/worker/workOrders';

interface CompleteButtonProps extends Pick<ButtonProps, 'mode' | 'style'> {
  workOrderId: string;
}

export function CompleteButton({ workOrderId, ...buttonProps }: CompleteButtonProps): ReactElement {
  const { t } = useTranslation(['workOrders', 'common']);
  const { openClockOutChoice } = usePunchFlow();
  const completeWorkOrder = useCompleteWorkOrder();
  const { runWrite, errorMessage } = useStorageWrite();
  const isClockedIn = useClockState().status === 'ClockedIn';
  const [isOpen, setIsOpen] = useState(false);

  async function completeOrder(onCompleted?: () => void): Promise<void> {
    if (!(await runWrite(() => completeWorkOrder(workOrderId)))) return;
    setIsOpen(false);
    onCompleted?.();
  }

  return (
    <>
      <Button
        {...buttonProps}
        icon="check"
        label={t('complete.label')}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        isVisible={isOpen}
        title={t(isClockedIn ? 'complete.clockOutQuestion' : 'complete.question')}
        onDismiss={() => setIsOpen(false)}
      >
        <MutedText variant="bodyLarge">{t('complete.message')}</MutedText>
        {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
        {isClockedIn && (
          <Button
            label={t('complete.andClockOut')}
            onPress={() => completeOrder(openClockOutChoice)}
          />
        )}
        <Button
          mode={isClockedIn ? 'tonal' : 'contained'}
          label={t(isClockedIn ? 'complete.andStay' : 'complete.label')}
          onPress={completeOrder}
        />
        <Button mode="text" label={t('common:cancel')} onPress={() => setIsOpen(false)} />
      </Dialog>
    </>
  );
}
