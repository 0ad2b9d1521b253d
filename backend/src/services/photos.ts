import { MAX_PHOTO_SIDE_PX, type UploadedPhoto } from '@crewstamp/core';
import sharp from 'sharp';
import {
  findPhotoContent,
  isPhotoMissing,
  markOwnerHandedOver,
  savePhotoContent,
  type PhotoContent,
  type PhotoKey,
} from '../data/photos';
import type { PhoneCaller } from './callers';
import type { ServerContext } from './context';
import { ApiError, requireRecord } from './errors';
import { getPhotoPath, writePhotoFile } from './external/photoFiles';

/** The part of a `ServerContext` that locates photos, which a task can also provide. */
export interface PhotoReadContext extends Pick<ServerContext, 'database'> {
  settings: { dataDirectory: string };
}

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// Each photo is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

/** Returns the JPEG to store: `content` itself, or an upright copy without its EXIF and XMP data. */
async function sanitizeJpeg(content: Buffer): Promise<{ jpeg: Buffer; widthPx: number }> {
  // Checked first, so that an upload never reaches libvips' other parsers, such as SVG's.
  if (!JPEG_SIGNATURE.equals(content.subarray(0, JPEG_SIGNATURE.length)))
    throw new TypeError('content lacks the JPEG signature');
  const image = sharp(content, { limitInputPixels: MAX_PHOTO_SIDE_PX ** 2 });
  const { autoOrient: size, exif, xmp } = await image.metadata();
  if (Math.max(size.width, size.height) > MAX_PHOTO_SIDE_PX)
    throw new RangeError(`size is ${size.width}x${size.height} px`);

  // Either branch decodes the whole file, which detects truncation. Metadata can hold a position.
  if (exif || xmp) return { jpeg: await image.autoOrient().jpeg().toBuffer(), widthPx: size.width };
  await image.resize(16).raw().toBuffer();
  return { jpeg: content, widthPx: size.width };
}

/** Checks that `content` is a JPEG within the limits, and resolves once it is on disk. */
async function storePhoto(context: ServerContext, content: Buffer): Promise<PhotoContent> {
  const { jpeg, widthPx } = await sanitizeJpeg(content).catch((cause: unknown) => {
    throw new ApiError('InvalidImage', {
      message: `The body must be a complete JPEG image of at most ${MAX_PHOTO_SIDE_PX} px a side.`,
      cause,
    });
  });
  return {
    sha256: await writePhotoFile(context.settings.dataDirectory, jpeg),
    widthPx,
    bytes: jpeg.length,
  };
}

/** Stores a photo that its owner names. Uploading it again changes nothing. */
export async function receivePhoto(
  context: ServerContext,
  caller: PhoneCaller,
  key: PhotoKey,
  body: Buffer,
): Promise<UploadedPhoto> {
  const { database } = context;
  if (isPhotoMissing(database, key)) {
    const content = await storePhoto(context, body);
    await database.commit(() => {
      savePhotoContent(database, key, content);
      if (caller.isHandover) markOwnerHandedOver(database, key);
    });
  }
  const { sha256, widthPx, bytes } = requireRecord(findPhotoContent(database, key));
  return { id: key.photoId, remoteKey: sha256, widthPx, bytes };
}

/** Access to the photo's owner must already have been checked. */
export function getStoredPhotoPath(
  { database, settings }: PhotoReadContext,
  key: PhotoKey,
): string {
  return getPhotoPath(
    settings.dataDirectory,
    requireRecord(findPhotoContent(database, key)).sha256,
  );
}
