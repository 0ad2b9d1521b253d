import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../../components/layouts/Card';
import { DetailRow } from '../../../components/layouts/DetailRow';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layouts/Row';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { CorrectionCard } from '../../../components/time/CorrectionCard';
import { TimesRow } from '../../../components/time/TimesRow';
import { useFormat } from '../../../hooks/useFormat';
import { useSiteName } from '../../../hooks/worker/time/clock';
import { useSiteNameLookup } from '../../../hooks/worker/time/corrections';
import { useRejectionText } from '../../../hooks/worker/sync/useRejectionText';
import type { HistoryItem, RequestView } from '../../../services/time/correctionRequests';
import { getRequestStatus } from './requestStatus';

const STATUS_TONES = {
  Unsent: 'attention',
  Open: 'attention',
  Accepted: 'working',
  Amended: 'working',
  Rejected: 'error',
} as const;

function RequestCard({ request }: { request: RequestView }): ReactElement {
  const { t } = useTranslation(['timesheet', 'common']);
  const { formatDateTime } = useFormat();
  const describeRejection = useRejectionText();
  const siteName = useSiteName(request.siteId);
  const { rejection, decidedAt } = request;
  const status = getRequestStatus(request);
  const statusLabel = t(`requests.statuses.${status}`);
  const timesLabelKey = request.entryId ? 'requests.correctTime' : 'requests.missedTime';

  return (
    <Card>
      <Row style={styles.header}>
        <View>
          <Text variant="titleMedium">{t('requests.title')}</Text>
          <MutedText>{formatDateTime(request.requestedAt)}</MutedText>
        </View>
        <StatusChip tone={STATUS_TONES[status]} label={statusLabel} />
      </Row>
      <TimesRow
        label={t(request.wasAbsent ? 'requests.removedTime' : timesLabelKey)}
        times={request}
        siteName={siteName}
      />
      <DetailRow label={t('common:reason')} value={request.reason} />
      {decidedAt ? (
        <DetailRow
          label={t('requests.answer', { name: request.decidedBy })}
          value={request.answer ?? statusLabel}
        >
          <MutedText>{formatDateTime(decidedAt)}</MutedText>
        </DetailRow>
      ) : null}
      {rejection && (
        <Notice
          tone="error"
          title={t('requests.notDelivered')}
          message={describeRejection(rejection)}
        />
      )}
    </Card>
  );
}

export function HistoryCard({ item }: { item: HistoryItem }): ReactElement {
  const getSiteName = useSiteNameLookup();
  return 'request' in item ? (
    <RequestCard request={item.request} />
  ) : (
    <CorrectionCard correction={item.correction} getSiteName={getSiteName} />
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', justifyContent: 'space-between' },
});
