import { memoize } from '@crewstamp/core';
import { newWorkOrderSchema, type NewWorkOrder } from '@crewstamp/core/office';
import { encodeWorkOrder, listChangedColumns } from '../../../data/imports';
import { selectAllPeople } from '../../../data/company/people';
import { selectAllSites } from '../../../data/company/sites';
import { findWorkOrderBy, listWorkOrdersStartingAt } from '../../../data/workOrders/workOrders';
import { buildWorkOrder, type UnpublishedWorkOrder } from '../../workOrders/buildWorkOrder';
import { listAffectedCrewOrderIds } from '../../workOrders/versioning';
import type { RowValues } from '../reading/readTable';
import { indexRecords, indexReferences, resolveReference } from '../recordIndex';
import { parseWorkOrderStatus } from '../values/choices';
import { normalizeName } from '../values/text';
import { createClientIdParser } from './clients';
import { parseCell, type Importer, type ImporterContext } from './importer';
import { getSiteKey } from './sites';
import { createTimeWindowParsers } from './timeWindow';

function getOrderKey({ assigneeId, startAt, siteId, title }: NewWorkOrder): string {
  return `${assigneeId} ${startAt} ${siteId} ${normalizeName(title)}`;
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
    encodeChanges: (changes) => ({
      json: JSON.stringify(changes.map(({ after }) => encodeWorkOrder(after))),
      changedColumns: listChangedColumns(changes),
      crewOrderIds: changes.flatMap(({ before, after }) =>
        before ? listAffectedCrewOrderIds(database, before, after) : [],
      ),
      reassignments: changes.flatMap(({ before, after }, index) =>
        before && before.assigneeId !== after.assigneeId
          ? [{ index, workOrderId: after.id, userId: before.assigneeId }]
          : [],
      ),
    }),
  };
}
