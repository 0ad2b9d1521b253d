import { addCalendarDays, type TimeRange } from '@crewstamp/core';
import { DAYS_PER_WEEK, getRangeOfDates } from '@crewstamp/core/office';

export interface Day extends TimeRange {
  date: string;
  isToday: boolean;
}

export function listWeekDays(weekStart: string, today: string, timeZone: string): Day[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addCalendarDays(weekStart, dayIndex);
    return { date, isToday: date === today, ...getRangeOfDates(date, date, timeZone) };
  });
}
