import { useDrawerStatus } from '@react-navigation/drawer';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  APP_BAR_HEIGHT,
  MAX_HEADING_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../constants/theme';
import { createThemedStyles, useAppTheme } from '../../hooks/useAppTheme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { Icon, type IconName } from '../icons/Icon';
import { Brand } from '../layouts/Brand';
import { CountBadge } from './CountBadge';

interface DrawerContentProps {
  /** Shown at the bottom, such as the company's name. */
  caption?: string;
  /** DrawerItems and DrawerHeadings. */
  children: ReactNode;
}

export function DrawerContent({ caption, children }: DrawerContentProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isPermanent = useBreakpoint('wide');
  const isClosed = useDrawerStatus() === 'closed' && !isPermanent;
  // A browser would keep the off-screen items in the tab order.
  if (isClosed && Platform.OS === 'web') return null;

  return (
    <View
      role="navigation"
      style={[
        styles.drawer,
        { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left },
      ]}
    >
      <View style={styles.brand}>
        <Brand />
      </View>
      <ScrollView contentContainerStyle={styles.items}>{children}</ScrollView>
      {caption ? (
        <Text variant="labelLarge" numberOfLines={2} style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

export function DrawerHeading({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="labelSmall" style={styles.heading}>
      {label}
    </Text>
  );
}

interface DrawerItemProps {
  label: string;
  icon: IconName;
  isActive: boolean;
  onPress: () => void;
  badgeCount?: number;
  /** For a mouse only, because the item is then smaller than a touch target. */
  isCompact?: boolean;
}

export function DrawerItem({
  label,
  icon,
  isActive,
  onPress,
  badgeCount = 0,
  isCompact = false,
}: DrawerItemProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const color = isActive ? colors.onShellContainer : colors.onShell;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={badgeCount > 0 ? t('labelWithCount', { label, total: badgeCount }) : label}
      aria-current={isActive ? 'page' : undefined}
      accessibilityState={{ selected: isActive }}
      rippleColor={colors.shellRipple}
      onPress={() => onPress()}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <View style={[styles.itemContent, isCompact && styles.compactItemContent]}>
        <Icon name={icon} size={isCompact ? 18 : 22} color={color} />
        <Text
          variant={isCompact ? 'labelLarge' : 'titleMedium'}
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          style={[styles.itemLabel, { color }]}
        >
          {label}
        </Text>
        <CountBadge count={badgeCount} />
      </View>
    </TouchableRipple>
  );
}

const COMPACT_ITEM_HEIGHT = 30;
const CONTENT_INDENT = SPACING.md + SPACING.lg;

const useStyles = createThemedStyles(({ colors }) => ({
  drawer: { flex: 1 },
  brand: { minHeight: APP_BAR_HEIGHT, justifyContent: 'center', paddingLeft: SPACING.xl },
  items: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  caption: {
    marginHorizontal: CONTENT_INDENT,
    marginVertical: SPACING.sm,
    color: colors.onShellVariant,
  },
  heading: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    color: colors.onShellVariant,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  item: { justifyContent: 'center', borderRadius: RADIUS.xl },
  activeItem: { backgroundColor: colors.shellContainer },
  itemContent: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  compactItemContent: { minHeight: COMPACT_ITEM_HEIGHT },
  itemLabel: { flex: 1, minWidth: 0 },
}));
