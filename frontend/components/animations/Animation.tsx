import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { ArtworkProps } from './ArtworkPlayer';

const START_DELAY_MS = 100;

type PlayerModule = { ArtworkPlayer: ComponentType<ArtworkProps> };

/** Resolves to null under reduced motion, and when the player's code cannot be fetched. */
export async function loadAnimationPlayer(): Promise<PlayerModule | null> {
  try {
    return (await AccessibilityInfo.isReduceMotionEnabled())
      ? null
      : await import('./ArtworkPlayer');
  } catch {
    return null;
  }
}

/** Decoration, centred on its parent. The parent never waits for it and must be complete without it. */
export function Animation(props: ArtworkProps): ReactElement | null {
  const [player, setPlayer] = useState<PlayerModule | null>(null);
  useEffect(() => {
    // The timer lets the parent be painted before the player's code runs.
    const timer = setTimeout(() => loadAnimationPlayer().then(setPlayer), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!player) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <player.ArtworkPlayer {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
