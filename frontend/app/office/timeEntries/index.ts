import type { ListParams } from '../../../hooks/office/listState';
import type { OfficeSection } from '../shell/section';
import { NewTimeEntryScreen } from './NewTimeEntryScreen';
import { RejectedPunchesScreen } from './RejectedPunchesScreen';
import { TimeEntriesScreen } from './TimeEntriesScreen';
import { TimeEntryScreen } from './TimeEntryScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    TimeEntries: ListParams | undefined;
    RejectedPunches: ListParams | undefined;
    NewTimeEntry: { userId?: string } | undefined;
    TimeEntry: { id: string };
  }
}

export const timeEntriesSection: OfficeSection = {
  icon: 'clock-outline',
  rootScreen: {
    name: 'TimeEntries',
    path: 'time-entries',
    titleKey: 'timeEntries:title',
    component: TimeEntriesScreen,
  },
  detailScreens: [
    {
      name: 'NewTimeEntry',
      path: 'time-entries/new',
      titleKey: 'timeEntries:add.action',
      component: NewTimeEntryScreen,
    },
    {
      name: 'RejectedPunches',
      path: 'time-entries/rejected',
      titleKey: 'timeEntries:rejected.title',
      component: RejectedPunchesScreen,
    },
    {
      name: 'TimeEntry',
      path: 'time-entries/:id',
      titleKey: 'timeEntries:entry',
      component: TimeEntryScreen,
    },
  ],
};
