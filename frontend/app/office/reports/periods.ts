import { addCalendarDays } from '@crewstamp/core';

interface ReportPeriod {
  name: 'thisMonth' | 'lastMonth' | 'thisYear' | 'lastYear';
  from: string;
  to: string;
}

export function listReportPeriods(today: string): ReportPeriod[] {
  const getMonthStart = (date: string): string => `${date.slice(0, 7)}-01`;
  const getYearStart = (date: string): string => `${date.slice(0, 4)}-01-01`;
  const lastMonthEnd = addCalendarDays(getMonthStart(today), -1);
  const lastYearEnd = addCalendarDays(getYearStart(today), -1);
  return [
    { name: 'thisMonth', from: getMonthStart(today), to: today },
    { name: 'lastMonth', from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
    { name: 'thisYear', from: getYearStart(today), to: today },
    { name: 'lastYear', from: getYearStart(lastYearEnd), to: lastYearEnd },
  ];
}
