import type { NfcReader } from '../../../frontend/services/platform/types';

export interface MemoryNfcReader extends NfcReader {
  status: Awaited<ReturnType<NfcReader['getStatus']>>;
  /** Completes the read in progress, or else the next read. */
  presentTag(...textRecords: string[]): void;
}

export function createMemoryNfcReader(): MemoryNfcReader {
  const queuedTags: string[][] = [];
  const pendingReads = new Set<(textRecords: string[]) => void>();

  const reader: MemoryNfcReader = {
    status: 'Ready',
    getStatus: async () => reader.status,
    async readTextRecords(_prompt, signal) {
      if (signal.aborted) return null;
      const queuedTag = queuedTags.shift();
      if (queuedTag) return queuedTag;
      return new Promise((resolve) => {
        pendingReads.add(resolve);
        signal.addEventListener('abort', () => {
          pendingReads.delete(resolve);
          resolve(null);
        });
      });
    },
    presentTag(...textRecords) {
      if (pendingReads.size === 0) queuedTags.push(textRecords);
      for (const resolve of pendingReads) resolve(textRecords);
      pendingReads.clear();
    },
  };
  return reader;
}
