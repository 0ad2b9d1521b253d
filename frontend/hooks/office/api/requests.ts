import type { Schema } from '@crewstamp/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useOfficeApi } from '../../../contexts/OfficeContext';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { saveFile } from '../../../services/platform/system/saveFile';
import { useDescribeError, type ErrorMessages } from './useDescribeError';

export type QueryParams = Record<string, string | number | boolean | undefined>;
/** A collection below /api/v1, with fixed filters. */
export interface ListSource {
  path: string;
  params?: QueryParams;
}

export type Mutation<Reply, Input> = UseMutationResult<Reply, Error, Input>;
type QueryOptions<Reply> = Pick<
  UseQueryOptions<Reply>,
  'enabled' | 'placeholderData' | 'refetchInterval' | 'gcTime'
>;

/** Reads `url`, which is relative to /api/v1. */
export function useOfficeQuery<Reply>(
  schema: Schema<Reply>,
  url: string,
  params: QueryParams = {},
  options: QueryOptions<Reply> = {},
): UseQueryResult<Reply> {
  const api = useOfficeApi();
  return useQuery<Reply>({
    queryKey: [url, params],
    queryFn: ({ signal }) => api.requestJson(schema, { url, params, signal }),
    ...options,
  });
}

/** Sends a change, then refreshes every query, because records repeat each other's names. */
export function useOfficeMutation<Reply, Input = void>(
  schema: Schema<Reply>,
  createRequest: (input: Input) => AxiosRequestConfig,
): Mutation<Reply, Input> {
  const api = useOfficeApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => api.requestJson(schema, createRequest(input)),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

/** Saves the reply as `fileName`. A failure shows a snackbar, with the text of `errorMessages` if any. */
export function useDownload<Input = void>(
  createRequest: (input: Input) => AxiosRequestConfig & { fileName: string },
  errorMessages?: ErrorMessages,
): Mutation<void, Input> {
  const api = useOfficeApi();
  const showSnackbar = useSnackbar();
  const describeError = useDescribeError(errorMessages);
  return useMutation({
    mutationFn: async (input: Input) => {
      const { fileName, ...config } = createRequest(input);
      saveFile(await api.requestBlob(config), fileName);
    },
    onError: (error) => showSnackbar(describeError(error)),
  });
}
