/** A shorter wait is not perceived, and rendering an indicator for it would only delay the result. */
const SLOW_THRESHOLD_MS = 300;

/** Calls `onSlow` when `promise` is pending for long enough to need a progress indicator. */
export function notifyIfSlow<Value>(promise: Promise<Value>, onSlow: () => void): Promise<Value> {
  const timer = setTimeout(onSlow, SLOW_THRESHOLD_MS);
  return promise.finally(() => clearTimeout(timer));
}
