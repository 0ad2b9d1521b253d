import { isScheduledWithin, isWorkOrderOpen } from '@crewstamp/core';
import type { ScheduledOrder, ScheduleRow } from '@crewstamp/core/office';
import { useState, type DragEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../../../components/icons/Icon';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../../constants/theme';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import type { Day } from '../weekDays';
import { OrderCard } from './OrderCard';
import type { BoardActions } from './types';

/** Tells a dragged order apart from dragged files and text. */
const DRAG_DATA_TYPE = 'application/x-crewstamp-order';

interface BoardCellProps extends BoardActions {
  row: ScheduleRow;
  day: Day;
  /** Makes the plan button a touch target that shows without hovering. */
  isTouchScreen: boolean;
  onDragStart: (order: ScheduledOrder) => void;
  onDrop: () => void;
}

/** Uses DOM elements, because React Native's views have no drag events. */
export function BoardCell({
  row,
  day,
  isTouchScreen,
  onOpen,
  onPlan,
  onDragStart,
  onDrop,
}: BoardCellProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatCalendarDate } = useFormat();
  const { colors } = useAppTheme();
  const [isDropTarget, setIsDropTarget] = useState(false);
  const [isHovered, setIsHovered] = useState(false);

  function acceptDrag(event: DragEvent): void {
    if (!row.active || !event.dataTransfer.types.includes(DRAG_DATA_TYPE)) return;
    event.preventDefault();
    setIsDropTarget(true);
  }

  function startDrag(event: DragEvent, order: ScheduledOrder): void {
    event.dataTransfer.setData(DRAG_DATA_TYPE, order.id);
    event.dataTransfer.effectAllowed = 'move';
    onDragStart(order);
  }

  return (
    <div
      role="cell"
      onDragEnter={acceptDrag}
      onDragOver={acceptDrag}
      onDragLeave={() => setIsDropTarget(false)}
      onDrop={() => {
        setIsDropTarget(false);
        onDrop();
      }}
      style={{
        flex: 1,
        minWidth: 0,
        display: 'flex',
        background: day.isToday ? colors.elevation.level2 : undefined,
        boxShadow: isDropTarget
          ? `inset 0 0 0 2px ${colors.primary}`
          : `inset 1px 0 ${colors.outlineVariant}`,
      }}
    >
      <View style={styles.content}>
        {row.orders
          .filter((order) => isScheduledWithin(order, day))
          .map((order) => (
            <div
              key={order.id}
              title={`${order.title}\n${order.siteName}`}
              draggable={isWorkOrderOpen(order)}
              onDragStart={(event) => startDrag(event, order)}
            >
              <OrderCard isDense order={order} day={day} onOpen={onOpen} />
            </div>
          ))}
        {row.active && (
          // A tab stop in each cell would make hundreds. The keyboard path is "Plan a job".
          <Pressable
            role="button"
            tabIndex={-1}
            aria-label={t('planFor', {
              name: row.displayName,
              date: formatCalendarDate(day.date, 'long'),
            })}
            onPress={() => onPlan({ assigneeId: row.id, date: day.date })}
            onHoverIn={() => setIsHovered(true)}
            onHoverOut={() => setIsHovered(false)}
            style={[
              styles.planButton,
              isTouchScreen && styles.touchPlanButton,
              isHovered && { backgroundColor: colors.surfaceVariant },
            ]}
          >
            {(isHovered || isTouchScreen) && (
              <Icon name="plus" size={18} color={isHovered ? colors.primary : colors.outline} />
            )}
          </Pressable>
        )}
      </View>
    </div>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.xs, padding: SPACING.xs },
  planButton: {
    flexGrow: 1,
    minHeight: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  touchPlanButton: { minHeight: TOUCH_TARGET_SIZE },
});
