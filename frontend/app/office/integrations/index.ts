import type { ListParams } from '../../../hooks/office/listState';
import type { OfficeSection } from '../shell/section';
import { ApiKeysScreen } from './ApiKeysScreen';
import { IntegrationsScreen } from './IntegrationsScreen';
import { NewApiKeyScreen } from './NewApiKeyScreen';
import { EditWebhookScreen, NewWebhookScreen } from './WebhookForm';
import { WebhookScreen } from './WebhookScreen';
import { WebhooksScreen } from './WebhooksScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    Integrations: undefined;
    ApiKeys: ListParams | undefined;
    NewApiKey: undefined;
    Webhooks: ListParams | undefined;
    NewWebhook: undefined;
    Webhook: { id: string };
    EditWebhook: { id: string };
  }
}

export const integrationsSection: OfficeSection = {
  icon: 'connection',
  rootScreen: {
    name: 'Integrations',
    path: 'integrations',
    titleKey: 'integrations:title',
    component: IntegrationsScreen,
  },
  detailScreens: [
    {
      name: 'ApiKeys',
      path: 'integrations/api-keys',
      titleKey: 'integrations:keys.title',
      component: ApiKeysScreen,
    },
    {
      name: 'NewApiKey',
      path: 'integrations/api-keys/new',
      titleKey: 'integrations:keys.create',
      component: NewApiKeyScreen,
    },
    {
      name: 'Webhooks',
      path: 'integrations/webhooks',
      titleKey: 'integrations:webhooks.title',
      component: WebhooksScreen,
    },
    {
      name: 'NewWebhook',
      path: 'integrations/webhooks/new',
      titleKey: 'integrations:webhooks.add',
      component: NewWebhookScreen,
    },
    {
      name: 'Webhook',
      path: 'integrations/webhooks/:id',
      titleKey: 'integrations:webhooks.webhook',
      component: WebhookScreen,
    },
    {
      name: 'EditWebhook',
      path: 'integrations/webhooks/:id/edit',
      titleKey: 'integrations:webhooks.edit',
      component: EditWebhookScreen,
    },
  ],
};
