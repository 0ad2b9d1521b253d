import type { ClockState, TimeEntry } from '@crewstamp/core';
import { selectQueueItems, type QueueItem } from '../../frontend/services/sync/queue';
import { selectClockState } from '../../frontend/services/time/entries';
import type { TestCompany } from '../support/company';
import { listItems } from '../support/httpClient';
import { getRecords, type TestPhone } from '../support/phoneTest';

export function getClockState(phone: TestPhone): ClockState {
  return selectClockState(getRecords(phone), phone.platform.clock.getTime());
}

export function listQueueItems(phone: TestPhone): QueueItem[] {
  return selectQueueItems(getRecords(phone));
}

/** Oldest first. */
export async function listOfficeEntries(company: TestCompany): Promise<TimeEntry[]> {
  const items = await listItems<TimeEntry>(company.http, '/api/v1/time-entries');
  return items.sort((left, right) => left.startAt.localeCompare(right.startAt));
}
