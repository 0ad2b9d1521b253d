import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { MutedText } from '../../../components/layouts/MutedText';
import { Dialog } from '../../../components/modals/Dialog';
import type { WorkerNavigation } from '../routes';

interface LongShiftDialogProps {
  onConfirm: () => void;
  /** Defaults to "Finishing now". */
  confirmLabel?: string;
  onDismiss: () => void;
}

export function LongShiftDialog({
  onConfirm,
  confirmLabel,
  onDismiss,
}: LongShiftDialogProps): ReactElement {
  const { t } = useTranslation(['clock', 'common']);
  const navigation = useNavigation<WorkerNavigation>();
  return (
    <Dialog isVisible title={t('longShift.title')} onDismiss={onDismiss}>
      <MutedText variant="bodyLarge">{t('longShift.message')}</MutedText>
      <Button
        label={confirmLabel ?? t('longShift.finishingNow')}
        onPress={() => {
          onDismiss();
          onConfirm();
        }}
      />
      <Button
        mode="tonal"
        label={t('longShift.forgot')}
        onPress={() => {
          onDismiss();
          navigation.navigate('ForgotClockOut');
        }}
      />
      <Button mode="text" label={t('common:cancel')} onPress={onDismiss} />
    </Dialog>
  );
}
