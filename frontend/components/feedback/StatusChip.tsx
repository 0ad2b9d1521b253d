import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { RADIUS, SPACING, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon, type IconName } from '../icons/Icon';

export interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone = 'neutral', icon }: StatusChipProps): ReactElement {
  const { container, onContainer: color } = useAppTheme().tones[tone];
  return (
    <View style={styles.wrapper}>
      <View style={[styles.chip, { backgroundColor: container }]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="labelMedium" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The wrapper stops a column from stretching the chip, and leaves its alignment to the parent.
  wrapper: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
