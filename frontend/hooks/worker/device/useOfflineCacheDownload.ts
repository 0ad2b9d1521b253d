import { useEffect } from 'react';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useAccessStage } from '../access';
import { useIsServerReachable } from '../sync/syncStatus';

/** Downloads the current release once the first screen shows, and after each return or reconnection. */
export function useOfflineCacheDownload(): void {
  const { offlineCache, lifecycle } = usePlatform();
  const isScreenShown = useAccessStage().stage !== 'Loading';
  const isServerReachable = useIsServerReachable();

  useEffect(() => {
    if (!isScreenShown || !isServerReachable) return;
    function startDownload(): void {
      offlineCache
        ?.download()
        .catch((error: unknown) => console.warn('Failed to fill the offline cache', error));
    }
    startDownload();
    return lifecycle.onForeground(startDownload);
  }, [offlineCache, lifecycle, isScreenShown, isServerReachable]);
}
