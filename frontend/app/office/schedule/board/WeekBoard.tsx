import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MutedText } from '../../../../components/layouts/MutedText';
import { TableFrame } from '../../../../components/office/list/TableFrame';
import { SPACING } from '../../../../constants/theme';
import { createThemedStyles } from '../../../../hooks/useAppTheme';
import { useHasTouchScreen } from '../../../../hooks/office/useHasTouchScreen';
import { BoardCell } from './BoardCell';
import { DayLabel, PersonLabel } from './labels';
import type { BoardProps } from './types';
import { useOrderDrag } from './useOrderDrag';

export function WeekBoard({ rows, days, ...actions }: BoardProps): ReactElement {
  const { t } = useTranslation('schedule');
  const styles = useStyles();
  const { startDrag, dropOrder, scopeDialog } = useOrderDrag();
  const isTouchScreen = useHasTouchScreen();

  return (
    <>
      <TableFrame
        label={t('title')}
        headerRow={
          <View role="row" style={styles.header}>
            <View role="columnheader" style={[styles.personColumn, styles.personHeader]}>
              <MutedText variant="labelLarge">{t('board.person')}</MutedText>
            </View>
            {days.map((day) => (
              <View
                key={day.date}
                role="columnheader"
                aria-current={day.isToday && 'date'}
                style={styles.dayHeader}
              >
                <DayLabel day={day} />
              </View>
            ))}
          </View>
        }
      >
        {rows.map((row) => (
          <View key={row.id} role="row" style={styles.row}>
            <View role="rowheader" style={styles.personColumn}>
              <PersonLabel row={row} />
            </View>
            {days.map((day) => (
              <BoardCell
                key={day.date}
                {...actions}
                row={row}
                day={day}
                isTouchScreen={isTouchScreen}
                onDragStart={(order) => startDrag(order, day.date)}
                onDrop={() => dropOrder(row, day.date)}
              />
            ))}
          </View>
        ))}
      </TableFrame>
      {scopeDialog}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    boxShadow: `0 1px 0 ${colors.outlineVariant}`,
  },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.outlineVariant },
  personColumn: { width: '15%', padding: SPACING.md },
  personHeader: { justifyContent: 'center' },
  dayHeader: { flex: 1, paddingVertical: SPACING.sm },
}));
