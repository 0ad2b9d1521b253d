import { useState } from 'react';
import { notifyIfSlow } from '../../services/platform/notifyIfSlow';

interface SlowIndicator {
  /** True while the tracked promise has been pending for long enough to need an indicator. */
  isSlow: boolean;
  trackPromise(promise: Promise<unknown>): Promise<void>;
}

export function useSlowIndicator(): SlowIndicator {
  const [isSlow, setIsSlow] = useState(false);
  return {
    isSlow,
    async trackPromise(promise) {
      await notifyIfSlow(promise, () => setIsSlow(true)).finally(() => setIsSlow(false));
    },
  };
}
