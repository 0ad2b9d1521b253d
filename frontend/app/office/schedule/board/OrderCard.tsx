import type { ScheduledOrder } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, type TextProps } from 'react-native-paper';
import { Icon } from '../../../../components/icons/Icon';
import { RADIUS, SPACING } from '../../../../constants/theme';
import { useOfficeSession } from '../../../../hooks/office/session';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import { STATUS_APPEARANCES } from '../orderDisplay';
import type { Day } from '../weekDays';

const DOUBLE_BOOKED_APPEARANCE = { tone: 'attention', icon: 'alert' } as const;
const ICON_SIZE = 13;

interface OrderCardProps {
  order: ScheduledOrder;
  day: Day;
  /** Uses smaller text, for a cell of the week board. */
  isDense?: boolean;
  onOpen: (order: ScheduledOrder) => void;
}

/** Shows the part of `order` that falls on `day`. */
export function OrderCard({ order, day, isDense, onOpen }: OrderCardProps): ReactElement {
  const { t } = useTranslation(['schedule', 'workOrders']);
  const { formatTime } = useFormat();
  const { timeZone } = useOfficeSession().company;
  const { tone, icon } = order.isDoubleBooked
    ? DOUBLE_BOOKED_APPEARANCE
    : STATUS_APPEARANCES[order.status];
  const { color: accentColor, container, onContainer: color } = useAppTheme().tones[tone];
  const startsEarlier = order.startAt < day.from;
  const endsLater = order.endAt > day.to;

  function formatTimes(): string {
    // With no-break spaces, a narrow card wraps between the times and not before "PM".
    const [start, end] = [order.startAt, order.endAt].map((instant) =>
      formatTime(instant, timeZone).replaceAll(' ', '\u00a0'),
    );
    if (startsEarlier) return endsLater ? t('board.allDay') : t('board.until', { time: end });
    return endsLater ? t('board.from', { time: start }) : t('range', { start, end });
  }

  const statusLabel = order.isDoubleBooked
    ? t('doubleBooked')
    : t(`workOrders:statuses.${order.status}`);
  const hasCrew = order.crewSize > 1;
  const isLead = hasCrew && order.leadId === order.assigneeId;
  const labelParts = [
    order.title,
    formatTimes(),
    order.siteName,
    statusLabel,
    hasCrew && t('board.crewSize', { total: order.crewSize }),
    isLead && t('board.lead'),
    order.seriesId && t('board.weekly'),
  ];
  const detailProps = {
    variant: isDense ? 'bodySmall' : 'bodyMedium',
    style: [styles.detail, isDense && styles.denseDetail, { color }],
  } satisfies Partial<TextProps<never>>;

  return (
    <TouchableRipple
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onOpen(order)}
      style={[
        styles.card,
        isDense && styles.denseCard,
        { backgroundColor: container, borderColor: accentColor },
        isDense && startsEarlier && styles.openStart,
        isDense && endsLater && styles.openEnd,
      ]}
    >
      <View>
        <Text {...detailProps}>{formatTimes()}</Text>
        <Text
          variant={isDense ? 'labelMedium' : 'titleMedium'}
          numberOfLines={isDense ? 2 : undefined}
          style={{ color }}
        >
          {order.title}
        </Text>
        <View style={styles.line}>
          <Text {...detailProps} numberOfLines={isDense ? 1 : undefined}>
            {order.siteName}
          </Text>
          {hasCrew && <Icon name="account-multiple" size={ICON_SIZE} color={color} />}
          {order.seriesId ? <Icon name="repeat" size={ICON_SIZE} color={color} /> : null}
        </View>
        {isLead && (
          <View style={styles.line}>
            <Icon name="star" size={ICON_SIZE} color={color} />
            <Text {...detailProps}>{t('board.lead')}</Text>
          </View>
        )}
        {(order.isDoubleBooked || order.status !== 'Assigned') && (
          <View style={styles.line}>
            <Icon name={icon} size={ICON_SIZE} color={color} />
            <Text {...detailProps}>{statusLabel}</Text>
          </View>
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.sm,
    borderLeftWidth: 3,
  },
  denseCard: { paddingVertical: SPACING.xs, paddingHorizontal: 6 },
  openStart: { borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  openEnd: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  detail: { flexGrow: 1, flexShrink: 1 },
  denseDetail: { fontSize: 11 },
});
