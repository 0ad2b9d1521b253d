import type { WorkOrderStatus } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, type StatusChipProps } from '../../../components/feedback/StatusChip';

const APPEARANCES: Record<WorkOrderStatus, Omit<StatusChipProps, 'label'>> = {
  Assigned: { tone: 'primary' },
  InProgress: { tone: 'working', icon: 'play' },
  Completed: { tone: 'neutral', icon: 'check' },
  Cancelled: { tone: 'error', icon: 'close' },
};

export function WorkOrderStatusChip({ status }: { status: WorkOrderStatus }): ReactElement {
  const { t } = useTranslation('workOrders');
  return <StatusChip label={t(`statuses.${status}`)} {...APPEARANCES[status]} />;
}
