import type { PunchSite } from '@crewstamp/core';
import type { OfficeSite, Page, SitesQuery } from '@crewstamp/core/office';
import { incrementSitesVersion } from './companies';
import { buildIndexClause, CANDIDATE_ROW_IDS } from '../search/candidates';
import type { Database, WithIntegerBooleans } from '../database';
import { buildSearchText, selectPage } from '../pagination';
import { defineNameField, defineOwnTextField } from '../search/searchFields';
import { planSearch, type SearchedList } from '../search/searchPlan';

type SiteRow = WithIntegerBooleans<OfficeSite>;

const SITE_COLUMNS = `
  sites.id, sites.company_id AS companyId, client_id AS clientId, clients.name AS clientName,
  sites.name, address, lat, lng, radius_m AS radiusM, site_token AS siteToken,
  sites.external_ref AS externalRef, deactivated_at IS NULL AS active`;
const CLIENT_JOIN = 'CROSS JOIN clients ON clients.id = client_id';
const PUNCH_SITE_COLUMNS = 'id, lat, lng, radius_m AS radiusM, deactivated_at AS deactivatedAt';
const SEARCHED_LIST: SearchedList = {
  table: 'sites',
  fields: [defineOwnTextField('sites'), defineNameField('sites', 'client_id', 'clients')],
};

function toSite(row: SiteRow): OfficeSite {
  return { ...row, active: Boolean(row.active) };
}

export function findSiteBy(
  database: Database,
  companyId: string,
  column: 'id' | 'external_ref',
  value: string,
): OfficeSite | undefined {
  const row = database.getRow<SiteRow>(
    `SELECT ${SITE_COLUMNS} FROM sites ${CLIENT_JOIN} WHERE sites.company_id = @companyId AND sites.${column} = @value`,
    { companyId, value },
  );
  return row && toSite(row);
}

export function selectAllSites(database: Database, companyId: string): OfficeSite[] {
  return database
    .getRows<SiteRow>(
      `SELECT ${SITE_COLUMNS} FROM sites ${CLIENT_JOIN} WHERE sites.company_id = @companyId ORDER BY sites.search_text`,
      { companyId },
    )
    .map(toSite);
}

export function selectSitesPage(
  database: Database,
  companyId: string,
  query: SitesQuery,
): Page<OfficeSite> {
  const { condition, candidates, parameters } = planSearch(database, SEARCHED_LIST, {
    ...query,
    companyId,
  });
  return selectPage(
    database,
    query,
    {
      columns: SITE_COLUMNS,
      from: `sites ${buildIndexClause(candidates)} ${CLIENT_JOIN}`,
      where: [
        'sites.company_id = @companyId',
        candidates && `sites.rowid IN ${CANDIDATE_ROW_IDS}`,
        condition,
        query.clientId && 'client_id = @clientId',
        query.active !== undefined && '(deactivated_at IS NULL) = @active',
      ],
      parameters: { ...parameters, active: Number(query.active) },
      sortColumn: 'sites.search_text',
      idColumn: 'sites.id',
    },
    toSite,
  );
}

export function getSiteSearchText(site: OfficeSite): string {
  return buildSearchText(site.name, site.address, site.externalRef);
}

/** `now` becomes the deactivation time when `site.active` turns false. */
export function saveSite(database: Database, site: OfficeSite, now: string): void {
  database.run(
    `INSERT INTO sites (id, company_id, client_id, name, address, lat, lng, radius_m, site_token,
       external_ref, deactivated_at, search_text)
     VALUES (@id, @companyId, @clientId, @name, @address, @lat, @lng, @radiusM, @siteToken,
       @externalRef, iif(@active, NULL, @now), @searchText)
     ON CONFLICT (id) DO UPDATE SET
       client_id = @clientId, name = @name, address = @address, lat = @lat, lng = @lng,
       radius_m = @radiusM, site_token = @siteToken, external_ref = @externalRef,
       deactivated_at = iif(@active, NULL, coalesce(deactivated_at, @now)),
       search_text = @searchText`,
    {
      ...site,
      now,
      active: Number(site.active),
      searchText: getSiteSearchText(site),
    },
  );
  incrementSitesVersion(database, site.companyId);
}

export function insertReplacedToken(
  database: Database,
  site: OfficeSite,
  replacedAt: string,
): void {
  database.run(
    'INSERT INTO replaced_site_tokens (site_token, site_id, replaced_at) VALUES (@siteToken, @id, @replacedAt)',
    { ...site, replacedAt },
  );
}

export function findPunchSiteById(
  database: Database,
  companyId: string,
  id: string,
): PunchSite | undefined {
  return database.getRow(
    `SELECT ${PUNCH_SITE_COLUMNS}, NULL AS tokenReplacedAt FROM sites WHERE company_id = @companyId AND id = @id`,
    { companyId, id },
  );
}

export function findPunchSiteByToken(
  database: Database,
  companyId: string,
  siteToken: string,
): PunchSite | undefined {
  return database.getRow(
    `SELECT ${PUNCH_SITE_COLUMNS}, NULL AS tokenReplacedAt
     FROM sites WHERE company_id = @companyId AND site_token = @siteToken
     UNION ALL
     SELECT ${PUNCH_SITE_COLUMNS}, replaced_at
     FROM replaced_site_tokens AS replaced JOIN sites ON id = site_id
     WHERE company_id = @companyId AND replaced.site_token = @siteToken`,
    { companyId, siteToken },
  );
}
