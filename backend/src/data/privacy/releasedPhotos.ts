import type { Database } from '../database';
import { hasRows } from '../hasRows';

export function listReleasedPhotos(database: Database): string[] {
  return database
    .getRows<{ sha256: string }>('SELECT sha256 FROM released_photos')
    .map(({ sha256 }) => sha256);
}

/** Must cover every table that refers to a photo file. Companies share files of equal content. */
export function isPhotoReferenced(database: Database, sha256: string): boolean {
  return hasRows(
    database,
    `SELECT 1 FROM receipt_photos WHERE sha256 = @sha256
     UNION ALL SELECT 1 FROM sign_off_photos WHERE sha256 = @sha256`,
    { sha256 },
  );
}

export function deleteReleasedPhoto(database: Database, sha256: string): void {
  database.run('DELETE FROM released_photos WHERE sha256 = @sha256', { sha256 });
}
