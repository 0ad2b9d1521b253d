import type { Page, PunchEvidence, ReviewItem, ReviewQuery } from '@crewstamp/core/office';
import type { Database } from '../database';
import { buildIndexClause, CANDIDATE_ROW_IDS } from '../search/candidates';
import { defineNameField } from '../search/searchFields';
import { planSearch, type SearchedList } from '../search/searchPlan';
import { selectPage } from '../pagination';
import type { PartialPunch } from './rejectedPunches';
import { TIME_ZONE } from './officeEntries';

export type ReviewRow = Pick<
  ReviewItem,
  'id' | 'kind' | 'userId' | 'userName' | 'siteName' | 'timeZone' | 'at'
>;

/**
 * A condition on `time_entries`. An entry with an open request is decided through that request.
 * `@replacementEntryIds` is the JSON of what `listReplacementEntryIds` returns.
 */
export const HAS_NO_OPEN_REQUEST = `id NOT IN (
  SELECT entry_id FROM correction_requests
  WHERE company_id = @companyId AND status = 'Open' AND entry_id IS NOT NULL
  UNION ALL SELECT value FROM json_each(@replacementEntryIds))`;

const SEARCHED_LIST: SearchedList = {
  fields: [
    defineNameField('time_entries', 'user_id', 'users'),
    defineNameField('time_entries', 'site_id', 'sites'),
  ],
};

// The IN condition is that of the partial index, which SQLite does not infer. The CAST gives every
// branch the same column affinity, without which SQLite sorts all items instead of merging a page.
function buildUndecidedItemsQuery(
  { userId }: ReviewQuery,
  entryCandidates: string | undefined,
): string {
  const entryIndex = userId ? 'time_entries_by_user' : 'time_entries_unresolved';
  return `
    SELECT 'Entry' AS kind, id, user_id, site_id, start_at AS at
    FROM time_entries ${buildIndexClause(entryCandidates, entryIndex)}
    WHERE company_id = @companyId AND status IN ('Open', 'NeedsReview')
      AND (status = 'NeedsReview' OR start_at < @overdueBefore) AND ${HAS_NO_OPEN_REQUEST}
      ${entryCandidates ? `AND rowid IN ${CANDIDATE_ROW_IDS}` : ''}
    UNION ALL
    SELECT 'Punch', id, user_id, CAST(punch ->> 'siteId' AS TEXT), server_at FROM rejected_punches
    WHERE company_id = @companyId AND dismiss_reason IS NULL
    UNION ALL
    SELECT 'Request', id, user_id, site_id, start_at FROM correction_requests
    WHERE company_id = @companyId AND status = 'Open'`;
}

/** An open entry that started before `overdueBefore` needs review. */
export function selectReviewPage(
  database: Database,
  companyId: string,
  query: ReviewQuery,
  overdueBefore: string,
  replacementEntryIds: readonly string[],
): Page<ReviewRow> {
  const { condition, candidates, parameters } = planSearch(database, SEARCHED_LIST, {
    ...query,
    companyId,
  });
  return selectPage<ReviewRow>(database, query, {
    columns: `item.id, item.kind, item.at, item.user_id AS userId, display_name AS userName,
        sites.name AS siteName, ${TIME_ZONE} AS timeZone`,
    from: `(${buildUndecidedItemsQuery(query, candidates)}) AS item
        CROSS JOIN users ON users.id = item.user_id
        JOIN companies ON companies.id = users.company_id
        LEFT JOIN sites ON sites.id = item.site_id`,
    where: [
      'users.company_id = @companyId',
      query.kind && 'item.kind = @kind',
      query.userId && 'item.user_id = @userId',
      condition,
    ],
    parameters: {
      ...parameters,
      overdueBefore,
      replacementEntryIds: JSON.stringify(replacementEntryIds),
    },
    sortColumn: 'item.at',
    idColumn: 'item.id',
  });
}

export function listPunchesById(database: Database, ids: readonly string[]): PartialPunch[] {
  return database.getRows(
    `SELECT id, company_id AS companyId, user_id AS userId, type, method, reason, at,
       claimed_at AS claimedAt, server_at AS serverAt, site_id AS siteId, lat, lng,
       distance_m AS distanceM, radius_m AS radiusM, lead_name AS leadName
     FROM punches WHERE id IN (SELECT value FROM json_each(@ids)) ORDER BY at, type`,
    { ids: JSON.stringify(ids) },
  );
}

export function findSitePin(database: Database, id: string | null = null): PunchEvidence['site'] {
  return database.getRow('SELECT id, name, lat, lng FROM sites WHERE id = @id', { id }) ?? null;
}
