import NfcManager, { Ndef, NfcError, NfcTech } from 'react-native-nfc-manager';
import { decodeNdefText } from './ndefText';
import type { NfcReader } from '../types';

let isStarted = false;

// Android stops listening one second after a cancellation, even if a new request has begun.
let lastCancellation: Promise<void> = Promise.resolve();

/** Resolves to false on a phone without NFC, where `start` would throw. */
async function startIfSupported(): Promise<boolean> {
  if (!(await NfcManager.isSupported())) return false;
  if (!isStarted) await NfcManager.start();
  isStarted = true;
  return true;
}

function cancelRequest(): void {
  lastCancellation = NfcManager.cancelTechnologyRequest();
}

export const nfcReader: NfcReader = {
  async getStatus() {
    if (!(await startIfSupported())) return 'Unsupported';
    return (await NfcManager.isEnabled()) ? 'Ready' : 'Disabled';
  },

  async readTextRecords(prompt, signal) {
    if (!(await startIfSupported())) throw new Error('This device does not support NFC.');
    await lastCancellation;
    if (signal.aborted) return null;

    signal.addEventListener('abort', cancelRequest);
    try {
      await NfcManager.requestTechnology(NfcTech.Ndef, { alertMessage: prompt });
      const tag = await NfcManager.getTag();
      if (signal.aborted) return null;
      return (tag?.ndefMessage ?? [])
        .filter((record) => Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT))
        .map((record) => decodeNdefText(record.payload));
    } catch (error) {
      // iOS reports Timeout when it closes its scan sheet after 60 seconds.
      const isDismissed = error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout;
      if (isDismissed || signal.aborted) return null;
      throw error;
    } finally {
      signal.removeEventListener('abort', cancelRequest);
      if (!signal.aborted) cancelRequest();
    }
  },
};
