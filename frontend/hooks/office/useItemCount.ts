import { idParamsSchema } from '@crewstamp/core';
import { createPageSchema } from '@crewstamp/core/office';
import { LIST_REFRESH_INTERVAL_MS } from './createResourceHooks';
import { useOfficeQuery, type QueryParams } from './requests';

const idPageSchema = createPageSchema(idParamsSchema);

export interface ListSource {
  path: string;
  params?: QueryParams;
}

/** Counts the items of a list, up to `limit`. Returns 0 while the count is unknown. */
export function useItemCount(source: ListSource | undefined, limit: number): number {
  const { data } = useOfficeQuery(
    idPageSchema,
    source?.path ?? '',
    { ...source?.params, limit },
    { enabled: source !== undefined, refetchInterval: LIST_REFRESH_INTERVAL_MS },
  );
  return data?.items.length ?? 0;
}
