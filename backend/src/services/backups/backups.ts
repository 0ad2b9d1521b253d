import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import * as z from 'zod/mini';
import { openSnapshot } from '../../data/database';
import { copyDatabase, MIGRATION_BACKUPS_DIRECTORY_NAME } from '../../data/databaseCopies';
import { getLatestSchemaVersion } from '../../data/migrate';
import { getSchemaVersion, iterateReferencedPhotos } from '../../data/integrity';
import { DATABASE_FILE_NAME, requireDatabasePath } from '../dataDirectory';
import { getPhotoPath } from '../external/photoFiles';
import { wasPhotoErased } from '../privacy/erasedPhotos';
import { hashFile } from './hashFile';

const MANIFEST_FILE_NAME = 'backup.json';
const MAX_COPY_ATTEMPTS = 5;
/** The root of a mounted file system has this directory, which only root can read. */
const FILE_SYSTEM_DIRECTORY_NAME = 'lost+found';
/** Everything else in `DATA_DIR` is copied, so a new kind of stored file needs no change here. */
const EXCLUDED_NAMES = ['tiles', MIGRATION_BACKUPS_DIRECTORY_NAME, FILE_SYSTEM_DIRECTORY_NAME];

const manifestSchema = z.object({
  createdAt: z.string(),
  sha256ByPath: z.record(z.string(), z.string()),
});
type Manifest = z.infer<typeof manifestSchema>;

interface BackupSummary {
  directory: string;
  createdAt: string;
  fileCount: number;
}

function summarizeBackup(directory: string, { createdAt, sha256ByPath }: Manifest): BackupSummary {
  return { directory, createdAt, fileCount: Object.keys(sha256ByPath).length };
}

function isWithin(directory: string, targetPath: string): boolean {
  return path.join(targetPath, path.sep).startsWith(path.join(directory, path.sep));
}

function isExcluded(name: string): boolean {
  return (
    EXCLUDED_NAMES.includes(name) || name.startsWith(DATABASE_FILE_NAME) || name.endsWith('.tmp')
  );
}

/** Yields paths relative to `root`, with forward slashes. */
async function* iterateStoredFiles(root: string, subdirectory = ''): AsyncIterable<string> {
  for (const entry of await readdir(path.join(root, subdirectory), { withFileTypes: true })) {
    if (isExcluded(entry.name)) continue;
    const relativePath = path.posix.join(subdirectory, entry.name);
    if (entry.isDirectory()) yield* iterateStoredFiles(root, relativePath);
    else yield relativePath;
  }
}

async function copyFileAtomically(sourcePath: string, targetPath: string): Promise<void> {
  const temporaryPath = `${targetPath}.tmp`;
  await mkdir(path.dirname(targetPath), { recursive: true });
  await pipeline(
    createReadStream(sourcePath),
    createWriteStream(temporaryPath, { mode: 0o600, flush: true }),
  );
  await rename(temporaryPath, targetPath);
}

async function createEmptyDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  if ((await readdir(directory)).some((name) => name !== FILE_SYSTEM_DIRECTORY_NAME))
    throw new Error(`${directory} is not empty. Nothing was changed.`);
}

/** Resolves to the relative paths of the copies. A stored file never changes, so it is copied once. */
async function mirrorStoredFiles(
  dataDirectory: string,
  backupDirectory: string,
): Promise<string[]> {
  const relativePaths = new Set<string>();
  for await (const relativePath of iterateStoredFiles(dataDirectory)) {
    const sourcePath = path.join(dataDirectory, relativePath);
    const targetPath = path.join(backupDirectory, relativePath);
    try {
      if (!existsSync(targetPath)) await copyFileAtomically(sourcePath, targetPath);
      relativePaths.add(relativePath);
    } catch (error) {
      // The server can erase a file between its listing and its copy.
      if (existsSync(sourcePath)) throw error;
    }
  }
  for await (const relativePath of iterateStoredFiles(backupDirectory)) {
    if (!relativePaths.has(relativePath)) await rm(path.join(backupDirectory, relativePath));
  }
  return [...relativePaths];
}

