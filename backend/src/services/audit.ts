import { isDeepStrictEqual } from 'node:util';
import type { AuditAction, AuditSubjectType } from '@crewstamp/core/office';
import { insertAuditEvent, type StoredAuditEvent } from '../data/auditEvents';
import type { OfficeCaller } from './callers';
import { getNow, type ServerContext } from './context';
import { createId } from './identifiers';

export interface AuditedChange {
  subject: { type: AuditSubjectType; id: string; name: string };
  /** Defaults to `Updated` when `before` is given, else to `Created`. */
  action?: AuditAction;
  before?: object;
  after?: object;
}

const UNAUDITED_FIELDS = new Set(['id', 'companyId', 'updatedAt', 'siteToken', 'installIdHash']);

function diffRecords(before: object = {}, after: object = {}): StoredAuditEvent['changes'] {
  const previousValues = new Map(Object.entries(before));
  const changes = Object.entries(after)
    .map(
      ([field, value]) =>
        [field, { before: previousValues.get(field) ?? null, after: value ?? null }] as const,
    )
    .filter(
      ([field, change]) =>
        !UNAUDITED_FIELDS.has(field) && !isDeepStrictEqual(change.before, change.after),
    );
  return Object.fromEntries(changes);
}

/** Must be called inside the commit that makes the change. An update that changes nothing is skipped. */
export function recordAuditEvent(
  context: ServerContext,
  caller: OfficeCaller,
  change: AuditedChange,
): void {
  const action = change.action ?? (change.before ? 'Updated' : 'Created');
  const changes = diffRecords(change.before, change.after);
  if (action === 'Updated' && Object.keys(changes).length === 0) return;
  insertAuditEvent(context.database, {
    id: createId(),
    companyId: caller.companyId,
    at: getNow(context),
    actorType: caller.type,
    actorId: caller.id,
    actorName: caller.name,
    action,
    subjectType: change.subject.type,
    subjectId: change.subject.id,
    subjectName: change.subject.name,
    changes,
  });
}
