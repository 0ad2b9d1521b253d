import type { FieldContext } from '../fieldContext';
import type { PhotoImportResult } from './localPhotos';

export type PhotoPickResult = PhotoImportResult | 'Cancelled';

interface GalleryPick {
  /** The storage key that holds `target` while the gallery is open. */
  targetKey: string;
  /** Identifies where the photo belongs. */
  target: string;
  saveDraft(): Promise<unknown>;
  addPhoto(uri: string): Promise<PhotoImportResult>;
}

/** Saves the draft and the target first, because Android may destroy the app while the gallery is open. */
export async function pickGalleryPhoto(
  { platform }: FieldContext,
  { targetKey, target, saveDraft, addPhoto }: GalleryPick,
): Promise<PhotoPickResult> {
  const { keyValueStorage, photoSource } = platform;
  // The write starts first but is not awaited, because Safari opens a picker only during the tap.
  const [, uri] = await Promise.all([
    saveDraft().then(() => keyValueStorage.setItem(targetKey, target)),
    // The picker itself rejects a file that it cannot read as an image.
    photoSource.pickFromGallery().catch(() => undefined),
  ]);
  const failure = uri === null ? 'Cancelled' : 'NotAnImage';
  const result = uri ? await addPhoto(uri) : failure;
  await keyValueStorage.removeItems([targetKey]);
  return result;
}

/** Returns, once, the photo that was being picked for `targetKey` when Android destroyed the app. */
export async function takeInterruptedPick(
  { platform }: FieldContext,
  targetKey: string,
): Promise<{ target: string; uri: string } | null> {
  const target = await platform.keyValueStorage.getItem(targetKey);
  if (!target) return null;
  const uri = await platform.photoSource.getPendingPick();
  await platform.keyValueStorage.removeItems([targetKey]);
  return uri === null ? null : { target, uri };
}
