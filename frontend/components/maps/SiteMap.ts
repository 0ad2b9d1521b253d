import { createLazyScreen } from '../navigation/createLazyScreen';
import type { SiteMapProps } from './types';

/**
 * The map of the field app and the back office. It fills its parent. Import no other component of
 * this directory: Metro moves a module that two lazy chunks share into the first load.
 */
export const SiteMap = createLazyScreen<SiteMapProps>(
  async () => (await import('./ClusteredMap')).ClusteredMap,
);
