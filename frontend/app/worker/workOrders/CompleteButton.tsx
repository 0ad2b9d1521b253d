import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/buttons/Button';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import { useSignOffDraft } from '../../../hooks/worker/signOffs';
import { useCompleteWorkOrder } from '../../../hooks/worker/workOrders';
import type { WorkerNavigation } from '../routes';
import { CompleteDialog } from './CompleteDialog';

interface CompleteButtonProps extends Pick<ButtonProps, 'mode'> {
  workOrderId: string;
}

/** Opens a sign-off that has been started, so that completing the order does not leave it unsent. */
export function CompleteButton({ workOrderId, mode }: CompleteButtonProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation<WorkerNavigation>();
  const completeWorkOrder = useCompleteWorkOrder();
  const hasDraft = useSignOffDraft(workOrderId) !== undefined;
  const hasRoomForIcon = useBreakpoint('regular');
  const [isOpen, setIsOpen] = useState(false);

  function openSignOff(): void {
    setIsOpen(false);
    navigation.navigate('SignOff', { workOrderId });
  }

  return (
    <>
      <Button
        mode={mode}
        icon={hasRoomForIcon ? 'check' : undefined}
        label={t('complete.label')}
        onPress={hasDraft ? openSignOff : () => setIsOpen(true)}
      />
      <CompleteDialog
        isVisible={isOpen}
        onComplete={() => completeWorkOrder(workOrderId)}
        onDismiss={() => setIsOpen(false)}
      >
        <Button mode="outlined" icon="draw-pen" label={t('signOff.add')} onPress={openSignOff} />
      </CompleteDialog>
    </>
  );
}
