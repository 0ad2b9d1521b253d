import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBoundary } from '../../../components/feedback/ErrorBoundary';
import { STACK_OPTIONS } from '../../../components/navigation/navigatorOptions';
import { ThemedNavigationContainer } from '../../../components/navigation/ThemedNavigationContainer';
import { useOfflinePreload } from '../../../hooks/worker/device/useOfflinePreload';
import { useAccountLanguageSync } from '../../../hooks/worker/settings';
import { ArrivalListener } from '../arrival/ArrivalListener';
import { PunchFlowProvider } from '../punch/PunchFlowProvider';
import type { WorkerStackParams } from '../routes';
import { CLOCK_SCREENS, CODE_PRELOADER, SECONDARY_SCREENS } from './lazyScreens';
import { workerLinking } from './linking';
import { WorkerDrawer } from './WorkerDrawer';

const Stack = createNativeStackNavigator<WorkerStackParams>();

export function WorkerNavigator(): ReactElement {
  const { t } = useTranslation('clock');
  useOfflinePreload(CODE_PRELOADER);
  useAccountLanguageSync();
  return (
    <ThemedNavigationContainer linking={workerLinking}>
      <PunchFlowProvider>
        <Stack.Navigator
          screenOptions={({ route: { name } }) =>
            name === 'Home'
              ? { headerShown: false }
              : { ...STACK_OPTIONS, title: t(`screens.${name}`) }
          }
          screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
        >
          <Stack.Screen name="Home" component={WorkerDrawer} />
          <Stack.Screen name="ScanQr" component={CLOCK_SCREENS.ScanQr} />
          <Stack.Screen name="TapNfc" component={CLOCK_SCREENS.TapNfc} />
          <Stack.Screen name="SelectSite" component={CLOCK_SCREENS.SelectSite} />
          <Stack.Screen name="ClockOutAway" component={CLOCK_SCREENS.ClockOutAway} />
          <Stack.Screen name="ForgotClockOut" component={CLOCK_SCREENS.ForgotClockOut} />
          <Stack.Screen name="CrewClock" component={CLOCK_SCREENS.CrewClock} />
          <Stack.Screen name="TimeEntry" component={CLOCK_SCREENS.TimeEntry} />
          <Stack.Screen name="ReportTime" component={SECONDARY_SCREENS.ReportTime} />
          <Stack.Screen name="Corrections" component={SECONDARY_SCREENS.Corrections} />
          <Stack.Screen name="SyncQueue" component={CLOCK_SCREENS.SyncQueue} />
          <Stack.Screen name="Arrival" component={SECONDARY_SCREENS.Arrival} />
          <Stack.Screen name="WorkOrder" component={SECONDARY_SCREENS.WorkOrder} />
          <Stack.Screen
            name="SignOff"
            component={SECONDARY_SCREENS.SignOff}
            // On iOS, the swipe that goes back would compete with the strokes of a signature.
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Mileage" component={SECONDARY_SCREENS.Expense} />
          <Stack.Screen name="Expense" component={SECONDARY_SCREENS.Expense} />
          <Stack.Screen name="Privacy" component={SECONDARY_SCREENS.Privacy} />
        </Stack.Navigator>
        <ArrivalListener />
      </PunchFlowProvider>
    </ThemedNavigationContainer>
  );
}
