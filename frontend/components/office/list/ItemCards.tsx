import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { Icon } from '../../icons/Icon';
import { MutedText } from '../../layouts/MutedText';
import { Row } from '../../layouts/Row';
import { CellContent, NameCell, SelectionCheckbox } from './cells';
import { ItemSurface } from './ItemSurface';
import type { ItemsProps } from './types';

interface ItemCardProps<Item> extends Omit<ItemsProps<Item>, 'items'> {
  item: Item;
}

function ItemCard<Item extends { id: string }>({
  item,
  nameColumn,
  columns,
  onOpen,
  renderActions,
  selection,
}: ItemCardProps<Item>): ReactElement {
  const styles = useStyles();
  const actions = renderActions?.(item);
  return (
    <ItemSurface
      role="listitem"
      isSelected={selection?.selectedIds.includes(item.id)}
      onPress={onOpen && (() => onOpen(item))}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.name}>
          <NameCell item={item} nameColumn={nameColumn} onOpen={onOpen} />
        </View>
        {selection && (
          <SelectionCheckbox
            selection={selection}
            item={{ id: item.id, name: nameColumn.getName(item) }}
          />
        )}
        {onOpen && <Icon name="chevron-right" />}
      </View>
      {columns.map(({ title, renderCell, isFullWidth }) => {
        const content = renderCell(item);
        if (content === null) return null;
        return (
          <View key={title} style={styles.detail}>
            {!isFullWidth && <MutedText style={styles.detailTitle}>{title}</MutedText>}
            <View style={styles.detailContent}>
              <CellContent content={content} />
            </View>
          </View>
        );
      })}
      {actions ? <Row style={styles.actions}>{actions}</Row> : null}
    </ItemSurface>
  );
}

export function ItemCards<Item extends { id: string }>({
  items,
  ...cardProps
}: ItemsProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {items.map((item) => (
        <ItemCard key={item.id} {...cardProps} item={item} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.sm },
  card: {
    gap: 6,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  detail: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  detailTitle: { flexBasis: '44%', maxWidth: 140 },
  // With `minWidth: 'auto'`, a value whose longest word does not fit wraps below its title.
  detailContent: { flex: 1, minWidth: 'auto', maxWidth: '100%' },
  actions: { justifyContent: 'flex-end', marginRight: -SPACING.sm, marginBottom: -SPACING.sm },
}));
