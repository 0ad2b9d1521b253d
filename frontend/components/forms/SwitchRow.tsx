import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch, Text } from 'react-native-paper';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { MutedText } from '../layouts/MutedText';
import { FieldMessage } from './FieldMessage';
import type { FieldProps } from './types';

export function SwitchRow({
  label,
  value,
  onChange,
  error,
  hint,
  isDisabled,
}: FieldProps<boolean>): ReactElement {
  return (
    <View>
      <View style={styles.row}>
        {/* The text enlarges the touch target. The switch alone takes the keyboard focus. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={isDisabled}
          onPress={() => onChange(!value)}
          style={styles.text}
        >
          <Text variant="bodyLarge">{label}</Text>
          {hint ? <MutedText>{hint}</MutedText> : null}
        </Pressable>
        <Switch aria-label={label} value={value} disabled={isDisabled} onValueChange={onChange} />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingRight: SPACING.lg,
  },
});
