import type { ListParams } from '../../../hooks/office/listState';
import type { OfficeSection } from '../shell/section';
import { DevicesScreen } from './DevicesScreen';
import { JoinCodeScreen } from './JoinCodeScreen';
import { NewDeviceScreen } from './NewDeviceScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    Devices: ListParams | undefined;
    NewDevice: undefined;
    JoinCode: undefined;
  }
}

export const devicesSection: OfficeSection = {
  icon: 'cellphone',
  badgeQueues: ['pendingDevices'],
  rootScreen: {
    name: 'Devices',
    path: 'devices',
    titleKey: 'devices:title',
    component: DevicesScreen,
  },
  detailScreens: [
    {
      name: 'JoinCode',
      path: 'devices/join',
      titleKey: 'devices:join.title',
      component: JoinCodeScreen,
    },
    {
      name: 'NewDevice',
      path: 'devices/new',
      titleKey: 'devices:register.title',
      component: NewDeviceScreen,
    },
  ],
};
