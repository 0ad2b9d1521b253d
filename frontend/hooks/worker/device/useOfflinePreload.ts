import { useEffect } from 'react';
import { Platform } from 'react-native';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useIsServerReachable } from '../sync/syncStatus';
import { waitForPaint } from '../../../services/platform/waitForPaint';

export interface CodePreloader {
  preloadClockCode(): Promise<unknown>;
  preloadSecondaryCode(): Promise<unknown>;
}

/** Fetches the lazily loaded code in a browser, most needed first. A phone has it in its bundle. */
export function useOfflinePreload(preloader: CodePreloader): void {
  const platform = usePlatform();
  const isServerReachable = useIsServerReachable();

  useEffect(() => {
    async function preloadCode(): Promise<void> {
      await waitForPaint();
      // Whatever fails here is fetched again after the next reconnection.
      await Promise.allSettled([preloader.preloadClockCode(), platform.preloadScanner()]);
      // Evaluating the rest would only delay the first tap.
      if (platform.offlineCache?.hasServedPage) return;
      await preloader.preloadSecondaryCode();
    }
    if (Platform.OS === 'web' && isServerReachable) void preloadCode();
  }, [platform, preloader, isServerReachable]);
}
