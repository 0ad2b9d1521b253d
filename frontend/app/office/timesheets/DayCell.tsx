import type { EntryStatus } from '@crewstamp/core';
import {
  formatHoursAndMinutes,
  getPaidMinutes,
  type PayMinutes,
  type TimesheetDay,
} from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon, type IconName } from '../../../components/icons/Icon';
import { Row } from '../../../components/layouts/Row';
import { StatusChip } from '../../../components/feedback/StatusChip';
import {
  DISABLED_OPACITY,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  type Tone,
} from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';

type MarkerName = EntryStatus | 'Warning' | 'Overtime';

/** Most urgent first. A cell takes the colour of its first marker. */
const MARKERS = [
  { name: 'NeedsReview', tone: 'error', icon: 'flag' },
  { name: 'Warning', tone: 'attention', icon: 'alert-outline' },
  { name: 'Open', tone: 'working', icon: 'timer-outline' },
  { name: 'Closed', tone: 'primary', icon: 'circle-outline' },
  { name: 'Approved', tone: 'neutral', icon: 'check' },
  { name: 'Exported', tone: 'neutral', icon: 'lock-outline' },
  { name: 'Overtime', tone: 'neutral', icon: 'chevron-double-up' },
] as const satisfies { name: MarkerName; tone: Tone; icon: IconName }[];

export function getAllOvertimeMinutes({ overtimeMinutes, doubleMinutes }: PayMinutes): number {
  return overtimeMinutes + doubleMinutes;
}

function listMarkers(day: TimesheetDay): (typeof MARKERS)[number][] {
  const hasUnpaidGap = day.entries.some(({ gapBefore }) => gapBefore?.type === 'UnpaidGap');
  return MARKERS.filter(({ name }) => {
    if (name === 'Warning') return hasUnpaidGap || day.warnings.length > 0;
    return name === 'Overtime' ? getAllOvertimeMinutes(day) > 0 : name === day.status;
  });
}

export function MarkerChip({ name }: { name: MarkerName }): ReactElement | undefined {
  const { t } = useTranslation('timesheets');
  const marker = MARKERS.find((candidate) => candidate.name === name);
  return (
    marker && (
      <StatusChip tone={marker.tone} icon={marker.icon} label={t(`markers.${marker.name}`)} />
    )
  );
}

export function MarkerLegend(): ReactElement {
  return (
    <Row style={styles.legend}>
      {MARKERS.map(({ name }) => (
        <MarkerChip key={name} name={name} />
      ))}
    </Row>
  );
}

interface DayCellProps {
  personName: string;
  day: TimesheetDay;
  onPress: () => void;
}

export function DayCell({ personName, day, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation('timesheets');
  const { formatCalendarDate, formatDuration } = useFormat();
  const markers = listMarkers(day);
  const tone = markers[0]?.tone ?? 'neutral';
  const { container, onContainer: color } = useAppTheme().tones[tone];
  const minutes = getPaidMinutes(day);
  // An open entry counts only once it ends, and 0:00 would read as no work.
  const hasTotal = minutes > 0 || day.status !== 'Open';
  const labelParts = [
    personName,
    formatCalendarDate(day.date, 'long'),
    formatDuration(minutes),
    ...markers.map(({ name }) => t(`markers.${name}`)),
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.join(', ')}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        tone !== 'neutral' && { backgroundColor: container },
        pressed && styles.pressed,
      ]}
    >
      {hasTotal && (
        <Text variant="labelLarge" style={{ color }}>
          {formatHoursAndMinutes(minutes)}
        </Text>
      )}
      <View style={styles.markers}>
        {markers.map(({ name, icon }) => (
          <Icon key={name} name={icon} size={hasTotal ? 13 : 20} color={color} />
        ))}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  pressed: { opacity: DISABLED_OPACITY },
  markers: { flexDirection: 'row' },
  legend: { gap: SPACING.xs },
});
