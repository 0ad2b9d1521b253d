import type { Database } from './database';
import { buildSearchText } from './pagination';

export interface StoredAuditEvent {
  id: string;
  companyId: string;
  at: string;
  actorType: 'Administrator' | 'ApiKey' | 'Operator';
  actorId: string | null;
  actorName: string;
  action: string;
  subjectType: string;
  subjectId: string;
  subjectName: string;
  changes: Record<string, { before: unknown; after: unknown }>;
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
