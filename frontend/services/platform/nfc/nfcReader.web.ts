import type { NfcReader } from '../types';

// Web NFC exists only in Chrome for Android, and TypeScript's DOM library omits it.
interface NdefRecord {
  recordType: string;
  encoding: string | null;
  data: DataView;
}

declare class NDEFReader {
  onreading: (event: { message: { records: NdefRecord[] } }) => void;
  onreadingerror: () => void;
  scan(options: { signal: AbortSignal }): Promise<void>;
}

function decodeTextRecords(records: NdefRecord[]): string[] {
  return records
    .filter(({ recordType }) => recordType === 'text')
    .map(({ encoding, data }) => new TextDecoder(encoding ?? 'utf-8').decode(data));
}

export const nfcReader: NfcReader = {
  getStatus: async () => ('NDEFReader' in window ? 'Ready' : 'Unsupported'),

  async readTextRecords(_prompt, signal) {
    if (signal.aborted) return null;
    const scanController = new AbortController();
    try {
      return await new Promise<string[] | null>((resolve, reject) => {
        const reader = new NDEFReader();
        reader.onreading = ({ message }) => resolve(decodeTextRecords(message.records));
        reader.onreadingerror = () => reject(new Error('The NFC tag could not be read.'));
        signal.addEventListener('abort', () => resolve(null), { signal: scanController.signal });
        reader.scan({ signal: scanController.signal }).catch(reject);
      });
    } finally {
      scanController.abort();
    }
  },
};
