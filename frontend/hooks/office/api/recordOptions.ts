import type { Schema } from '@crewstamp/core';
import { createPageSchema } from '@crewstamp/core/office';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ServerSearch } from '../../../components/forms/PickerSheet';
import type { Option } from '../../../components/forms/types';
import { useOfficeApi } from '../../../contexts/OfficeContext';
import { getRecordPath } from './createResourceHooks';
import { useOfficeQuery, type ListSource } from './requests';
import { useDescribeError } from './useDescribeError';
import { useSearchText } from '../useSearchText';

/** A collection whose records a picker offers. */
export interface OptionSource<Item> extends ListSource {
  schema: Schema<Item>;
  toOption: (item: Item) => Option;
  /** Hides the few records that `params` cannot exclude. */
  isOffered?: (item: Item) => boolean;
}

/** Returns the props with which a picker searches and pages through `source`. */
export function useRecordOptions<Item>({
  path,
  params,
  schema,
  toOption,
  isOffered = () => true,
}: OptionSource<Item>): {
  options: Option[];
  serverSearch: ServerSearch;
} {
  const api = useOfficeApi();
  const describeError = useDescribeError();
  const [search, setSearch] = useState('');
  const [text, onChangeText] = useSearchText(search, setSearch);
  const query = useInfiniteQuery({
    queryKey: [path, 'options', params, search],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.requestJson(createPageSchema(schema), {
        url: path,
        params: { ...params, search: search || undefined, cursor },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });

  return {
    options: query.data?.pages.flatMap((page) => page.items.filter(isOffered).map(toOption)) ?? [],
    serverSearch: {
      text,
      onChangeText,
      isLoading: query.isPending,
      errorMessage: query.error ? describeError(query.error) : undefined,
      onRetry: () => void query.refetch(),
      onEndReached: () => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      },
    },
  };
}

export function useRecordLabel<Item>(
  { path, schema, toOption }: OptionSource<Item>,
  id: string | null,
): string | undefined {
  const { data } = useOfficeQuery(
    schema,
    getRecordPath(path, id ?? ''),
    {},
    { enabled: Boolean(id), gcTime: 0 },
  );
  return data ? toOption(data).label : undefined;
}
