import { officeSiteSchema, type OfficeSite, type SiteChange } from '@crewstamp/core/office';
import { createResourceHooks } from './createResourceHooks';
import type { OptionSource } from './recordOptions';
import { useDownload, type Mutation } from './requests';

const PATH = 'sites';

export const {
  useList: useSites,
  useRecord: useSite,
  useSave: useSaveSite,
} = createResourceHooks<OfficeSite, SiteChange>(PATH, officeSiteSchema);

export const SITE_OPTIONS: OptionSource<OfficeSite> = {
  path: PATH,
  schema: officeSiteSchema,
  toOption: (site) => ({ value: site.id, label: site.name, description: site.address }),
};

export function useDownloadSitePoster(): Mutation<void, OfficeSite> {
  return useDownload(({ id, name }) => ({ url: `${PATH}/${id}/poster`, fileName: `${name}.pdf` }));
}
