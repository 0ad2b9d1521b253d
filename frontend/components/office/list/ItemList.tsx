import type { ReactElement } from 'react';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import { ItemCards } from './ItemCards';
import { ItemTable } from './ItemTable';
import type { ItemsProps } from './types';

/** A table on a desktop, and cards on anything narrower. */
export function ItemList<Item extends { id: string }>(props: ItemsProps<Item>): ReactElement {
  return useBreakpoint('desktop') ? <ItemTable {...props} /> : <ItemCards {...props} />;
}
