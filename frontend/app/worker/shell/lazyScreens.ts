import { loadAnimationPlayer } from '../../../components/animations/Animation';
import { SiteMap } from '../../../components/maps/SiteMap';
import { createLazyScreen } from '../../../components/navigation/createLazyScreen';
import type { CodePreloader } from '../../../hooks/worker/device/useOfflinePreload';

export const CLOCK_SCREENS = {
  ScanQr: createLazyScreen(async () => (await import('../punch/ScanQrScreen')).ScanQrScreen),
  TapNfc: createLazyScreen(async () => (await import('../punch/TapNfcScreen')).TapNfcScreen),
  SelectSite: createLazyScreen(
    async () => (await import('../punch/SelectSiteScreen')).SelectSiteScreen,
  ),
  ClockOutAway: createLazyScreen(
    async () => (await import('../punch/ClockOutAwayScreen')).ClockOutAwayScreen,
  ),
  ForgotClockOut: createLazyScreen(
    async () => (await import('../punch/ForgotClockOutScreen')).ForgotClockOutScreen,
  ),
  CrewClock: createLazyScreen(
    async () => (await import('../crew/CrewClockScreen')).CrewClockScreen,
  ),
  Timesheet: createLazyScreen(
    async () => (await import('../timesheet/TimesheetScreen')).TimesheetScreen,
  ),
  TimeEntry: createLazyScreen(
    async () => (await import('../timesheet/TimeEntryScreen')).TimeEntryScreen,
  ),
  SyncQueue: createLazyScreen(
    async () => (await import('../sync/SyncQueueScreen')).SyncQueueScreen,
  ),
};

export const SECONDARY_SCREENS = {
  Arrival: createLazyScreen(async () => (await import('../arrival/ArrivalScreen')).ArrivalScreen),
  WorkOrders: createLazyScreen(
    async () => (await import('../workOrders/WorkOrdersScreen')).WorkOrdersScreen,
  ),
  WorkOrder: createLazyScreen(
    async () => (await import('../workOrders/WorkOrderScreen')).WorkOrderScreen,
  ),
  SignOff: createLazyScreen(async () => (await import('../signOff/SignOffScreen')).SignOffScreen),
  Expenses: createLazyScreen(
    async () => (await import('../expenses/ExpensesScreen')).ExpensesScreen,
  ),
  Expense: createLazyScreen(async () => (await import('../expenses/ExpenseScreen')).ExpenseScreen),
  ReportTime: createLazyScreen(
    async () => (await import('../timesheet/ReportTimeScreen')).ReportTimeScreen,
  ),
  Corrections: createLazyScreen(
    async () => (await import('../timesheet/CorrectionsScreen')).CorrectionsScreen,
  ),
  Settings: createLazyScreen(
    async () => (await import('../settings/SettingsScreen')).SettingsScreen,
  ),
  Privacy: createLazyScreen(async () => (await import('../settings/PrivacyScreen')).PrivacyScreen),
  Map: createLazyScreen(async () => (await import('../map/MapScreen')).MapScreen),
};

function preloadScreens(
  screens: Record<string, { preload(): Promise<boolean> }>,
): Promise<unknown> {
  return Promise.all(Object.values(screens).map((screen) => screen.preload()));
}

export const CODE_PRELOADER: CodePreloader = {
  preloadClockCode: () => preloadScreens(CLOCK_SCREENS),
  async preloadSecondaryCode() {
    await Promise.all([preloadScreens(SECONDARY_SCREENS), loadAnimationPlayer()]);
    await SiteMap.preload();
  },
};
