import { useTranslation } from 'react-i18next';
import { useDescribeError } from '../api/useDescribeError';
import { OfficeApiError } from '../../../services/office/officeApi';

/** Like `useDescribeError`, for actions that have no field beside which a field error could appear. */
export function useDescribeOrderError(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  const describeError = useDescribeError();
  return (error) => {
    const fields = error instanceof OfficeApiError ? error.details?.fields : undefined;
    const [fieldError] = Object.values(fields ?? {});
    return fieldError
      ? t(`field.${fieldError.code}`, { count: fieldError.limit })
      : describeError(error);
  };
}
