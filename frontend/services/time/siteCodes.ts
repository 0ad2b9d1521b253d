import { computeSha256Hex, parseSiteCode, SECOND_MS, type Site } from '@crewstamp/core';
import { getSession } from '../access/session';
import { getActiveRecords, type FieldContext } from '../fieldContext';
import { raceTimeout } from '../platform/timeout';
import { selectActiveSites } from '../store/selectors';
import { pullSites } from '../sync/pullLists';
import { createUserSync } from '../sync/userSync';

const SITE_REFRESH_TIMEOUT_MS = 3 * SECOND_MS;

export interface RecognizedCode {
  site: Site;
  siteToken: string;
}

function findSiteByToken(context: FieldContext, siteToken: string): Site | undefined {
  const siteTokenHash = computeSha256Hex(siteToken);
  return selectActiveSites(getActiveRecords(context)).find(
    (site) => site.siteTokenHash === siteTokenHash,
  );
}

async function refreshSites(context: FieldContext): Promise<void> {
  const session = await getSession(context);
  if (session) await pullSites(createUserSync(context, session));
}

/** Finds the active site among the texts of a QR code or NFC tag. Null means "Code not recognised." */
export async function recognizeSiteCode(
  context: FieldContext,
  texts: readonly string[],
): Promise<RecognizedCode | null> {
  const siteToken = texts.map(parseSiteCode).find((token) => token !== null);
  if (!siteToken) return null;
  if (!findSiteByToken(context, siteToken)) {
    // The site may be newer than the last sync. Offline, the stored sites decide.
    await raceTimeout(
      refreshSites(context).catch(() => undefined),
      SITE_REFRESH_TIMEOUT_MS,
    );
  }
  const site = findSiteByToken(context, siteToken);
  return site ? { site, siteToken } : null;
}
