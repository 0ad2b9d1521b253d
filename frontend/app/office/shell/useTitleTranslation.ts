import type { FlatNamespace } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { TitleKey } from './section';

const NAMESPACES: ['common', ...FlatNamespace[]] = ['common'];

/** Returns a function that translates a key of any namespace. */
export function useTitleTranslation(): (key: TitleKey) => string {
  const { t } = useTranslation(NAMESPACES);
  return (key) => t(key);
}
