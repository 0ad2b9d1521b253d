import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { MutedText } from '../layouts/MutedText';
import { FieldMessage } from './FieldMessage';
import { getSpaceKeyProps } from './spaceKey';
import type { FieldProps, Option } from './types';

export interface ChoiceProps<Value extends string> extends FieldProps<Value | null, Value> {
  options: readonly Option<Value>[];
  /** Leaves the label to screen readers. */
  isLabelHidden?: boolean;
}

interface RadioGroupProps<Value extends string> extends ChoiceProps<Value> {
  optionStyle: StyleProp<ViewStyle>;
  renderOption: (option: Option<Value>, isSelected: boolean) => ReactNode;
}

/** The behaviour that ChoiceChips and RadioCards share. */
export function RadioGroup<Value extends string>({
  label,
  value,
  onChange,
  options,
  error,
  hint,
  isDisabled,
  isLabelHidden,
  optionStyle,
  renderOption,
}: RadioGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {!isLabelHidden && (
        <MutedText variant="labelLarge" style={styles.label}>
          {label}
        </MutedText>
      )}
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const selectOption = (): void => onChange(option.value);
          return (
            <Pressable
              key={option.value}
              {...(!isDisabled && getSpaceKeyProps(selectOption))}
              role="radio"
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={selectOption}
              style={({ pressed }) => [
                styles.option,
                optionStyle,
                isSelected && styles.selected,
                pressed && styles.pressed,
                isDisabled && styles.disabled,
              ]}
            >
              {renderOption(option, isSelected)}
            </Pressable>
          );
        })}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { marginBottom: SPACING.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  pressed: { backgroundColor: colors.surfaceVariant },
  disabled: { opacity: DISABLED_OPACITY },
}));
