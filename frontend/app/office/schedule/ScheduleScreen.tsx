import { addCalendarDays } from '@crewstamp/core';
import { DAYS_PER_WEEK, getIsoWeekStart } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Row } from '../../../components/layouts/Row';
import { Screen } from '../../../components/layouts/Screen';
import { PagedView } from '../../../components/office/list/PagedView';
import { useCompanyToday, useFormatDateRange } from '../../../hooks/office/dates';
import { parseDate } from '../../../hooks/office/forms/formValues';
import { useListParams, useListState } from '../../../hooks/office/listState';
import { useSchedule } from '../../../hooks/office/workOrders/schedule';
import { useOfficeSession } from '../../../hooks/office/session';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import type { OfficeScreenProps } from '../shell/section';
import { DayList } from './board/DayList';
import type { BoardActions } from './board/types';
import { WeekBoard } from './board/WeekBoard';
import { listWeekDays } from './weekDays';

const PEOPLE_PER_PAGE = 75;

export function ScheduleScreen({ navigation }: OfficeScreenProps<'Schedule'>): ReactElement {
  const { t } = useTranslation('schedule');
  const formatDateRange = useFormatDateRange();
  const isDesktop = useBreakpoint('desktop');
  const today = useCompanyToday();
  const [params, setParams] = useListParams();
  const date = parseDate(params.date) ?? today;
  const weekStart = getIsoWeekStart(date);
  const days = listWeekDays(weekStart, today, useOfficeSession().company.timeZone);
  const list = useListState(['date']);
  const { search, cursor } = list.queryParams;
  const query = useSchedule({ search, cursor, from: weekStart, limit: PEOPLE_PER_PAGE });

  const actions: BoardActions = {
    onOpen: ({ id }) => navigation.navigate('WorkOrder', { id }),
    onPlan: (cell) => navigation.navigate('NewJob', cell),
  };
  const shiftWeek = (weekCount: number): void =>
    setParams({ date: addCalendarDays(date, weekCount * DAYS_PER_WEEK) });

  return (
    <Screen width="wide">
      <PageHeading
        title={formatDateRange({
          from: weekStart,
          to: addCalendarDays(weekStart, DAYS_PER_WEEK - 1),
        })}
        subtitle={isDesktop ? t('board.dragHint') : undefined}
        actions={
          <>
            <Button
              mode="tonal"
              icon="format-list-bulleted"
              label={t('list.open')}
              onPress={() => navigation.navigate('WorkOrders', { from: weekStart })}
            />
            <Button
              icon="plus"
              label={t('plan')}
              onPress={() => navigation.navigate('NewJob', { date })}
            />
          </>
        }
      />
      <PagedView
        list={list}
        query={query}
        searchLabel={t('board.search')}
        filters={
          <Row style={[styles.weekButtons, !isDesktop && styles.spreadButtons]}>
            <IconButton
              icon="chevron-left"
              label={t('board.previousWeek')}
              onPress={() => shiftWeek(-1)}
            />
            <Button
              mode="tonal"
              label={t('board.today')}
              onPress={() => setParams({ date: undefined })}
            />
            <IconButton
              icon="chevron-right"
              label={t('board.nextWeek')}
              onPress={() => shiftWeek(1)}
            />
          </Row>
        }
        emptyState={{
          icon: 'calendar-account-outline',
          title: t('board.emptyTitle'),
          message: t('board.emptyMessage'),
          children: (
            <Button label={t('board.addPerson')} onPress={() => navigation.navigate('NewPerson')} />
          ),
        }}
      >
        {(rows) =>
          isDesktop ? (
            <WeekBoard {...actions} rows={rows} days={days} />
          ) : (
            <DayList
              {...actions}
              rows={rows}
              days={days}
              selectedDate={date}
              onSelectDate={(selectedDate) => setParams({ date: selectedDate })}
            />
          )
        }
      </PagedView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  weekButtons: { flexGrow: 1, justifyContent: 'flex-end' },
  spreadButtons: { justifyContent: 'space-between' },
});
