const IMAGE_TYPES_BY_SIGNATURE = {
  '\x89PNG': 'image/png',
  '\xFF\xD8\xFF': 'image/jpeg',
  RIFF: 'image/webp',
};

export const SIGNATURE_LENGTH = 4;

/** Returns the media type that `content` starts with, or undefined for an error body. */
export function detectImageType(content: Uint8Array): string | undefined {
  const prefix = String.fromCharCode(...content.subarray(0, SIGNATURE_LENGTH));
  return Object.entries(IMAGE_TYPES_BY_SIGNATURE).find(([signature]) =>
    prefix.startsWith(signature),
  )?.[1];
}
