import {
  instantSchema,
  type CorrectionRequestInput,
  type FieldErrors,
  type ValidationResult,
} from '@crewstamp/core';
import { useMemo, useState } from 'react';
import type { Option } from '../../components/forms/types';
import { useFieldServices } from '../../contexts/FieldServicesContext';
import { usePlatform } from '../../contexts/PlatformContext';
import {
  requestCorrection,
  selectCorrectionHistory,
  validateCorrectionRequest,
  type HistoryItem,
} from '../../services/time/correctionRequests';
import { selectSitesById } from '../../services/store/selectors';
import { selectEntries } from '../../services/time/entries';
import {
  DEVICE_WALL_CLOCK,
  toTimeFormValues,
  toTimeInput,
  type InitialTimes,
  type TimeFormValues,
} from '../../services/time/wallClock';
import { useAllRecords, useRecords } from './useFieldStore';
import { useStorageWrite } from './useStorageWrite';

/** With `entryId`, the report is about that entry. The other fields prefill a report of missed time. */
export interface ReportParams {
  entryId?: string;
  siteId?: string;
  startAt?: string;
  endAt?: string;
}

interface ReportForm {
  values: TimeFormValues;
  errors: FieldErrors;
  siteOptions: Option[];
  status: 'Unchanged' | 'Changed' | 'Saving' | 'Saved';
  storageErrorMessage: string | null;
  changeValues(change: Partial<TimeFormValues>): void;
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
  const [initial] = useState<InitialTimes>(
    () => selectEntries(records).find(({ id }) => id === entryId) ?? parseInitialTimes(params),
  );
  const [values, setValues] = useState(() =>
    toTimeFormValues(DEVICE_WALL_CLOCK, initial, clock.getTime()),
  );
  const [errors, setErrors] = useState<FieldErrors>({});
  const [status, setStatus] = useState<ReportForm['status']>('Unchanged');

  const siteOptions = useMemo(
    () =>
      [...sitesById.values()]
        .filter((site) => site.active || site.id === initial.siteId)
        .map((site) => ({ value: site.id, label: site.name, description: site.address })),
    [sitesById, initial.siteId],
  );

  function validateValues(formValues: TimeFormValues): ValidationResult<CorrectionRequestInput> {
    const input = { ...toTimeInput(DEVICE_WALL_CLOCK, formValues, initial), entryId };
    const result = validateCorrectionRequest(records, input, clock.getTime());
    setErrors(result.isValid ? {} : result.fields);
    return result;
  }

  return {
    values,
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
