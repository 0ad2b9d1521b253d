import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import type { WorkerNavigation } from '../routes';

export function CrewClockButton({ workOrderId }: { workOrderId: string }): ReactElement {
  const { t } = useTranslation('clock');
  const navigation = useNavigation<WorkerNavigation>();
  return (
    <Button
      mode="outlined"
      icon="account-multiple"
      label={t('screens.CrewClock')}
      onPress={() => navigation.navigate('CrewClock', { workOrderId })}
    />
  );
}
