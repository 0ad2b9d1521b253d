import type { Person } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Card } from '../../../components/layouts/Card';
import { DetailRows } from '../../../components/layouts/DetailRow';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { ActivationButton } from '../../../components/office/activeStatus';
import { ExportPersonButton } from '../../../components/office/ExportPersonButton';
import { formatTimeZone } from '../../../components/office/form/TimeZoneField';
import { QueryView } from '../../../components/office/QueryView';
import { LANGUAGE_NAMES } from '../../../constants/preferences';
import { usePerson, useSavePerson } from '../../../hooks/office/company/people';
import type { OfficeScreenProps } from '../shell/section';
import { InvitationCard } from './InvitationCard';
import { OpenOrders } from './OpenOrders';
import { PersonStatusChip } from './PersonStatusChip';

function PersonDetails({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation(['people', 'office', 'common']);
  const details = [
    { icon: 'email-outline', label: t('fields.email'), value: person.email },
    { icon: 'phone-outline', label: t('fields.phone'), value: person.phone },
    {
      icon: 'translate',
      label: t('common:language.label'),
      value: LANGUAGE_NAMES[person.language],
    },
    { icon: 'domain', label: t('fields.firm'), value: person.firm },
    {
      icon: 'badge-account-outline',
      label: t('fields.payrollNumber'),
      value: person.payrollNumber,
    },
    {
      icon: 'earth',
      label: t('fields.timeZone'),
      value: person.timeZone && formatTimeZone(person.timeZone),
    },
    { icon: 'pound', label: t('office:externalRef.label'), value: person.externalRef },
  ] as const;

  return (
    <Card>
      <DetailRows details={details} />
    </Card>
  );
}

export function PersonScreen({ navigation, route }: OfficeScreenProps<'Person'>): ReactElement {
  const { t } = useTranslation(['people', 'office', 'common']);
  const { id } = route.params;
  const savePerson = useSavePerson();

  return (
    <QueryView query={usePerson(id)}>
      {(person) => {
        const isErased = person.email === null;
        return (
          <Screen>
            <PageHeading
              title={person.displayName}
              subtitle={t(`common:roles.${person.role}`)}
              status={<PersonStatusChip person={person} />}
              actions={
                <>
                  <Button
                    mode="tonal"
                    icon="clock-outline"
                    label={t('office:viewHours')}
                    onPress={() => navigation.navigate('TimeEntries', { userId: id })}
                  />
                  {!isErased && (
                    <Button
                      mode="tonal"
                      icon="pencil-outline"
                      label={t('office:edit')}
                      onPress={() => navigation.navigate('EditPerson', { id })}
                    />
                  )}
                </>
              }
            />
            {isErased && <Notice message={t('erased')} />}
            <PersonDetails person={person} />
            {person.active ? (
              <InvitationCard person={person} />
            ) : (
              <Card title={t('orders.title')}>
                <OpenOrders person={person} />
              </Card>
            )}
            <ButtonRow>
              {!isErased && (
                <ActivationButton
                  name={person.displayName}
                  isActive={person.active}
                  message={person.active ? t('deactivateMessage') : t('reactivateMessage')}
                  onChange={(active) => savePerson.mutateAsync({ id, data: { active } })}
                >
                  {person.active && person.role !== 'Admin' && <OpenOrders person={person} />}
                </ActivationButton>
              )}
              <ExportPersonButton person={person} />
            </ButtonRow>
          </Screen>
        );
      }}
    </QueryView>
  );
}
