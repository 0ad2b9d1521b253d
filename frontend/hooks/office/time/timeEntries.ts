import { acknowledgementSchema, type Acknowledgement, type CorrectedTime } from '@crewstamp/core';
import {
  entryHistorySchema,
  officeRejectedPunchSchema,
  officeTimeEntrySchema,
  personSchema,
  type EntryHistory,
  type OfficeTimeEntry,
  type SeenEntry,
} from '@crewstamp/core/office';
import type { UseQueryResult } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { createResourceHooks, getRecordPath } from '../api/createResourceHooks';
import { useOfficeMutation, useOfficeQuery, type Mutation } from '../api/requests';
import { useOfficeSession } from '../session';

const PATH = 'time-entries';
const REJECTED_PUNCHES_PATH = 'rejected-punches';

export const {
  useList: useTimeEntries,
  useRecord: useTimeEntry,
  useSave: useAddTimeEntry,
} = createResourceHooks<OfficeTimeEntry, CorrectedTime & { userId: string | null }>(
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

export function useEntryHistory(id: string): UseQueryResult<EntryHistory> {
  return useOfficeQuery(entryHistorySchema, `${getRecordPath(PATH, id)}/history`);
}

interface EntryActions {
  approveEntry(entry: SeenEntry): Promise<OfficeTimeEntry>;
  amendEntry(entry: SeenEntry, time: CorrectedTime): Promise<OfficeTimeEntry>;
  voidEntry(entry: SeenEntry, reason: string): Promise<OfficeTimeEntry>;
}

export function useEntryActions(): EntryActions {
  const { mutateAsync } = useOfficeMutation(
    officeTimeEntrySchema,
    (request: AxiosRequestConfig) => request,
  );
  return {
    approveEntry: ({ id, version }) =>
      mutateAsync({
        method: 'PATCH',
        url: getRecordPath(PATH, id),
        data: { status: 'Approved', version },
      }),
    amendEntry: ({ id, version }, time) =>
      mutateAsync({
        method: 'POST',
        url: `${getRecordPath(PATH, id)}/amend`,
        data: { ...time, version },
      }),
    voidEntry: ({ id, version }, reason) =>
      mutateAsync({
        method: 'POST',
        url: `${getRecordPath(PATH, id)}/void`,
        data: { reason, version },
      }),
  };
}

/** `timeZone` is the company's until the person is loaded, and for a person without a zone. */
export function usePersonTimeZone(userId: string | null): { timeZone: string; isLoaded: boolean } {
  const { company } = useOfficeSession();
  const { data: person } = useOfficeQuery(
    personSchema,
    getRecordPath('people', userId ?? ''),
    {},
    { enabled: userId !== null },
  );
  return { timeZone: person?.timeZone ?? company.timeZone, isLoaded: person !== undefined };
}
