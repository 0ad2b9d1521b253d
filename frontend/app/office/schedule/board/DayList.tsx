import { isScheduledWithin } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { IconButton } from '../../../../components/buttons/IconButton';
import { Card } from '../../../../components/layouts/Card';
import { RADIUS, SPACING } from '../../../../constants/theme';
import { createThemedStyles } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import type { Day } from '../weekDays';
import { DayLabel, PersonLabel } from './labels';
import { OrderCard } from './OrderCard';
import type { BoardProps } from './types';

interface DayListProps extends BoardProps {
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

/** Lists the people who have orders on `day` first. */
function PeopleCards({
  rows,
  day,
  onOpen,
  onPlan,
}: Omit<BoardProps, 'days'> & { day: Day }): ReactElement[] {
  const { t } = useTranslation('schedule');
  const styles = useStyles();
  const date = useFormat().formatCalendarDate(day.date, 'long');
  const dayRows = rows
    .map((row) => ({ ...row, orders: row.orders.filter((order) => isScheduledWithin(order, day)) }))
    .sort((first, second) => Math.sign(second.orders.length) - Math.sign(first.orders.length));

  return dayRows.map((row) => (
    <Card key={row.id} style={styles.card}>
      <View style={styles.person}>
        <PersonLabel row={row} />
        {row.active && (
          <IconButton
            icon="plus"
            tone="primary"
            label={t('planFor', { name: row.displayName, date })}
            onPress={() => onPlan({ assigneeId: row.id, date: day.date })}
          />
        )}
      </View>
      {row.orders.map((order) => (
        <OrderCard key={order.id} order={order} day={day} onOpen={onOpen} />
      ))}
    </Card>
  ));
}

/** The schedule on a narrow screen: one day of the week at a time. */
export function DayList({
  days,
  selectedDate,
  onSelectDate,
  ...boardProps
}: DayListProps): ReactElement {
  const { formatCalendarDate } = useFormat();
  const styles = useStyles();
  const selectedDay = days.find(({ date }) => date === selectedDate);

  return (
    <>
      <View style={styles.days}>
        {days.map((day) => (
          <TouchableRipple
            key={day.date}
            role="button"
            aria-label={formatCalendarDate(day.date, 'long')}
            aria-pressed={day === selectedDay}
            onPress={() => onSelectDate(day.date)}
            style={[styles.day, day === selectedDay && styles.selectedDay]}
          >
            <DayLabel day={day} />
          </TouchableRipple>
        ))}
      </View>
      {selectedDay && <PeopleCards {...boardProps} day={selectedDay} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  days: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  day: { flex: 1, paddingVertical: SPACING.sm, borderRadius: RADIUS.md },
  selectedDay: { backgroundColor: colors.primaryContainer },
  card: { padding: SPACING.md, gap: SPACING.sm },
  person: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
}));
