import { addToInstant } from '@crewstamp/core';
import type { ImportResource } from '@crewstamp/core/office';
import {
  getRecordsVersion,
  hasConflictingWorkOrders,
  upsertEncodedClients,
  upsertEncodedPeople,
  upsertEncodedSites,
  upsertEncodedWorkOrders,
  type EncodedRows,
} from '../../data/imports';
import { saveWorkOrderRemoval } from '../../data/workOrders/workOrders';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { createId } from '../identifiers';
import { applyRevocation } from '../company/people';
import { getNextUpdatedAt, republishOrders } from '../workOrders/versioning';
import type { ImportWrites } from './importers/importer';
import type { ImportPlan } from './planImport';

type Writer = (context: ServerContext, rows: EncodedRows, writes: ImportWrites) => void;

const WRITERS: Record<ImportResource, Writer> = {
  people(context, rows, { revocations = [] }) {
    upsertEncodedPeople(context.database, rows);
    for (const { userId, revocation } of revocations) applyRevocation(context, userId, revocation);
  },
  clients: (context, rows) => upsertEncodedClients(context.database, rows),
  sites: (context, rows) => upsertEncodedSites(context.database, rows, getNow(context)),
  'work-orders'(context, rows, { reassignments = [], changedColumns = [], crewOrderIds = [] }) {
    const firstUpdatedAt = getNextUpdatedAt(context, rows.companyId);
    upsertEncodedWorkOrders(context.database, rows, firstUpdatedAt, changedColumns);
    for (const { index, userId, workOrderId } of reassignments) {
      saveWorkOrderRemoval(context.database, {
        userId,
        workOrderId,
        removedAt: addToInstant(firstUpdatedAt, index),
      });
    }
    republishOrders(context, rows.companyId, [...new Set(crewOrderIds)]);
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
  const rows = { companyId: caller.companyId, json: writes.json };

  return database.commit(() => {
    const isStale =
      getRecordsVersion(database, caller.companyId).directoryVersion !==
        writes.version.directoryVersion ||
      (resource === 'work-orders' && hasConflictingWorkOrders(database, rows, writes.version));
    if (isStale) return false;

    WRITERS[resource](context, rows, writes);
    recordAuditEvent(context, caller, {
      subject: { type: 'Import', id: createId(), name: resource },
      action: 'Completed',
      after: { created: report.created, updated: report.updated - report.unchanged },
    });
    return true;
  }, 'large');
}
