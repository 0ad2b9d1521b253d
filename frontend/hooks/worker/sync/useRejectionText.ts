import { isApiErrorCode, PUNCH_REJECT_REASONS } from '@crewstamp/core';
import { useTranslation } from 'react-i18next';
import type { Rejection } from '../../../services/store/records';

/** Returns a function that says why the server refused something, in the user's language. */
export function useRejectionText(): (rejection: Rejection) => string {
  const { t } = useTranslation(['sync', 'time', 'errors']);
  return ({ code, fields = {} }) => {
    const rejectReason = PUNCH_REJECT_REASONS.find((reason) => reason === code);
    if (rejectReason) return t(`time:rejectReasons.${rejectReason}`);
    const [fieldError] = Object.values(fields);
    if (fieldError) return t(`errors:field.${fieldError.code}`, { count: fieldError.limit });
    if (isApiErrorCode(code)) return t(`errors:api.${code}`);
    return t(code === 'PhotoUnreadable' ? 'photoUnreadable' : 'refused');
  };
}
