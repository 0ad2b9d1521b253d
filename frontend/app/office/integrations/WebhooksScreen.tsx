import { MAX_WEBHOOK_COUNT } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { ResourceList } from '../../../components/office/list/ResourceList';
import { useListState } from '../../../hooks/office/listState';
import { useWebhooks } from '../../../hooks/office/integrations/webhooks';
import type { OfficeScreenProps } from '../shell/section';
import { WebhookStatusChip } from './WebhookStatusChip';

/** Returns the part of `url` after its origin, or null when that is only a slash. */
function getVisiblePath(url: string): string | null {
  const path = url.replace(new URL(url).origin, '');
  return path === '/' ? null : path;
}

export function WebhooksScreen({ navigation }: OfficeScreenProps<'Webhooks'>): ReactElement {
  const { t } = useTranslation(['integrations', 'office']);
  const list = useListState();
  const query = useWebhooks(list.queryParams);
  const isAtLimit = query.data?.items.length === MAX_WEBHOOK_COUNT;

  return (
    <Screen width="wide">
      <PageHeading
        title={t('webhooks.heading')}
        subtitle={t(isAtLimit ? 'webhooks.limitReached' : 'webhooks.subtitle')}
        actions={
          <Button
            icon="plus"
            label={t('webhooks.add')}
            isDisabled={isAtLimit}
            onPress={() => navigation.navigate('NewWebhook')}
          />
        }
      />
      <ResourceList
        list={list}
        query={query}
        searchLabel={t('webhooks.search')}
        nameColumn={{
          title: t('webhooks.url'),
          flex: 3,
          getName: ({ url }) => new URL(url).host,
          getDescription: ({ url }) => getVisiblePath(url),
        }}
        columns={[
          {
            title: t('webhooks.sends'),
            flex: 2.5,
            isFullWidth: true,
            renderCell: ({ types }) => types.map((type) => t(`webhooks.types.${type}`)).join(', '),
          },
          {
            title: t('office:status'),
            isFullWidth: true,
            renderCell: (webhook) => <WebhookStatusChip webhook={webhook} />,
          },
        ]}
        onOpen={({ id }) => navigation.navigate('Webhook', { id })}
        emptyState={{
          icon: 'webhook',
          title: t('webhooks.empty'),
          message: t('webhooks.description'),
        }}
      />
    </Screen>
  );
}
