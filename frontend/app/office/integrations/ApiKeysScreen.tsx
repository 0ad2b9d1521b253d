import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { ConfirmButton } from '../../../components/office/ConfirmButton';
import { ResourceList } from '../../../components/office/list/ResourceList';
import { useApiKeys, useRevokeApiKey } from '../../../hooks/office/integrations/apiKeys';
import { useListState } from '../../../hooks/office/listState';
import { useOfficeSession } from '../../../hooks/office/session';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeScreenProps } from '../shell/section';

const ACCESS_ICONS = { ReadOnly: 'eye-outline', ReadWrite: 'pencil-outline' } as const;

export function ApiKeysScreen({ navigation }: OfficeScreenProps<'ApiKeys'>): ReactElement {
  const { t } = useTranslation('integrations');
  const { formatDate, formatTimeAgo } = useFormat();
  const { timeZone } = useOfficeSession().company;
  const list = useListState();
  const query = useApiKeys(list.queryParams);
  const revocation = useRevokeApiKey();

  return (
    <Screen width="wide">
      <PageHeading
        title={t('keys.heading')}
        subtitle={t('keys.subtitle')}
        actions={
          <Button
            icon="plus"
            label={t('keys.create')}
            onPress={() => navigation.navigate('NewApiKey')}
          />
        }
      />
      <ResourceList
        list={list}
        query={query}
        searchLabel={t('keys.search')}
        nameColumn={{
          title: t('keys.name'),
          flex: 1.5,
          getName: ({ name }) => name,
          getDescription: ({ keySuffix }) => t('keys.suffix', { suffix: keySuffix }),
        }}
        columns={[
          {
            title: t('keys.access'),
            flex: 1.2,
            isFullWidth: true,
            renderCell: ({ access, revokedAt }) =>
              revokedAt ? (
                <StatusChip icon="cancel" label={t('keys.revoked')} />
              ) : (
                <StatusChip
                  tone="primary"
                  icon={ACCESS_ICONS[access]}
                  label={t(`keys.levels.${access}`)}
                />
              ),
          },
          {
            title: t('keys.lastUsed'),
            renderCell: ({ lastUsedAt }) =>
              lastUsedAt ? formatTimeAgo(lastUsedAt, query.dataUpdatedAt) : t('keys.neverUsed'),
          },
          {
            title: t('created'),
            defaultOrder: 'desc',
            renderCell: ({ createdAt }) => formatDate(createdAt, 'medium', timeZone),
          },
        ]}
        renderActions={({ id, name, revokedAt }) =>
          revokedAt ? null : (
            <ConfirmButton
              mode="text"
              tone="error"
              label={t('keys.revoke.label')}
              question={t('keys.revoke.question', { name })}
              message={t('keys.revoke.message')}
              onConfirm={() => revocation.mutateAsync(id)}
            />
          )
        }
        emptyState={{ icon: 'key-outline', title: t('keys.empty'), message: t('keys.description') }}
      />
    </Screen>
  );
}
