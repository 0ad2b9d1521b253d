import type { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { ListQuery, Page, PayrollBatch, PayrollFileType } from '@crewstamp/core/office';
import { findClosedBatch, selectBatchesPage, type ClosedBatch } from '../../data/pay/batches';
import { findPayrollFile, storePayrollFile } from '../../data/pay/files';
import type { OfficeCaller } from '../callers';
import type { ServerContext } from '../context';
import { requireRecord } from '../errors';
import { createKeyedLock } from '../keyedLock';
import { runTask } from '../tasks/runTask';
import { listPayrollFiles } from './files';

const fileLock = createKeyedLock();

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

/** A file is stored at its first download, so that not even a new release changes its bytes. */
async function loadOrCreateFile(
  context: ServerContext,
  batch: ClosedBatch,
  type: PayrollFileType,
): Promise<Uint8Array> {
  const key = { batchId: batch.id, type };
  const storedGzip = findPayrollFile(context.database, key);
  if (storedGzip) return storedGzip;
  const gzip = await runTask(context, batch, 'renderPayrollFile', { batch, type });
  await storePayrollFile(context.database, key, gzip);
  return gzip;
}

export async function getPayrollFile(
  context: ServerContext,
  caller: OfficeCaller,
  { id, type }: { id: string; type: PayrollFileType },
): Promise<{ name: string; content: Readable }> {
  const batch = requireRecord(findClosedBatch(context.database, caller.companyId, id));
  const { name } = requireRecord(listPayrollFiles(batch).find((file) => file.type === type));
  const gzip = await fileLock.run(`${id}/${type}`, () => loadOrCreateFile(context, batch, type));
  return { name, content: createGunzip().end(gzip) };
}
