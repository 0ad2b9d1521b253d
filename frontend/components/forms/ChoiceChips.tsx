import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACING } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { Icon } from '../icons/Icon';
import { RadioGroup, type ChoiceProps } from './RadioGroup';

interface ChoiceChipsProps<Value extends string> extends ChoiceProps<Value> {
  /** Fills each line on a wide screen too. */
  isAlwaysFilled?: boolean;
}

/** A single choice among a few short options. */
export function ChoiceChips<Value extends string>({
  isAlwaysFilled = false,
  ...props
}: ChoiceChipsProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const isWide = useBreakpoint('wide');
  // Two or three chips to a line, so that the last one is not left alone.
  const optionCount = props.options.length;
  const hasTwoColumns = optionCount % 2 === 0 && (!isWide || optionCount <= 4);
  const minWidth = hasTwoColumns ? '48%' : '31%';
  return (
    <RadioGroup
      {...props}
      optionStyle={[styles.chip, (isAlwaysFilled || !isWide) && [styles.fillingChip, { minWidth }]]}
      renderOption={(option, isSelected) => {
        const color = isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant;
        return (
          <>
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text variant="labelLarge" style={[styles.label, { color }]}>
              {option.label}
            </Text>
            {isSelected && (
              <View style={styles.checkMark}>
                <Icon name="check-circle" size={14} color={colors.primary} />
              </View>
            )}
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
  },
  fillingChip: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
  // Takes no space, so that a selection does not move chips to another line.
  checkMark: { position: 'absolute', top: 2, right: 2 },
});
