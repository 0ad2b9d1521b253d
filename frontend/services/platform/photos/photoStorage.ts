import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStorage } from '../types';

export function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getFile(localPath: string): File {
  return new File(getPhotoDirectory(), localPath);
}

export const photoStorage: PhotoStorage = {
  async save(localPath, photo) {
    const destination = getFile(localPath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(photo.uri).move(destination, { overwrite: true });
  },
  readBytes: async (localPath) => getFile(localPath).arrayBuffer(),
  getDisplayUri: async (localPath) => getFile(localPath).uri,
  async remove(localPath) {
    const file = getFile(localPath);
    if (file.exists) file.delete();
  },
};
