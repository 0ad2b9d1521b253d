import { formatISO } from 'date-fns/formatISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthField } from '../../../components/forms/MonthField';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useStartOfToday } from '../../../hooks/worker/time/clock';
import { useTimesheetSharing } from '../../../hooks/worker/time/proof';

export function MonthlyPdfDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('proof');
  const currentMonth = formatISO(useStartOfToday()).slice(0, 7);
  const [month, setMonth] = useState(currentMonth);
  const { shareMonth, isSharing, errorMessage } = useTimesheetSharing(onDismiss);
  return (
    <ConfirmDialog
      isVisible
      title={t('monthly.title')}
      message={t('monthly.message')}
      confirmLabel={t('monthly.confirm')}
      isLoading={isSharing}
      errorMessage={errorMessage}
      onConfirm={() => void shareMonth(month)}
      onDismiss={onDismiss}
    >
      <MonthField label={t('monthly.month')} value={month} max={currentMonth} onChange={setMonth} />
    </ConfirmDialog>
  );
}
