import type { Language } from '@crewstamp/core';
import type * as fieldNamespaces from '../../locales/en/fieldNamespaces';
import type * as officeNamespaces from '../../locales/en/officeNamespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof fieldNamespaces & typeof officeNamespaces;
  }
}

/** Translations, keyed by namespace. */
export type Namespaces = Record<string, object>;

/** The translations of one part of the app. English is bundled, and the rest load on demand. */
export interface Catalog {
  english: Namespaces;
  loaders: Partial<Record<Language, () => Promise<Namespaces>>>;
}
