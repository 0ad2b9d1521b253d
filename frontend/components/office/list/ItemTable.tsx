import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type ViewStyle } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useListParams } from '../../../hooks/office/listState';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { Icon } from '../../icons/Icon';
import { MutedText } from '../../layouts/MutedText';
import { Row } from '../../layouts/Row';
import { CellContent, NameCell, SelectionCheckbox } from './cells';
import { ItemSurface } from './ItemSurface';
import { TableFrame } from './TableFrame';
import type { Column, ItemsProps } from './types';

type ColumnHeading = Omit<Column<unknown>, 'renderCell'>;

function getCellStyle({ flex = 1, isNumeric }: ColumnHeading): ViewStyle {
  return { flex, paddingHorizontal: SPACING.md, alignItems: isNumeric ? 'flex-end' : 'stretch' };
}

function HeaderCell({ column }: { column: ColumnHeading }): ReactElement {
  const styles = useStyles();
  const [params, setParams] = useListParams();
  const title = <MutedText variant="labelLarge">{column.title}</MutedText>;
  if (!column.defaultOrder)
    return (
      <View role="columnheader" style={getCellStyle(column)}>
        {title}
      </View>
    );

  const isAscending = (params.order ?? column.defaultOrder) === 'asc';
  return (
    <View
      role="columnheader"
      aria-sort={isAscending ? 'ascending' : 'descending'}
      style={getCellStyle(column)}
    >
      <Pressable
        role="button"
        onPress={() => setParams({ order: isAscending ? 'desc' : 'asc' })}
        style={styles.sortButton}
      >
        {title}
        <Icon name={isAscending ? 'arrow-up' : 'arrow-down'} size={16} />
      </Pressable>
    </View>
  );
}

export function ItemTable<Item extends { id: string }>({
  items,
  nameColumn,
  columns,
  onOpen,
  renderActions,
  selection,
}: ItemsProps<Item>): ReactElement {
  const { t } = useTranslation('office');
  const styles = useStyles();
  const allColumns = [...columns];
  if (renderActions) {
    allColumns.push({
      title: t('list.actions'),
      isNumeric: true,
      flex: 1.5,
      renderCell: (item) => <Row style={styles.actions}>{renderActions(item)}</Row>,
    });
  }

  return (
    <TableFrame
      headerRow={
        <View role="row" style={[styles.row, styles.headerRow]}>
          {selection && (
            <View role="cell" style={styles.selectionCell}>
              <SelectionCheckbox selection={selection} />
            </View>
          )}
          {[nameColumn, ...allColumns].map((column) => (
            <HeaderCell key={column.title} column={column} />
          ))}
        </View>
      }
    >
      {items.map((item) => (
        <ItemSurface
          key={item.id}
          role="row"
          isSelected={selection?.selectedIds.includes(item.id)}
          onPress={onOpen && (() => onOpen(item))}
          style={[styles.row, styles.itemRow]}
        >
          {selection && (
            <View role="cell" style={styles.selectionCell}>
              <SelectionCheckbox
                selection={selection}
                item={{ id: item.id, name: nameColumn.getName(item) }}
              />
            </View>
          )}
          <View role="cell" style={getCellStyle(nameColumn)}>
            <NameCell item={item} nameColumn={nameColumn} onOpen={onOpen} />
          </View>
          {allColumns.map((column) => (
            <View key={column.title} role="cell" style={[getCellStyle(column), styles.valueCell]}>
              <CellContent content={column.renderCell(item)} />
            </View>
          ))}
        </ItemSurface>
      ))}
    </TableFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  headerRow: { backgroundColor: colors.elevation.level3 },
  itemRow: { paddingVertical: SPACING.xs, borderTopWidth: 1, borderColor: colors.outlineVariant },
  selectionCell: { width: TOUCH_TARGET_SIZE },
  valueCell: { paddingVertical: SPACING.xs },
  sortButton: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  actions: { justifyContent: 'flex-end', marginRight: -SPACING.md, marginVertical: -SPACING.xs },
}));
