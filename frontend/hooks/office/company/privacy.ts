import {
  officeDeletionRequestSchema,
  type DeletionDecision,
  type OfficeDeletionRequest,
  type Person,
} from '@crewstamp/core/office';
import { createResourceHooks } from '../api/createResourceHooks';
import { useDownload, type Mutation } from '../api/requests';

export const { useList: useDeletionRequests, useSave: useCompleteDeletionRequest } =
  createResourceHooks<OfficeDeletionRequest, DeletionDecision>(
    'deletion-requests',
    officeDeletionRequestSchema,
  );

export function useExportPerson(): Mutation<void, Pick<Person, 'id' | 'displayName'>> {
  // No timeout, because years of receipt photos take minutes to download.
  return useDownload(({ id, displayName }) => ({
    url: `people/${id}/export`,
    fileName: `${displayName}.zip`,
    timeout: 0,
  }));
}
