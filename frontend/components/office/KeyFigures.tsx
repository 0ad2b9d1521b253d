import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { FONT_FAMILIES, RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';

interface KeyFigure {
  label: string;
  value: string;
}

/** A panel of a screen's main totals. */
export function KeyFigures({ figures }: { figures: readonly KeyFigure[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.panel}>
      {figures.map(({ label, value }) => (
        <View key={label} role="listitem" style={styles.figure}>
          <Text variant="labelLarge" style={styles.label}>
            {label}
          </Text>
          <Text variant="titleLarge" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.primaryContainer,
  },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: 150 },
  label: { color: colors.onPrimaryContainer },
  value: { color: colors.onPrimaryContainer, fontFamily: FONT_FAMILIES.bold },
}));
