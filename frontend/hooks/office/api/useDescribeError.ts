import type { ApiErrorCode } from '@crewstamp/core';
import { useTranslation } from 'react-i18next';
import { OfficeApiError } from '../../../services/office/officeApi';

/** Texts that replace the general translation of an error code. */
export type ErrorMessages = Partial<Record<ApiErrorCode, string>>;

export function isNotFoundError(error: unknown): boolean {
  return error instanceof OfficeApiError && error.details?.code === 'NotFound';
}

/** Returns a function that translates the error of a failed request. */
export function useDescribeError(messages: ErrorMessages = {}): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return (error) => {
    if (!(error instanceof OfficeApiError)) return t('unknown');
    if (!error.details) return t('offline');
    return messages[error.details.code] ?? t(`api.${error.details.code}`);
  };
}
