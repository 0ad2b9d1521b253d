import { openSnapshot } from '../../data/database';
import { getLatestSchemaVersion } from '../../data/migrate';
import {
  getSchemaVersion,
  iterateForeignKeyErrors,
  iterateIntegrityErrors,
  iterateReferencedPhotos,
  listAllIds,
} from '../../data/integrity';
import { findChainHead } from '../../data/time/punchReceipts';
import { readKey, requireDatabasePath } from '../dataDirectory';
import { getPhotoPath } from '../external/photoFiles';
import { hashFile } from '../backups/hashFile';
import { wasPhotoErased } from '../privacy/erasedPhotos';
import type { ReceiptContext } from '../time/punchReceipts';
import { checkEntries } from './checkEntries';
import { checkReceiptChains } from './checkReceiptChains';
import type { Finding } from './finding';

const MAX_LISTED_FINDINGS = 1000;

interface VerificationContext extends ReceiptContext {
  dataDirectory: string;
  /** Needed when `database` is a snapshot, beside which the server can erase photos. */
  wasPhotoErased?(sha256: string): boolean;
}

export interface VerificationReport {
  ok: boolean;
  findingCount: number;
  /** The first `MAX_LISTED_FINDINGS`. */
  findings: Finding[];
  /** Kept elsewhere, these reveal a later rollback of the whole database. */
  newestReceipts: { companyId: string; number: number; hash: string }[];
}

function* checkDatabase({ database }: VerificationContext): Iterable<Finding> {
  for (const { message } of iterateIntegrityErrors(database))
    yield { code: 'DatabaseCorrupt', message };
  for (const { table, rowid, parent } of iterateForeignKeyErrors(database)) {
    const message = `Row ${rowid} of ${table} refers to a missing row of ${parent}.`;
    yield { code: 'ForeignKeyViolated', message };
  }
}

async function* checkPhotos(context: VerificationContext): AsyncIterable<Finding> {
  for (const { sha256 } of iterateReferencedPhotos(context.database)) {
    const filePath = getPhotoPath(context.dataDirectory, sha256);
    const actual = await hashFile(filePath);
    if (actual === null && context.wasPhotoErased?.(sha256)) continue;
    if (actual === null)
      yield { code: 'PhotoMissing', recordId: sha256, message: `${filePath} does not exist.` };
    else if (actual !== sha256)
      yield {
        code: 'PhotoAltered',
        recordId: sha256,
        message: `${filePath} has SHA-256 ${actual}.`,
      };
  }
}

async function* iterateFindings(context: VerificationContext): AsyncIterable<Finding> {
  for (const check of [checkDatabase, checkReceiptChains, checkEntries, checkPhotos]) {
    try {
      yield* check(context);
    } catch (error) {
      // Damaged data can make a check throw. The other checks still run.
      yield { code: 'CheckFailed', message: `${check.name} did not finish: ${String(error)}` };
    }
  }
}

export async function verifyData(context: VerificationContext): Promise<VerificationReport> {
  const findings: Finding[] = [];
  let findingCount = 0;
  for await (const finding of iterateFindings(context)) {
    findingCount += 1;
    if (findings.length < MAX_LISTED_FINDINGS) findings.push(finding);
  }
  const newestReceipts = listAllIds(context.database, 'companies')
    .flatMap((companyId) => findChainHead(context.database, companyId) ?? [])
    .map(({ companyId, number, hash }) => ({ companyId, number, hash: hash.toString('hex') }));
  return { ok: findingCount === 0, findingCount, findings, newestReceipts };
}

/** Checks one snapshot of the database and changes nothing, so the server can keep running. */
export async function verifyDataDirectory(dataDirectory: string): Promise<VerificationReport> {
  const database = openSnapshot(requireDatabasePath(dataDirectory));
  try {
    const [version, expectedVersion] = [getSchemaVersion(database), getLatestSchemaVersion()];
    if (version !== expectedVersion) {
      throw new Error(
        `The database has schema version ${version}; expected ${expectedVersion}. Run verify with the release that last served it.`,
      );
    }
    return await verifyData({
      database,
      dataDirectory,
      receiptKey: readKey(dataDirectory, 'receipt'),
      wasPhotoErased: (sha256) => wasPhotoErased(dataDirectory, sha256),
    });
  } finally {
    database.close();
  }
}
