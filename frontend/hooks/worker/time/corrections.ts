import {
  instantSchema,
  type CorrectionRequestInput,
  type EntryTimes,
  type FieldErrors,
  type ValidationResult,
} from '@crewstamp/core';
import { useMemo, useState } from 'react';
import type { Option } from '../../../components/forms/types';
import { useFieldServices } from '../../../contexts/FieldServicesContext';
import { usePlatform } from '../../../contexts/PlatformContext';
import {
  requestCorrection,
  selectCorrectionHistory,
  validateCorrectionRequest,
  type HistoryItem,
} from '../../../services/time/correctionRequests';
import { selectSitesById } from '../../../services/store/selectors';
import { selectEntries } from '../../../services/time/entries';
import {
  DEVICE_WALL_CLOCK,
  toTimeFormValues,
  toTimeInput,
  type InitialTimes,
  type TimeFormValues,
} from '../../../services/time/wallClock';
import { useAllRecords, useRecords } from '../useFieldStore';
import { useStorageWrite } from '../useStorageWrite';

/** With `entryId`, the report is about that entry. The other fields prefill a report of missed time. */
export interface ReportParams {
  entryId?: string;
  siteId?: string;
  startAt?: string;
  endAt?: string;
}

interface ReportValues extends TimeFormValues {
  wasAbsent: boolean;
}

interface ReportForm {
  values: ReportValues;
  /** The entry that the worker can deny having worked. */
  disputableEntry: EntryTimes | undefined;
  errors: FieldErrors;
  siteOptions: Option[];
  status: 'Unchanged' | 'Changed' | 'Saving' | 'Saved';
  storageErrorMessage: string | null;
  changeValues(change: Partial<ReportValues>): void;
  submitReport(): Promise<void>;
}

export function useCorrectionHistory(): HistoryItem[] {
  return useRecords(selectCorrectionHistory);
}

export function useSiteNameLookup(): (siteId: string) => string | undefined {
  const sitesById = useRecords(selectSitesById);
  return (siteId) => sitesById.get(siteId)?.name;
}

/** The parameters can come from an edited URL, so invalid instants are dropped. */
function parseInitialTimes({ siteId, startAt, endAt }: ReportParams): InitialTimes {
  return {
    siteId,
    startAt: instantSchema.safeParse(startAt).data,
    endAt: instantSchema.safeParse(endAt).data,
  };
}

export function useReportForm(params: ReportParams): ReportForm {
  const services = useFieldServices();
  const { clock } = usePlatform();
  const records = useAllRecords();
  const sitesById = useRecords(selectSitesById);
  const { runWrite, errorMessage } = useStorageWrite();
  const { entryId } = params;
  const [entry] = useState(() => selectEntries(records).find(({ id }) => id === entryId));
  const initial = entry ?? parseInitialTimes(params);
  const [values, setValues] = useState<ReportValues>(() => ({
    ...toTimeFormValues(DEVICE_WALL_CLOCK, initial, clock.getTime()),
    wasAbsent: false,
  }));
  const [errors, setErrors] = useState<FieldErrors>({});
  const [status, setStatus] = useState<ReportForm['status']>('Unchanged');

  const siteOptions = useMemo(
    () =>
      [...sitesById.values()]
        .filter((site) => site.active || site.id === initial.siteId)
        .map((site) => ({ value: site.id, label: site.name, description: site.address })),
    [sitesById, initial.siteId],
  );

  function validateValues(formValues: ReportValues): ValidationResult<CorrectionRequestInput> {
    const times = formValues.wasAbsent
      ? {
          siteId: initial.siteId,
          startAt: initial.startAt,
          endAt: initial.endAt ?? initial.startAt,
        }
      : toTimeInput(DEVICE_WALL_CLOCK, formValues, initial);
    const input = { ...formValues, ...times, entryId };
    const result = validateCorrectionRequest(records, input, clock.getTime());
    setErrors(result.isValid ? {} : result.fields);
    return result;
  }

  return {
    values,
    disputableEntry: entry?.siteId ? entry : undefined,
    errors,
    siteOptions,
    status,
    storageErrorMessage: errorMessage,
    changeValues(change) {
      const changedValues = { ...values, ...change };
      setValues(changedValues);
      setStatus('Changed');
      if (Object.keys(errors).length > 0) validateValues(changedValues);
    },
    async submitReport() {
      const result = validateValues(values);
      if (!result.isValid) return;
      setStatus('Saving');
      const isSaved = await runWrite(() => requestCorrection(services, result.value));
      setStatus(isSaved ? 'Saved' : 'Changed');
    },
  };
}
