import type { ListParams } from '../../../hooks/office/listState';
import type { OfficeSection } from '../shell/section';
import { BillingSettingsScreen } from './BillingSettingsScreen';
import { NewStatementScreen } from './NewStatementScreen';
import { StatementScreen } from './StatementScreen';
import { StatementsScreen } from './StatementsScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    Statements: ListParams | undefined;
    BillingSettings: undefined;
    NewStatement: { clientId: string };
    Statement: { id: string };
  }
}

export const statementsSection: OfficeSection = {
  icon: 'file-document-outline',
  rootScreen: {
    name: 'Statements',
    path: 'statements',
    titleKey: 'statements:title',
    component: StatementsScreen,
  },
  detailScreens: [
    {
      name: 'BillingSettings',
      path: 'statements/settings',
      titleKey: 'statements:settings.title',
      component: BillingSettingsScreen,
    },
    {
      name: 'NewStatement',
      path: 'statements/new/:clientId',
      titleKey: 'statements:preview.title',
      component: NewStatementScreen,
    },
    {
      name: 'Statement',
      path: 'statements/:id',
      titleKey: 'statements:statement',
      component: StatementScreen,
    },
  ],
};
