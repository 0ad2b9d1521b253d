import type { Timesheet } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/layouts/Card';
import { SPACING } from '../../../constants/theme';
import { DateLabel, DaySlot, PersonName, PersonTotal, type GridProps } from './gridCells';

/** The window width from which a card holds seven touch targets in one row. */
const WEEK_ROW_BREAKPOINT = 390;

function omitEmptyWeeks(dates: readonly string[], { days }: Timesheet): string[] {
  const getWeekIndex = (date: string): number => Math.floor(dates.indexOf(date) / 7);
  const workedWeekIndexes = new Set(days.map(({ date }) => getWeekIndex(date)));
  return dates.filter((date) => workedWeekIndexes.has(getWeekIndex(date)));
}

/** A small calendar for each person. Where a week does not fit, it has only the days worked. */
export function TimesheetCards({ timesheets, dates, onOpenDay }: GridProps): ReactElement[] {
  const fitsWeek = useWindowDimensions().width >= WEEK_ROW_BREAKPOINT;
  return timesheets.map((timesheet) => (
    <Card key={timesheet.userId}>
      <View style={styles.cardHeading}>
        <PersonName timesheet={timesheet} />
        <PersonTotal timesheet={timesheet} />
      </View>
      {timesheet.days.length > 0 && (
        <View style={[styles.calendar, fitsWeek && styles.weekCalendar]}>
          {(fitsWeek
            ? omitEmptyWeeks(dates, timesheet)
            : timesheet.days.map(({ date }) => date)
          ).map((date) => (
            <View key={date} style={[styles.calendarDay, !fitsWeek && styles.workedDay]}>
              <DateLabel date={date} />
              <DaySlot timesheet={timesheet} date={date} onOpenDay={onOpenDay} />
            </View>
          ))}
        </View>
      )}
    </Card>
  ));
}

const styles = StyleSheet.create({
  cardHeading: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  calendar: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  weekCalendar: { marginHorizontal: -SPACING.md },
  calendarDay: { width: '14.28%', paddingHorizontal: 0.5 },
  workedDay: { width: '20%', paddingHorizontal: 1 },
});
