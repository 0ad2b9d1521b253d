import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Notice } from '../../../components/feedback/Notice';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { ConfirmButton } from '../../../components/office/ConfirmButton';
import { QueryView } from '../../../components/office/QueryView';
import { useAction } from '../../../hooks/office/forms/useAction';
import {
  useDeleteWebhook,
  useSendTestEvent,
  useWebhook,
} from '../../../hooks/office/integrations/webhooks';
import type { OfficeScreenProps } from '../shell/section';
import { DeliveryLog } from './DeliveryLog';
import { WebhookStatusChip } from './WebhookStatusChip';

export function WebhookScreen({ navigation, route }: OfficeScreenProps<'Webhook'>): ReactElement {
  const { t } = useTranslation(['integrations', 'office']);
  const { id } = route.params;
  const deletion = useDeleteWebhook();
  const testEvent = useAction(useSendTestEvent().mutateAsync);

  async function deleteWebhook(): Promise<void> {
    await deletion.mutateAsync(id);
    navigation.goBack();
  }

  return (
    <QueryView query={useWebhook(id)}>
      {(webhook) => (
        <Screen width="wide">
          <PageHeading
            title={new URL(webhook.url).host}
            subtitle={webhook.url}
            status={
              <>
                <WebhookStatusChip webhook={webhook} />
                {webhook.types.map((type) => (
                  <StatusChip key={type} tone="primary" label={t(`webhooks.types.${type}`)} />
                ))}
              </>
            }
            actions={
              <>
                <ConfirmButton
                  mode="outlined"
                  tone="error"
                  label={t('webhooks.delete.label')}
                  question={t('webhooks.delete.question')}
                  message={t('webhooks.delete.message')}
                  onConfirm={deleteWebhook}
                />
                <Button
                  mode="tonal"
                  icon="pencil-outline"
                  label={t('office:edit')}
                  onPress={() => navigation.navigate('EditWebhook', { id })}
                />
                <Button
                  icon="send-outline"
                  label={t('webhooks.sendTest')}
                  isDisabled={!webhook.active}
                  isLoading={testEvent.isRunning}
                  onPress={() => testEvent.runAction(id)}
                />
              </>
            }
          />
          <ErrorNotice message={testEvent.errorMessage} />
          {!webhook.active && <Notice tone="attention" message={t('webhooks.pausedHint')} />}
          <DeliveryLog webhookId={id} />
        </Screen>
      )}
    </QueryView>
  );
}
