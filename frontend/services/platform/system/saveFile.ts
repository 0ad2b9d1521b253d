import { MINUTE_MS } from '@crewstamp/core';

/** Starts a browser download. The browser replaces characters that `fileName` cannot contain. */
export function saveFile(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  // Safari reads the object URL after `click` has returned.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
