import type { ImportResource } from '@crewstamp/core/office';
import { insertEncodedRows, updateEncodedRows } from '../../data/encodedRows';
import { incrementSitesVersion } from '../../data/company/companies';
import { getRecordsVersion, saveSitesDeactivatedAt } from '../../data/imports';
import { hasConflictingWorkOrders, saveWorkOrderChanges } from '../../data/workOrders/bulkWrites';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { createId } from '../identifiers';
import { applyRevocation } from '../company/people';
import { recordRoleChange } from '../pay/roleHistory';
import {
  getNextUpdatedAt,
  republishCrewOrders,
  republishOrders,
  republishSiteOrders,
} from '../workOrders/versioning';
import type { ImportWrites } from './importers/importer';
import type { ImportPlan } from './planImport';

type Writer = (context: ServerContext, companyId: string, writes: ImportWrites) => void;

const WRITERS: Record<ImportResource, Writer> = {
  people(context, companyId, writes) {
    const { created, updated, renamedUserIds = [], roleChanges = [], revocations = [] } = writes;
    const now = getNow(context);
    updateEncodedRows(context.database, 'users', updated);
    insertEncodedRows(context.database, 'users', companyId, created);
    republishCrewOrders(context, companyId, renamedUserIds);
    for (const change of roleChanges) recordRoleChange(context.database, change, now);
    for (const { userId, revocation } of revocations) applyRevocation(context, userId, revocation);
  },
  clients({ database }, companyId, { created, updated }) {
    updateEncodedRows(database, 'clients', updated);
    insertEncodedRows(database, 'clients', companyId, created);
    incrementSitesVersion(database, companyId);
  },
  sites(context, companyId, writes) {
    const { database } = context;
    const { deactivatedSiteIds = [], reactivatedSiteIds = [], movedSiteIds = [] } = writes;
    updateEncodedRows(database, 'sites', writes.updated);
    insertEncodedRows(database, 'sites', companyId, writes.created);
    saveSitesDeactivatedAt(database, deactivatedSiteIds, getNow(context));
    saveSitesDeactivatedAt(database, reactivatedSiteIds, null);
    incrementSitesVersion(database, companyId);
    republishSiteOrders(context, companyId, movedSiteIds);
  },
  'work-orders'(context, companyId, writes) {
    saveWorkOrderChanges(context.database, companyId, writes, getNextUpdatedAt(context, companyId));
    republishOrders(context, companyId, writes.crewOrderIds ?? []);
  },
};

/** Writes a plan in one transaction. Resolves to false, having written nothing, when the plan is stale. */
export async function commitPlan(
  context: ServerContext,
  caller: OfficeCaller,
  resource: ImportResource,
  { report, writes }: ImportPlan,
): Promise<boolean> {
  if (!writes) return true;
  const { database } = context;
  const { companyId } = caller;

  return database.commit(() => {
    const isStale =
      getRecordsVersion(database, companyId).directoryVersion !== writes.version.directoryVersion ||
      (resource === 'work-orders' &&
        hasConflictingWorkOrders(database, companyId, writes, writes.version));
    if (isStale) return false;

    WRITERS[resource](context, companyId, writes);
    recordAuditEvent(context, caller, {
      subject: { type: 'Import', id: createId(), name: resource },
      action: 'Completed',
      after: { created: report.created, updated: report.updated - report.unchanged },
    });
    return true;
  }, 'large');
}
