import { rankSitesByDistance, type Position } from '@crewstamp/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../../../components/forms/PickerSheet';
import type { MapSite } from '../../../hooks/worker/sites/useMapSites';
import { ASSIGNMENT_APPEARANCES } from './assignmentAppearances';

interface SiteFinderProps {
  sites: MapSite[];
  position: Position | null;
  onSelect: (site: MapSite) => void;
  onDismiss: () => void;
}

/** The sites as a searchable list, nearest first. It is also the accessible alternative to the map. */
export function SiteFinder({
  sites,
  position,
  onSelect,
  onDismiss,
}: SiteFinderProps): ReactElement {
  const { t } = useTranslation('map');
  // Rows must not move under the worker's thumb.
  const [initialPosition] = useState(position);
  const options = useMemo(() => {
    const sortedSites = initialPosition
      ? rankSitesByDistance(initialPosition, sites).map(({ site }) => site)
      : sites;
    return sortedSites.map(({ id, name, address, assignment }) => ({
      value: id,
      label: name,
      description: address,
      icon: ASSIGNMENT_APPEARANCES[assignment].icon,
    }));
  }, [sites, initialPosition]);

  return (
    <PickerSheet
      title={t('findSite')}
      options={options}
      value={null}
      onDismiss={onDismiss}
      onSelect={(siteId) => {
        const site = sites.find(({ id }) => id === siteId);
        if (site) onSelect(site);
      }}
    />
  );
}
