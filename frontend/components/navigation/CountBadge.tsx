import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';

const MAX_BADGE_COUNT = 99;

/** Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="labelMedium" style={styles.count}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.badge,
  },
  count: { color: colors.onBadge, textAlign: 'center' },
}));
