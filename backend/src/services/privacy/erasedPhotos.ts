import { openSnapshot } from '../../data/database';
import { isPhotoReferenced } from '../../data/privacy/releasedPhotos';
import { requireDatabasePath } from '../dataDirectory';

/** For a missing file that an earlier snapshot refers to: true when it was erased since, and not lost. */
export function wasPhotoErased(dataDirectory: string, sha256: string): boolean {
  const database = openSnapshot(requireDatabasePath(dataDirectory));
  try {
    return !isPhotoReferenced(database, sha256);
  } finally {
    database.close();
  }
}
