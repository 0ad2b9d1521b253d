import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';
import { useAppTheme } from '../../hooks/useAppTheme';

/** Secondary text. */
export function MutedText({
  variant = 'bodyMedium',
  style,
  ...textProps
}: Omit<TextProps<never>, 'ref'>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text {...textProps} variant={variant} style={[{ color: colors.onSurfaceVariant }, style]} />
  );
}
