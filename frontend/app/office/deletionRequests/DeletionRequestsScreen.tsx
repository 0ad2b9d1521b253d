import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { PagedView } from '../../../components/office/list/PagedView';
import { useListState } from '../../../hooks/office/listState';
import { useDeletionRequests } from '../../../hooks/office/company/privacy';
import type { OfficeScreenProps } from '../shell/section';
import { DeletionRequestCard } from './DeletionRequestCard';

export function DeletionRequestsScreen({
  navigation,
}: OfficeScreenProps<'DeletionRequests'>): ReactElement {
  const { t } = useTranslation('deletionRequests');
  const list = useListState();
  const query = useDeletionRequests({ ...list.queryParams, status: 'Open', order: 'asc' });

  return (
    <Screen width="wide">
      <PageHeading
        title={t('heading')}
        subtitle={t('subtitle')}
        actions={
          <Button
            mode="tonal"
            icon="history"
            label={t('completed.title')}
            onPress={() => navigation.navigate('CompletedDeletionRequests')}
          />
        }
      />
      <PagedView
        list={list}
        query={query}
        searchLabel={t('search')}
        emptyState={{
          icon: 'check-all',
          tone: 'working',
          title: t('empty.title'),
          message: t('empty.message'),
        }}
      >
        {(requests) =>
          requests.map((request) => (
            <DeletionRequestCard key={request.id} request={request} nowMs={query.dataUpdatedAt} />
          ))
        }
      </PagedView>
    </Screen>
  );
}
