import { correctedTimeSchema, type CorrectedTime } from '@crewstamp/core';
import { usePlatform } from '../../../contexts/PlatformContext';
import { createZonedWallClock } from '../../../services/office/zonedWallClock';
import {
  toTimeFormValues,
  toTimeInput,
  type InitialTimes,
  type TimeFormValues,
} from '../../../services/time/wallClock';
import { useOfficeForm, type OfficeForm } from '../forms/useOfficeForm';

export interface CorrectionValues extends TimeFormValues {
  workOrderId: string | null;
}

interface CorrectionFormOptions {
  /** The zone in which dates and times are typed. */
  timeZone: string;
  initial: InitialTimes;
  onSubmit: (time: CorrectedTime) => Promise<void>;
  successMessage: string;
}

export function useCorrectionForm({
  timeZone,
  initial,
  ...options
}: CorrectionFormOptions): OfficeForm<CorrectionValues> {
  const { clock } = usePlatform();
  const wallClock = createZonedWallClock(timeZone);
  return useOfficeForm<CorrectionValues, CorrectedTime>({
    ...options,
    schema: correctedTimeSchema,
    defaultValues: { ...toTimeFormValues(wallClock, initial, clock.getTime()), workOrderId: null },
    toInput: (values) => toTimeInput(wallClock, values, initial),
  });
}
