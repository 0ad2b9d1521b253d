import { CLOCK_TOLERANCE_MS, getElapsedMs, isTokenPunch } from '@crewstamp/core';
import type { PunchEvidence } from '@crewstamp/core/office';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { DetailRow } from '../../../components/layouts/DetailRow';
import { MutedText } from '../../../components/layouts/MutedText';
import { Row } from '../../../components/layouts/Row';
import type { MapCircle, MapMarker } from '../../../components/maps/types';
import { OfficeMap } from '../../../components/office/OfficeMap';
import { useFormat } from '../../../hooks/useFormat';

interface PunchEvidenceListProps {
  punches: PunchEvidence[];
  timeZone: string;
}

function isOutsideSite({ distanceM, radiusM }: PunchEvidence): boolean {
  return distanceM !== null && radiusM !== null && distanceM > radiusM;
}

function PunchRow({ punch, timeZone }: { punch: PunchEvidence; timeZone: string }): ReactElement {
  const { t } = useTranslation(['timeEntries', 'time']);
  const { formatDateTime, formatDistance } = useFormat();
  const { type, method, reason, at, claimedAt, serverAt, distanceM, radiusM } = punch;
  const isReceivedOnTime =
    at !== null && Math.abs(getElapsedMs(at, serverAt)) <= CLOCK_TOLERANCE_MS;

  function describePosition(): string | null {
    if (distanceM === null || radiusM === null)
      return punch.lat === null ? t('evidence.noPosition') : null;
    if (!isOutsideSite(punch)) return t('evidence.inside');
    return t(method && isTokenPunch({ method }) ? 'evidence.scannedOutside' : 'evidence.outside', {
      distance: formatDistance(distanceM),
      radius: formatDistance(radiusM),
    });
  }

  const labelParts = [
    type ? t(`time:types.${type}`) : t('evidence.punch'),
    method && t(`time:methods.${method}`),
    reason && t(`time:reasons.${reason}`),
    punch.leadName && t('time:byLead', { name: punch.leadName }),
  ];
  const sentences = [
    claimedAt && t('evidence.claimed', { time: formatDateTime(claimedAt, timeZone) }),
    describePosition(),
    !isReceivedOnTime && t('evidence.received', { time: formatDateTime(serverAt, timeZone) }),
  ].filter(Boolean);

  return (
    <DetailRow
      icon={type === 'Out' ? 'logout' : 'login'}
      label={labelParts.filter(Boolean).join(' · ')}
      value={at ? formatDateTime(at, timeZone) : t('notRecorded')}
    >
      {sentences.length > 0 && <MutedText>{sentences.join(' ')}</MutedText>}
    </DetailRow>
  );
}

function PunchMap({ punches }: Pick<PunchEvidenceListProps, 'punches'>): ReactElement {
  const { t } = useTranslation(['timeEntries', 'time']);
  const circlesById = new Map<string, MapCircle>();
  const markers: MapMarker[] = [];
  for (const punch of punches) {
    const { id, type, lat, lng, site, radiusM } = punch;
    if (site && radiusM !== null) circlesById.set(site.id, { ...site, radiusM, tone: 'primary' });
    if (type && lat !== null && lng !== null) {
      markers.push({
        id,
        lat,
        lng,
        title: t(`time:types.${type}`),
        label: t(`evidence.pins.${type}`),
        tone: isOutsideSite(punch) ? 'error' : 'primary',
      });
    }
  }
  const circles = [...circlesById.values()];
  const focus = { key: punches.length, areas: [...circles, ...markers] };
  return <OfficeMap markers={markers} circles={circles} focus={focus} />;
}

/** Each punch in plain words. The map is open from the start when a punch was outside its site. */
export function PunchEvidenceList({ punches, timeZone }: PunchEvidenceListProps): ReactElement {
  const { t } = useTranslation('timeEntries');
  const [isMapOpen, setIsMapOpen] = useState(() => punches.some(isOutsideSite));
  const hasPosition = punches.some(({ lat }) => lat !== null);

  return (
    <>
      {punches.map((punch) => (
        <PunchRow key={punch.id} punch={punch} timeZone={timeZone} />
      ))}
      {hasPosition && isMapOpen && <PunchMap punches={punches} />}
      {hasPosition && (
        <Row>
          <Button
            mode="text"
            icon="map-outline"
            label={t(isMapOpen ? 'evidence.hideMap' : 'evidence.showMap')}
            onPress={() => setIsMapOpen(!isMapOpen)}
          />
        </Row>
      )}
    </>
  );
}
