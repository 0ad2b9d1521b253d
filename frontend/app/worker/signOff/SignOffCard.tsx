import { isWorkOrderOpen, type WorkOrder } from '@crewstamp/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconDisc } from '../../../components/icons/IconDisc';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { useSignOffProgress } from '../../../hooks/worker/signOffs';
import type { WorkerNavigation } from '../routes';

/** Opens the sign-off of `order`, or says that a submitted one is still on the phone. */
export function SignOffCard({ order }: { order: WorkOrder }): ReactElement | null {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation<WorkerNavigation>();
  const { hasDraft, isUnsent, checklist } = useSignOffProgress(order);
  if (isUnsent)
    return <Notice tone="attention" icon="cloud-upload-outline" message={t('signOff.pending')} />;
  if (!hasDraft && !isWorkOrderOpen(order)) return null;

  const progress = {
    done: checklist.filter(({ isDone }) => isDone).length,
    total: checklist.length,
  };
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('SignOff', { workOrderId: order.id })}
    >
      <IconDisc icon="draw-pen" />
      <View style={styles.text}>
        <Text variant="titleMedium">{t(hasDraft ? 'signOff.continue' : 'signOff.start')}</Text>
        <MutedText>
          {progress.total > 0 ? t('signOff.progress', progress) : t('signOff.contents')}
        </MutedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
