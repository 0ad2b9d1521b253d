import {
  checkGeofence,
  filterBySearch,
  rankSitesByDistance,
  SECOND_MS,
  type GeofenceCheck,
  type Position,
  type Site,
} from '@crewstamp/core';
import { useEffect, useMemo, useState } from 'react';
import { usePlatform } from '../../../contexts/PlatformContext';
import type { Platform, PositionFailure, PositionResult } from '../../../services/platform/types';
import { selectActiveSites } from '../../../services/store/selectors';
import { useRecords } from '../useFieldStore';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_POSITION_AGE_MS = 30 * SECOND_MS;

export type RankedSite = GeofenceCheck & { site: Site };
type PositionReading = PositionResult & { readAtMs: number };

interface NearbySites {
  /** The sites that match the search, nearest first. Null without a position. */
  sites: RankedSite[] | null;
  failure: PositionFailure | null;
  retry(): void;
  /** Resolves to a fresh position for a punch at `site`, or to null after setting `failure`. */
  getPunchPosition(site: Site): Promise<Position | null>;
}

async function readPosition({ locator, clock }: Platform): Promise<PositionReading> {
  return { ...(await locator.getPosition(POSITION_TIMEOUT_MS)), readAtMs: clock.getTime() };
}

export function useNearbySites(searchText: string): NearbySites {
  const platform = usePlatform();
  const activeSites = useRecords(selectActiveSites);
  const [reading, setReading] = useState<PositionReading | null>(null);
  const position = reading && 'position' in reading ? reading.position : null;

  useEffect(() => {
    if (reading === null) void readPosition(platform).then(setReading);
  }, [platform, reading]);

  const sites = useMemo(() => {
    const matches = filterBySearch(
      activeSites,
      searchText,
      ({ name, address }) => `${name} ${address}`,
    );
    return position && rankSitesByDistance(position, matches);
  }, [activeSites, position, searchText]);

  async function getPunchPosition(site: Site): Promise<Position | null> {
    const isFresh =
      reading && Math.abs(platform.clock.getTime() - reading.readAtMs) < MAX_POSITION_AGE_MS;
    // A refusal always rests on a new reading, because the worker may have walked closer.
    if (isFresh && position && checkGeofence(position, site).isInside) return position;
    const newReading = await readPosition(platform);
    setReading(newReading);
    return 'position' in newReading ? newReading.position : null;
  }

  return {
    sites,
    failure: reading && 'failure' in reading ? reading.failure : null,
    retry: () => setReading(null),
    getPunchPosition,
  };
}
