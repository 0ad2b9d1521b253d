import type { FieldContext } from '../fieldContext';
import type { FieldState } from '../store/fieldState';
import type { ArrivalRecord } from '../store/records';

export const EMPTY_ARRIVAL_RECORD: ArrivalRecord = {
  siteRegions: [],
  isInRefreshRegion: false,
  visits: [],
  departedEntryId: null,
};

export function selectArrivalRecord({ device }: FieldState): ArrivalRecord {
  return device.arrival ?? EMPTY_ARRIVAL_RECORD;
}

/** `change` is visible in the store at once, and on disk when the promise resolves. */
export async function updateArrivalRecord(
  { store, recordStore }: FieldContext,
  change: Partial<ArrivalRecord>,
): Promise<void> {
  const current = selectArrivalRecord(store.getState());
  const next = { ...current, ...change };
  if (JSON.stringify(next) === JSON.stringify(current)) return;
  await recordStore.writeDeviceRecord('arrival', next);
}
