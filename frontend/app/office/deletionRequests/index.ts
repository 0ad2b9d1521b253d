import type { ListParams } from '../../../hooks/office/listState';
import type { OfficeSection } from '../shell/section';
import { CompletedRequestsScreen } from './CompletedRequestsScreen';
import { DeletionRequestsScreen } from './DeletionRequestsScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    DeletionRequests: ListParams | undefined;
    CompletedDeletionRequests: ListParams | undefined;
  }
}

export const deletionRequestsSection: OfficeSection = {
  icon: 'account-remove-outline',
  badgeQueues: ['openDeletionRequests'],
  rootScreen: {
    name: 'DeletionRequests',
    path: 'deletion-requests',
    titleKey: 'deletionRequests:title',
    component: DeletionRequestsScreen,
  },
  detailScreens: [
    {
      name: 'CompletedDeletionRequests',
      path: 'deletion-requests/completed',
      titleKey: 'deletionRequests:completed.title',
      component: CompletedRequestsScreen,
    },
  ],
};
