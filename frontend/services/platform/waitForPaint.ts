import { raceTimeout } from './timeout';

/** No frame comes while the app is in the background. */
const FRAME_TIMEOUT_MS = 500;

/** Resolves after the frame that shows the state updates made before this call. */
export async function waitForPaint(): Promise<void> {
  // The first timer lets React commit. The second runs once the frame has been painted.
  const paint = new Promise((resolve) =>
    setTimeout(() => requestAnimationFrame(() => setTimeout(resolve))),
  );
  await raceTimeout(paint, FRAME_TIMEOUT_MS);
}
