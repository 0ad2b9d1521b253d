import type { AuditEvent, AuditEventsQuery, Page } from '@crewstamp/core/office';
import { buildIndexClause, CANDIDATE_ROW_IDS } from './search/candidates';
import type { Database } from './database';
import { buildSearchText, selectPage } from './pagination';
import { findSearchCandidates } from './search/searchIndex';

export interface StoredAuditEvent extends AuditEvent {
  companyId: string;
}

export function insertAuditEvent(database: Database, event: StoredAuditEvent): void {
  database.run(
    `INSERT INTO audit_events (id, company_id, at, actor_type, actor_id, actor_name, action,
       subject_type, subject_id, subject_name, changes, search_text)
     VALUES (@id, @companyId, @at, @actorType, @actorId, @actorName, @action,
       @subjectType, @subjectId, @subjectName, @changes, @searchText)`,
    {
      ...event,
      changes: JSON.stringify(event.changes),
      searchText: buildSearchText(event.subjectName, event.actorName),
    },
  );
}

function chooseIndex({ subjectId, subjectType }: AuditEventsQuery): string {
  if (subjectId) return 'audit_events_by_subject';
  return subjectType ? 'audit_events_by_type' : 'audit_events_by_time';
}

/** `query.from` and `query.to` are instants here, and `to` is exclusive. */
export function selectAuditEventsPage(
  database: Database,
  companyId: string,
  query: AuditEventsQuery,
): Page<AuditEvent> {
  const candidates = findSearchCandidates(database, 'audit_events', query.search);
  return selectPage<Omit<AuditEvent, 'changes'> & { changes: string }, AuditEvent>(
    database,
    query,
    {
      columns: `id, at, actor_type AS actorType, actor_id AS actorId, actor_name AS actorName, action,
        subject_type AS subjectType, subject_id AS subjectId, subject_name AS subjectName, changes`,
      from: `audit_events ${buildIndexClause(candidates, chooseIndex(query))}`,
      where: [
        'company_id = @companyId',
        candidates && `rowid IN ${CANDIDATE_ROW_IDS}`,
        query.subjectType && 'subject_type = @subjectType',
        query.subjectId && 'subject_id = @subjectId',
        query.from && 'at >= @from',
        query.to && 'at < @to',
      ],
      parameters: { ...query, companyId, candidates },
      sortColumn: 'at',
      idColumn: 'id',
      defaultOrder: 'desc',
      searchColumns: ['search_text'],
    },
    (row) => ({ ...row, changes: JSON.parse(row.changes) }),
  );
}
