import type { StoredPunch } from '@crewstamp/backend/data/time/punches';
import { getPunchKey } from '../ledger';
import type { World } from '../world';

function countKey(keys: string[], key: string): number {
  return keys.filter((candidate) => candidate === key).length;
}

/**
 * Each confirmed punch must be on the server exactly once. The simulation causes only two
 * rejections, a replaced site token and a lead's punch for a deactivated member. Such a punch must
 * be in the office's list.
 */
export function checkPunches({ server, ledger }: World): string[] {
  const { database } = server.context;
  const acceptedPunches = database.getRows<StoredPunch>(
    'SELECT user_id AS userId, type, at, claimed_at AS claimedAt, site_id AS siteId, reason FROM punches',
  );
  const rejectedPunches = database
    .getRows<{ punch: string }>(
      `SELECT punch FROM rejected_punches
       WHERE reject_reason = 'SiteTokenReplaced'
         OR (reject_reason = 'NotOnCrew' AND user_id IN (SELECT value FROM json_each(@userIds)))`,
      { userIds: JSON.stringify(ledger.deactivatedUserIds) },
    )
    .map(({ punch }): StoredPunch => JSON.parse(punch));
  const serverKeys = [...acceptedPunches, ...rejectedPunches].map((punch) =>
    getPunchKey(punch.userId, punch),
  );

  // Two confirmed punches can share a key: a double tap closes two entries that two phones opened.
  const confirmedKeys = [...ledger.punchKeysById.values()];
  return confirmedKeys
    .filter((key) => countKey(serverKeys, key) !== countKey(confirmedKeys, key))
    .map((key) => `Punch "${key}" is on the server ${countKey(serverKeys, key)} times`);
}
