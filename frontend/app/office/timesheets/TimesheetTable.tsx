import type { CSSProperties, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutedText } from '../../../components/layouts/MutedText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { DateLabel, DaySlot, PersonName, PersonTotal, type GridProps } from './gridCells';

const NAME_WIDTH = 200;
const TOTAL_WIDTH = 132;
const DAY_PADDING = 2;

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
