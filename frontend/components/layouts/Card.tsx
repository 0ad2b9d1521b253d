import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { BackgroundContext } from '../../contexts/BackgroundContext';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { SectionHeading } from './SectionHeading';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** Makes the card a button. It must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Set it on a card that toggles, so that screen readers announce its state. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  title,
  onPress,
  accessibilityLabel,
  isSelected,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const content = (
    <BackgroundContext value="surface">
      {title ? <SectionHeading title={title} /> : null}
      {children}
    </BackgroundContext>
  );
  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-pressed={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.card, style, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
}));
