import { readFile } from 'node:fs/promises';
import type { ListQuery, Page, Person } from '@crewstamp/core/office';
import { BATCH_SIZE } from '../../data/batches';
import { iteratePages } from '../../data/pagination';
import { selectPaidLinesPage } from '../../data/pay/ledger';
import { listPastRoles } from '../../data/pay/pastRoles';
import { listTravelMarks } from '../../data/pay/travelMarks';
import {
  listCorrectionHistory,
  listCorrectionRequestHistory,
  listDevicesOfUser,
  listPhotosOfUser,
  listRejectionsOfUser,
  selectPunchesPage,
} from '../../data/privacy/personRecords';
import { listSignOffsOfUser } from '../../data/workOrders/signOffs';
import { recordAuditEvent } from '../audit';
import { listAuditEvents } from '../auditLog';
import type { OfficeCaller } from '../callers';
import type { ServerContext } from '../context';
import { listExpenses } from '../expenses/decisions';
import { getPhotoPath } from '../external/photoFiles';
import { getPerson } from '../company/people';
import { listTimeEntries } from '../time/entries';
import { listWorkOrders } from '../workOrders/officeOrders';
import { streamZip, type ZipEntry } from '../zip';
import { listDeletionRequests } from './deletionRequests';

async function readAllPages(getPage: (query: ListQuery) => Page<object>): Promise<object[]> {
  const items: object[] = [];
  const pages = iteratePages((cursor) => getPage({ cursor, limit: BATCH_SIZE, order: 'asc' }));
  for await (const pageItems of pages) items.push(...pageItems);
  return items;
}

function defineJsonFile(name: string, getValue: () => unknown): ZipEntry {
  return { name, readContent: async () => Buffer.from(JSON.stringify(await getValue(), null, 2)) };
}

function definePagedFile(name: string, getPage: (query: ListQuery) => Page<object>): ZipEntry {
  return defineJsonFile(name, () => readAllPages(getPage));
}

function listExportFiles(context: ServerContext, caller: OfficeCaller, person: Person): ZipEntry[] {
  const { database, settings } = context;
  const userId = person.id;
  return [
    defineJsonFile('profile.json', () => ({
      ...person,
      pastRoles: listPastRoles(database, userId),
    })),
    defineJsonFile('devices.json', () => listDevicesOfUser(database, userId)),
    definePagedFile('punches.json', (query) => selectPunchesPage(database, userId, query)),
    defineJsonFile('rejected-punches.json', () => listRejectionsOfUser(database, userId)),
    definePagedFile('time-entries.json', (query) =>
      listTimeEntries(context, caller, { ...query, userId }),
    ),
    defineJsonFile('corrections.json', () => listCorrectionHistory(database, userId)),
    defineJsonFile('correction-requests.json', () =>
      listCorrectionRequestHistory(database, userId),
    ),
    defineJsonFile('travel-marks.json', () => listTravelMarks(database, userId)),
    definePagedFile('payroll-lines.json', (query) => selectPaidLinesPage(database, userId, query)),
    definePagedFile('work-orders.json', (query) =>
      listWorkOrders(context, caller, { ...query, assigneeId: userId }),
    ),
    // The customer's name and signature are another person's data.
    defineJsonFile('sign-offs.json', () =>
      listSignOffsOfUser(database, userId).map((signOff) => ({
        ...signOff,
        customerName: undefined,
        signature: undefined,
      })),
    ),
    definePagedFile('expenses.json', (query) =>
      listExpenses(context, caller, { ...query, userId }),
    ),
    definePagedFile('deletion-requests.json', (query) =>
      listDeletionRequests(context, caller, { ...query, userId }),
    ),
    definePagedFile('profile-changes.json', (query) =>
      listAuditEvents(context, caller, { ...query, subjectId: userId }),
    ),
    ...listPhotosOfUser(database, userId).map(({ directory, id, sha256 }) => ({
      name: `${directory}/${id}.jpg`,
      readContent: () => readFile(getPhotoPath(settings.dataDirectory, sha256)),
    })),
  ];
}

/** Records the export in the audit log, and resolves to the chunks of a zip archive. */
export async function exportPerson(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): Promise<AsyncIterable<Uint8Array>> {
  const person = getPerson(context, caller, id);
  await context.database.commit(() =>
    recordAuditEvent(context, caller, {
      subject: { type: 'Person', id, name: person.displayName },
      action: 'Exported',
    }),
  );
  return streamZip(listExportFiles(context, caller, person));
}
