import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useState } from 'react';
import type { QueryParams } from './api/requests';

/** The route parameters of a list: `search`, `order` and its filters. They appear in the URL. */
export type ListParams = Record<string, string | undefined>;

type ListRoutes = Record<string, ListParams | undefined>;

/** Returns the screen's parameters and a function that merges into them. Undefined removes one. */
export function useListParams(): [ListParams, (change: ListParams) => void] {
  const { params = {} } = useRoute<RouteProp<ListRoutes>>();
  const navigation = useNavigation<NavigationProp<ListRoutes>>();
  return [params, (change) => navigation.setParams(change)];
}

export interface ListState {
  /** The screen's parameters and the cursor. Pass it to the resource's list hook. */
  queryParams: QueryParams;
  /** The names of the parameters that narrow the list, `search` included. */
  activeFilterNames: string[];
  pageNumber: number;
  showNextPage: (cursor: string) => void;
  showPreviousPage: () => void;
}

/** `scopeNames` are the route's parameters that are not filters, such as a record's `id`. */
export function useListState(scopeNames: readonly string[] = []): ListState {
  const [params] = useListParams();
  const paramsKey = JSON.stringify(params);
  const [paging, setPaging] = useState({ paramsKey, cursors: [] as string[] });
  // A cursor is valid only with the parameters that produced it.
  if (paging.paramsKey !== paramsKey) setPaging({ paramsKey, cursors: [] });

  const { cursors } = paging;
  return {
    queryParams: { ...params, cursor: cursors.at(-1) },
    activeFilterNames: Object.keys(params).filter(
      (name) => params[name] && name !== 'order' && !scopeNames.includes(name),
    ),
    pageNumber: cursors.length + 1,
    showNextPage: (cursor) => setPaging({ paramsKey, cursors: [...cursors, cursor] }),
    showPreviousPage: () => setPaging({ paramsKey, cursors: cursors.slice(0, -1) }),
  };
}
