import type { NavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReportParams } from '../../hooks/worker/time/corrections';
import type { SitePunchRequest } from '../../services/time/punchActions';

/** The direction is fixed when a punch screen opens. */
export type PunchParams = Pick<SitePunchRequest, 'direction' | 'workOrderId' | 'memberIds'>;

export type WorkerDrawerParams = {
  Today: undefined;
  Map: { siteId?: string } | undefined;
  WorkOrders: undefined;
  Timesheet: undefined;
  Expenses: undefined;
  Settings: undefined;
};

export type WorkerStackParams = {
  Home: NavigatorScreenParams<WorkerDrawerParams>;
  ScanQr: PunchParams;
  TapNfc: PunchParams;
  SelectSite: PunchParams;
  ClockOutAway: undefined;
  ForgotClockOut: undefined;
  CrewClock: { workOrderId: string };
  TimeEntry: { entryId: string };
  ReportTime: ReportParams | undefined;
  Corrections: undefined;
  Arrival: { siteId: string };
  SyncQueue: undefined;
  WorkOrder: { workOrderId: string };
  /** Without `expenseId`, starts a new expense. */
  Expense: { expenseId?: string; workOrderId?: string };
  Mileage: { expenseId?: string; workOrderId?: string };
  SignOff: { workOrderId: string };
  Privacy: undefined;
};

export type WorkerNavigation = NavigationProp<WorkerStackParams>;
export type WorkerScreenProps<Name extends keyof WorkerStackParams> = NativeStackScreenProps<
  WorkerStackParams,
  Name
>;
