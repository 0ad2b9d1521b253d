import { useTranslation } from 'react-i18next';

const MAX_NAME_COUNT = 8;

/** Returns a function that joins the first `MAX_NAME_COUNT` names and counts the rest. */
export function useFormatNames(): (allNames: readonly string[]) => string {
  const { t } = useTranslation('office');
  return (allNames) => {
    const names = allNames.slice(0, MAX_NAME_COUNT).join(', ');
    const omittedCount = allNames.length - MAX_NAME_COUNT;
    return omittedCount > 0 ? t('namesAndMore', { names, total: omittedCount }) : names;
  };
}
