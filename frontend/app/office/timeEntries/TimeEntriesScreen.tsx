import { ENTRY_STATUSES } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/buttons/Button';
import { MutedText } from '../../../components/layouts/MutedText';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Row } from '../../../components/layouts/Row';
import { Screen } from '../../../components/layouts/Screen';
import { DateRangeFilter } from '../../../components/office/list/DateRangeFilter';
import { OptionFilter, RecordFilter } from '../../../components/office/list/filters';
import { ResourceList } from '../../../components/office/list/ResourceList';
import { CorrectionChip } from '../../../components/time/CorrectionChip';
import { SPACING } from '../../../constants/theme';
import { useListState } from '../../../hooks/office/listState';
import { PERSON_OPTIONS } from '../../../hooks/office/company/people';
import { SITE_OPTIONS } from '../../../hooks/office/company/sites';
import { useTimeEntries } from '../../../hooks/office/time/timeEntries';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeScreenProps } from '../shell/section';
import { EntryStatusChip, FlagChip } from './entryChips';
import { useEntryText } from './useEntryText';

function TimeEntryFilters(): ReactElement {
  const { t } = useTranslation(['timeEntries', 'office', 'time']);
  return (
    <>
      <DateRangeFilter />
      <RecordFilter name="userId" label={t('person')} source={PERSON_OPTIONS} />
      <RecordFilter name="siteId" label={t('site')} source={SITE_OPTIONS} />
      <OptionFilter
        name="status"
        label={t('office:status')}
        options={ENTRY_STATUSES.map((status) => ({
          value: status,
          label: t(`time:statuses.${status}`),
        }))}
      />
    </>
  );
}

export function TimeEntriesScreen({
  navigation,
  route,
}: OfficeScreenProps<'TimeEntries'>): ReactElement {
  const { t } = useTranslation(['timeEntries', 'office']);
  const { formatCalendarDate, formatDuration } = useFormat();
  const { formatTimeRange, describeClockChange } = useEntryText();
  const list = useListState();
  const query = useTimeEntries(list.queryParams);

  return (
    <Screen width="wide">
      <PageHeading
        title={t('heading')}
        subtitle={t('subtitle')}
        actions={
          <Button
            icon="plus"
            label={t('add.action')}
            onPress={() => navigation.navigate('NewTimeEntry', { userId: route.params?.userId })}
          />
        }
      />
      <ResourceList
        list={list}
        query={query}
        searchLabel={t('search')}
        filters={<TimeEntryFilters />}
        nameColumn={{
          title: t('person'),
          flex: 1.8,
          getName: (entry) => entry.userName,
          getDescription: (entry) => entry.siteName,
        }}
        columns={[
          {
            title: t('date'),
            defaultOrder: 'desc',
            renderCell: (entry) => formatCalendarDate(entry.workDate),
          },
          {
            title: t('time'),
            flex: 1.6,
            renderCell: (entry) => (
              <>
                <Text variant="bodyMedium">{formatTimeRange(entry)}</Text>
                {entry.clockChangeMinutes !== 0 && (
                  <MutedText variant="bodySmall">{describeClockChange(entry)}</MutedText>
                )}
              </>
            ),
          },
          {
            title: t('duration'),
            isNumeric: true,
            renderCell: (entry) => entry.endAt && formatDuration(entry.minutes),
          },
          {
            title: t('office:status'),
            flex: 2.4,
            isFullWidth: true,
            renderCell: (entry) => (
              <Row style={styles.chips}>
                <EntryStatusChip status={entry.status} />
                <CorrectionChip correction={entry.correction} />
                {entry.flags.map((flag) => (
                  <FlagChip key={flag} flag={flag} />
                ))}
              </Row>
            ),
          },
        ]}
        onOpen={({ id }) => navigation.navigate('TimeEntry', { id })}
        emptyState={{ icon: 'clock-outline', title: t('empty.title'), message: t('empty.message') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.xs },
});
