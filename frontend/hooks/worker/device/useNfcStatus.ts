import { useEffect, useState } from 'react';
import { usePlatform } from '../../../contexts/PlatformContext';
import type { NfcReader } from '../../../services/platform/types';

type NfcStatus = Awaited<ReturnType<NfcReader['getStatus']>>;

/** Null until it is known. Read again when the user returns from the system settings. */
export function useNfcStatus(): NfcStatus | null {
  const { nfcReader, lifecycle } = usePlatform();
  const [status, setStatus] = useState<NfcStatus | null>(null);
  useEffect(() => {
    const readStatus = (): void =>
      void nfcReader.getStatus().then(setStatus, () => setStatus('Unsupported'));
    readStatus();
    return lifecycle.onForeground(readStatus);
  }, [nfcReader, lifecycle]);
  return status;
}
