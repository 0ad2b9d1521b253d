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

export function ItemCards<Item extends { id: string }>({
  items,
  nameColumn,
  columns,
  onOpen,
  renderActions,
  selection,
}: ItemsProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {items.map((item) => (
        <ItemSurface
          key={item.id}
          role="listitem"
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
                ids={[item.id]}
                name={nameColumn.getName(item)}
              />
            )}
            {onOpen && <Icon name="chevron-right" />}
          </View>
          {columns.map(({ title, renderCell }) => {
            const content = renderCell(item);
            if (content === null) return null;
            return (
              <View key={title} style={styles.detail}>
                <MutedText style={styles.detailTitle}>{title}</MutedText>
                <View style={styles.detailContent}>
                  <CellContent content={content} />
                </View>
              </View>
            );
          })}
          {renderActions && <Row style={styles.actions}>{renderActions(item)}</Row>}
        </ItemSurface>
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
  detail: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  detailTitle: { flex: 2, maxWidth: 140 },
  detailContent: { flex: 3 },
  actions: { justifyContent: 'flex-end' },
}));
