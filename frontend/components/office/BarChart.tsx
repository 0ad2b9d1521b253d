import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { MutedText } from '../layouts/MutedText';

const MAX_BAR_HEIGHT = 96;

interface Bar {
  /** Unique within the chart. */
  label: string;
  /** Not negative. */
  value: number;
  valueLabel: string;
  /** Draws the bar hollow, for a period that has not ended. */
  isPartial?: boolean;
}

/** A column chart for up to a dozen values. Screen readers get a list of its labels and values. */
export function BarChart({ label, bars }: { label: string; bars: readonly Bar[] }): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(...bars.map(({ value }) => value));
  const heightPerUnit = maxValue > 0 ? MAX_BAR_HEIGHT / maxValue : 0;

  return (
    <View role="list" aria-label={label} style={styles.chart}>
      {bars.map((bar) => (
        <View key={bar.label} role="listitem" style={styles.column}>
          <MutedText variant="bodySmall" numberOfLines={1} style={[styles.text, styles.axisLabel]}>
            {bar.label}
          </MutedText>
          {bar.value > 0 && (
            <View
              style={[
                styles.bar,
                bar.isPartial && styles.partialBar,
                { height: bar.value * heightPerUnit },
              ]}
            />
          )}
          <Text variant="labelMedium" style={styles.text}>
            {bar.valueLabel}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexGrow: 1, flexDirection: 'row', minHeight: MAX_BAR_HEIGHT },
  // Reversed, so that screen readers reach the label before the value.
  column: { flex: 1, flexDirection: 'column-reverse' },
  text: { paddingVertical: SPACING.xs, textAlign: 'center' },
  axisLabel: { borderTopWidth: 1, borderColor: colors.outlineVariant },
  bar: {
    width: '60%',
    maxWidth: 48,
    alignSelf: 'center',
    borderWidth: 2,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sm,
    borderTopRightRadius: RADIUS.sm,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  partialBar: { backgroundColor: colors.primaryContainer },
}));
