import { clear, createStore, del, get, set } from 'idb-keyval';
import type { PhotoStorage } from '../types';

const store = createStore('crewstamp-photos', 'photos');
const displayUris = new Map<string, string>();

async function readBytes(localPath: string): Promise<ArrayBuffer> {
  const bytes = await get<ArrayBuffer>(localPath, store);
  if (!bytes) throw new Error(`No photo is stored at localPath "${localPath}".`);
  return bytes;
}

function revokeDisplayUri(localPath: string): void {
  const uri = displayUris.get(localPath);
  if (uri) URL.revokeObjectURL(uri);
  displayUris.delete(localPath);
}

export async function deleteAllPhotos(): Promise<void> {
  await clear(store);
  for (const localPath of displayUris.keys()) revokeDisplayUri(localPath);
}

export const photoStorage: PhotoStorage = {
  async save(localPath, photo) {
    // An ArrayBuffer, because Safari cannot store a Blob in a private window.
    const response = await fetch(photo.uri);
    await set(localPath, await response.arrayBuffer(), store);
    displayUris.set(localPath, photo.uri);
  },
  readBytes,
  async getDisplayUri(localPath) {
    const uri =
      displayUris.get(localPath) ??
      URL.createObjectURL(new Blob([await readBytes(localPath)], { type: 'image/jpeg' }));
    displayUris.set(localPath, uri);
    return uri;
  },
  async remove(localPath) {
    await del(localPath, store);
    revokeDisplayUri(localPath);
  },
};
