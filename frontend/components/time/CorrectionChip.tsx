import type { TimeEntry } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../feedback/StatusChip';

/** Marks an added or amended entry. A voided one is marked by its status. */
export function CorrectionChip({ correction }: Pick<TimeEntry, 'correction'>): ReactElement | null {
  const { t } = useTranslation('time');
  if (!correction || correction === 'Voided') return null;
  return <StatusChip icon="pencil-outline" label={t(`corrections.kinds.${correction}`)} />;
}
