import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard, LinkRow } from '../../../components/lists/LinkCard';
import { useFormat } from '../../../hooks/useFormat';
import { useCorrectionHistory } from '../../../hooks/worker/time/corrections';
import type { HistoryItem } from '../../../services/time/correctionRequests';
import type { WorkerNavigation } from '../routes';
import { getRequestStatus } from './requestStatus';

/** Names the latest change, so that one to an entry outside the timesheet is noticed too. */
export function TimesheetLinks({ onOpenPdf }: { onOpenPdf: () => void }): ReactElement {
  const { t } = useTranslation(['timesheet', 'time', 'proof']);
  const { formatDate } = useFormat();
  const navigation = useNavigation<WorkerNavigation>();
  const [latestItem] = useCorrectionHistory();

  function describeItem(item: HistoryItem): string {
    const summary =
      'request' in item
        ? t('history.request', {
            status: t(`requests.statuses.${getRequestStatus(item.request)}`),
          })
        : t(`time:corrections.titles.${item.correction.kind}`, { name: item.correction.actorName });
    return `${formatDate(item.at, 'short')} · ${summary}`;
  }

  return (
    <LinkCard>
      {latestItem && (
        <LinkRow
          icon="history"
          label={t('history.title')}
          description={describeItem(latestItem)}

          onPress={() => navigation.navigate('Corrections')}
        />
      )}
      <LinkRow
        icon="clock-plus-outline"
        label={t('report.missed')}

        onPress={() => navigation.navigate('ReportTime')}
      />
      <LinkRow icon="file-document-outline" label={t('proof:monthly.open')} onPress={onOpenPdf} />
    </LinkCard>
  );
}
