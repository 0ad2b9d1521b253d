import * as english from '../../locales/en/fieldNamespaces';
import type { Catalog } from './catalog';

export const fieldCatalog: Catalog = {
  english,
  loaders: { de: () => import('../../locales/de/fieldNamespaces') },
};
