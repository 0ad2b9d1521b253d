import { useEffect } from 'react';
import { Platform } from 'react-native';
import { loadAnimationPlayer } from '../../../components/animations/Animation';
import { SiteMap } from '../../../components/maps/SiteMap';
import { usePlatform } from '../../../contexts/PlatformContext';
import { waitForPaint } from '../../../hooks/waitForPaint';
import { useIsServerReachable } from '../../../hooks/worker/sync/syncStatus';
import { CLOCK_SCREENS, SECONDARY_SCREENS } from './lazyScreens';

function preloadScreens(
  screens: Record<string, { preload(): Promise<boolean> }>,
): Promise<unknown> {
  return Promise.all(Object.values(screens).map((screen) => screen.preload()));
}

/** Fetches the lazily loaded code in a browser, most needed first. A phone has it in its bundle. */
export function useOfflinePreload(): void {
  const platform = usePlatform();
  const isServerReachable = useIsServerReachable();

  useEffect(() => {
    async function preloadCode(): Promise<void> {
      await waitForPaint();
      // Whatever fails here is fetched again after the next reconnection.
      await Promise.allSettled([preloadScreens(CLOCK_SCREENS), platform.preloadScanner()]);
      // Evaluating the rest would only delay the first tap.
      if (platform.offlineCache?.hasServedPage) return;
      await Promise.all([preloadScreens(SECONDARY_SCREENS), loadAnimationPlayer()]);
      await SiteMap.preload();
    }
    if (Platform.OS === 'web' && isServerReachable) void preloadCode();
  }, [platform, isServerReachable]);
}
