import { MINUTE_MS } from '@crewstamp/core';
import { useMemo } from 'react';
import { useFieldServices } from '../../../contexts/FieldServicesContext';
import { saveEntryNote } from '../../../services/time/entries';
import {
  buildTimesheet,
  type TimesheetDay,
  type TimesheetEntry,
} from '../../../services/time/timesheet';
import { useAllRecords } from '../useFieldStore';
import { useCurrentTime } from '../useTimeSelector';

export function useTimesheet(): TimesheetDay[] {
  const records = useAllRecords();
  const nowMs = useCurrentTime(MINUTE_MS);
  return useMemo(() => buildTimesheet(records, nowMs), [records, nowMs]);
}

export function useTimesheetEntry(entryId: string): TimesheetEntry | undefined {
  return useTimesheet()
    .flatMap(({ entries }) => entries)
    .find(({ id }) => id === entryId);
}

/** The returned function rejects when the storage is full. */
export function useSaveEntryNote(entryId: string): (note: string) => Promise<void> {
  const services = useFieldServices();
  return (note) => saveEntryNote(services, entryId, note);
}
