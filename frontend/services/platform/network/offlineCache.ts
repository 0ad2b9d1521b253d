import type { OfflineCache } from '../types';

/** A phone has its code in its bundle. */
export const offlineCache: OfflineCache | null = null;
