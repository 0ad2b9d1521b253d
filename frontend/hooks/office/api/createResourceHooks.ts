import type { Schema } from '@crewstamp/core';
import { createPageSchema, type Page } from '@crewstamp/core/office';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useOfficeMutation, useOfficeQuery, type Mutation, type QueryParams } from './requests';

export const LIST_REFRESH_INTERVAL_MS = 30_000;

interface ResourceHooks<Item, Input> {
  useList(params: QueryParams): UseQueryResult<Page<Item>>;
  useRecord(id: string): UseQueryResult<Item>;
  /** Changes the record `id`, or creates a record when `id` is undefined. */
  useSave(): Mutation<Item, { id?: string; data: Input }>;
}

/** Creates the hooks of the collection at `path`, which is relative to /api/v1. */
export function createResourceHooks<Item, Input = never>(
  path: string,
  itemSchema: Schema<Item>,
): ResourceHooks<Item, Input> {
  const pageSchema = createPageSchema(itemSchema);
  return {
    useList: (params) =>
      useOfficeQuery(pageSchema, path, params, {
        placeholderData: keepPreviousData,
        refetchInterval: LIST_REFRESH_INTERVAL_MS,
      }),
    // A form takes its initial values from the record, so it must not get a cached one.
    useRecord: (id) => useOfficeQuery(itemSchema, getRecordPath(path, id), {}, { gcTime: 0 }),
    useSave: () =>
      useOfficeMutation(itemSchema, ({ id, data }) =>
        id
          ? { method: 'PATCH', url: getRecordPath(path, id), data }
          : { method: 'POST', url: path, data, params: { createOnly: true } },
      ),
  };
}

export function getRecordPath(collectionPath: string, id: string): string {
  return `${collectionPath}/${encodeURIComponent(id)}`;
}
