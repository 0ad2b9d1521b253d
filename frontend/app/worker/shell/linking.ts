import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { WorkerStackParams } from '../routes';

/** A URL can be edited, so an unknown direction becomes a clock-in. */
const PUNCH_PARSERS = {
  direction: (text: string): string => (text === 'Out' || text === 'Switch' ? text : 'In'),
  memberIds: (text: string): string[] => text.split(','),
};

export const workerLinking: LinkingOptions<WorkerStackParams> = {
  // On a phone, the only link is the sign-in redirect.
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: {
          Today: '',
          Map: 'map',
          WorkOrders: 'work-orders',
          Timesheet: 'timesheet',
          Expenses: 'expenses',
          Settings: 'settings',
        },
      },
      ScanQr: { path: 'scan/:direction', parse: PUNCH_PARSERS },
      TapNfc: { path: 'nfc/:direction', parse: PUNCH_PARSERS },
      SelectSite: { path: 'select-site/:direction', parse: PUNCH_PARSERS },
      ClockOutAway: 'clock-out-away',
      ForgotClockOut: 'forgot-clock-out',
      CrewClock: 'crew/:workOrderId',
      TimeEntry: 'timesheet/:entryId',
      ReportTime: 'report-time',
      Corrections: 'corrections',
      Arrival: 'arrival/:siteId',
      SyncQueue: 'sync',
      WorkOrder: 'work-orders/:workOrderId',
      SignOff: 'work-orders/:workOrderId/sign-off',
      Expense: 'expense',
      Mileage: 'mileage',
      Privacy: 'privacy',
    },
  },
};
