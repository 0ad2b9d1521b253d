import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import {
  isNfcWritingSupported,
  writeNfcTag,
  type NfcWriteResult,
} from '../../../services/office/nfcWriter';

interface NfcWriter {
  isSupported: boolean;
  status: 'Idle' | 'Waiting' | NfcWriteResult;
  /** Must be called from a user gesture, because the browser may ask for permission. */
  writeTag: (text: string) => Promise<void>;
  cancelWrite: () => void;
}

export function useNfcWriter(): NfcWriter {
  const [status, setStatus] = useState<NfcWriter['status']>('Idle');
  const controllerRef = useRef<AbortController>(null);
  const cancelWrite = useCallback(() => controllerRef.current?.abort(), []);
  // A write that outlived its screen would overwrite whichever tag the phone touches next.
  useFocusEffect(useCallback(() => cancelWrite, [cancelWrite]));

  async function writeTag(text: string): Promise<void> {
    controllerRef.current = new AbortController();
    setStatus('Waiting');
    setStatus((await writeNfcTag(text, controllerRef.current.signal)) ?? 'Idle');
  }

  return { isSupported: isNfcWritingSupported(), status, writeTag, cancelWrite };
}
