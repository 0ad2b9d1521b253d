import type { ListParams } from '../../../hooks/office/listState';
import type { OfficeSection } from '../shell/section';
import { EditClientScreen, NewClientScreen } from './ClientForm';
import { ClientsScreen } from './ClientsScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    Clients: ListParams | undefined;
    NewClient: undefined;
    EditClient: { id: string };
  }
}

export const clientsSection: OfficeSection = {
  icon: 'briefcase-outline',
  rootScreen: {
    name: 'Clients',
    path: 'clients',
    titleKey: 'clients:title',
    component: ClientsScreen,
  },
  detailScreens: [
    { name: 'NewClient', path: 'clients/new', titleKey: 'clients:add', component: NewClientScreen },
    {
      name: 'EditClient',
      path: 'clients/:id',
      titleKey: 'clients:edit',
      component: EditClientScreen,
    },
  ],
};
