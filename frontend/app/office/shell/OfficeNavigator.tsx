import { createDrawerNavigator } from '@react-navigation/drawer';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from '../../../components/feedback/ErrorBoundary';
import { STACK_OPTIONS, useDrawerOptions } from '../../../components/navigation/navigatorOptions';
import { ThemedNavigationContainer } from '../../../components/navigation/ThemedNavigationContainer';
import { OfficeAccountMenu } from './OfficeAccountMenu';
import { OfficeDrawer } from './OfficeDrawer';
import {
  isRootScreen,
  OFFICE_SCREENS,
  officeLinking,
  officeNavigationRef,
  type ShellParamList,
} from './routing';
import { useTitleTranslation } from './useTitleTranslation';

const Drawer = createDrawerNavigator<ShellParamList>();
const Stack = createNativeStackNavigator();

/** Unmounts a section that the user has left, which stops its polling. */
function ScreenLayout({ children }: PropsWithChildren): ReactElement | null {
  const route = useRoute();
  const currentRootKey = useNavigationState(
    ({ routes }) => routes.filter(isRootScreen).at(-1)?.key,
  );
  if (isRootScreen(route) && route.key !== currentRootKey) return null;
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

function OfficeStack(): ReactElement {
  const translateTitle = useTitleTranslation();
  return (
    <Stack.Navigator
      screenOptions={{ ...STACK_OPTIONS, headerRight: () => <OfficeAccountMenu /> }}
      screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
    >
      {OFFICE_SCREENS.map((screen) => (
        <Stack.Screen
          key={screen.name}
          name={screen.name}
          component={screen.component as ComponentType}
          options={{
            title: translateTitle(screen.titleKey),
            headerBackVisible: !isRootScreen(screen),
          }}
        />
      ))}
    </Stack.Navigator>
  );
}

export function OfficeNavigator(): ReactElement {
  const drawerOptions = useDrawerOptions();
  return (
    <ThemedNavigationContainer ref={officeNavigationRef} linking={officeLinking}>
      <Drawer.Navigator
        screenOptions={{ ...drawerOptions, headerShown: false }}
        drawerContent={(props) => <OfficeDrawer {...props} />}
      >
        <Drawer.Screen name="Office" component={OfficeStack} />
      </Drawer.Navigator>
    </ThemedNavigationContainer>
  );
}
