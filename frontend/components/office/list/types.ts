import type { ReactNode } from 'react';

export interface Column<Item> {
  title: string;
  /** Returns plain text, an element, or null for an empty cell. */
  renderCell: (item: Item) => ReactNode;
  /** The column's share of the table's width. Defaults to 1. */
  flex?: number;
  isNumeric?: boolean;
  /** A card then shows the cell across its width, without the title. */
  isFullWidth?: boolean;
  /** Set on the column by which the server sorts. Its header then reverses the order. */
  defaultOrder?: 'asc' | 'desc';
}

/** The first column names the item: it is the title of a card and the link of a row. */
interface NameColumn<Item> extends Omit<Column<Item>, 'renderCell'> {
  getName: (item: Item) => string;
  getDescription?: (item: Item) => string | null;
}

export interface Selection {
  /** The items of the current page that have a checkbox. */
  selectableIds: readonly string[];
  selectedIds: readonly string[];
  setSelectedIds: (ids: readonly string[]) => void;
}

export interface ItemLayout<Item> {
  nameColumn: NameColumn<Item>;
  columns: readonly Column<Item>[];
  onOpen?: (item: Item) => void;
  /** Buttons at the end of a row or card. */
  renderActions?: (item: Item) => ReactNode;
}

export interface ItemsProps<Item> extends ItemLayout<Item> {
  items: readonly Item[];
  selection?: Selection;
}
