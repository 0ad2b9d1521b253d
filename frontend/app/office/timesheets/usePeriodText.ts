import { getIsoWeek, type PayPeriod } from '@crewstamp/core/office';
import { useTranslation } from 'react-i18next';
import { useFormatDateRange } from '../../../hooks/office/dates';

const SUNDAY = 0;
const MONDAY = 1;

interface PeriodText {
  formatDates: (period: PayPeriod) => string;
  /** Returns null unless the period consists of whole ISO weeks. */
  formatWeeks: (period: PayPeriod) => string | null;
}

export function usePeriodText(): PeriodText {
  const { t } = useTranslation('timesheets');
  const formatDates = useFormatDateRange();
  return {
    formatDates,
    formatWeeks({ from, to }) {
      if (new Date(from).getUTCDay() !== MONDAY || new Date(to).getUTCDay() !== SUNDAY) return null;
      const first = getIsoWeek(from);
      const last = getIsoWeek(to);
      return first.week === last.week
        ? t('period.week', first)
        : t('period.weeks', { first: first.week, last: last.week });
    },
  };
}
