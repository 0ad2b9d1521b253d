import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createId, hashSha256 } from '../identifiers';

/** Photos are stored under the SHA-256 of their content, so a file never changes once written. */
export function getPhotoPath(dataDirectory: string, sha256: string): string {
  return path.join(dataDirectory, 'photos', sha256.slice(0, 2), `${sha256}.jpg`);
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Resolves to the SHA-256 of `content` once the file and its directory entry are on disk. */
export async function writePhotoFile(dataDirectory: string, content: Buffer): Promise<string> {
  const sha256 = hashSha256(content);
  const filePath = getPhotoPath(dataDirectory, sha256);
  const temporaryPath = `${filePath}.${createId()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  // Windows cannot fsync a directory.
  if (process.platform !== 'win32') await syncDirectory(path.dirname(filePath));
  return sha256;
}
