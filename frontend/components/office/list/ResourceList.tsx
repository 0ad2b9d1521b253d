import { useState, type ReactElement, type ReactNode } from 'react';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import { BulkActionBar } from './BulkActionBar';
import { ItemCards } from './ItemCards';
import { ItemTable } from './ItemTable';
import { PagedView, type PagedViewProps } from './PagedView';
import type { ItemLayout, Selection } from './types';

interface ResourceListProps<Item> extends Omit<PagedViewProps<Item>, 'children'>, ItemLayout<Item> {
  /** Adds checkboxes. Returns the buttons for the selected items of the current page. */
  renderBulkActions?: (selectedItems: Item[], clearSelection: () => void) => ReactNode;
  /** Limits the checkboxes to the items that the bulk actions apply to. */
  isSelectable?: (item: Item) => boolean;
}

/** The list of the back office: a table on a desktop, and cards on anything narrower. */
export function ResourceList<Item extends { id: string }>({
  nameColumn,
  columns,
  onOpen,
  renderActions,
  renderBulkActions,
  isSelectable = () => true,
  ...viewProps
}: ResourceListProps<Item>): ReactElement {
  const Items = useBreakpoint('desktop') ? ItemTable : ItemCards;
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const pageItems = viewProps.query.data?.items ?? [];
  const selectableItems = renderBulkActions ? pageItems.filter(isSelectable) : [];
  const selectedItems = selectableItems.filter(({ id }) => selectedIds.includes(id));
  const selection: Selection = {
    selectableIds: selectableItems.map(({ id }) => id),
    selectedIds: selectedItems.map(({ id }) => id),
    setSelectedIds,
  };

  return (
    <PagedView {...viewProps}>
      {(items) => (
        <>
          <Items
            items={items}
            nameColumn={nameColumn}
            columns={columns}
            onOpen={onOpen}
            renderActions={renderActions}
            selection={selectableItems.length > 0 ? selection : undefined}
          />
          {selectedItems.length > 0 && (
            <BulkActionBar selection={selection}>
              {renderBulkActions?.(selectedItems, () => setSelectedIds([]))}
            </BulkActionBar>
          )}
        </>
      )}
    </PagedView>
  );
}
