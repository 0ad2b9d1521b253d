import { SITE_TOKEN_LENGTH, type Site } from '@crewstamp/core';
import {
  DEFAULT_SITE_RADIUS_M,
  type NewSite,
  type OfficeSite,
  type Page,
  type SiteChange,
  type SitesQuery,
  type UpsertQuery,
} from '@crewstamp/core/office';
import { findClientName } from '../../data/company/clients';
import { getSitesVersion } from '../../data/company/companies';
import type { Database } from '../../data/database';
import {
  findSiteBy,
  insertReplacedToken,
  saveSite,
  selectAllSites,
  selectSitesPage,
} from '../../data/company/sites';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller, PhoneCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { assertUnique, requireRecord } from '../errors';
import { createId, createSecret, hashSha256 } from '../identifiers';
import { republishSiteOrders } from '../workOrders/versioning';

/** A site's token proves presence in a punch, so a read-only key does not get it. */
function redactSiteToken(caller: OfficeCaller, site: OfficeSite): OfficeSite {
  return caller.type === 'ApiKey' && caller.isReadOnly ? { ...site, siteToken: '' } : site;
}

export function getSite(context: ServerContext, caller: OfficeCaller, id: string): OfficeSite {
  const site = requireRecord(findSiteBy(context.database, caller.companyId, 'id', id));
  return redactSiteToken(caller, site);
}

export function listSites(
  context: ServerContext,
  caller: OfficeCaller,
  query: SitesQuery,
): Page<OfficeSite> {
  const page = selectSitesPage(context.database, caller.companyId, query);
  return { ...page, items: page.items.map((site) => redactSiteToken(caller, site)) };
}

/** Includes inactive sites, whose names a timesheet still shows. */
export function listSitesForPhone(context: ServerContext, caller: PhoneCaller): Site[] {
  return selectAllSites(context.database, caller.companyId).map(({ siteToken, ...site }) => ({
    siteTokenHash: hashSha256(siteToken),
    ...site,
  }));
}

/** Changes whenever the company's sites or clients do. */
export function getSitesTag(context: ServerContext, { companyId }: PhoneCaller): string {
  return `${companyId}-${getSitesVersion(context.database, companyId)}`;
}

function findByExternalRef(
  database: Database,
  caller: OfficeCaller,
  { externalRef }: NewSite,
): OfficeSite | undefined {
  return externalRef
    ? findSiteBy(database, caller.companyId, 'external_ref', externalRef)
    : undefined;
}

/** Returns the site that results from applying `input`, or throws if a rule forbids it. Writes nothing. */
export function buildSite(
  database: Database,
  caller: OfficeCaller,
  before: OfficeSite | undefined,
  input: NewSite,
): OfficeSite {
  const clientName = requireRecord(
    findClientName(database, caller.companyId, input.clientId),
    'clientId',
  );
  const after: OfficeSite = {
    id: createId(),
    companyId: caller.companyId,
    radiusM: DEFAULT_SITE_RADIUS_M,
    siteToken: createSecret(SITE_TOKEN_LENGTH),
    externalRef: null,
    active: true,
    ...before,
    ...input,
    clientName,
  };
  assertUnique('externalRef', findByExternalRef(database, caller, after), after.id);
  return after;
}

/** Creates a site, or updates `before`. Must be called inside a commit. */
export function writeSite(
  context: ServerContext,
  caller: OfficeCaller,
  before: OfficeSite | undefined,
  input: NewSite,
): OfficeSite {
  const after = buildSite(context.database, caller, before, input);
  saveSite(context.database, after, getNow(context));
  if (before && before.clientId !== after.clientId)
    republishSiteOrders(context, after.companyId, [after.id]);
  recordAuditEvent(context, caller, {
    subject: { type: 'Site', id: after.id, name: after.name },
    before,
    after,
  });
  return after;
}

/** Creates a site, or updates the one that has `externalRef`. */
export function upsertSite(
  context: ServerContext,
  caller: OfficeCaller,
  input: NewSite,
  { createOnly }: UpsertQuery = {},
): Promise<OfficeSite> {
  return context.database.commit(() => {
    const before = createOnly ? undefined : findByExternalRef(context.database, caller, input);
    return writeSite(context, caller, before, input);
  });
}

export function updateSite(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
  change: SiteChange,
): Promise<OfficeSite> {
  return context.database.commit(() => {
    const before = getSite(context, caller, id);
    return writeSite(context, caller, before, { ...before, ...change });
  });
}

export function replaceSiteToken(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): Promise<OfficeSite> {
  return context.database.commit(() => {
    const before = getSite(context, caller, id);
    const after = { ...before, siteToken: createSecret(SITE_TOKEN_LENGTH) };
    insertReplacedToken(context.database, before, getNow(context));
    saveSite(context.database, after, getNow(context));
    recordAuditEvent(context, caller, {
      subject: { type: 'Site', id, name: after.name },
      action: 'TokenReplaced',
    });
    return after;
  });
}
