import type { DerivedEntry } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { DateField, TimeField } from '../../../components/forms/DateTimeFields';
import { Notice } from '../../../components/feedback/Notice';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { useFormat } from '../../../hooks/useFormat';
import { useSiteName } from '../../../hooks/worker/time/clock';
import { useClaimedEndForm } from '../../../hooks/worker/time/useClaimedEndForm';
import { useOpenEntryOrGoBack } from './useOpenEntryOrGoBack';

function ClaimedEndForm({ entry: { startAt, siteId } }: { entry: DerivedEntry }): ReactElement {
  const { t } = useTranslation('clock');
  const { formatDate, formatTime, formatDuration } = useFormat();
  const site = useSiteName(siteId);
  const { dateField, timeField, entryMinutes, submit } = useClaimedEndForm(startAt);
  return (
    <Screen footer={<Button isLarge label={t('forgot.submit')} onPress={submit} />}>
      <PageHeading
        title={t('forgot.title')}
        subtitle={t('forgot.subtitle', {
          site,
          date: formatDate(startAt, 'long'),
          time: formatTime(startAt),
        })}
      />
      <FieldColumns>
        <DateField {...dateField} label={t('forgot.date')} />
        <TimeField {...timeField} label={t('forgot.time')} />
      </FieldColumns>
      {entryMinutes !== null && (
        <Notice
          icon="timer-outline"
          message={t('forgot.duration', { duration: formatDuration(entryMinutes) })}
        />
      )}
    </Screen>
  );
}

export function ForgotClockOutScreen(): ReactElement | null {
  const entry = useOpenEntryOrGoBack();
  return entry && <ClaimedEndForm key={entry.id} entry={entry} />;
}
