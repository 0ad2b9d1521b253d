import { selectEvictions, type CacheEntry, type TileCoordinates } from '@crewstamp/core';
import { Directory, File, Paths } from 'expo-file-system';
import { TILE_CACHE_NAME } from '../platform/storage/tileCacheName';
import { detectImageType, SIGNATURE_LENGTH } from './imageType';
import type { TileStorage } from './types';

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, TILE_CACHE_NAME);
}

function getTileFile({ z, x, y }: TileCoordinates): File {
  return new File(getCacheDirectory(), `${z}`, `${x}`, `${y}`);
}

function isImageFile(file: File): boolean {
  if (file.size < SIGNATURE_LENGTH) return false;
  const handle = file.open();
  try {
    return detectImageType(handle.readBytes(SIGNATURE_LENGTH)) !== undefined;
  } finally {
    handle.close();
  }
}

async function visitFiles(directory: Directory, visitFile: (file: File) => void): Promise<void> {
  // The file calls are synchronous, so the event loop gets a turn between directories.
  await new Promise((resolve) => setTimeout(resolve));
  if (!directory.exists) return;
  for (const child of directory.list()) {
    if (child instanceof File) visitFile(child);
    else await visitFiles(child, visitFile);
  }
}

export const tileStorage: TileStorage = {
  // Android's tile provider takes a plain path, not a file URI.
  getDirectoryPath: () => decodeURI(getCacheDirectory().uri).replace(/^file:\/\/|\/$/g, ''),

  async read(tile) {
    const file = getTileFile(tile);
    return file.exists ? { image: await file.bytes(), storedAtMs: file.lastModified ?? 0 } : null;
  },

  async write(tile, image) {
    const file = getTileFile(tile);
    file.create({ intermediates: true, overwrite: true });
    file.write(image);
  },

  // `UrlTile` never evicts, and on iOS it stores the body of an error response as a tile.
  async prune(maxBytes) {
    const entries: (CacheEntry & { file: File })[] = [];
    let invalidCount = 0;
    await visitFiles(getCacheDirectory(), (file) => {
      if (isImageFile(file)) {
        entries.push({ file, bytes: file.size, storedAtMs: file.lastModified ?? 0 });
      } else {
        file.delete();
        invalidCount += 1;
      }
    });
    for (const { file } of selectEvictions(entries, maxBytes)) {
      file.delete();
      if (file.parentDirectory.list().length === 0) file.parentDirectory.delete();
    }
    return { invalidCount };
  },
};
