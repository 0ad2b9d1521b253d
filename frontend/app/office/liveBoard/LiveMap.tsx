import type { LiveSite } from '@crewstamp/core/office';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '../../../components/maps/types';
import { OfficeMap } from '../../../components/office/OfficeMap';
import { useSites } from '../../../hooks/office/company/sites';
import { STATUS_APPEARANCES } from './statusAppearances';

/** A pin takes the tone of the first of these that applies to somebody at its site. */
const STATUSES_BY_PRIORITY = ['Late', 'Working', 'OnBreak'] as const;

interface LiveMapProps {
  sites: LiveSite[];
  onSelect: (siteId: string) => void;
}

/** A pin counts the people who are at its site or late for it. */
export function LiveMap({ sites, onSelect }: LiveMapProps): ReactElement {
  const { t } = useTranslation('liveBoard');
  const activeSites = useSites({ active: true }).data?.items;
  const isIdle = sites.length === 0;

  const markers = useMemo((): MapMarker[] => {
    // Without pins, the map would show the world instead of the company's area.
    if (isIdle)
      return (activeSites ?? []).map(({ id, lat, lng, name }) => ({
        id,
        lat,
        lng,
        title: name,
        tone: 'neutral',
      }));

    // A cluster takes the tone of its first marker.
    const sortedSites = [...sites].sort((left, right) => right.counts.Late - left.counts.Late);
    return sortedSites.map(({ name, counts, ...site }) => ({
      ...site,
      title: t('pinTitle', {
        name,
        working: counts.Working,
        onBreak: counts.OnBreak,
        late: counts.Late,
      }),
      label: String(counts.Working + counts.OnBreak + counts.Late),
      tone: STATUS_APPEARANCES[STATUSES_BY_PRIORITY.find((status) => counts[status] > 0) ?? 'Off']
        .tone,
    }));
  }, [sites, activeSites, isIdle, t]);

  return (
    <OfficeMap
      focus={{ key: isIdle ? markers.length : 'occupied', areas: markers }}
      markers={markers}
      onMarkerPress={onSelect}
    />
  );
}
