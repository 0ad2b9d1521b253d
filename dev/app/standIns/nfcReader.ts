import type { NfcReader } from '@crewstamp/frontend/services/platform/types';
import { create } from 'zustand';

/** `completeRead` is set while the app waits for a tag. */
export const useNfcRead = create<{ completeRead: ((textRecords: string[]) => void) | null }>(
  () => ({ completeRead: null }),
);

export const simulatedNfcReader: NfcReader = {
  getStatus: async () => 'Ready',
  async readTextRecords(_prompt, signal) {
    if (signal.aborted) return null;
    return new Promise((resolve) => {
      const cancelRead = (): void => completeRead(null);

      function completeRead(textRecords: string[] | null): void {
        signal.removeEventListener('abort', cancelRead);
        useNfcRead.setState({ completeRead: null });
        resolve(textRecords);
      }

      signal.addEventListener('abort', cancelRead);
      useNfcRead.setState({ completeRead });
    });
  },
};
