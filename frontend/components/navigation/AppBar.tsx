import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { APP_BAR_HEIGHT, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { IconButton } from '../buttons/IconButton';
import { Heading } from '../layouts/Heading';

interface AppBarProps {
  title: string;
  onBack?: () => void;
  onOpenMenu?: () => void;
  /** Controls with the tone `onShell`. */
  right?: ReactNode;
}

export function AppBar({ title, onBack, onOpenMenu, right }: AppBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = !useBreakpoint('regular');
  return (
    <View
      role="banner"
      style={[
        styles.bar,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.content}>
        {onBack && (
          <IconButton icon="arrow-left" tone="onShell" label={t('back')} onPress={onBack} />
        )}
        {onOpenMenu && (
          <IconButton icon="menu" tone="onShell" label={t('openMenu')} onPress={onOpenMenu} />
        )}
        <Heading
          level={1}
          numberOfLines={isNarrow ? 2 : 1}
          style={[
            styles.title,
            isNarrow && styles.narrowTitle,
            !onBack && !onOpenMenu && styles.leadingTitle,
          ]}
        >
          {title}
        </Heading>
        {right}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.shell },
  content: {
    height: APP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, marginHorizontal: SPACING.xs, fontSize: 20, color: colors.onShell },
  narrowTitle: { fontSize: 18, lineHeight: 21 },
  leadingTitle: { marginLeft: SPACING.xl - SPACING.xs },
}));
