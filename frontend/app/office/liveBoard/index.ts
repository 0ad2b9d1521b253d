import type { ListParams } from '../../../hooks/office/listState';
import type { OfficeSection } from '../shell/section';
import { LiveBoardScreen } from './LiveBoardScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    LiveBoard: ListParams | undefined;
  }
}

export const liveBoardSection: OfficeSection = {
  icon: 'view-dashboard-outline',
  rootScreen: {
    name: 'LiveBoard',
    path: 'live',
    titleKey: 'liveBoard:title',
    component: LiveBoardScreen,
  },
  detailScreens: [],
};
