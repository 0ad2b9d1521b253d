import type { ListParams } from '../../../hooks/office/listState';
import type { OfficeSection } from '../shell/section';
import { PeopleScreen } from './PeopleScreen';
import { EditPersonScreen, NewPersonScreen } from './PersonForm';
import { PersonScreen } from './PersonScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    People: ListParams | undefined;
    NewPerson: undefined;
    Person: { id: string };
    EditPerson: { id: string };
  }
}

export const peopleSection: OfficeSection = {
  icon: 'account-group-outline',
  rootScreen: { name: 'People', path: 'people', titleKey: 'people:title', component: PeopleScreen },
  detailScreens: [
    { name: 'NewPerson', path: 'people/new', titleKey: 'people:add', component: NewPersonScreen },
    { name: 'Person', path: 'people/:id', titleKey: 'people:person', component: PersonScreen },
    {
      name: 'EditPerson',
      path: 'people/:id/edit',
      titleKey: 'people:edit',
      component: EditPersonScreen,
    },
  ],
};
