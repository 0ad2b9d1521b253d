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
  pageNumber: number;
  showNextPage: (cursor: string) => void;
  showPreviousPage: () => void;
}

export function useListState(): ListState {
  const [params] = useListParams();
  const paramsKey = JSON.stringify(params);
  const [paging, setPaging] = useState({ paramsKey, cursors: [] as string[] });
  // A cursor is valid only with the parameters that produced it.
  if (paging.paramsKey !== paramsKey) setPaging({ paramsKey, cursors: [] });

  const { cursors } = paging;
  return {
    queryParams: { ...params, cursor: cursors.at(-1) },
    pageNumber: cursors.length + 1,
    showNextPage: (cursor) => setPaging({ paramsKey, cursors: [...cursors, cursor] }),
    showPreviousPage: () => setPaging({ paramsKey, cursors: cursors.slice(0, -1) }),
  };
}
