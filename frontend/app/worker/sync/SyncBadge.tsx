import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from '../../../components/icons/Icon';
import { CountBadge } from '../../../components/navigation/CountBadge';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useSyncSummary } from './useSyncSummary';

export function SyncBadge({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('sync');
  const { colors } = useAppTheme();
  const { label, icon, itemCount } = useSyncSummary();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={t('badge', { summary: label })}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.content}>
        <Icon name={icon} color={colors.onShell} />
        <CountBadge count={itemCount} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill },
  content: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});
