import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import { Row } from '../../layouts/Row';
import { ItemCards } from './ItemCards';
import { ItemTable } from './ItemTable';
import { PagedView, type PagedViewProps } from './PagedView';
import type { ItemLayout } from './types';

interface ResourceListProps<Item> extends Omit<PagedViewProps<Item>, 'children'>, ItemLayout<Item> {
  /** Adds checkboxes. Returns the buttons for the selected items of the current page. */
  renderBulkActions?: (selectedItems: Item[], clearSelection: () => void) => ReactNode;
}

/** The list of the back office: a table on a desktop, and cards on anything narrower. */
export function ResourceList<Item extends { id: string }>({
  nameColumn,
  columns,
  onOpen,
  renderActions,
  renderBulkActions,
  ...viewProps
}: ResourceListProps<Item>): ReactElement {
  const { t } = useTranslation('office');
  const styles = useStyles();
  const Items = useBreakpoint('desktop') ? ItemTable : ItemCards;
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const selectedItems =
    viewProps.query.data?.items.filter(({ id }) => selectedIds.includes(id)) ?? [];

  return (
    <PagedView {...viewProps}>
      {(items) => (
        <>
          {selectedItems.length > 0 && (
            <Row style={styles.bulkBar}>
              <Text role="status" variant="titleSmall" style={styles.selectedCount}>
                {t('list.selected', { total: selectedItems.length })}
              </Text>
              {renderBulkActions?.(selectedItems, () => setSelectedIds([]))}
            </Row>
          )}
          <Items
            items={items}
            nameColumn={nameColumn}
            columns={columns}
            onOpen={onOpen}
            renderActions={renderActions}
            selection={renderBulkActions && { selectedIds, setSelectedIds }}
          />
        </>
      )}
    </PagedView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bulkBar: {
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.primaryContainer,
  },
  selectedCount: { flexGrow: 1, color: colors.onPrimaryContainer },
}));
