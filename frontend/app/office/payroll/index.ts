import type { ListParams } from '../../../hooks/office/listState';
import type { OfficeSection } from '../shell/section';
import { BatchesScreen } from './BatchesScreen';
import { BatchScreen } from './BatchScreen';
import { PayrollCodesScreen } from './PayrollCodesScreen';
import { PayrollScreen } from './PayrollScreen';
import { PayRulesScreen } from './PayRulesScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    Payroll: { date?: string; format?: string } | undefined;
    PayRules: undefined;
    PayrollCodes: { format: string };
    PayrollBatches: ListParams | undefined;
    PayrollBatch: { id: string };
  }
}

export const payrollSection: OfficeSection = {
  icon: 'cash-multiple',
  rootScreen: {
    name: 'Payroll',
    path: 'payroll',
    titleKey: 'payroll:title',
    component: PayrollScreen,
  },
  detailScreens: [
    {
      name: 'PayRules',
      path: 'payroll/rules',
      titleKey: 'payroll:rules.title',
      component: PayRulesScreen,
    },
    {
      name: 'PayrollCodes',
      path: 'payroll/codes/:format',
      titleKey: 'payroll:codes.title',
      component: PayrollCodesScreen,
    },
    {
      name: 'PayrollBatches',
      path: 'payroll/batches',
      titleKey: 'payroll:batches.title',
      component: BatchesScreen,
    },
    {
      name: 'PayrollBatch',
      path: 'payroll/batches/:id',
      titleKey: 'payroll:batch.title',
      component: BatchScreen,
    },
  ],
};
