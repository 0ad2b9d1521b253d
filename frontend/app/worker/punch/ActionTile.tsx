import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from '../../../components/icons/Icon';
import { DISABLED_OPACITY, RADIUS, SPACING, type Tone } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';

/** At the default text size. Larger text wraps the row of tiles instead of breaking words. */
const MIN_TILE_WIDTH = 76;

interface ActionTileProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A button with its icon above its label, so that three fit side by side at 320 px. */
export function ActionTile({
  label,
  icon,
  tone = 'primary',
  isDisabled = false,
  onPress,
}: ActionTileProps): ReactElement {
  const { container, onContainer: color } = useAppTheme().tones[tone];
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.tile,
        { flexBasis, backgroundColor: container },
        isDisabled && styles.disabled,
      ]}
    >
      <View style={styles.content}>
        <Icon name={icon} size={26} color={color} />
        <Text
          variant="labelLarge"
          android_hyphenationFrequency="normal"
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: RADIUS.lg },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  label: { maxWidth: '100%', textAlign: 'center' },
});
