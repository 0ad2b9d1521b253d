import { createContext } from 'react';
import type { ArrivalService } from '../services/arrival';
import type { FieldServices } from '../services/fieldServices';
import { useRequiredContext } from './useRequiredContext';

export type AppServices = FieldServices & { arrival: ArrivalService };

/** Null in the back office. */
export const FieldServicesContext = createContext<AppServices | null>(null);

export function useFieldServices(): AppServices {
  return useRequiredContext(FieldServicesContext, 'FieldServicesContext');
}
