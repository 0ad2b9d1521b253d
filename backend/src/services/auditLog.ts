import {
  getOpenRangeOfDates,
  type AuditEvent,
  type AuditEventsQuery,
  type Page,
} from '@crewstamp/core/office';
import { selectAuditEventsPage } from '../data/auditEvents';
import type { OfficeCaller } from './callers';
import { getCompany } from './company/companies';
import type { ServerContext } from './context';

export function listAuditEvents(
  context: ServerContext,
  caller: OfficeCaller,
  { from, to, ...query }: AuditEventsQuery,
): Page<AuditEvent> {
  const { timeZone } = getCompany(context, caller);
  return selectAuditEventsPage(context.database, caller.companyId, {
    ...query,
    ...getOpenRangeOfDates(from, to, timeZone),
  });
}