/** True when the copied database refers to a photo that the server erased before it was copied. */
function lacksErasedPhoto(dataDirectory: string, backupDirectory: string): boolean {
  const database = openSnapshot(requireDatabasePath(backupDirectory));
  try {
    // Another release's schema can lack the photo tables.
    if (getSchemaVersion(database) !== getLatestSchemaVersion()) return false;
    return [...iterateReferencedPhotos(database)].some(
      ({ sha256 }) =>
        !existsSync(getPhotoPath(backupDirectory, sha256)) && wasPhotoErased(dataDirectory, sha256),
    );
  } finally {
    database.close();
  }
}

/** Resolves to the relative paths of a database and of stored files that agree with each other. */
async function copyData(dataDirectory: string, backupDirectory: string): Promise<string[]> {
  const targetPath = path.join(backupDirectory, DATABASE_FILE_NAME);
  for (let attempt = 0; attempt < MAX_COPY_ATTEMPTS; attempt += 1) {
    // First, because the server writes a file before it commits the row that refers to it.
    copyDatabase(requireDatabasePath(dataDirectory), targetPath);
    const relativePaths = await mirrorStoredFiles(dataDirectory, backupDirectory);
    // The database is last, so that an interrupted restore leaves none.
    if (!lacksErasedPhoto(dataDirectory, backupDirectory))
      return [...relativePaths, DATABASE_FILE_NAME];
    await rm(targetPath);
  }
  throw new Error(
    `The server erased photos during each of ${MAX_COPY_ATTEMPTS} attempts. Repeat the backup in an empty directory.`,
  );
}

/** Safe while the server runs. The backup holds every write that was acknowledged before the call. */
export async function createBackup(
  dataDirectory: string,
  backupDirectory: string,
): Promise<BackupSummary> {
  requireDatabasePath(dataDirectory);
  if (isWithin(dataDirectory, backupDirectory))
    throw new Error(`${backupDirectory} is inside DATA_DIR. Choose a directory outside it.`);
  await createEmptyDirectory(backupDirectory);
  const manifest: Manifest = { createdAt: new Date().toISOString(), sha256ByPath: {} };

  for (const relativePath of await copyData(dataDirectory, backupDirectory)) {
    const sha256 = await hashFile(path.join(backupDirectory, relativePath));
    if (!sha256) throw new Error(`${relativePath} was removed from ${backupDirectory}.`);
    manifest.sha256ByPath[relativePath] = sha256;
  }
  const manifestPath = path.join(backupDirectory, MANIFEST_FILE_NAME);
  await writeFile(manifestPath, JSON.stringify(manifest), { flush: true });
  return summarizeBackup(backupDirectory, manifest);
}

async function readVerifiedManifest(backupDirectory: string): Promise<Manifest> {
  const manifestPath = path.join(backupDirectory, MANIFEST_FILE_NAME);
  if (!existsSync(manifestPath))
    throw new Error(
      `${backupDirectory} is not a complete backup: it has no ${MANIFEST_FILE_NAME}.`,
    );
  const manifest = manifestSchema.parse(JSON.parse(await readFile(manifestPath, 'utf8')));
  for (const [relativePath, sha256] of Object.entries(manifest.sha256ByPath)) {
    const filePath = path.join(backupDirectory, relativePath);
    if (!isWithin(backupDirectory, filePath) || (await hashFile(filePath)) !== sha256)
      throw new Error(`${filePath} is missing or damaged. Nothing was restored.`);
  }
  return manifest;
}

export async function restoreBackup(
  backupDirectory: string,
  dataDirectory: string,
): Promise<BackupSummary> {
  await createEmptyDirectory(dataDirectory);
  const manifest = await readVerifiedManifest(backupDirectory);
  for (const relativePath of Object.keys(manifest.sha256ByPath)) {
    await copyFileAtomically(
      path.join(backupDirectory, relativePath),
      path.join(dataDirectory, relativePath),
    );
  }
  return summarizeBackup(dataDirectory, manifest);
}
