import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/icons/Icon';
import { Card } from '../../../components/layouts/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useCorrectionHistory } from '../../../hooks/worker/time/corrections';
import type { HistoryItem } from '../../../services/time/correctionRequests';
import type { WorkerNavigation } from '../routes';

/** Names the latest change, so that one to an entry outside the timesheet is noticed too. */
export function CorrectionLinks(): ReactElement {
  const { t } = useTranslation(['timesheet', 'time']);
  const { formatDate } = useFormat();
  const navigation = useNavigation<WorkerNavigation>();
  const [latestItem] = useCorrectionHistory();
  const chevron = <Icon name="chevron-right" size={20} />;

  function describeItem(item: HistoryItem): string {
    const summary =
      'request' in item
        ? t('history.request', {
            status: t(
              `requests.statuses.${item.request.syncState === 'Synced' ? item.request.status : 'Unsent'}`,
            ),
          })
        : t(`time:corrections.titles.${item.correction.kind}`, { name: item.correction.actorName });
    return `${formatDate(item.at, 'short')} · ${summary}`;
  }

  return (
    <Card style={styles.card}>
      {latestItem && (
        <ListRow
          icon="history"
          label={t('history.title')}
          description={describeItem(latestItem)}
          right={chevron}
          onPress={() => navigation.navigate('Corrections')}
        />
      )}
      <ListRow
        icon="clock-plus-outline"
        label={t('report.missed')}
        right={chevron}
        onPress={() => navigation.navigate('ReportTime')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs, gap: 0 } });
