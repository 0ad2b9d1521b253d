import { rankSitesByDistance, type Position } from '@crewstamp/core';
import { useState } from 'react';
import type { MapArea, MapFocus } from '../../../components/maps/types';
import type { MapSite } from '../../../hooks/worker/sites/useMapSites';
import type { WorkerDrawerParams } from '../routes';

const NEARBY_SITE_COUNT = 3;
const NEARBY_DISTANCE_M = 25_000;

/** Fits `position` with the nearest and assigned sites, or only sites when `position` is null. */
function getOverview(sites: MapSite[], position: Position | null): MapFocus {
  const key = `overview:${sites.length > 0}:${position !== null}`;
  if (!position) {
    const assignedSites = sites.filter(({ assignment }) => assignment !== 'Other');
    return { key, areas: assignedSites.length > 0 ? assignedSites : sites };
  }
  const nearbySites = rankSitesByDistance(position, sites)
    .filter(({ distanceM }, index) => index === 0 || distanceM <= NEARBY_DISTANCE_M)
    .map(({ site }) => site)
    .filter(({ assignment }, index) => index < NEARBY_SITE_COUNT || assignment !== 'Other');
  return { key, areas: [position, ...nearbySites] };
}

/** Shows an overview until `focusArea` is called or `routeParams` names a site. */
export function useMapFocus(
  sites: MapSite[],
  position: Position | null,
  routeParams: WorkerDrawerParams['Map'],
): { focus: MapFocus; focusArea: (area: MapArea) => void } {
  const [requestedFocus, setRequestedFocus] = useState<(MapFocus & { key: number }) | null>(null);
  const [appliedParams, setAppliedParams] = useState<WorkerDrawerParams['Map']>();

  function focusArea(area: MapArea): void {
    setRequestedFocus({ key: (requestedFocus?.key ?? 0) + 1, areas: [area] });
  }

  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    const site = sites.find(({ id }) => id === routeParams?.siteId);
    if (site) focusArea(site);
  }
  return { focus: requestedFocus ?? getOverview(sites, position), focusArea };
}
