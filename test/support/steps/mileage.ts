import type { MileageClaim, MileageRate, NewMileageRate } from '@crewstamp/core';
import type { TestCompany } from '../company';
import { readBody } from '../httpClient';
import { createId } from './punches';

/** Sets a rate, by default 0.725 per kilometre since 2020. */
export function setMileageRate(
  { http }: Pick<TestCompany, 'http'>,
  overrides: Partial<NewMileageRate> = {},
): Promise<MileageRate> {
  return readBody(
    http.post<MileageRate>('/api/v1/mileage-rates', {
      validFrom: '2020-01-01',
      unit: 'km',
      rate: '0.725',
      ...overrides,
    }),
  );
}

/** Builds a claim of 42.5 km that is dated on `submittedAt`. */
export function buildMileageClaim(
  clientId: string,
  submittedAt: string,
  overrides: Partial<MileageClaim> = {},
): MileageClaim {
  return {
    id: createId(),
    clientId,
    workOrderId: null,
    date: submittedAt.slice(0, 10),
    kind: 'Reimbursement',
    note: null,
    unit: 'km',
    distanceTenths: 425,
    odometerStartTenths: null,
    odometerEndTenths: null,
    submittedAt,
    revision: 1,
    ...overrides,
  };
}
