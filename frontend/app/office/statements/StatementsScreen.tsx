import { formatStatementNumber, type UnbilledClient } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Row } from '../../../components/layouts/Row';
import { Screen } from '../../../components/layouts/Screen';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { SectionHeading } from '../../../components/layouts/SectionHeading';
import { RecordFilter } from '../../../components/office/list/filters';
import { LoadedList } from '../../../components/office/list/LoadedList';
import { ResourceList } from '../../../components/office/list/ResourceList';
import { QueryView } from '../../../components/office/QueryView';
import { useDescribeError } from '../../../hooks/office/api/useDescribeError';
import { CLIENT_OPTIONS } from '../../../hooks/office/company/clients';
import { useListState } from '../../../hooks/office/listState';
import { useStatements, useUnbilledClients } from '../../../hooks/office/billing/statements';
import { useFormatTotals } from '../../../hooks/office/billing/useFormatTotals';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeScreenProps } from '../shell/section';

/** Keeps the issued statements within reach below the clients. */
const INITIAL_CLIENT_COUNT = 10;

interface UnbilledClientsProps {
  clients: UnbilledClient[];
  onOpen: (client: UnbilledClient) => void;
}

function UnbilledClients({ clients, onOpen }: UnbilledClientsProps): ReactElement {
  const { t } = useTranslation('statements');
  const { formatDuration } = useFormat();
  const formatTotals = useFormatTotals();
  if (clients.length === 0)
    return <Notice title={t('unbilled.empty')} message={t('unbilled.emptyHint')} />;
  return (
    <LoadedList
      items={clients}
      initialCount={INITIAL_CLIENT_COUNT}
      nameColumn={{ title: t('client'), flex: 2.5, getName: (client) => client.name }}
      columns={[
        { title: t('expenses'), isNumeric: true, renderCell: (client) => client.expenseCount },
        {
          title: t('hours'),
          isNumeric: true,
          renderCell: (client) => formatDuration(client.minutes),
        },
        {
          title: t('amount'),
          flex: 1.5,
          isNumeric: true,
          renderCell: (client) =>
            client.hasUnratedTime ? (
              <Row>
                <StatusChip tone="attention" label={t('unbilled.noRate')} />
              </Row>
            ) : (
              formatTotals(client.totals)
            ),
        },
      ]}
      onOpen={onOpen}
    />
  );
}

export function StatementsScreen({ navigation }: OfficeScreenProps<'Statements'>): ReactElement {
  const { t } = useTranslation('statements');
  const { formatCalendarDate, formatDuration } = useFormat();
  const formatTotals = useFormatTotals();
  const list = useListState();
  const statementsQuery = useStatements(list.queryParams);
  const unbilledQuery = useUnbilledClients();
  const describeError = useDescribeError();

  // One error replaces both lists, which would each show their own.
  if (unbilledQuery.isLoadingError && statementsQuery.isLoadingError) {
    return (
      <ErrorState
        message={describeError(statementsQuery.error)}
        onRetry={() => {
          void unbilledQuery.refetch();
          void statementsQuery.refetch();
        }}
      />
    );
  }

  return (
    <Screen width="wide">
      <PageHeading
        title={t('heading')}
        subtitle={t('subtitle')}
        actions={
          <Button
            mode="tonal"
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('BillingSettings')}
          />
        }
      />
      <SectionHeading title={t('unbilled.heading')} />
      <QueryView query={unbilledQuery}>
        {({ items }) => (
          <UnbilledClients
            clients={items}
            onOpen={({ id }) => navigation.navigate('NewStatement', { clientId: id })}
          />
        )}
      </QueryView>
      <SectionHeading title={t('issued.heading')} />
      <ResourceList
        list={list}
        query={statementsQuery}
        searchLabel={t('issued.search')}
        filters={<RecordFilter name="clientId" label={t('client')} source={CLIENT_OPTIONS} />}
        nameColumn={{
          title: t('statement'),
          flex: 2.5,
          getName: (statement) => formatStatementNumber(statement.number),
          getDescription: (statement) => statement.clientName,
        }}
        columns={[
          {
            title: t('issued.date'),
            isNumeric: true,
            defaultOrder: 'desc',
            renderCell: (statement) => formatCalendarDate(statement.issueDate),
          },
          {
            title: t('hours'),
            isNumeric: true,
            renderCell: (statement) => formatDuration(statement.minutes),
          },
          {
            title: t('amount'),
            flex: 1.5,
            isNumeric: true,
            renderCell: (statement) => formatTotals(statement.totals),
          },
        ]}
        onOpen={({ id }) => navigation.navigate('Statement', { id })}
        emptyState={{
          icon: 'file-document-outline',
          title: t('issued.empty'),
          message: t('issued.emptyHint'),
        }}
      />
    </Screen>
  );
}
