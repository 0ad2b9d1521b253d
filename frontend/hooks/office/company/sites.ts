import { MINUTE_MS } from '@crewstamp/core';
import {
  MAX_POSTER_COUNT,
  officeSiteSchema,
  type OfficeSite,
  type SiteChange,
} from '@crewstamp/core/office';
import { useTranslation } from 'react-i18next';
import { createResourceHooks } from '../api/createResourceHooks';
import type { OptionSource } from '../api/recordOptions';
import { useDownload, useOfficeMutation, type Mutation, type QueryParams } from '../api/requests';

const PATH = 'sites';
const POSTERS_TIMEOUT_MS = 3 * MINUTE_MS;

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

export function useDownloadSitePosters(): Mutation<void, QueryParams> {
  const { t } = useTranslation('sites');
  return useDownload(
    (params) => ({
      url: 'site-posters',
      params,
      timeout: POSTERS_TIMEOUT_MS,
      fileName: `${t('posters.fileName')}.pdf`,
    }),
    {
      PayloadTooLarge: t('posters.tooMany', { limit: MAX_POSTER_COUNT }),
      NotFound: t('posters.noneActive'),
    },
  );
}

export function useReplaceSiteToken(id: string): Mutation<OfficeSite, void> {
  return useOfficeMutation(officeSiteSchema, () => ({
    method: 'POST',
    url: `${PATH}/${id}/replace-token`,
  }));
}
