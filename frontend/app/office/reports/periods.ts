import { addCalendarDays } from '@crewstamp/core';
import { getCalendarMonth } from '@crewstamp/core/office';

interface ReportPeriod {
  name: 'thisMonth' | 'lastMonth' | 'thisYear' | 'lastYear';
  from: string;
  to: string;
}

export function listReportPeriods(today: string): ReportPeriod[] {
  const getYearStart = (date: string): string => `${date.slice(0, 4)}-01-01`;
  const monthStart = getCalendarMonth(today).from;
  const lastYearEnd = addCalendarDays(getYearStart(today), -1);
  return [
    { name: 'thisMonth', from: monthStart, to: today },
    { name: 'lastMonth', ...getCalendarMonth(addCalendarDays(monthStart, -1)) },
    { name: 'thisYear', from: getYearStart(today), to: today },
    { name: 'lastYear', from: getYearStart(lastYearEnd), to: lastYearEnd },
  ];
}
