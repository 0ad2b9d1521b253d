import { useSyncExternalStore } from 'react';

const MEDIA_QUERY = '(any-pointer: coarse)';

function subscribeToPointers(onChange: () => void): () => void {
  const queryList = window.matchMedia(MEDIA_QUERY);
  queryList.addEventListener('change', onChange);
  return () => queryList.removeEventListener('change', onChange);
}

/** Returns true also for a laptop or tablet that has both a touch screen and a mouse. */
export function useHasTouchScreen(): boolean {
  return useSyncExternalStore(subscribeToPointers, () => window.matchMedia(MEDIA_QUERY).matches);
}
