import { useEffect, useEffectEvent, useState } from 'react';
import { preloadScanner } from '../../../services/platform/camera/camera';

/** Loads the QR decoder while `isEnabled`, and returns whether it is ready. */
export function useQrDecoder(isEnabled: boolean, onError?: () => void): boolean {
  const [isReady, setIsReady] = useState(false);
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    if (!isEnabled) return;
    let isMounted = true;
    preloadScanner().then(
      () => setIsReady(true),
      () => {
        if (isMounted) reportError();
      },
    );
    return () => {
      isMounted = false;
    };
  }, [isEnabled]);

  return isReady;
}
