import { expect, test } from 'vitest';
import { buildIn, parseTime } from '../../../../test/support/countedPunches';
import type { EntryFlag } from '../entries/schemas';
import type { Punch, PunchRejectReason } from './schemas';
import { judgePunch, type PunchDelivery, type PunchSite } from './verdict';

const BEFORE = parseTime('07:59');
const NOW = parseTime('08:00');
const AFTER = parseTime('08:01');
const LATE = parseTime('08:05:01');
const SITE: PunchSite = {
  id: 'A',
  lat: 0,
  lng: 0,
  radiusM: 150,
  deactivatedAt: null,
  tokenReplacedAt: null,
};
const FAR_POSITION = { lat: 0.0036 };
const NO_POSITION = { lat: null, lng: null };
const LATE_DELIVERY = { sentAt: LATE, serverAt: LATE };
const BREAK = { type: 'Out', method: 'Manual', reason: 'Break' } as const;

/** Differences from a QR punch at the site's centre that arrives at once. */
interface Scenario {
  punch?: Partial<Punch>;
  site?: Partial<PunchSite> | null;
  delivery?: Partial<PunchDelivery>;
}

function judgeScenario({ punch, site, delivery }: Scenario) {
  return judgePunch(buildIn('a', NOW, punch), site === null ? null : { ...SITE, ...site }, {
    sentAt: NOW,
    serverAt: NOW,
    isHandover: false,
    ...delivery,
  });
}

test.each<[string, EntryFlag[], Scenario]>([
  ['on site and on time', [], {}],
  ['synced after 5 minutes', [], { delivery: { serverAt: parseTime('08:05') } }],
  ['synced after over 5 minutes', ['SyncedLate'], { delivery: LATE_DELIVERY }],
  ['by QR without a position', ['NoLocation'], { punch: NO_POSITION }],
  ['for a break without a position', ['NoLocation'], { punch: { ...BREAK, ...NO_POSITION } }],
  ['from a slow clock', ['ClockWrong'], { delivery: { serverAt: LATE } }],
  ['from a fast clock', ['ClockWrong'], { delivery: { sentAt: LATE } }],
  ['over 5 minutes ahead', ['ClockWrong'], { punch: { at: LATE } }],
  ['after a clock jump', ['ClockWrong'], { punch: { clockJumpedBack: true } }],
  ['by QR far away', ['FarFromSite'], { punch: FAR_POSITION }],
  ['by NFC far away', ['FarFromSite'], { punch: { method: 'NFC', ...FAR_POSITION } }],
  [
    'that resumes far away',
    ['FarFromSite'],
    { punch: { method: 'Manual', reason: 'Resume', ...FAR_POSITION } },
  ],
  ['for a break far away', [], { punch: { ...BREAK, ...FAR_POSITION } }],
  [
    'on time with location off',
    ['NoLocation'],
    { punch: { ...NO_POSITION, locationDisabled: true } },
  ],
  [
    'synced late with location off',
    ['SyncedLate', 'NoLocation', 'Unverified'],
    { punch: { ...NO_POSITION, locationDisabled: true }, delivery: LATE_DELIVERY },
  ],
  [
    'synced late with a token replaced since',
    ['SyncedLate', 'Unverified'],
    { site: { tokenReplacedAt: AFTER }, delivery: LATE_DELIVERY },
  ],
  ['at a site deactivated since', [], { site: { deactivatedAt: AFTER } }],
  ['with a mocked position', ['MockLocation'], { punch: { mocked: true } }],
  [
    'away from site',
    ['SelfReported'],
    { punch: { type: 'Out', method: 'Manual', reason: 'Away', siteId: null }, site: null },
  ],
  ['that was forgotten', ['SelfReported'], { punch: { type: 'Out', reason: 'Forgot' } }],
  ['by hand-over', ['HandedOver'], { delivery: { isHandover: true } }],
])('a punch %s counts with the flags %j', (_name, flags, scenario) => {
  expect(judgeScenario(scenario)).toMatchObject({ rejectReason: null, flags });
});

test.each<[string, PunchRejectReason, Scenario]>([
  ['with an unknown token', 'UnknownSiteToken', { site: null }],
  ['with a replaced token', 'SiteTokenReplaced', { site: { tokenReplacedAt: BEFORE } }],
  ['by QR at an inactive site', 'SiteInactive', { site: { deactivatedAt: BEFORE } }],
  [
    'by GPS at an inactive site',
    'SiteInactive',
    { punch: { method: 'GPS' }, site: { deactivatedAt: BEFORE } },
  ],
  ['by GPS at an unknown site', 'UnknownSite', { punch: { method: 'GPS' }, site: null }],
  ['by GPS without a position', 'PositionRequired', { punch: { method: 'GPS', ...NO_POSITION } }],
  ['by GPS far away', 'OutsideGeofence', { punch: { method: 'GPS', ...FAR_POSITION } }],
  ['by Select site far away', 'OutsideGeofence', { punch: { method: 'Manual', ...FAR_POSITION } }],
])('a punch %s is rejected as %s', (_name, rejectReason, scenario) => {
  expect(judgeScenario(scenario).rejectReason).toBe(rejectReason);
});

test('a verdict holds the distance and radius that the punch was judged by', () => {
  expect(judgeScenario({ punch: FAR_POSITION })).toMatchObject({ distanceM: 401, radiusM: 150 });
});
