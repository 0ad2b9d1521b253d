import { ROLES } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/buttons/Button';
import { MutedText } from '../../../components/layouts/MutedText';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { ActiveFilter } from '../../../components/office/activeStatus';
import { OptionFilter } from '../../../components/office/list/filters';
import { ResourceList } from '../../../components/office/list/ResourceList';
import { useListState } from '../../../hooks/office/listState';
import { usePeople } from '../../../hooks/office/company/people';
import { useOfficeSession } from '../../../hooks/office/session';
import type { OfficeScreenProps } from '../shell/section';
import { InvitePeopleButton } from './InvitePeopleButton';
import { PersonStatusChip } from './PersonStatusChip';

export function PeopleScreen({ navigation }: OfficeScreenProps<'People'>): ReactElement {
  const { t } = useTranslation(['people', 'office', 'common']);
  const { canSendEmail } = useOfficeSession();
  const list = useListState();
  const query = usePeople(list.queryParams);

  return (
    <Screen width="wide">
      <PageHeading
        title={t('heading')}
        subtitle={t('subtitle')}
        actions={
          <Button icon="plus" label={t('add')} onPress={() => navigation.navigate('NewPerson')} />
        }
      />
      <ResourceList
        list={list}
        query={query}
        searchLabel={t('search')}
        filters={
          <>
            <OptionFilter
              name="role"
              label={t('fields.role')}
              options={ROLES.map((role) => ({ value: role, label: t(`common:roles.${role}`) }))}
            />
            <ActiveFilter />
          </>
        }
        nameColumn={{
          title: t('fields.displayName'),
          flex: 2,
          defaultOrder: 'asc',
          getName: (person) => person.displayName,
          getDescription: (person) => person.email,
        }}
        columns={[
          {
            title: t('fields.role'),
            renderCell: ({ role, firm }) => (
              <>
                <Text variant="bodyMedium">{t(`common:roles.${role}`)}</Text>
                {firm ? <MutedText variant="bodySmall">{firm}</MutedText> : null}
              </>
            ),
          },
          { title: t('fields.phone'), renderCell: (person) => person.phone },
          { title: t('fields.payrollNumber'), renderCell: (person) => person.payrollNumber },
          {
            title: t('office:status'),
            renderCell: (person) => <PersonStatusChip person={person} />,
          },
        ]}
        onOpen={({ id }) => navigation.navigate('Person', { id })}
        isSelectable={({ active, hasPassword }) => active && !hasPassword}
        renderBulkActions={
          canSendEmail
            ? (people, clearSelection) => (
                <InvitePeopleButton people={people} onInvited={clearSelection} />
              )
            : undefined
        }
        emptyState={{
          icon: 'account-group-outline',
          title: t('empty.title'),
          message: t('empty.message'),
        }}
      />
    </Screen>
  );
}
