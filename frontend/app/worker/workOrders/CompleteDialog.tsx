import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { MutedText } from '../../../components/layouts/MutedText';
import { Dialog } from '../../../components/modals/Dialog';
import { SPACING } from '../../../constants/theme';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { useClockState } from '../../../hooks/worker/time/clock';
import { useStorageWrite } from '../../../hooks/worker/useStorageWrite';

interface CompleteDialogProps {
  isVisible: boolean;
  /** Stores the completion. The dialog stays open and shows an error when this rejects. */
  onComplete: () => Promise<unknown>;
  onDismiss: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

export function CompleteDialog({
  isVisible,
  onComplete,
  onDismiss,
  children,
}: CompleteDialogProps): ReactElement {
  const { t } = useTranslation(['workOrders', 'common']);
  const { openClockOutChoice } = usePunchFlow();
  const { runWrite, errorMessage } = useStorageWrite();
  const [isSaving, setIsSaving] = useState(false);
  const isClockedIn = useClockState().status === 'ClockedIn';

  async function completeOrder(onCompleted?: () => void): Promise<void> {
    setIsSaving(true);
    const isSaved = await runWrite(onComplete);
    setIsSaving(false);
    if (!isSaved) return;
    onDismiss();
    onCompleted?.();
  }

  return (
    <Dialog
      isVisible={isVisible}
      title={t(isClockedIn ? 'complete.clockOutQuestion' : 'complete.question')}
      onDismiss={onDismiss}
    >
      <MutedText variant="bodyLarge">{t('complete.message')}</MutedText>
      <ErrorNotice message={errorMessage} />
      <View style={styles.buttons}>
        {isClockedIn && (
          <Button
            label={t('complete.andClockOut')}
            isDisabled={isSaving}
            onPress={() => completeOrder(openClockOutChoice)}
          />
        )}
        <Button
          mode={isClockedIn ? 'tonal' : 'contained'}
          label={t(isClockedIn ? 'complete.andStay' : 'complete.label')}
          isDisabled={isSaving}
          onPress={completeOrder}
        />
        {children}
        <Button mode="text" label={t('common:cancel')} onPress={onDismiss} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm } });
