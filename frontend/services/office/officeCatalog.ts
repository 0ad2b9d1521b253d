import * as english from '../../locales/en/officeNamespaces';
import type { Catalog } from '../i18n/catalog';

export const officeCatalog: Catalog = {
  english,
  loaders: {
    es: () => import('../../locales/es/officeNamespaces'),
    'pt-BR': () => import('../../locales/pt-BR/officeNamespaces'),
    de: () => import('../../locales/de/officeNamespaces'),
    uk: () => import('../../locales/uk/officeNamespaces'),
  },
};
