import { formatHoursAndMinutes, getPaidMinutes, type Timesheet } from '@crewstamp/core/office';
import type { CSSProperties, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import { DayCell, getAllOvertimeMinutes } from './DayCell';

const NAME_WIDTH = 200;
const TOTAL_WIDTH = 132;
const DAY_PADDING = 2;
/** The window width from which a card holds seven touch targets in one row. */
const WEEK_ROW_BREAKPOINT = 390;

interface GridProps {
  timesheets: readonly Timesheet[];
  dates: readonly string[];
  onOpenDay: (userId: string, date: string) => void;
}

function PersonName({ timesheet }: { timesheet: Timesheet }): ReactElement {
  return (
    <View style={styles.name}>
      <Text variant="titleSmall">{timesheet.displayName}</Text>
      {timesheet.firm ? <MutedText variant="bodySmall">{timesheet.firm}</MutedText> : null}
    </View>
  );
}

function PersonTotal({ timesheet }: { timesheet: Timesheet }): ReactElement {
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

function DateLabel({ date }: { date: string }): ReactElement {
  const { formatCalendarDate } = useFormat();
  return (
    <View style={styles.date}>
      <MutedText variant="bodySmall">{formatCalendarDate(date, 'weekday')}</MutedText>
      <Text variant="labelLarge">{new Date(date).getUTCDate()}</Text>
    </View>
  );
}

function DaySlot({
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

/** An HTML table, because the dates, names and totals must stay in view while it scrolls. */
export function TimesheetTable({ timesheets, dates, onOpenDay }: GridProps): ReactElement {
  const { t } = useTranslation('timesheets');
  const { colors } = useAppTheme();
  const border = `1px solid ${colors.outlineVariant}`;
  const nameStyle = { ...NAME_CELL_STYLE, boxShadow: `inset -1px 0 ${colors.outlineVariant}` };
  const totalStyle = { ...TOTAL_CELL_STYLE, boxShadow: `inset 1px 0 ${colors.outlineVariant}` };
  const minWidth = NAME_WIDTH + dates.length * (TOUCH_TARGET_SIZE + 2 * DAY_PADDING) + TOTAL_WIDTH;

  return (
    <div tabIndex={0} style={{ ...SCROLLER_STYLE, border }}>
      <table style={{ ...TABLE_STYLE, minWidth }}>
        <thead style={HEADER_STYLE}>
          <tr style={{ background: colors.elevation.level3 }}>
            <th scope="col" style={nameStyle}>
              <MutedText variant="labelLarge">{t('person')}</MutedText>
            </th>
            {dates.map((date) => (
              <th key={date} scope="col">
                <DateLabel date={date} />
              </th>
            ))}
            <th scope="col" style={totalStyle}>
              <MutedText variant="labelLarge">{t('total')}</MutedText>
            </th>
          </tr>
        </thead>
        <tbody>
          {timesheets.map((timesheet) => (
            <tr key={timesheet.userId} style={{ background: colors.surface, borderTop: border }}>
              <th scope="row" style={nameStyle}>
                <PersonName timesheet={timesheet} />
              </th>
              {dates.map((date) => (
                <td key={date} style={DAY_CELL_STYLE}>
                  <DaySlot timesheet={timesheet} date={date} onOpenDay={onOpenDay} />
                </td>
              ))}
              <td style={totalStyle}>
                <PersonTotal timesheet={timesheet} />
              </td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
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
          {(fitsWeek ? dates : timesheet.days.map(({ date }) => date)).map((date) => (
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

/** The height limit keeps a month's horizontal scrollbar within reach. */
const SCROLLER_STYLE: CSSProperties = {
  maxHeight: '70vh',
  overflow: 'auto',
  borderRadius: RADIUS.md,
};
const HEADER_STYLE: CSSProperties = { position: 'sticky', top: 0, zIndex: 2 };
const TABLE_STYLE: CSSProperties = {
  width: '100%',
  tableLayout: 'fixed',
  borderCollapse: 'collapse',
};
const STICKY_CELL_STYLE: CSSProperties = {
  position: 'sticky',
  zIndex: 1,
  boxSizing: 'border-box',
  padding: `${SPACING.xs}px ${SPACING.md}px`,
  background: 'inherit',
};
const NAME_CELL_STYLE: CSSProperties = {
  ...STICKY_CELL_STYLE,
  left: 0,
  width: NAME_WIDTH,
  textAlign: 'left',
};
const TOTAL_CELL_STYLE: CSSProperties = {
  ...STICKY_CELL_STYLE,
  right: 0,
  width: TOTAL_WIDTH,
  textAlign: 'right',
};
const DAY_CELL_STYLE: CSSProperties = {
  height: TOUCH_TARGET_SIZE,
  padding: `${SPACING.xs}px ${DAY_PADDING}px`,
};

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  total: { textAlign: 'right' },
  date: { alignItems: 'center', paddingVertical: SPACING.xs },
  cardHeading: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  calendar: { flexDirection: 'row', flexWrap: 'wrap' },
  weekCalendar: { marginHorizontal: -SPACING.md },
  calendarDay: { width: '14.28%', paddingHorizontal: 0.5 },
  workedDay: { width: '20%', paddingHorizontal: 1 },
});
