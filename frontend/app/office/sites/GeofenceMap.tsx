import type { Coordinates, Geofence } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapFocus } from '../../../components/maps/types';
import { OfficeMap } from '../../../components/office/OfficeMap';

interface GeofenceMapProps {
  geofence: Geofence | null;
  focus: MapFocus;
  onMapPress?: (coordinates: Coordinates) => void;
}

/** A map with the pin and radius of one site. */
export function GeofenceMap({ geofence, ...mapProps }: GeofenceMapProps): ReactElement {
  const { t } = useTranslation('sites');
  const shapes = geofence
    ? [{ ...geofence, id: 'site', tone: 'primary', title: t('location') } as const]
    : [];
  return <OfficeMap {...mapProps} markers={shapes} circles={shapes} />;
}
