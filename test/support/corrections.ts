import type { CorrectedTime, PunchInput } from '@crewstamp/core';
import type { OfficeSite, OfficeTimeEntry } from '@crewstamp/core/office';
import type { TestCompany, TestWorker } from './company';
import { readBody } from './httpClient';
import { buildInPunch, buildOutPunch, createId } from './punches';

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
export async function sendPastShift(
  worker: TestWorker,
  site: OfficeSite,
  [startTime, endTime]: [string, string],
  overrides: Partial<PunchInput> = {},
): Promise<string> {
  const inPunch = buildInPunch(site, getPastInstant(startTime), overrides);
  await worker.sendPunches([inPunch, buildOutPunch(inPunch, getPastInstant(endTime))]);
  return inPunch.id;
}

/** Resolves to the id of the request. */
export async function sendCorrectionRequest(
  worker: TestWorker,
  time: CorrectedTime,
  entryId?: string,
): Promise<string> {
  const id = createId();
  await readBody(worker.http.put(`/correction-requests/${id}`, { ...time, entryId }));
  return id;
}

export function getOfficeEntry(company: TestCompany, id: string): Promise<OfficeTimeEntry> {
  return readBody(company.http.get<OfficeTimeEntry>(`/api/v1/time-entries/${id}`));
}
