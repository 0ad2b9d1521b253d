import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { MutedText } from '../../../components/layouts/MutedText';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { useClockState } from '../../../hooks/worker/time/clock';
import type { PunchParams, WorkerNavigation } from '../routes';
import { usePunchMethods } from './punchMethods';

interface MethodSheetProps {
  params: PunchParams;
  onDismiss: () => void;
}

export function MethodSheet({ params, onDismiss }: MethodSheetProps): ReactElement {
  const { t } = useTranslation('clock');
  const navigation = useNavigation<WorkerNavigation>();
  const methods = usePunchMethods();
  const isClockedIn = useClockState().status === 'ClockedIn';
  return (
    <BottomSheet isVisible title={t(`directions.${params.direction}`)} onDismiss={onDismiss}>
      {params.direction === 'Switch' && <MutedText>{t('switchHint')}</MutedText>}
      {methods.map(({ screen, icon }) => (
        <Button
          key={screen}
          isLarge
          mode={screen === 'ScanQr' ? 'contained' : 'tonal'}
          icon={icon}
          label={t(`screens.${screen}`)}
          onPress={() => {
            onDismiss();
            navigation.navigate(screen, params);
          }}
        />
      ))}
      {params.direction === 'Out' && isClockedIn && (
        <Button
          mode="text"
          label={t('away.open')}
          onPress={() => {
            onDismiss();
            navigation.navigate('ClockOutAway');
          }}
        />
      )}
    </BottomSheet>
  );
}
