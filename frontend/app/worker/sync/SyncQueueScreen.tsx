import { MINUTE_MS } from '@crewstamp/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { IconDisc } from '../../../components/icons/IconDisc';
import { Card } from '../../../components/layouts/Card';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Heading } from '../../../components/layouts/Heading';
import { MutedText } from '../../../components/layouts/MutedText';
import { Screen } from '../../../components/layouts/Screen';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useSyncStatus } from '../../../hooks/worker/sync/syncStatus';
import { useSyncQueue } from '../../../hooks/worker/sync/useSyncQueue';
import { useCurrentTime } from '../../../hooks/worker/useTimeSelector';
import type { QueueItem } from '../../../services/sync/queue';
import { QueueItemCard } from './QueueItemCard';
import { useSyncSummary } from './useSyncSummary';

function SyncStatusCard(): ReactElement {
  const { t } = useTranslation('sync');
  const { formatTimeAgo } = useFormat();
  const { label, icon, tone } = useSyncSummary();
  const { lastSyncAt, syncNow } = useSyncQueue();
  const status = useSyncStatus();
  const nowMs = useCurrentTime(MINUTE_MS);
  return (
    <Card>
      <View style={styles.summary}>
        <IconDisc icon={icon} tone={tone} />
        <View aria-live="polite" style={styles.summaryText}>
          <Heading>{label}</Heading>
          {lastSyncAt ? (
            <MutedText>{t('lastSync', { time: formatTimeAgo(lastSyncAt, nowMs) })}</MutedText>
          ) : null}
        </View>
      </View>
      {status.activity === 'Offline' && <Notice tone="neutral" message={t('problems.Offline')} />}
      {status.activity === 'Retrying' && (
        <Notice
          tone={status.problem === 'StorageFull' ? 'error' : 'neutral'}
          message={t(`problems.${status.problem}`)}
        />
      )}
      <Button
        icon="sync"
        label={t('syncNow')}
        isLoading={status.activity === 'Syncing'}
        onPress={syncNow}
      />
    </Card>
  );
}

export function SyncQueueScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { items, resend, isDiscardable, discard } = useSyncQueue();
  const [itemToDiscard, setItemToDiscard] = useState<QueueItem | null>(null);
  return (
    <Screen isScrollable={false}>
      <FlatList
        data={items}
        renderItem={({ item }) => (
          <QueueItemCard
            item={item}
            onResend={resend}
            onDiscard={isDiscardable(item) ? setItemToDiscard : undefined}
          />
        )}
        ListHeaderComponent={SyncStatusCard}
        ListEmptyComponent={
          <EmptyState icon="check-all" title={t('empty')} message={t('emptyHint')} />
        }
        contentContainerStyle={styles.list}
      />
      {itemToDiscard && (
        <ConfirmDialog
          isVisible
          tone="error"
          title={t('discardQuestion.title')}
          message={t('discardQuestion.message')}
          confirmLabel={t('discardQuestion.confirm')}
          onDismiss={() => setItemToDiscard(null)}
          onConfirm={() => {
            setItemToDiscard(null);
            void discard(itemToDiscard);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summaryText: { flex: 1 },
});
