import type { Webhook } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/feedback/StatusChip';

export function WebhookStatusChip({ webhook }: { webhook: Webhook }): ReactElement {
  const { t } = useTranslation(['integrations', 'office']);
  if (!webhook.active) return <StatusChip label={t('webhooks.paused')} />;
  if (webhook.failing) return <StatusChip tone="error" label={t('webhooks.failing')} />;
  return <StatusChip tone="working" label={t('office:active')} />;
}
