import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { IconButton } from '../../buttons/IconButton';
import { Icon } from '../../icons/Icon';

interface FilterChipProps {
  label: string;
  /** Undefined while the filter is off. */
  valueLabel: string | undefined;
  onRemove: () => void;
  renderEditor: (closeEditor: () => void) => ReactNode;
}

export function FilterChip({
  label,
  valueLabel,
  onRemove,
  renderEditor,
}: FilterChipProps): ReactElement {
  const { t } = useTranslation(['office', 'common']);
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const isActive = valueLabel !== undefined;

  return (
    <View style={[styles.chip, isActive && styles.activeChip]}>
      <TouchableRipple
        role="button"
        aria-expanded={isEditing}
        onPress={() => setIsEditing(true)}
        style={styles.button}
      >
        <View style={[styles.content, isActive && styles.activeContent]}>
          <Text variant="labelLarge" style={[styles.label, isActive && styles.activeLabel]}>
            {isActive ? t('common:labelWithValue', { label, value: valueLabel }) : label}
          </Text>
          {!isActive && <Icon name="menu-down" size={20} />}
        </View>
      </TouchableRipple>
      {isActive && (
        <IconButton icon="close" label={t('list.removeFilter', { label })} onPress={onRemove} />
      )}
      {isEditing && renderEditor(() => setIsEditing(false))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    boxShadow: `inset 0 0 0 1px ${colors.outlineVariant}`,
    backgroundColor: colors.surface,
  },
  activeChip: { boxShadow: 'none', backgroundColor: colors.primaryContainer },
  button: { flexShrink: 1 },
  content: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  activeContent: { paddingRight: 0 },
  label: { flexShrink: 1, minWidth: 0, color: colors.onSurfaceVariant },
  activeLabel: { color: colors.onPrimaryContainer },
}));
