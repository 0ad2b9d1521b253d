import type { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { ListQuery, Page, PayrollBatch, PayrollFileType } from '@crewstamp/core/office';
import {
  findClosedBatch,
  findPayrollFile,
  insertPayrollFile,
  selectBatchesPage,
  type ClosedBatch,
} from '../../data/pay/batches';
import type { OfficeCaller } from '../callers';
import type { ServerContext } from '../context';
import { requireRecord } from '../errors';
import { runTask } from '../tasks/runTask';
import { listPayrollFiles } from './files';

export function toPayrollBatch(batch: ClosedBatch): PayrollBatch {
  return { ...batch, ...batch.summary, files: listPayrollFiles(batch) };
}

export function getPayrollBatch(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): PayrollBatch {
  return toPayrollBatch(requireRecord(findClosedBatch(context.database, caller.companyId, id)));
}

export function listPayrollBatches(
  context: ServerContext,
  caller: OfficeCaller,
  query: ListQuery,
): Page<PayrollBatch> {
  const page = selectBatchesPage(context.database, caller.companyId, query);
  return { ...page, items: page.items.map(toPayrollBatch) };
}

async function createFile(
  context: ServerContext,
  batch: ClosedBatch,
  type: PayrollFileType,
): Promise<Uint8Array> {
  const { database } = context;
  const gzip = await runTask(context, batch, 'renderPayrollFile', { batch, type });
  return database.commit(() => {
    // Of two first downloads at once, both get the file that was stored first.
    const storedGzip = findPayrollFile(database, batch.id, type);
    if (!storedGzip) insertPayrollFile(database, batch.id, type, gzip);
    return storedGzip ?? gzip;
  });
}

export async function getPayrollFile(
  context: ServerContext,
  caller: OfficeCaller,
  { id, type }: { id: string; type: PayrollFileType },
): Promise<{ name: string; content: Readable }> {
  const batch = requireRecord(findClosedBatch(context.database, caller.companyId, id));
  const { name } = requireRecord(listPayrollFiles(batch).find((file) => file.type === type));
  const gzip =
    findPayrollFile(context.database, id, type) ?? (await createFile(context, batch, type));
  return { name, content: createGunzip().end(gzip) };
}
