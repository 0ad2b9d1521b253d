import { useState, type ReactElement, type ReactNode } from 'react';
import { BulkActionBar } from './BulkActionBar';
import { ItemList } from './ItemList';
import { PagedView, type PagedViewProps } from './PagedView';
import type { ItemLayout, Selection } from './types';

interface ResourceListProps<Item> extends Omit<PagedViewProps<Item>, 'children'>, ItemLayout<Item> {
  /** Adds checkboxes. Returns the buttons for the selected items of the current page. */
  renderBulkActions?: (selectedItems: Item[], clearSelection: () => void) => ReactNode;
  /** Limits the checkboxes to the items that the bulk actions apply to. */
  isSelectable?: (item: Item) => boolean;
}

/** A paged collection of the API, with optional selection and bulk actions. */
export function ResourceList<Item extends { id: string }>({
  nameColumn,
  columns,
  onOpen,
  renderActions,
  renderBulkActions,
  isSelectable = () => true,
  ...viewProps
}: ResourceListProps<Item>): ReactElement {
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
          <ItemList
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
