// Web NFC exists only in Chrome for Android, and TypeScript's DOM library omits it.
declare class NDEFReader {
  /** A string is written as one text record. */
  write(message: string, options: { signal: AbortSignal }): Promise<void>;
}

export type NfcWriteResult = 'Written' | 'Denied' | 'Failed';

export function isNfcWritingSupported(): boolean {
  return 'NDEFReader' in window;
}

/** Waits for a tag and replaces its content with `text`. Resolves to null when `signal` aborts. */
export async function writeNfcTag(
  text: string,
  signal: AbortSignal,
): Promise<NfcWriteResult | null> {
  try {
    await new NDEFReader().write(text, { signal });
    return 'Written';
  } catch (error) {
    if (signal.aborted) return null;
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'Denied' : 'Failed';
  }
}
