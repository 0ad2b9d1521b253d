/** A phone runs one instance of the app, so `start` is called at once. */
export function runWithTabLock(start: () => Promise<void>): void {
  void start();
}
