import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/icons/Icon';
import { ErrorBoundary } from '../../../components/feedback/ErrorBoundary';
import { DrawerContent, DrawerItem } from '../../../components/navigation/DrawerContent';
import { useDrawerOptions } from '../../../components/navigation/navigatorOptions';
import { useAccount } from '../../../hooks/worker/access';
import type { WorkerDrawerParams } from '../routes';
import { TodayScreen } from '../today/TodayScreen';
import { AppBarActions } from './AppBarActions';
import { CLOCK_SCREENS, SECONDARY_SCREENS } from './lazyScreens';

const Drawer = createDrawerNavigator<WorkerDrawerParams>();

const MENU_ITEMS: readonly { name: keyof WorkerDrawerParams; icon: IconName }[] = [
  { name: 'Today', icon: 'clock-outline' },
  { name: 'Map', icon: 'map-outline' },
  { name: 'WorkOrders', icon: 'clipboard-text-outline' },
  { name: 'Timesheet', icon: 'calendar-clock-outline' },
  { name: 'Expenses', icon: 'receipt-text-outline' },
  { name: 'Settings', icon: 'cog-outline' },
];

function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation('clock');
  const { companyName } = useAccount();
  return (
    <DrawerContent caption={companyName}>
      {MENU_ITEMS.map(({ name, icon }) => (
        <DrawerItem
          key={name}
          label={t(`screens.${name}`)}
          icon={icon}
          isActive={state.routeNames[state.index] === name}
          onPress={() => {
            navigation.navigate(name);
            navigation.closeDrawer();
          }}
        />
      ))}
    </DrawerContent>
  );
}

export function WorkerDrawer(): ReactElement {
  const { t } = useTranslation('clock');
  const drawerOptions = useDrawerOptions();
  return (
    <Drawer.Navigator
      screenOptions={({ route }) => ({
        ...drawerOptions,
        title: t(`screens.${route.name}`),
        headerRight: () => <AppBarActions />,
      })}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      drawerContent={(props) => <DrawerMenu {...props} />}
    >
      <Drawer.Screen name="Today" component={TodayScreen} />
      <Drawer.Screen name="Map" component={SECONDARY_SCREENS.Map} />
      <Drawer.Screen name="WorkOrders" component={SECONDARY_SCREENS.WorkOrders} />
      <Drawer.Screen name="Timesheet" component={CLOCK_SCREENS.Timesheet} />
      <Drawer.Screen name="Expenses" component={SECONDARY_SCREENS.Expenses} />
      <Drawer.Screen name="Settings" component={SECONDARY_SCREENS.Settings} />
    </Drawer.Navigator>
  );
}
