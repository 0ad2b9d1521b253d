import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import * as z from 'zod/mini';
import { copyDatabase, MIGRATION_BACKUPS_DIRECTORY_NAME } from '../../data/databaseCopies';
import { DATABASE_FILE_NAME, requireDatabasePath } from '../dataDirectory';
import { hashFile } from './hashFile';

const MANIFEST_FILE_NAME = 'backup.json';
/** The root of a mounted file system has this directory, which only root can read. */
const FILE_SYSTEM_DIRECTORY_NAME = 'lost+found';
/** Everything else in `DATA_DIR` is copied, so a new kind of stored file needs no change here. */
const EXCLUDED_NAMES = ['tiles', MIGRATION_BACKUPS_DIRECTORY_NAME, FILE_SYSTEM_DIRECTORY_NAME];

const manifestSchema = z.object({
  createdAt: z.string(),
  sha256ByPath: z.record(z.string(), z.string()),
});
type Manifest = z.infer<typeof manifestSchema>;

export interface BackupSummary {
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

/** Safe while the server runs. The backup holds every write that was acknowledged before the call. */
export async function createBackup(
  dataDirectory: string,
  backupDirectory: string,
): Promise<BackupSummary> {
  const databasePath = requireDatabasePath(dataDirectory);
  if (isWithin(dataDirectory, backupDirectory))
    throw new Error(`${backupDirectory} is inside DATA_DIR. Choose a directory outside it.`);
  await createEmptyDirectory(backupDirectory);
  const manifest: Manifest = { createdAt: new Date().toISOString(), sha256ByPath: {} };

  // First, because the server writes a file before it commits the row that refers to it.
  copyDatabase(databasePath, path.join(backupDirectory, DATABASE_FILE_NAME));
  const relativePaths = [DATABASE_FILE_NAME];
  for await (const relativePath of iterateStoredFiles(dataDirectory)) {
    const sourcePath = path.join(dataDirectory, relativePath);
    try {
      await copyFileAtomically(sourcePath, path.join(backupDirectory, relativePath));
      relativePaths.push(relativePath);
    } catch (error) {
      // The server can erase a file between its listing and its copy.
      if (existsSync(sourcePath)) throw error;
    }
  }

  // Reversed, so that a restore writes the database last and an interrupted one leaves none.
  for (const relativePath of relativePaths.reverse()) {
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
