import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layouts/Screen';
import { ResourceList } from '../../../components/office/list/ResourceList';
import { useListState } from '../../../hooks/office/listState';
import { useDeletionRequests } from '../../../hooks/office/company/privacy';
import { useOfficeSession } from '../../../hooks/office/session';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeScreenProps } from '../shell/section';

export function CompletedRequestsScreen({
  navigation,
}: OfficeScreenProps<'CompletedDeletionRequests'>): ReactElement {
  const { t } = useTranslation('deletionRequests');
  const { formatDate } = useFormat();
  const { timeZone } = useOfficeSession().company;
  const list = useListState();
  const query = useDeletionRequests({ ...list.queryParams, status: 'Done' });
  const formatCell = (instant: string | null): string | null =>
    instant && formatDate(instant, 'medium', timeZone);

  return (
    <Screen width="wide">
      <ResourceList
        list={list}
        query={query}
        searchLabel={t('search')}
        nameColumn={{
          title: t('completed.person'),
          flex: 1.5,
          getName: ({ userName }) => userName,
        }}
        columns={[
          {
            title: t('completed.requested'),
            defaultOrder: 'desc',
            renderCell: ({ requestedAt }) => formatCell(requestedAt),
          },
          {
            title: t('completed.erased'),
            renderCell: ({ completedAt }) => formatCell(completedAt),
          },
          {
            title: t('completed.retainedUntil'),
            renderCell: ({ retainedUntil }) => formatCell(retainedUntil),
          },
        ]}
        onOpen={({ userId }) => navigation.navigate('Person', { id: userId })}
        emptyState={{
          icon: 'history',
          title: t('completed.empty'),
          message: t('completed.emptyHint'),
        }}
      />
    </Screen>
  );
}
