import { hashSha256 } from '@crewstamp/backend/services/identifiers';
import type { LocalPhoto } from '../../../frontend/services/store/records';
import { encodeDataUri } from '../../support/platform/storage';
import type { Phone } from './phone';
import type { World } from './world';

/** Decoders ignore the bytes after the end of a JPEG, which make each photo unique. */
export function createPhotoUri({ jpeg, random }: World): string {
  return encodeDataUri(Buffer.concat([jpeg, random.getBytes(8)]));
}

export function hashLocalPhotos({ storage }: Phone, photos: readonly LocalPhoto[]): string[] {
  return photos.map(({ localPath }) => hashSha256(storage.photos.get(localPath!)!));
}
