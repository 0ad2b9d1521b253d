import type { CorrectedTime, PunchInput } from '@crewstamp/core';
import type { OfficeSite, OfficeTimeEntry } from '@crewstamp/core/office';
import type { TestCompany, TestWorker } from '../company';
import { readBody } from '../httpClient';
import { createId, punchShift } from './punches';

/** Expands `hh:mm` or `hh:mm:ss` to an instant on 1 May 2026, which is older than any timesheet in tests. */
export function getPastInstant(time: string): string {
  return new Date(`2026-05-01T${time}Z`).toISOString();
}

export function buildCorrectedTime(
  site: OfficeSite,
  startTime: string,
  endTime: string,
): CorrectedTime {
  return {
    siteId: site.id,
    startAt: getPastInstant(startTime),
    endAt: getPastInstant(endTime),
    reason: 'Dead battery',
  };
}

/** Resolves to the id of the entry. */
export function sendPastShift(
  worker: TestWorker,
  site: OfficeSite,
  [startTime, endTime]: [string, string],
  overrides: Partial<PunchInput> = {},
): Promise<string> {
  const times = { startAt: getPastInstant(startTime), endAt: getPastInstant(endTime) };
  return punchShift(worker, site, times, overrides);
}

/** Resolves to the id of the request. */
export async function sendCorrectionRequest(
  worker: TestWorker,
  time: CorrectedTime & { wasAbsent?: boolean },
  entryId?: string,
): Promise<string> {
  const id = createId();
  await readBody(worker.http.put(`/correction-requests/${id}`, { ...time, entryId }));
  return id;
}

export function getOfficeEntry(company: TestCompany, id: string): Promise<OfficeTimeEntry> {
  return readBody(company.http.get<OfficeTimeEntry>(`/api/v1/time-entries/${id}`));
}

export async function voidEntry(
  { http }: Pick<TestCompany, 'http'>,
  id: string,
  reason: string,
): Promise<void> {
  await readBody(http.post(`/api/v1/time-entries/${id}/void`, { reason }));
}
