import { submitMileageClaim } from '@crewstamp/backend/services/expenses/submission';
import type { MileageClaim } from '@crewstamp/core';
import { format, formatISO } from 'date-fns';
import { deriveId } from '../../seeding/random';
import type { CrewKey } from '../people';
import type { DemoEvent, Workday } from './workday';

/** By person and `dayOffset`. */
const TRIPS: Partial<Record<CrewKey, Record<number, Partial<MileageClaim>>>> = {
  marta: { [-1]: { distanceTenths: 185, note: 'Fetched the carpet cleaner from the depot.' } },
  tunde: {
    [-2]: { odometerStartTenths: 482_100, odometerEndTenths: 482_570, kind: 'Invoiceable' },
  },
};

export function planMileage({ key, crewKey, dayOffset, caller, visits }: Workday): DemoEvent[] {
  const trip = TRIPS[crewKey]?.[dayOffset];
  const visit = visits.at(-1);
  if (!trip || !visit) return [];

  const claim: MileageClaim = {
    id: deriveId(`${key}:mileage`, visit.endMs),
    clientId: visit.site.clientId,
    workOrderId: visit.workOrderId,
    date: format(visit.startMs, 'yyyy-MM-dd'),
    kind: 'Reimbursement',
    note: null,
    unit: 'km',
    distanceTenths: null,
    odometerStartTenths: null,
    odometerEndTenths: null,
    submittedAt: formatISO(visit.endMs),
    revision: 1,
    ...trip,
  };
  return [{ atMs: visit.endMs, run: (context) => submitMileageClaim(context, caller, claim) }];
}
