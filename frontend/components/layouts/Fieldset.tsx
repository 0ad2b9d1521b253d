import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme';
import { useBackgroundColor } from '../../contexts/BackgroundContext';
import { createThemedStyles } from '../../hooks/useAppTheme';

interface FieldsetProps {
  legend: string;
  children: ReactNode;
}

export function Fieldset({ legend, children }: FieldsetProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useBackgroundColor();
  return (
    <View style={styles.fieldset}>
      <Text
        role="heading"
        aria-level={3}
        variant="labelLarge"
        style={[styles.legend, { backgroundColor }]}
      >
        {legend}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fonts }) => ({
  fieldset: {
    gap: SPACING.md,
    marginTop: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: 0,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  legend: {
    alignSelf: 'flex-start',
    marginTop: -fonts.labelLarge.lineHeight / 2,
    marginBottom: -SPACING.xs,
    marginLeft: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
    color: colors.primary,
  },
}));
