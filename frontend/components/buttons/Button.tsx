import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import {
  DISABLED_OPACITY,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  type Tone,
  type ToneColors,
} from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon, type IconName } from '../icons/Icon';
import { ButtonFillContext } from './ButtonRow';

type ButtonMode = 'contained' | 'tonal' | 'outlined' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  mode?: ButtonMode;
  tone?: Tone;
  icon?: IconName;
  /** 64 px high instead of 48. */
  isLarge?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  mode: ButtonMode,
  tone: ToneColors,
): { backgroundColor: string; color: string } {
  if (mode === 'contained') return { backgroundColor: tone.color, color: tone.onColor };
  if (mode === 'tonal') return { backgroundColor: tone.container, color: tone.onContainer };
  return { backgroundColor: 'transparent', color: tone.color };
}

/** Replaces Paper's Button, which is 40 px high and truncates its label. */
export function Button({
  label,
  onPress,
  mode = 'contained',
  tone = 'primary',
  icon,
  isLarge = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { backgroundColor, color } = getButtonColors(mode, useAppTheme().tones[tone]);
  const fillsLine = useContext(ButtonFillContext);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor, borderColor: color },
        mode === 'outlined' && styles.outlined,
        isLarge && styles.large,
        fillsLine && styles.filling,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <>
        <View style={[styles.content, isLoading && styles.invisible]}>
          {icon && <Icon name={icon} size={isLarge ? 28 : 20} color={color} />}
          <Text
            variant={isLarge ? 'titleLarge' : 'titleMedium'}
            android_hyphenationFrequency="normal"
            style={[styles.label, { color }]}
          >
            {label}
          </Text>
        </View>
        {isLoading && (
          <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />
        )}
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    borderRadius: RADIUS.md,
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1 },
  large: { minHeight: 64, borderRadius: RADIUS.lg },
  filling: { flexGrow: 1, minWidth: '45%' },
  disabled: { opacity: DISABLED_OPACITY },
  // The label keeps its space, so that a row of buttons does not reflow while one is loading.
  invisible: { opacity: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
});
