import { useStore } from 'zustand';
import { useFieldServices } from '../../contexts/FieldServicesContext';
import { selectActiveRecords, type FieldState } from '../../services/store/fieldState';
import type { UserRecords } from '../../services/store/records';

/** `selector` must return a stable value: memoize it, or wrap it in zustand's `useShallow`. */
export function useFieldStore<Value>(selector: (state: FieldState) => Value): Value {
  return useStore(useFieldServices().store, selector);
}

/** Selects from the signed-in user's records. */
export function useRecords<Value>(selector: (records: UserRecords) => Value): Value {
  return useFieldStore((state) => selector(selectActiveRecords(state)));
}

/** Returns all of the signed-in user's records, so the caller re-renders when any of them changes. */
export function useAllRecords(): UserRecords {
  return useFieldStore(selectActiveRecords);
}
