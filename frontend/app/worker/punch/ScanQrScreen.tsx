import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CameraGate } from '../../../components/camera/CameraGate';
import { QrViewfinder } from '../../../components/camera/QrViewfinder';
import { useSiteCodePunch } from '../../../hooks/worker/time/useSiteCodePunch';
import type { WorkerScreenProps } from '../routes';
import { OtherMethods } from './OtherMethods';
import { UnrecognizedCode } from './PunchProblem';

export function ScanQrScreen({ route }: WorkerScreenProps<'ScanQr'>): ReactElement | null {
  const { t } = useTranslation('clock');
  const isFocused = useIsFocused();
  const { phase, handleRead, reset } = useSiteCodePunch('QR', route.params);
  const hint = t(route.params.direction === 'Out' ? 'code.clockOutHint' : 'code.clockInHint');

  // A covered screen must release the camera.
  if (!isFocused) return null;
  if (phase === 'Unrecognized') return <UnrecognizedCode onRetry={reset} />;
  return (
    <SafeAreaView role="main" edges={['bottom']} style={styles.screen}>
      <CameraGate explanation={t('code.cameraExplanation')} alternatives={<OtherMethods />}>
        {(onError) => (
          <QrViewfinder
            hint={phase === 'Checking' ? t('code.checking') : hint}
            onQrRead={(text) => handleRead([text])}
            onError={onError}
          />
        )}
      </CameraGate>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
