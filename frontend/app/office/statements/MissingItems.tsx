import type { StatementPreview } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { useFormatNames } from '../../../hooks/office/useFormatNames';
import { useOpenPath } from '../../../hooks/office/useOpenPath';
import { useFormat } from '../../../hooks/useFormat';

interface MissingItemsProps {
  clientId: string;
  preview: StatementPreview;
}

/** Names what the statement cannot include yet, each with the way to resolve it. */
export function MissingItems({ clientId, preview }: MissingItemsProps): ReactElement {
  const { t } = useTranslation('statements');
  const { formatDuration } = useFormat();
  const formatNames = useFormatNames();
  const openPath = useOpenPath();
  const { unratedTime, unapprovedTime, undecidedExpenseCount } = preview;

  return (
    <>
      {unratedTime.length > 0 && (
        <Notice
          tone="error"
          title={t('missing.rate')}
          message={t('missing.rateHint', {
            work: formatNames(
              unratedTime.map(
                ({ siteName, orderTitle, minutes }) =>
                  `${orderTitle ?? siteName} (${formatDuration(minutes)})`,
              ),
            ),
          })}
        >
          <Button
            label={t('missing.setRate')}
            onPress={() => openPath(`/office/clients/${clientId}`)}
          />
        </Notice>
      )}
      {unapprovedTime.length > 0 && (
        <Notice
          tone="attention"
          title={t('missing.entries', {
            count: unapprovedTime.reduce((sum, { entryCount }) => sum + entryCount, 0),
          })}
          message={t('missing.entriesHint', {
            names: formatNames(unapprovedTime.map(({ userName }) => userName)),
          })}
        >
          <Button
            tone="attention"
            label={t('missing.openTimesheets')}
            onPress={() => openPath('/office/timesheets')}
          />
        </Notice>
      )}
      {undecidedExpenseCount > 0 && (
        <Notice
          tone="attention"
          title={t('missing.expenses', { count: undecidedExpenseCount })}
          message={t('missing.expensesHint')}
        >
          <Button
            tone="attention"
            label={t('missing.openExpenses')}
            onPress={() => openPath(`/office/expenses/all?status=Submitted&clientId=${clientId}`)}
          />
        </Notice>
      )}
    </>
  );
}
