import * as english from '../../locales/en/officeNamespaces';
import type { Catalog } from '../i18n/catalog';

export const officeCatalog: Catalog = { english, loaders: {} };
