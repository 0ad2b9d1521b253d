import type { ScheduleRow } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { MutedText } from '../../../../components/layouts/MutedText';
import { StatusChip } from '../../../../components/feedback/StatusChip';
import { RADIUS, SPACING } from '../../../../constants/theme';
import { createThemedStyles } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import type { Day } from '../weekDays';

export function PersonLabel({ row }: { row: ScheduleRow }): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatNumber } = useFormat();
  const styles = useStyles();
  return (
    <View style={styles.person}>
      <Text variant="titleSmall">{row.displayName}</Text>
      {row.firm ? (
        <MutedText variant="bodySmall" numberOfLines={1}>
          {row.firm}
        </MutedText>
      ) : null}
      <MutedText variant="bodySmall">
        {row.plannedMinutes > 0
          ? t('board.planned', { hours: formatNumber(row.plannedMinutes / 60, 2) })
          : t('board.nothingPlanned')}
      </MutedText>
      {!row.active && <StatusChip tone="error" label={t('board.deactivated')} />}
    </View>
  );
}

export function DayLabel({ day }: { day: Day }): ReactElement {
  const { formatCalendarDate } = useFormat();
  const styles = useStyles();
  return (
    <View style={styles.day}>
      <MutedText variant="labelMedium">{formatCalendarDate(day.date, 'weekday')}</MutedText>
      <Text variant="titleMedium" style={[styles.dayNumber, day.isToday && styles.todayNumber]}>
        {new Date(day.date).getUTCDate()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  person: { flex: 1, gap: 2 },
  day: { alignItems: 'center' },
  dayNumber: { minWidth: 32, padding: SPACING.xs, borderRadius: RADIUS.pill, textAlign: 'center' },
  todayNumber: { backgroundColor: colors.primary, color: colors.onPrimary },
}));
