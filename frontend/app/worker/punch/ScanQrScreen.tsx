import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraGate } from '../../../components/camera/CameraGate';
import { QrViewfinder } from '../../../components/camera/QrViewfinder';
import { Screen } from '../../../components/layouts/Screen';
import { useSiteCodePunch } from '../../../hooks/worker/useSiteCodePunch';
import type { WorkerScreenProps } from '../routes';
import { OtherMethods } from './OtherMethods';
import { UnrecognisedCode } from './PunchProblem';

export function ScanQrScreen({ route }: WorkerScreenProps<'ScanQr'>): ReactElement | null {
  const { t } = useTranslation('clock');
  const isFocused = useIsFocused();
  const { phase, handleRead, reset } = useSiteCodePunch('QR', route.params);

  // A covered screen must release the camera.
  if (!isFocused) return null;
  if (phase === 'Unrecognised') return <UnrecognisedCode onRetry={reset} />;
  return (
    <Screen isScrollable={false} width="wide">
      <CameraGate explanation={t('code.cameraExplanation')} alternatives={<OtherMethods />}>
        {(onError) => (
          <QrViewfinder
            hint={t(phase === 'Checking' ? 'code.checking' : 'code.scanHint')}
            onQrRead={(text) => handleRead([text])}
            onError={onError}
          />
        )}
      </CameraGate>
    </Screen>
  );
}
