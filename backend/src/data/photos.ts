import type { Database } from './database';
import { hasRows } from './hasRows';

const TABLES = {
  Expense: { ownerTable: 'expenses', photoTable: 'receipt_photos', ownerColumn: 'expense_id' },
  SignOff: { ownerTable: 'sign_offs', photoTable: 'sign_off_photos', ownerColumn: 'sign_off_id' },
} as const;

/** Identifies a photo by the record that names it. */
export interface PhotoKey {
  ownerType: keyof typeof TABLES;
  ownerId: string;
  photoId: string;
}

export interface PhotoContent {
  sha256: string;
  widthPx: number;
  bytes: number;
}

/** True when the owner names the photo and its content has not been uploaded. */
export function isPhotoMissing(database: Database, key: PhotoKey): boolean {
  const { photoTable, ownerColumn } = TABLES[key.ownerType];
  return hasRows(
    database,
    `SELECT 1 FROM ${photoTable}
     WHERE ${ownerColumn} = @ownerId AND id = @photoId AND sha256 IS NULL`,
    key,
  );
}

export function findPhotoContent(database: Database, key: PhotoKey): PhotoContent | undefined {
  const { photoTable, ownerColumn } = TABLES[key.ownerType];
  return database.getRow(
    `SELECT sha256, width_px AS widthPx, bytes FROM ${photoTable}
     WHERE ${ownerColumn} = @ownerId AND id = @photoId AND sha256 IS NOT NULL`,
    key,
  );
}

/** Has no effect on a photo that already has content, so a submitted photo cannot be swapped. */
export function savePhotoContent(database: Database, key: PhotoKey, content: PhotoContent): void {
  const { photoTable, ownerColumn } = TABLES[key.ownerType];
  database.run(
    `UPDATE ${photoTable} SET sha256 = @sha256, width_px = @widthPx, bytes = @bytes
     WHERE ${ownerColumn} = @ownerId AND id = @photoId AND sha256 IS NULL`,
    { ...content, ...key },
  );
}

export function markOwnerHandedOver(database: Database, key: PhotoKey): void {
  const { ownerTable } = TABLES[key.ownerType];
  database.run(`UPDATE ${ownerTable} SET handed_over = 1 WHERE id = @ownerId`, key);
}
