import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACING } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { Icon } from '../icons/Icon';
import { RadioGroup, type ChoiceProps } from './RadioGroup';

/** A single choice among a few short options. */
export function ChoiceChips<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const isWide = useBreakpoint('wide');
  // Two or three chips to a line, so that the last one is not left alone.
  const minWidth = props.options.length === 4 ? '45%' : '30%';
  return (
    <RadioGroup
      {...props}
      optionStyle={[styles.chip, !isWide && [styles.fillingChip, { minWidth }]]}
      renderOption={(option, isSelected) => {
        const icon = isSelected ? 'check' : option.icon;
        const color = isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant;
        return (
          <>
            {icon && <Icon name={icon} size={18} color={color} />}
            <Text variant="labelLarge" style={[styles.label, { color }]}>
              {option.label}
            </Text>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', gap: 6, paddingHorizontal: SPACING.md },
  fillingChip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
