import {
  CLOCKED_TIME_RULES,
  getPayPeriod,
  listPeriodDates,
  UNAPPROVED_STATUSES,
} from '@crewstamp/core/office';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { OptionFilter } from '../../../components/office/list/filters';
import { PagedView } from '../../../components/office/list/PagedView';
import { useCompanyToday } from '../../../hooks/office/dates';
import { parseDate } from '../../../hooks/office/forms/formValues';
import { useListState } from '../../../hooks/office/listState';
import { useOfficeSession } from '../../../hooks/office/session';
import { useTimesheets } from '../../../hooks/office/pay/timesheets';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import type { OfficeScreenProps } from '../shell/section';
import { ApproveCleanButton } from './ApproveCleanButton';
import { DayDialog } from './DayDialog';
import { MarkerLegend } from './markers';
import { MonthlyPdfsButton } from './MonthlyPdfsButton';
import { PeriodStepper } from './PeriodStepper';
import { TimesheetCards } from './TimesheetCards';
import { TimesheetTable } from './TimesheetTable';

const CREW_ROLES = ['Worker', 'Subcontractor'] as const;

export function TimesheetsScreen({
  navigation,
  route,
}: OfficeScreenProps<'Timesheets'>): ReactElement {
  const { t } = useTranslation(['timesheets', 'payroll', 'office', 'common']);
  const { payRules } = useOfficeSession().company;
  const today = useCompanyToday();
  const isFocused = useIsFocused();
  const Grid = useBreakpoint('wide') ? TimesheetTable : TimesheetCards;
  const period = getPayPeriod(
    payRules ?? CLOCKED_TIME_RULES,
    parseDate(route.params?.date) ?? today,
  );
  const list = useListState(['date']);
  const query = useTimesheets({ ...list.queryParams, ...period });

  const [selection, setSelection] = useState<{ userId: string; date: string } | null>(null);
  const timesheet = query.data?.items.find(({ userId }) => userId === selection?.userId);
  const day = timesheet?.days.find(({ date }) => date === selection?.date);

  return (
    <Screen width="wide">
      <PageHeading
        title={t('heading')}
        subtitle={t('subtitle')}
        actions={
          <>
            <MonthlyPdfsButton />
            <ApproveCleanButton {...period} />
          </>
        }
      />
      {!payRules && (
        <Notice message={t('noRules')}>
          <Button
            label={t('payroll:rules.choose')}
            onPress={() => navigation.navigate('PayRules')}
          />
        </Notice>
      )}
      <PagedView
        list={list}
        query={query}
        searchLabel={t('search')}
        filters={
          <>
            <PeriodStepper period={period} onChange={(date) => navigation.setParams({ date })} />
            <OptionFilter
              name="status"
              label={t('office:status')}
              options={UNAPPROVED_STATUSES.map((value) => ({
                value,
                label: t(`markers.${value}`),
              }))}
            />
            <OptionFilter
              name="role"
              label={t('role')}
              options={CREW_ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
            />
          </>
        }
        emptyState={{ icon: 'table-clock', title: t('empty.title'), message: t('empty.message') }}
      >
        {(timesheets) => (
          <>
            <Grid
              // A new page starts at its first row.
              key={list.pageNumber}
              timesheets={timesheets}
              dates={listPeriodDates(period)}
              onOpenDay={(userId, date) => setSelection({ userId, date })}
            />
            <MarkerLegend />
          </>
        )}
      </PagedView>
      {isFocused && timesheet && day && (
        <DayDialog
          timesheet={timesheet}
          day={day}
          onOpenEntry={(id) => navigation.navigate('TimeEntry', { id })}
          onDismiss={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}
