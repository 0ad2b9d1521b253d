import { compareStrings, memoize } from '@crewstamp/core';
import { newWorkOrderSchema, type NewWorkOrder } from '@crewstamp/core/office';
import { encodeChangedRows } from '../../../data/encodedRows';
import { selectAllPeople } from '../../../data/company/people';
import { selectAllSites } from '../../../data/company/sites';
import { WORK_ORDER_ENCODERS } from '../../../data/workOrders/bulkWrites';
import { findWorkOrderBy, listWorkOrdersStartingAt } from '../../../data/workOrders/workOrders';
import { createId } from '../../identifiers';
import { buildWorkOrder, type UnpublishedWorkOrder } from '../../workOrders/buildWorkOrder';
import { listAffectedCrewOrderIds } from '../../workOrders/versioning';
import type { RowValues } from '../reading/readTable';
import { indexRecords, indexReferences, resolveReference } from '../recordIndex';
import { parseWorkOrderStatus } from '../values/choices';
import { normalizeName } from '../values/text';
import { createClientIdParser } from './clients';
import { parseCell, type Change, type Importer, type ImporterContext } from './importer';
import { getSiteKey } from './sites';
import { createTimeWindowParsers } from './timeWindow';

function getOrderKey({ assigneeId, startAt, siteId, title }: NewWorkOrder): string {
  return `${assigneeId} ${startAt} ${siteId} ${normalizeName(title)}`;
}

/** Rows are written in id order, and the commit is shorter when each assignee's rows are adjacent. */
function renumberNewOrders(
  changes: Change<UnpublishedWorkOrder>[],
): Change<UnpublishedWorkOrder>[] {
  return changes
    .toSorted((left, right) => compareStrings(left.after.assigneeId, right.after.assigneeId))
    .map((change) => {
      if (change.before) return change;
      const id = createId();
      return { ...change, after: { ...change.after, id, jobId: id } };
    });
}

export function createWorkOrdersImporter(
  context: ImporterContext,
): Importer<NewWorkOrder, UnpublishedWorkOrder> {
  const { database, caller, now } = context;
  const { companyId } = caller;
  const sites = selectAllSites(database, companyId);
  const listSites = indexReferences(sites, [({ name }) => name]);
  const listSitesByKey = indexRecords(sites, getSiteKey);
  const listPeople = indexReferences(selectAllPeople(database, companyId), [
    ({ email }) => email,
    ({ displayName }) => displayName,
  ]);
  const parseClientId = createClientIdParser(context);
  // A company can have millions of orders, so only those that a row could match are loaded.
  const indexOrdersByAssigneeAndStart = memoize((assigneeAndStart: string) => {
    const [assigneeId = '', startAt = ''] = assigneeAndStart.split(' ');
    return indexRecords(listWorkOrdersStartingAt(database, assigneeId, startAt), getOrderKey);
  });

  /** The client column tells apart sites of the same name. */
  function resolveSite(text: string, values: RowValues): string {
    const matches = listSites(text);
    const clientId = parseClientId(values);
    if (!clientId) return resolveReference(matches);
    if (matches.length > 1)
      return resolveReference(listSitesByKey(getSiteKey({ clientId, name: text })));
    return resolveReference(matches.filter((site) => site.clientId === clientId));
  }

  return {
    requiredColumns: [
      ['title'],
      ['siteId'],
      ['assigneeId'],
      ['startAt', 'date'],
      ['endAt', 'endDate'],
    ],
    parsers: {
      siteId: (values) => parseCell(values, 'siteId', (text) => resolveSite(text, values)),
      assigneeId: (values) =>
        parseCell(values, 'assigneeId', (text) => resolveReference(listPeople(text))),
      ...createTimeWindowParsers(context),
      status: (values) => parseCell(values, 'status', parseWorkOrderStatus),
    },
    schema: newWorkOrderSchema,
    naturalKey: {
      field: 'title',
      getValue: getOrderKey,
      listMatches: (key, { assigneeId, startAt }) =>
        indexOrdersByAssigneeAndStart(`${assigneeId} ${startAt}`)(key),
    },
    findByExternalRef: (externalRef) =>
      findWorkOrderBy(database, companyId, 'external_ref', externalRef),
    buildRecord: (before, input) => buildWorkOrder(database, caller, before, input, now),
    describeRecord: ({ title, siteId, assigneeId, startAt, endAt }) => ({
      name: title,
      details: [
        ...listPeople(assigneeId).map(({ displayName }) => displayName),
        ...listSites(siteId).map(({ name }) => name),
      ],
      startAt,
      endAt,
    }),
    encodeChanges(changes) {
      const crewOrderIds = new Set(
        changes.flatMap(({ before, after }) =>
          before ? listAffectedCrewOrderIds(database, before, after) : [],
        ),
      );
      for (const { after } of changes) crewOrderIds.delete(after.id);
      return {
        ...encodeChangedRows(database, renumberNewOrders(changes), WORK_ORDER_ENCODERS),
        crewOrderIds: [...crewOrderIds],
      };
    },
  };
}
