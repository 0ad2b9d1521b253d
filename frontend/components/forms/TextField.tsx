import { createContext, useContext, useId, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, Text, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { DISABLED_OPACITY, RADIUS } from '../../constants/theme';
import { useBackgroundColor } from '../../contexts/BackgroundContext';
import { FieldMessage } from './FieldMessage';
import type { FieldProps } from './types';

type InputProps = Omit<
  TextInputProps,
  keyof FieldProps<string> | 'onChangeText' | 'disabled' | 'editable' | 'mode' | 'style' | 'ref'
>;

export interface TextFieldProps extends FieldProps<string>, InputProps {
  ref?: Ref<NativeTextInput>;
}

/** A form provides the function that the Enter key calls in its single-line fields. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/** Other props, such as `inputMode`, `autoComplete` and `multiline`, go to Paper's TextInput. */
export function TextField({
  label,
  onChange,
  error,
  hint,
  isDisabled,
  ...inputProps
}: TextFieldProps): ReactElement {
  const submitForm = useContext(SubmitContext);
  const messageId = useId();
  const backgroundColor = useBackgroundColor();
  const [isFocused, setIsFocused] = useState(false);
  const isLabelFloating = isFocused || inputProps.value !== '';
  return (
    <View aria-disabled={isDisabled} style={isDisabled && styles.disabled}>
      <TextInput
        onSubmitEditing={submitForm}
        {...inputProps}
        mode="outlined"
        label={<Text style={[styles.label, isLabelFloating && styles.floatingLabel]}>{label}</Text>}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? messageId : undefined}
        onChangeText={onChange}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        error={Boolean(error)}
        editable={!isDisabled}
        // iOS moves a multiline input above the keyboard only if it grows instead of scrolling.
        scrollEnabled={inputProps.multiline ? false : undefined}
        style={{ backgroundColor }}
        contentStyle={inputProps.multiline && styles.multiline}
        outlineStyle={styles.outline}
      />
      <FieldMessage id={messageId} error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { lineHeight: 24 },
  // Paper clips a floating label 6 px above its center, which cuts the diacritics of Ü, Ї and Á.
  floatingLabel: { top: 2 },
  outline: { borderRadius: RADIUS.sm },
  multiline: { minHeight: 96 },
  disabled: { opacity: DISABLED_OPACITY },
});
