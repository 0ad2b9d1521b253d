import { progressSchema, type Progress } from '@crewstamp/core/office';
import { usePlatform } from '../../../contexts/PlatformContext';
import { createId } from '../../../services/fieldContext';
import { useOfficeQuery } from './requests';

const POLL_INTERVAL_MS = 400;

/** Returns a function that creates the `progressId` of a long request. */
export function useCreateProgressId(): () => string {
  const platform = usePlatform();
  return () => createId({ platform });
}

/** Polls while mounted. Undefined until the request with `progressId` knows its total. */
export function useProgress(progressId: string): Progress | undefined {
  const { data } = useOfficeQuery(
    progressSchema,
    `/progress/${progressId}`,
    {},
    { refetchInterval: POLL_INTERVAL_MS, gcTime: 0 },
  );
  return data?.totalCount ? data : undefined;
}
