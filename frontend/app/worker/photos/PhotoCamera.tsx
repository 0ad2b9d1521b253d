import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { CameraGate } from '../../../components/camera/CameraGate';
import type { CameraHandle } from '../../../components/camera/types';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { FullScreenModal } from '../../../components/modals/FullScreenModal';
import { CONTENT_WIDTHS, SPACING } from '../../../constants/theme';
import { useCameraComponent } from '../../../contexts/PlatformContext';
import { createThemedStyles } from '../../../hooks/useAppTheme';

export interface CameraText {
  title: string;
  /** Says why the app needs the camera. */
  explanation: string;
  hint: string;
}

interface PhotoCameraProps {
  text: CameraText;
  onPhoto: (uri: string) => void;
  /** Opens the gallery when the camera is denied or does not start. */
  onPickInstead: () => void;
  onDismiss: () => void;
}

export function PhotoCamera({
  text,
  onPhoto,
  onPickInstead,
  onDismiss,
}: PhotoCameraProps): ReactElement {
  const { t } = useTranslation(['expenses', 'camera']);
  const styles = useStyles();
  const Camera = useCameraComponent();
  const cameraRef = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [status, setStatus] = useState<'Ready' | 'Capturing' | 'Failed'>('Ready');

  async function takePhoto(): Promise<void> {
    setStatus('Capturing');
    const uri = await cameraRef.current?.takePhoto().catch(() => null);
    if (uri) onPhoto(uri);
    else setStatus('Failed');
  }

  return (
    <FullScreenModal title={text.title} onDismiss={onDismiss}>
      <CameraGate
        explanation={text.explanation}
        alternatives={
          <Button
            mode="tonal"
            icon="image-outline"
            label={t('camera.pickInstead')}
            onPress={onPickInstead}
          />
        }
      >
        {(onError) => (
          <>
            <View style={styles.preview}>
              <Camera ref={cameraRef} mode="photo" isTorchOn={isTorchOn} onError={onError} />
            </View>
            <View style={styles.panel}>
              {status === 'Failed' ? (
                <Notice tone="error" message={t('camera.failed')} />
              ) : (
                <MutedText>{text.hint}</MutedText>
              )}
              <View style={styles.controls}>
                <Button
                  isLarge
                  icon="camera"
                  label={t('photos.take')}
                  isLoading={status === 'Capturing'}
                  style={styles.shutter}
                  onPress={takePhoto}
                />
                <IconButton
                  icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
                  label={t(isTorchOn ? 'camera:torchOff' : 'camera:torchOn')}
                  onPress={() => setIsTorchOn(!isTorchOn)}
                />
              </View>
            </View>
          </>
        )}
      </CameraGate>
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTHS.regular,
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  shutter: { flex: 1 },
}));
