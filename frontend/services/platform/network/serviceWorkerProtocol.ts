// Shared by the page and the service worker.

/** The field app's address, and the service worker's scope. */
export const APP_PATH = '/app';

/** Tells a waiting service worker to replace the active one. */
export const SKIP_WAITING_MESSAGE = 'SkipWaiting';
