import { isFieldErrorCode } from '@crewstamp/core';
import type { ImportErrorDetails } from '@crewstamp/core/office';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';

export function useDescribeImportError(): (error: ImportErrorDetails) => string {
  const { t } = useTranslation(['imports', 'errors']);
  const { formatNumber } = useFormat();
  return ({ code, field, limit = 0, row, otherRow }) => {
    const values = {
      limit: formatNumber(limit),
      row,
      otherRow,
      field: field && t(`fields.${field}`),
    };
    if (code === 'Invalid' && field === 'assigneeId') return t('errors.AdministratorAssigned');
    return isFieldErrorCode(code)
      ? t(`errors:field.${code}`, { count: limit })
      : t(`errors.${code}`, values);
  };
}
