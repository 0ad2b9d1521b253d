import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { MutedText } from '../../../components/layouts/MutedText';
import { Dialog } from '../../../components/modals/Dialog';
import type { WorkerNavigation } from '../routes';

interface LongShiftDialogProps {
  onFinishNow: () => void;
  onDismiss: () => void;
}

export function LongShiftDialog({ onFinishNow, onDismiss }: LongShiftDialogProps): ReactElement {
  const { t } = useTranslation(['clock', 'common']);
  const navigation = useNavigation<WorkerNavigation>();
  return (
    <Dialog isVisible title={t('longShift.title')} onDismiss={onDismiss}>
      <MutedText variant="bodyLarge">{t('longShift.message')}</MutedText>
      <Button
        label={t('longShift.finishingNow')}
        onPress={() => {
          onDismiss();
          onFinishNow();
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
