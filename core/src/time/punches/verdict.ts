import { getElapsedMs, MINUTE_MS } from '../../durations';
import { checkGeofence, type Geofence, type GeofenceCheck } from '../../sites/geofence';
import type { EntryFlag } from '../entries/schemas';
import { addFlags } from '../entries/flags';
import type { Punch, PunchRejectReason } from './schemas';

export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export interface PunchSite extends Geofence {
  id: string;
  deactivatedAt: string | null;
  /** When the token that the punch carries was replaced. Null for a current token or none. */
  tokenReplacedAt: string | null;
}

export interface PunchDelivery {
  /** The phone's clock when it sent the batch. */
  sentAt: string;
  serverAt: string;
  isHandover: boolean;
}

export interface PunchVerdict {
  rejectReason: PunchRejectReason | null;
  flags: EntryFlag[];
  distanceM: number | null;
  radiusM: number | null;
}

/** A QR or NFC punch proves its site with a token instead of a position. */
export function isTokenPunch(punch: Pick<Punch, 'method'>): boolean {
  return punch.method === 'QR' || punch.method === 'NFC';
}

function isSelfReported(punch: Punch): boolean {
  return punch.reason === 'Away' || punch.reason === 'Forgot';
}

export function isBreakPunch(punch: Punch): boolean {
  return punch.reason === 'Break' || punch.reason === 'Resume';
}

function findRejectReason(
  punch: Punch,
  site: PunchSite | null,
  geofence: GeofenceCheck | null,
): PunchRejectReason | null {
  const isBeforePunch = (instant: string | null): boolean => instant !== null && instant < punch.at;

  if (isTokenPunch(punch)) {
    if (!site) return 'UnknownSiteToken';
    if (isBeforePunch(site.tokenReplacedAt)) return 'SiteTokenReplaced';
    return isBeforePunch(site.deactivatedAt) ? 'SiteInactive' : null;
  }
  if (punch.reason !== null) return punch.siteId !== null && !site ? 'UnknownSite' : null;
  if (!site) return 'UnknownSite';
  if (isBeforePunch(site.deactivatedAt)) return 'SiteInactive';
  if (!geofence) return 'PositionRequired';
  return geofence.isInside ? null : 'OutsideGeofence';
}

/** Decides whether `punch` counts, and which flags it contributes to its entry. */
export function judgePunch(
  punch: Punch,
  site: PunchSite | null,
  delivery: PunchDelivery,
): PunchVerdict {
  const { lat, lng, accuracyM } = punch;
  const geofence =
    site && lat !== null && lng !== null ? checkGeofence({ lat, lng, accuracyM }, site) : null;
  const delayMs = getElapsedMs(punch.at, delivery.serverAt);
  const isLate = delayMs > CLOCK_TOLERANCE_MS;
  const isClockOff =
    Math.abs(getElapsedMs(delivery.sentAt, delivery.serverAt)) > CLOCK_TOLERANCE_MS;

  return {
    rejectReason: findRejectReason(punch, site, geofence),
    distanceM: geofence && Math.round(geofence.distanceM),
    radiusM: site?.radiusM ?? null,
    flags: addFlags([], {
      SyncedLate: isLate && !isClockOff,
      NoLocation: lat === null && (isTokenPunch(punch) || isBreakPunch(punch)),
      ClockWrong: isClockOff || -delayMs > CLOCK_TOLERANCE_MS || punch.clockJumpedBack,
      FarFromSite:
        geofence?.isInside === false && (isTokenPunch(punch) || punch.reason === 'Resume'),
      Unverified: isLate && (punch.locationDisabled || Boolean(site?.tokenReplacedAt)),
      MockLocation: punch.mocked,
      SelfReported: isSelfReported(punch),
      HandedOver: delivery.isHandover,
    }),
  };
}
