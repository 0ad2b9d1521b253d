import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 500;

async function isAppBundled(serverUrl: string, signal: AbortSignal): Promise<boolean> {
  const page = await fetch(`${serverUrl}/app`, { signal, headers: { Accept: 'text/html' } });
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!bundlePath) return false;
  const bundle = await fetch(new URL(bundlePath, serverUrl), { signal });
  await bundle.arrayBuffer();
  if (!bundle.ok)
    console.error('The app does not compile. Fix the error above and reload the page.');
  return true;
}

/** Resolves once the server answers and Metro has finished its first build, or `signal` aborts. */
export async function waitForApp(serverUrl: string, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    // Requests fail until both processes listen.
    if (await isAppBundled(serverUrl, signal).catch(() => false)) return;
    await sleep(POLL_INTERVAL_MS);
  }
}
