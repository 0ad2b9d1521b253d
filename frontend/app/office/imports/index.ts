import type { ImportResource } from '@crewstamp/core/office';
import type { OfficeSection } from '../shell/section';
import { ImportsScreen } from './ImportsScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    Imports: { resource?: ImportResource } | undefined;
  }
}

export const importsSection: OfficeSection = {
  icon: 'file-import-outline',
  rootScreen: {
    name: 'Imports',
    path: 'imports',
    titleKey: 'imports:title',
    component: ImportsScreen,
  },
  detailScreens: [],
};
