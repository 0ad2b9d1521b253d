import { checkGeofence, type Site } from '@crewstamp/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { useFormat } from '../../../hooks/useFormat';
import { useClockState, useSiteName } from '../../../hooks/worker/time/clock';
import type { LivePosition } from '../../../hooks/worker/device/useLivePosition';
import { LocationNotice } from './LocationNotice';

interface GpsClockInProps {
  site: Site;
  livePosition: LivePosition;
  buttonLabel: string;
  /** Called just before the punch flow shows its dialog. */
  onPunch: () => void;
}

/** The distance to `site`, and a button for a GPS punch while the worker is inside its geofence. */
export function GpsClockIn({
  site,
  livePosition,
  buttonLabel,
  onPunch,
}: GpsClockInProps): ReactElement {
  const { t } = useTranslation(['map', 'clock']);
  const { formatDistance } = useFormat();
  const { punchAtSite } = usePunchFlow();
  const clockState = useClockState();
  const openEntry = clockState.status === 'ClockedIn' ? clockState.entry : null;
  const openSiteName = useSiteName(openEntry?.siteId ?? null);
  const [isLocating, setIsLocating] = useState(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function clockIn(): Promise<void> {
    setIsLocating(true);
    const position = await livePosition.getFreshPosition();
    setIsLocating(false);
    // Leaving during the wait cancels the punch. Outside the geofence, the new distance shows.
    if (!isMounted.current || !position || !checkGeofence(position, site).isInside) return;
    onPunch();
    await punchAtSite({ direction: 'In', proof: { site, method: 'GPS', position } });
  }

  const openEntryNotice = openEntry && (
    <Notice
      icon="clock-check-outline"
      message={t('clock:refusal.alreadyIn', { site: openSiteName })}
    />
  );
  if (!livePosition.position) {
    return (
      <>
        {openEntryNotice}
        <LocationNotice {...livePosition} />
        {!livePosition.failure && (
          <Notice tone="neutral" icon="crosshairs-gps" message={t('clock:location.locating')} />
        )}
      </>
    );
  }

  const { distanceM, isInside } = checkGeofence(livePosition.position, site);
  const isClockedInHere = openEntry?.siteId === site.id;
  const distances = {
    distance: formatDistance(distanceM, 'up'),
    radius: formatDistance(site.radiusM, 'down'),
  };
  const adviceKey = isInside ? 'distanceInside' : 'distanceOutside';
  return (
    <>
      {openEntryNotice}
      <Notice
        tone={isInside ? 'working' : 'neutral'}
        icon={isInside ? 'map-marker-check-outline' : 'map-marker-distance'}
        message={t(isClockedInHere ? 'distance' : adviceKey, distances)}
      />
      {isInside && !isClockedInHere && (
        <Button isLarge label={buttonLabel} isLoading={isLocating} onPress={clockIn} />
      )}
    </>
  );
}
