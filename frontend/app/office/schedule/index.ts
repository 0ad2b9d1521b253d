import type { ListParams } from '../../../hooks/office/listState';
import type { OfficeSection } from '../shell/section';
import { NewJobScreen, WorkOrderScreen } from './form/JobForm';
import { ScheduleScreen } from './ScheduleScreen';
import { WorkOrdersScreen } from './WorkOrdersScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    /** `date` selects the week, and the day on a narrow screen. */
    Schedule: ListParams | undefined;
    WorkOrders: ListParams | undefined;
    NewJob: { assigneeId?: string; date?: string } | undefined;
    WorkOrder: { id: string };
  }
}

export const scheduleSection: OfficeSection = {
  icon: 'calendar-month-outline',
  rootScreen: {
    name: 'Schedule',
    path: 'schedule',
    titleKey: 'schedule:title',
    component: ScheduleScreen,
  },
  detailScreens: [
    { name: 'NewJob', path: 'schedule/new', titleKey: 'schedule:plan', component: NewJobScreen },
    {
      name: 'WorkOrders',
      path: 'schedule/orders',
      titleKey: 'schedule:list.title',
      component: WorkOrdersScreen,
    },
    {
      name: 'WorkOrder',
      path: 'schedule/orders/:id',
      titleKey: 'schedule:order',
      component: WorkOrderScreen,
    },
  ],
};
