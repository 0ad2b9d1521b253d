import { DeviceCamera } from '@crewstamp/frontend/components/camera/DeviceCamera';
import type { CameraProps } from '@crewstamp/frontend/components/camera/types';
import { QrCode } from '@crewstamp/frontend/components/office/QrCode';
import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { DEV_PATHS } from '../../demoApi';
import { selectCodeText, useSimulator } from '../simulator';

/** Long enough to see the scanner before it reads. */
const READ_INTERVAL_MS = 900;

function SimulatedPreview({ mode, isTorchOn, onQrRead, ref }: CameraProps): ReactElement {
  const codeText = useSimulator(selectCodeText);
  const reportRead = useEffectEvent((text: string) => onQrRead?.(text));
  useImperativeHandle(ref, () => ({ takePhoto: async () => DEV_PATHS.receipt }));

  useEffect(() => {
    if (mode !== 'qr' || codeText === null) return;
    const timer = setInterval(() => reportRead(codeText), READ_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [mode, codeText]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.wall, isTorchOn && styles.litWall]}>
      {mode === 'photo' && (
        <Image source={{ uri: DEV_PATHS.receipt }} style={StyleSheet.absoluteFill} />
      )}
      {mode === 'qr' && codeText !== null && (
        <View style={styles.poster}>
          <QrCode text={codeText} label="Code in view" />
        </View>
      )}
    </View>
  );
}

export function SimulatedCamera(props: CameraProps): ReactElement {
  const usesRealCamera = useSimulator((state) => state.usesRealCamera);
  return usesRealCamera ? <DeviceCamera {...props} /> : <SimulatedPreview {...props} />;
}

const styles = StyleSheet.create({
  wall: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#4A4F55' },
  poster: { transform: [{ scale: 0.7 }] },
  litWall: { backgroundColor: '#8D9096' },
});
