import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layouts/Row';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useMileageFormat } from '../../../hooks/useMileageFormat';
import { useSiteName, useWorkOrderTitle } from '../../../hooks/worker/time/clock';
import { useMemberName } from '../../../hooks/worker/time/crew';
import { useRejectionText } from '../../../hooks/worker/sync/useRejectionText';
import type { QueueItem } from '../../../services/sync/queue';
import type { WorkerNavigation } from '../routes';
import { SyncStateChip } from './SyncStateChip';

interface QueueItemCardProps {
  item: QueueItem;
  onResend: (item: QueueItem) => void;
  /** Omitted for an item that cannot be discarded. */
  onDiscard?: (item: QueueItem) => void;
}

function useItemText(item: QueueItem): { title: string; detail?: string } {
  const { t } = useTranslation(['sync', 'time']);
  const { formatMoney } = useFormat();
  const { formatExpenseName } = useMileageFormat();
  const change = item.kind === 'Change' ? item.change : null;
  const siteName = useSiteName(item.kind === 'Punch' ? item.punch.siteId : null);
  const memberName = useMemberName(item.kind === 'Punch' ? item.punch.memberId : null);
  const orderTitle = useWorkOrderTitle(change?.type === 'Progress' ? change.workOrderId : null);

  switch (item.kind) {
    case 'Punch': {
      const { type, reason } = item.punch;
      const reasonOrSite = reason ? t(`time:reasons.${reason}`) : siteName;
      return {
        title: t(`time:types.${type}`),
        detail: [memberName, reasonOrSite].filter(Boolean).join(' · '),
      };
    }
    case 'Change': {
      const title = t(`items.${item.change.type}`);
      if (item.change.type === 'CorrectionRequest') {
        return { title, detail: item.change.request.reason };
      }
      return { title, detail: item.change.type === 'Note' ? item.change.note : orderTitle };
    }
    case 'SignOff':
      return { title: t('items.SignOff'), detail: item.orderTitle };
    case 'Expense': {
      const { amountMinor, currency } = item.body;
      return {
        title: t('items.Expense'),
        detail: `${formatMoney(amountMinor, currency)} · ${formatExpenseName(item.body)}`,
      };
    }
  }
}

export function QueueItemCard({ item, onResend, onDiscard }: QueueItemCardProps): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation<WorkerNavigation>();
  const { formatDateTime } = useFormat();
  const describeRejection = useRejectionText();
  const { title, detail } = useItemText(item);
  const isSignOffPhotoRefusal = item.kind === 'SignOff' && item.missingPhotoIds !== null;

  return (
    <Card>
      <View>
        <Row style={styles.header}>
          <Text variant="titleMedium">{title}</Text>
          <SyncStateChip syncState={item.syncState} />
        </Row>
        {detail ? <Text variant="bodyMedium">{detail}</Text> : null}
        <MutedText>{formatDateTime(item.createdAt)}</MutedText>
      </View>
      {item.rejection && (
        <>
          <Notice
            tone="error"
            message={
              isSignOffPhotoRefusal ? t('signOffPhotoRefused') : describeRejection(item.rejection)
            }
          />
          {item.kind === 'Punch' && <MutedText>{t('reinstateHint')}</MutedText>}
          <ButtonRow>
            <Button mode="tonal" label={t('sendAgain')} onPress={() => onResend(item)} />
            {onDiscard && (
              <Button
                mode="text"
                tone="error"
                label={t('discard')}
                onPress={() => onDiscard(item)}
              />
            )}
            {item.kind === 'Expense' && (
              <Button
                mode="text"
                label={t('openExpense')}
                onPress={() =>
                  navigation.navigate(item.body.mileage ? 'Mileage' : 'Expense', {
                    expenseId: item.id,
                  })
                }
              />
            )}
          </ButtonRow>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', marginBottom: SPACING.xs },
});
