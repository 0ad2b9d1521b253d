import { DrawerStatusContext, type DrawerNavigationOptions } from '@react-navigation/drawer';
import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DRAWER_WIDTH } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { AppBar } from './AppBar';

interface NavigatorHeaderProps {
  title?: string;
  canGoBack: boolean;
  right: ReactNode;
}

function NavigatorHeader({ title = '', canGoBack, right }: NavigatorHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isInsideDrawer = useContext(DrawerStatusContext) !== undefined;
  const isDrawerPermanent = useBreakpoint('wide');
  const hasMenuButton = isInsideDrawer && !isDrawerPermanent && !canGoBack;
  return (
    <AppBar
      title={title}
      right={right}
      onBack={canGoBack ? navigation.goBack : undefined}
      onOpenMenu={hasMenuButton ? () => navigation.dispatch(DrawerActions.openDrawer()) : undefined}
    />
  );
}

/** The `screenOptions` of a native stack. The app bar shows a screen's `title` and `headerRight`. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  header: ({ options, back }) => (
    <NavigatorHeader
      title={options.title}
      canGoBack={back !== undefined && options.headerBackVisible !== false}
      right={options.headerRight?.({})}
    />
  ),
};

/** The `screenOptions` of a drawer. The app bar shows a screen's `title` and `headerRight`. */
export function useDrawerOptions(): DrawerNavigationOptions {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return {
    drawerType: useBreakpoint('wide') ? 'permanent' : 'front',
    drawerStyle: {
      width: DRAWER_WIDTH,
      backgroundColor: colors.shell,
      borderRightColor: colors.shellOutline,
      borderEndColor: colors.shellOutline,
    },
    overlayColor: colors.backdrop,
    overlayAccessibilityLabel: t('closeMenu'),
    header: ({ options }) => (
      <NavigatorHeader
        title={options.title}
        canGoBack={false}
        right={options.headerRight?.({ canGoBack: false })}
      />
    ),
  };
}
