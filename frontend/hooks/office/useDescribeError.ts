import { useTranslation } from 'react-i18next';
import { OfficeApiError } from '../../services/office/officeApi';

/** Returns a function that translates the error of a failed request. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return (error) => {
    if (!(error instanceof OfficeApiError)) return t('unknown');
    return error.details ? t(`api.${error.details.code}`) : t('offline');
  };
}
