import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import type { ImageState } from '../../hooks/useImageSource';
import { Icon } from '../icons/Icon';
import { MutedText } from '../layouts/MutedText';

export interface PhotoProps {
  image: ImageState;
  resizeMode?: 'cover' | 'contain';
  /** Shown below the icon when `image` is 'Failed'. Needs a frame of at least 96 px. */
  failureMessage?: string;
  /** Must set the size. */
  style: StyleProp<ViewStyle>;
}

/** A photo that is hidden from screen readers, so its parent must name it. */
export function Photo({
  image,
  resizeMode = 'cover',
  failureMessage,
  style,
}: PhotoProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {image === 'Failed' && <Icon name="image-off-outline" />}
      {image === 'Failed' && failureMessage ? (
        <MutedText variant="bodySmall" style={styles.message}>
          {failureMessage}
        </MutedText>
      ) : null}
      {typeof image === 'object' && (
        <Image {...image} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  message: { marginTop: SPACING.xs, textAlign: 'center' },
}));
