import type { CleanApproval } from '@crewstamp/core/office';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../../components/office/ConfirmButton';
import { TaskProgress } from '../../../components/office/TaskProgress';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { useCreateProgressId } from '../../../hooks/office/api/progress';
import { useApproveClean } from '../../../hooks/office/pay/timesheets';
import { useFormat } from '../../../hooks/useFormat';
import { usePeriodText } from './usePeriodText';

export function ApproveCleanButton({ from, to }: Pick<CleanApproval, 'from' | 'to'>): ReactElement {
  const { t } = useTranslation('timesheets');
  const { formatCalendarDate } = useFormat();
  const { formatDates } = usePeriodText();
  const showSnackbar = useSnackbar();
  const [progressId] = useState(useCreateProgressId());
  const approval = useApproveClean(progressId);

  async function approveEntries(): Promise<void> {
    const { approvedCount } = await approval.mutateAsync({ from, to });
    showSnackbar(
      approvedCount > 0 ? t('approve.done', { count: approvedCount }) : t('approve.nothing'),
    );
  }

  return (
    <ConfirmButton
      tone="working"
      icon="check-all"
      label={t('approve.label')}
      question={
        from
          ? t('approve.question', { period: formatDates({ from, to }) })
          : t('approve.questionUntil', { date: formatCalendarDate(to) })
      }
      message={t('approve.message')}
      onConfirm={approveEntries}
    >
      {approval.isPending && <TaskProgress label={t('approve.progress')} progressId={progressId} />}
    </ConfirmButton>
  );
}
