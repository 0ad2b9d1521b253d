import { DELIVERY_STATUSES, type WebhookDelivery } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/buttons/Button';
import { MutedText } from '../../../components/layouts/MutedText';
import { Row } from '../../../components/layouts/Row';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { SectionHeading } from '../../../components/layouts/SectionHeading';
import { OptionFilter } from '../../../components/office/list/filters';
import { ResourceList } from '../../../components/office/list/ResourceList';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { useListState } from '../../../hooks/office/listState';
import { useOfficeSession } from '../../../hooks/office/session';
import { useDescribeError } from '../../../hooks/office/api/useDescribeError';
import { useDeliveries, useResendDelivery } from '../../../hooks/office/integrations/webhooks';
import { useFormat } from '../../../hooks/useFormat';

const STATUS_TONES = { Pending: 'attention', Delivered: 'working', Failed: 'error' } as const;

function DeliveryResult({ delivery }: { delivery: WebhookDelivery }): ReactElement {
  const { t } = useTranslation('integrations');
  const { formatDateTime } = useFormat();
  const { timeZone } = useOfficeSession().company;
  const { failure, responseStatus, attemptCount, nextAttemptAt } = delivery;
  return (
    <View>
      <Text variant="bodyMedium">
        {t(`deliveries.results.${failure ?? 'Accepted'}`, { status: responseStatus })}
      </Text>
      <MutedText variant="bodySmall">
        {nextAttemptAt
          ? t('deliveries.nextAttempt', { time: formatDateTime(nextAttemptAt, timeZone) })
          : t('deliveries.attempts', { count: attemptCount })}
      </MutedText>
    </View>
  );
}

function ResendButton({ deliveryId }: { deliveryId: string }): ReactElement {
  const { t } = useTranslation('integrations');
  const showSnackbar = useSnackbar();
  const describeError = useDescribeError();
  const { mutate, isPending } = useResendDelivery();

  function resendDelivery(): void {
    mutate(deliveryId, {
      onSuccess: () => showSnackbar(t('deliveries.queued')),
      onError: (error) => showSnackbar(describeError(error)),
    });
  }

  return (
    <Button
      mode="text"
      label={t('deliveries.resend')}
      isLoading={isPending}
      onPress={resendDelivery}
    />
  );
}

export function DeliveryLog({ webhookId }: { webhookId: string }): ReactElement {
  const { t } = useTranslation(['integrations', 'office']);
  const { formatDateTime } = useFormat();
  const { timeZone } = useOfficeSession().company;
  const list = useListState(['id']);
  const query = useDeliveries(webhookId, list.queryParams);

  return (
    <>
      <Row style={styles.header}>
        <SectionHeading title={t('deliveries.title')} />
        <OptionFilter
          name="status"
          label={t('office:status')}
          options={DELIVERY_STATUSES.map((status) => ({
            value: status,
            label: t(`deliveries.statuses.${status}`),
          }))}
        />
      </Row>
      <ResourceList
        list={list}
        query={query}
        nameColumn={{
          title: t('deliveries.event'),
          flex: 1.5,
          defaultOrder: 'desc',
          getName: ({ eventType }) => t(`deliveries.events.${eventType}`),
          getDescription: ({ createdAt }) => formatDateTime(createdAt, timeZone),
        }}
        columns={[
          {
            title: t('office:status'),
            isFullWidth: true,
            renderCell: ({ status }) => (
              <StatusChip tone={STATUS_TONES[status]} label={t(`deliveries.statuses.${status}`)} />
            ),
          },
          {
            title: t('deliveries.result'),
            flex: 2.5,
            isFullWidth: true,
            renderCell: (delivery) =>
              delivery.attemptCount > 0 ? <DeliveryResult delivery={delivery} /> : null,
          },
        ]}
        renderActions={({ id, attemptCount }) =>
          attemptCount > 0 ? <ResendButton deliveryId={id} /> : null
        }
        emptyState={{
          icon: 'send-outline',
          title: t('deliveries.empty'),
          message: t('deliveries.emptyHint'),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'space-between' } });
