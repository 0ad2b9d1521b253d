import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { Row } from '../../../components/layouts/Row';
import { SPACING } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useAppTheme';

const MAX_ITEM_COUNT = 8;
const BAR_HEIGHT = 12;

interface Series<Item> {
  label: string;
  /** Not negative. */
  getValue: (item: Item) => number;
}

interface PairedBarChartProps<Item> {
  title: string;
  items: readonly Item[];
  /** The first is drawn filled and the second hollow, so that they differ by more than colour. */
  series: [Series<Item>, Series<Item>];
  formatValue: (value: number) => string;
}

/** Compares two values for the largest items. Its bars are horizontal, so that long names fit. */
export function PairedBarChart<Item extends { id: string; name: string }>({
  title,
  items,
  series,
  formatValue,
}: PairedBarChartProps<Item>): ReactElement {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const getLargerValue = (item: Item): number =>
    Math.max(...series.map(({ getValue }) => getValue(item)));
  const largestItems = [...items]
    .sort((left, right) => getLargerValue(right) - getLargerValue(left))
    .slice(0, MAX_ITEM_COUNT);
  const maxValue = Math.max(1, ...largestItems.map(getLargerValue));
  const barStyles = [styles.bar, [styles.bar, styles.hollowBar]];
  const describeItem = (item: Item): string =>
    [
      item.name,
      ...series.map(({ label, getValue }) => `${label} ${formatValue(getValue(item))}`),
    ].join(', ');

  return (
    <Card title={title}>
      <Row aria-hidden style={styles.legend}>
        {series.map(({ label }, index) => (
          <Row key={label}>
            <View style={[barStyles[index], styles.swatch]} />
            <MutedText variant="bodySmall">{label}</MutedText>
          </Row>
        ))}
      </Row>
      {largestItems.map((item) => (
        <View key={item.id} role="img" aria-label={describeItem(item)}>
          <Text variant="labelLarge">{item.name}</Text>
          {series.map(({ label, getValue }, index) => (
            <View key={label} style={styles.barRow}>
              <View style={styles.track}>
                {getValue(item) > 0 && (
                  <View
                    style={[barStyles[index], { width: `${(100 * getValue(item)) / maxValue}%` }]}
                  />
                )}
              </View>
              <MutedText variant="bodySmall" style={styles.value}>
                {formatValue(getValue(item))}
              </MutedText>
            </View>
          ))}
        </View>
      ))}
      {items.length > MAX_ITEM_COUNT && (
        <MutedText variant="bodySmall">
          {t('charts.truncated', { shown: MAX_ITEM_COUNT, total: items.length })}
        </MutedText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: { columnGap: SPACING.lg },
  swatch: { width: BAR_HEIGHT },
  barRow: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1 },
  bar: {
    height: BAR_HEIGHT,
    borderWidth: 1.5,
    borderRadius: BAR_HEIGHT / 4,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  hollowBar: { backgroundColor: colors.primaryContainer },
  value: { width: 100, textAlign: 'right' },
}));
