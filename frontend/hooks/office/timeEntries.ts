import { acknowledgementSchema, type Acknowledgement } from '@crewstamp/core';
import { officeRejectedPunchSchema, officeTimeEntrySchema } from '@crewstamp/core/office';
import { createResourceHooks, getRecordPath } from './createResourceHooks';
import { useOfficeMutation, type Mutation } from './requests';
import type { ListSource } from './useItemCount';

const PATH = 'time-entries';

export const ENTRIES_TO_REVIEW: ListSource = { path: PATH, params: { status: 'NeedsReview' } };
export const REJECTED_PUNCHES: ListSource = { path: 'rejected-punches' };

export const { useList: useTimeEntries, useRecord: useTimeEntry } = createResourceHooks(
  PATH,
  officeTimeEntrySchema,
);

export const { useList: useRejectedPunches } = createResourceHooks(
  REJECTED_PUNCHES.path,
  officeRejectedPunchSchema,
);

export function useReinstatePunch(): Mutation<Acknowledgement, string> {
  return useOfficeMutation(acknowledgementSchema, (id) => ({
    method: 'POST',
    url: `${getRecordPath(REJECTED_PUNCHES.path, id)}/reinstate`,
  }));
}
