import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { BarChart } from '../../../components/office/BarChart';
import { QueryView } from '../../../components/office/QueryView';
import { useWeekHours } from '../../../hooks/office/time/liveBoard';
import { useFormat } from '../../../hooks/useFormat';

export function WeekHoursCard(): ReactElement {
  const { t } = useTranslation('liveBoard');
  const { formatCalendarDate, formatDuration, formatNumber } = useFormat();
  const formatHours = (hours: number): string => formatNumber(hours, hours < 100 ? 1 : 0);

  return (
    <Card title={t('hours.title')}>
      <QueryView query={useWeekHours()}>
        {({ days }) => (
          <>
            <BarChart
              label={t('hours.title')}
              bars={days.map(({ date, minutes }, index) => ({
                label: formatCalendarDate(date, 'weekday'),
                value: minutes,
                valueLabel: formatHours(minutes / 60),
                isPartial: index === days.length - 1,
              }))}
            />
            <MutedText>
              {t('hours.total', {
                duration: formatDuration(days.reduce((total, day) => total + day.minutes, 0)),
              })}
            </MutedText>
          </>
        )}
      </QueryView>
    </Card>
  );
}
