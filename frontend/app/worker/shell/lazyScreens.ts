import { createLazyScreen } from '../../../components/navigation/createLazyScreen';

export const SECONDARY_SCREENS = {
  Arrival: createLazyScreen(async () => (await import('../arrival/ArrivalScreen')).ArrivalScreen),
  WorkOrders: createLazyScreen(
    async () => (await import('../workOrders/WorkOrdersScreen')).WorkOrdersScreen,
  ),
  WorkOrder: createLazyScreen(
    async () => (await import('../workOrders/WorkOrderScreen')).WorkOrderScreen,
  ),
  Expenses: createLazyScreen(
    async () => (await import('../expenses/ExpensesScreen')).ExpensesScreen,
  ),
  Expense: createLazyScreen(async () => (await import('../expenses/ExpenseScreen')).ExpenseScreen),
  Settings: createLazyScreen(
    async () => (await import('../settings/SettingsScreen')).SettingsScreen,
  ),
  Privacy: createLazyScreen(async () => (await import('../settings/PrivacyScreen')).PrivacyScreen),
  Map: createLazyScreen(async () => (await import('../map/MapScreen')).MapScreen),
};
