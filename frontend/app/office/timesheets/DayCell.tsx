import { formatHoursAndMinutes, getPaidMinutes, type TimesheetDay } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon } from '../../../components/icons/Icon';
import { DISABLED_OPACITY, RADIUS, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import { listMarkers } from './markers';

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
});
