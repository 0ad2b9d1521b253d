import type { OfficeSection } from '../shell/section';
import { CompanyScreen } from './CompanyScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    Company: undefined;
  }
}

export const companySection: OfficeSection = {
  icon: 'domain',
  rootScreen: {
    name: 'Company',
    path: 'company',
    titleKey: 'company:title',
    component: CompanyScreen,
  },
  detailScreens: [],
};
