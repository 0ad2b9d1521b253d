import { acknowledgementSchema, type Acknowledgement } from '@crewstamp/core';
import { officeRejectedPunchSchema, officeTimeEntrySchema } from '@crewstamp/core/office';
import { createResourceHooks, getRecordPath } from './createResourceHooks';
import { useOfficeMutation, type Mutation } from './requests';

const PATH = 'time-entries';
const REJECTED_PUNCHES_PATH = 'rejected-punches';

export const { useList: useTimeEntries, useRecord: useTimeEntry } = createResourceHooks(
  PATH,
  officeTimeEntrySchema,
);

export const { useList: useRejectedPunches } = createResourceHooks(
  REJECTED_PUNCHES_PATH,
  officeRejectedPunchSchema,
);

export function useReinstatePunch(): Mutation<Acknowledgement, string> {
  return useOfficeMutation(acknowledgementSchema, (id) => ({
    method: 'POST',
    url: `${getRecordPath(REJECTED_PUNCHES_PATH, id)}/reinstate`,
  }));
}
