import { readFile } from 'node:fs/promises';
import { MAX_PHOTO_BYTES } from '@crewstamp/core';
import type { Response } from 'express';
import * as z from 'zod/mini';

/** The body options of a route that receives a photo. */
export const JPEG_BODY = {
  body: z.custom<Buffer>(Buffer.isBuffer),
  bodyFormat: { contentTypes: ['image/jpeg'], maxBytes: MAX_PHOTO_BYTES },
};

export async function sendPhoto(response: Response, filePath: string): Promise<void> {
  const jpeg = await readFile(filePath);
  response.type('jpeg').send(jpeg);
}

/** Sends a download. The extension of `fileName` sets the content type. */
export function sendDownload(response: Response, fileName: string, content: Buffer | string): void {
  response.attachment(fileName.replace(/[/\\]/g, '-')).send(content);
}
