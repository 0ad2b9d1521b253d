import { useTranslation } from 'react-i18next';
import { useRetentionYears } from '../../../hooks/worker/settings';

/** Says what the company must keep, and for how long. */
export function useRetentionText(): string {
  const { t } = useTranslation('settings');
  const count = useRetentionYears();
  return count === undefined ? t('retentionUnknown') : t('retention', { count });
}
