import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { FONT_FAMILIES, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles, useAppTheme } from '../../hooks/useAppTheme';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../icons/Icon';
import type { FieldProps } from './types';

const MAX_SEARCH_LENGTH = 200;

type SearchFieldProps = Pick<FieldProps<string>, 'label' | 'value' | 'onChange'>;

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value === '' && styles.emptyInput]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" size={22} />
      </View>
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('clearSearch')}
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fonts }) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 44,
    paddingRight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineColor: colors.primary,
    backgroundColor: colors.surface,
    color: colors.onSurface,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: fonts.bodyLarge.fontSize,
  },
  emptyInput: { paddingRight: SPACING.sm },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
