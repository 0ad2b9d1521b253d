import type { ExpenseStatus } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, type StatusChipProps } from '../feedback/StatusChip';

const APPEARANCES: Record<ExpenseStatus, Omit<StatusChipProps, 'label'>> = {
  Draft: { tone: 'neutral', icon: 'pencil-outline' },
  Submitted: { tone: 'primary', icon: 'send-outline' },
  Approved: { tone: 'working', icon: 'check' },
  Rejected: { tone: 'error', icon: 'close' },
  Exported: { tone: 'working', icon: 'check-all' },
};

export function ExpenseStatusChip({ status }: { status: ExpenseStatus }): ReactElement {
  const { t } = useTranslation('expenses');
  return <StatusChip label={t(`statuses.${status}`)} {...APPEARANCES[status]} />;
}
