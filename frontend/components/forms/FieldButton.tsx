import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { Text } from 'react-native-paper';
import { DISABLED_OPACITY, RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { Icon, type IconName } from '../icons/Icon';
import { MutedText } from '../layouts/MutedText';
import { FieldMessage } from './FieldMessage';
import { FIELD_HEIGHT, FIELD_TOP_MARGIN, InsetLabel } from './InsetLabel';
import type { FieldProps } from './types';

interface FieldButtonProps extends Omit<FieldProps<string | undefined>, 'onChange'> {
  icon: IconName;
  onPress: () => void;
}

/** A button that opens a picker. It has the dimensions of Paper's outlined TextInput. */
export function FieldButton({
  label,
  value,
  icon,
  onPress,
  error,
  hint,
  isDisabled,
}: FieldButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasError = Boolean(error);

  return (
    <View style={{ marginTop: FIELD_TOP_MARGIN }}>
      <Pressable
        role="button"
        aria-haspopup="dialog"
        aria-label={value ? t('labelWithValue', { label, value }) : label}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={({ pressed }) => [
          styles.button,
          pressed && styles.pressed,
          hasError && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        {value ? (
          <Text variant="bodyLarge" android_hyphenationFrequency="normal" style={styles.text}>
            {value}
          </Text>
        ) : (
          <MutedText variant="bodyLarge" style={[styles.text, hasError && styles.invalidLabel]}>
            {label}
          </MutedText>
        )}
        <Icon name={icon} />
      </Pressable>
      {value ? <InsetLabel label={label} hasError={hasError} /> : null}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingLeft: 15,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  invalid: { borderWidth: 2, borderColor: colors.error, paddingVertical: 11, paddingLeft: 14 },
  disabled: { opacity: DISABLED_OPACITY },
  text: { flex: 1, minWidth: 0 },
  invalidLabel: { color: colors.error },
}));
