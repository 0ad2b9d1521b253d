import { createElement, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme';
import { useCameraComponent } from '../../contexts/PlatformContext';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { Button } from '../buttons/Button';
import type { CameraProps } from './types';

const FRAME_SIZE = 220;
const CORNER_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];

interface QrViewfinderProps extends Pick<CameraProps, 'onQrRead' | 'onError'> {
  hint: string;
}

/** The camera with an aiming frame and a torch button. It fills its parent. */
export function QrViewfinder({ hint, ...cameraProps }: QrViewfinderProps): ReactElement {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  const Camera = useCameraComponent();
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View style={styles.viewfinder}>
      {createElement(Camera, { ...cameraProps, mode: 'qr', isTorchOn })}
      <View aria-live="polite" style={styles.hint}>
        <Text variant="titleSmall" style={styles.hintText}>
          {hint}
        </Text>
      </View>
      <View style={styles.frameArea}>
        <View style={styles.frame}>
          {CORNER_ROTATIONS.map((rotate) => (
            <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
              <View style={styles.corner} />
            </View>
          ))}
        </View>
      </View>
      <Button
        isLarge
        mode="tonal"
        tone={isTorchOn ? 'attention' : 'primary'}
        icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
        label={t(isTorchOn ? 'torchOff' : 'torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    padding: SPACING.lg,
    backgroundColor: colors.scrim,
  },
  hint: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.scrim,
  },
  hintText: { color: colors.onScrim, textAlign: 'center' },
  frameArea: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  frame: { width: FRAME_SIZE, height: FRAME_SIZE },
  corner: {
    width: 48,
    height: 48,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADIUS.xl,
    borderColor: colors.onScrim,
  },
}));
