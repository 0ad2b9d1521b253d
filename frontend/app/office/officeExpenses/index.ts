import type { ListParams } from '../../../hooks/office/listState';
import type { OfficeSection } from '../shell/section';
import { AllExpensesScreen } from './AllExpensesScreen';
import { ExpenseQueueScreen } from './ExpenseQueueScreen';
import { MileageRatesScreen } from './MileageRatesScreen';
import { OfficeExpenseScreen } from './OfficeExpenseScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    ExpenseQueue: ListParams | undefined;
    AllExpenses: ListParams | undefined;
    MileageRates: undefined;
    OfficeExpense: { id: string };
  }
}

export const officeExpensesSection: OfficeSection = {
  icon: 'receipt-text-outline',
  badgeQueues: ['submittedExpenses'],
  rootScreen: {
    name: 'ExpenseQueue',
    path: 'expenses',
    titleKey: 'officeExpenses:title',
    component: ExpenseQueueScreen,
  },
  detailScreens: [
    {
      name: 'AllExpenses',
      path: 'expenses/all',
      titleKey: 'officeExpenses:all.title',
      component: AllExpensesScreen,
    },
    {
      name: 'MileageRates',
      path: 'expenses/mileage-rates',
      titleKey: 'officeExpenses:rates.title',
      component: MileageRatesScreen,
    },
    {
      name: 'OfficeExpense',
      path: 'expenses/:id',
      titleKey: 'officeExpenses:expense',
      component: OfficeExpenseScreen,
    },
  ],
};
