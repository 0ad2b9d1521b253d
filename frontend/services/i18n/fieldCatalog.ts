import * as english from '../../locales/en/fieldNamespaces';
import type { Catalog } from './catalog';

export const fieldCatalog: Catalog = {
  english,
  loaders: {
    es: () => import('../../locales/es/fieldNamespaces'),
    'pt-BR': () => import('../../locales/pt-BR/fieldNamespaces'),
    de: () => import('../../locales/de/fieldNamespaces'),
    fr: () => import('../../locales/fr/fieldNamespaces'),
    pl: () => import('../../locales/pl/fieldNamespaces'),
    ro: () => import('../../locales/ro/fieldNamespaces'),
    uk: () => import('../../locales/uk/fieldNamespaces'),
  },
};
