import { expect, type Page } from '@playwright/test';

interface ScanningReader {
  onreading(event: { message: { records: object[] } }): void;
}

declare global {
  interface Window {
    scanningNfcReaders: Set<ScanningReader>;
    writtenNfcText?: string;
  }
}

/** Adds a stand-in for Web NFC, which desktop Chromium lacks. Call it before `page.goto`. */
export async function installWebNfc(page: Page): Promise<void> {
  await page.addInitScript(() => {
    class NDEFReader implements ScanningReader {
      async scan({ signal }: { signal: AbortSignal }) {
        window.scanningNfcReaders.add(this);
        signal.addEventListener('abort', () => window.scanningNfcReaders.delete(this));
      }

      async write(text: string) {
        window.writtenNfcText = text;
      }

      onreading() {}
    }
    Object.assign(window, { NDEFReader, scanningNfcReaders: new Set() });
  });
}

/** Waits until the page scans, then presents a tag with one text record. */
export async function presentNfcTag(page: Page, text: string): Promise<void> {
  await expect.poll(() => page.evaluate(() => window.scanningNfcReaders.size)).toBeGreaterThan(0);
  await page.evaluate((recordText) => {
    const data = new DataView(new TextEncoder().encode(recordText).buffer);
    const message = { records: [{ recordType: 'text', encoding: 'utf-8', data }] };
    for (const reader of [...window.scanningNfcReaders]) reader.onreading({ message });
  }, text);
}
