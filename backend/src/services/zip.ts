import { Zip, ZipPassThrough } from 'fflate';

/** `unzip` decodes the names of the default system, MS-DOS, as code page 437 instead of UTF-8. */
const UNIX_SYSTEM_ID = 3;
const UNIX_FILE_MODE = 0o100644;

export interface ZipEntry {
  name: string;
  readContent(): Promise<Uint8Array>;
}

/** Holds one entry in memory at a time. Nothing is compressed, since that would block the event loop. */
export async function* streamZip(
  entries: readonly ZipEntry[],
  reportProgress?: (completedCount: number, totalCount: number) => void,
): AsyncIterable<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [index, entry] of entries.entries()) {
    const file = new ZipPassThrough(entry.name);
    file.os = UNIX_SYSTEM_ID;
    file.attrs = UNIX_FILE_MODE << 16;
    zip.add(file);
    file.push(await entry.readContent(), true);
    reportProgress?.(index + 1, entries.length);
    yield* chunks.splice(0);
  }
  zip.end();
  yield* chunks;
}
