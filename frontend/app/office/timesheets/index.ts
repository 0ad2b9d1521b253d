import type { ListParams } from '../../../hooks/office/listState';
import type { OfficeSection } from '../shell/section';
import { TimesheetsScreen } from './TimesheetsScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    Timesheets: ListParams | undefined;
  }
}

export const timesheetsSection: OfficeSection = {
  icon: 'table-clock',
  rootScreen: {
    name: 'Timesheets',
    path: 'timesheets',
    titleKey: 'timesheets:title',
    component: TimesheetsScreen,
  },
  detailScreens: [],
};
