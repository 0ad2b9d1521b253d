import { formatHoursAndMinutes, getPaidMinutes, type Timesheet } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MutedText } from '../../../components/layouts/MutedText';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { DayCell } from './DayCell';
import { getAllOvertimeMinutes } from './markers';

export interface GridProps {
  timesheets: readonly Timesheet[];
  dates: readonly string[];
  onOpenDay: (userId: string, date: string) => void;
}

export function PersonName({ timesheet }: { timesheet: Timesheet }): ReactElement {
  return (
    <View style={styles.name}>
      <Text variant="titleSmall">{timesheet.displayName}</Text>
      {timesheet.firm ? <MutedText variant="bodySmall">{timesheet.firm}</MutedText> : null}
    </View>
  );
}

export function PersonTotal({ timesheet }: { timesheet: Timesheet }): ReactElement {
  const { t } = useTranslation('timesheets');
  const overtimeMinutes = getAllOvertimeMinutes(timesheet);
  return (
    <View>
      <Text variant="titleMedium" style={styles.total}>
        {formatHoursAndMinutes(getPaidMinutes(timesheet))}
      </Text>
      {overtimeMinutes > 0 && (
        <MutedText variant="bodySmall" style={styles.total}>
          {t('overtime', { hours: formatHoursAndMinutes(overtimeMinutes) })}
        </MutedText>
      )}
    </View>
  );
}

export function DateLabel({ date }: { date: string }): ReactElement {
  const { formatCalendarDate } = useFormat();
  return (
    <View style={styles.date}>
      <MutedText variant="bodySmall">{formatCalendarDate(date, 'weekday')}</MutedText>
      <Text variant="labelLarge">{new Date(date).getUTCDate()}</Text>
    </View>
  );
}

export function DaySlot({
  timesheet,
  date,
  onOpenDay,
}: { timesheet: Timesheet; date: string } & Pick<GridProps, 'onOpenDay'>): ReactElement | null {
  const day = timesheet.days.find((candidate) => candidate.date === date);
  if (!day) return null;
  return (
    <DayCell
      personName={timesheet.displayName}
      day={day}
      onPress={() => onOpenDay(timesheet.userId, date)}
    />
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  total: { textAlign: 'right' },
  date: { alignItems: 'center', paddingVertical: SPACING.xs },
});
