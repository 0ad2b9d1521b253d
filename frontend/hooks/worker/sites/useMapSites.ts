import { findOpenEntry, type Site } from '@crewstamp/core';
import {
  createRecordsSelector,
  selectActiveSites,
  selectServerState,
} from '../../../services/store/selectors';
import { selectEntries } from '../../../services/time/entries';
import { selectOpenOrderCounts } from '../../../services/workOrders/assignedSites';
import { useRecords } from '../useFieldStore';

/** Most relevant first. */
export const SITE_ASSIGNMENTS = ['ClockedIn', 'Assigned', 'Other'] as const;
export type SiteAssignment = (typeof SITE_ASSIGNMENTS)[number];

export interface MapSite extends Site {
  assignment: SiteAssignment;
  openOrderCount: number;
}

export const selectMapSites = createRecordsSelector(
  [
    selectActiveSites,
    selectOpenOrderCounts,
    (records) => findOpenEntry(selectEntries(records))?.siteId,
  ],
  (activeSites, openOrderCounts, clockedInSiteId): MapSite[] => {
    const sites = activeSites.map((site): MapSite => {
      const openOrderCount = openOrderCounts.get(site.id) ?? 0;
      if (site.id === clockedInSiteId) return { ...site, openOrderCount, assignment: 'ClockedIn' };
      return { ...site, openOrderCount, assignment: openOrderCount > 0 ? 'Assigned' : 'Other' };
    });
    return SITE_ASSIGNMENTS.flatMap((assignment) =>
      sites.filter((site) => site.assignment === assignment),
    );
  },
);

/** `sites` are the active sites in the order of `SITE_ASSIGNMENTS`. */
export function useMapSites(): { sites: MapSite[]; tileKey: string | null } {
  return {
    sites: useRecords(selectMapSites),
    tileKey: useRecords((records) => selectServerState(records)?.tileKey ?? null),
  };
}
