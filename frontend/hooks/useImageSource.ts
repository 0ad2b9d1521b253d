import { useCallback, useEffect, useState } from 'react';
import type { ImageProps } from 'react-native';
import type { LoadedImage } from '../services/photos/types';

export type ImageState = Pick<ImageProps, 'source' | 'onError'> | 'Loading' | 'Failed';

/** Runs `loadImage`, which must be memoized, again whenever it or `reloadKey` changes. */
export function useImageSource(
  loadImage: () => Promise<LoadedImage>,
  reloadKey?: unknown,
): ImageState {
  const [state, setState] = useState<LoadedImage | 'Loading' | 'Failed'>('Loading');

  useEffect(() => {
    let isCurrent = true;
    const loading = loadImage().catch(() => null);
    void loading.then((source) => {
      if (isCurrent) setState(source ?? 'Failed');
    });
    return () => {
      isCurrent = false;
      void loading.then((source) => source?.release?.());
    };
  }, [loadImage, reloadKey]);

  // Stable, because a browser's Image loads again whenever this prop changes.
  const onError = useCallback(() => setState('Failed'), []);

  if (typeof state === 'string') return state;
  return { source: state.source, onError };
}
