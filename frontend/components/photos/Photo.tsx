import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import type { ImageState } from '../../hooks/useImageSource';
import { Icon } from '../icons/Icon';

export interface PhotoProps {
  image: ImageState;
  resizeMode?: 'cover' | 'contain';
  /** Must set the size. */
  style: StyleProp<ViewStyle>;
}

/** A photo that is hidden from screen readers, so its parent must name it. */
export function Photo({ image, resizeMode = 'cover', style }: PhotoProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {image === 'Failed' && <Icon name="image-off-outline" />}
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
}));
