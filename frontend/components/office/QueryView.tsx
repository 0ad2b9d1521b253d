import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isNotFoundError, useDescribeError } from '../../hooks/office/api/useDescribeError';
import { ErrorState } from '../feedback/ErrorState';
import { LoadingState } from '../feedback/LoadingState';
import { NotFoundState } from './NotFoundState';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the loader or the error state until `query` has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const describeError = useDescribeError();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingState />;
  if (isNotFoundError(query.error)) return <NotFoundState />;
  return <ErrorState message={describeError(query.error)} onRetry={query.refetch} />;
}
