import type { OfficeSection } from '../shell/section';
import { ReportsScreen } from './ReportsScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    Reports: undefined;
  }
}

export const reportsSection: OfficeSection = {
  icon: 'chart-bar',
  rootScreen: {
    name: 'Reports',
    path: 'reports',
    titleKey: 'reports:title',
    component: ReportsScreen,
  },
  detailScreens: [],
};
