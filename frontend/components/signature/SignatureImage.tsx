import {
  SIGNATURE_HEIGHT,
  SIGNATURE_STROKE_WIDTH,
  SIGNATURE_WIDTH,
  toSignaturePath,
  type Signature,
} from '@crewstamp/core';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { createThemedStyles, useAppTheme } from '../../hooks/useAppTheme';
import { Path, Svg } from './svgElements';

const BASELINE_PATH = `M${SIGNATURE_WIDTH * 0.06} ${SIGNATURE_HEIGHT * 0.78}H${SIGNATURE_WIDTH * 0.94}`;

interface SignatureImageProps extends Pick<ViewProps, 'onLayout'> {
  signature: Signature;
  /** The name that screen readers announce. */
  label: string;
}

export function SignatureImage({ signature, label, onLayout }: SignatureImageProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.frame} onLayout={onLayout}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        <Path d={BASELINE_PATH} stroke={colors.outlineVariant} strokeWidth={3} />
        <Path
          d={toSignaturePath(signature)}
          fill="none"
          stroke={colors.onSurface}
          strokeWidth={SIGNATURE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.md,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
