import type { ListParams } from '../../../hooks/office/listState';
import type { OfficeSection } from '../shell/section';
import { EditSiteScreen, NewSiteScreen } from './SiteForm';
import { SiteScreen } from './SiteScreen';
import { SitesScreen } from './SitesScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    Sites: ListParams | undefined;
    NewSite: undefined;
    Site: { id: string };
    EditSite: { id: string };
  }
}

export const sitesSection: OfficeSection = {
  icon: 'map-marker-outline',
  rootScreen: { name: 'Sites', path: 'sites', titleKey: 'sites:title', component: SitesScreen },
  detailScreens: [
    { name: 'NewSite', path: 'sites/new', titleKey: 'sites:add', component: NewSiteScreen },
    { name: 'Site', path: 'sites/:id', titleKey: 'sites:site', component: SiteScreen },
    { name: 'EditSite', path: 'sites/:id/edit', titleKey: 'sites:edit', component: EditSiteScreen },
  ],
};
