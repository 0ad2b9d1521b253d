import type { ListParams } from '../../../hooks/office/listState';
import type { OfficeSection } from '../shell/section';
import { ReviewScreen } from './ReviewScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    Review: ListParams | undefined;
  }
}

export const reviewSection: OfficeSection = {
  icon: 'inbox-outline',
  badgeQueues: ['entriesToReview', 'rejectedPunches', 'correctionRequests'],
  rootScreen: { name: 'Review', path: 'review', titleKey: 'review:title', component: ReviewScreen },
  detailScreens: [],
};
