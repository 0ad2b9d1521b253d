import { formatSiteCode, type PunchInput, type TimeEntry } from '@crewstamp/core';
import type { OfficeSite } from '@crewstamp/core/office';
import { expect, type Page } from '@playwright/test';
import type { FakeCamera } from '../../support/browser/camera';
import { getButton } from '../../support/browser/fieldApp';
import { systemClock } from '../../support/clock';
import type { TestWorker } from '../../support/company';
import { buildInPunch } from '../../support/steps/punches';

/** Gives `worker` an open entry on the server that began `elapsedMs` ago. */
export async function createOpenEntry(
  worker: TestWorker,
  site: OfficeSite,
  elapsedMs: number,
): Promise<PunchInput> {
  const punch = buildInPunch(site, systemClock.getInstant(-elapsedMs));
  await worker.sendPunches([punch]);
  return punch;
}

export async function scanSiteCode(
  page: Page,
  camera: FakeCamera,
  site: OfficeSite,
): Promise<void> {
  await camera.showQrCode(formatSiteCode(site.siteToken));
  await getButton(page, 'Scan QR').click();
}

/** Waits for the confirmation with `title`, and closes it. */
export function closeConfirmation(page: Page, title: string): Promise<void> {
  return getButton(page.getByRole('dialog', { name: title, exact: true }), 'Done').click();
}

/** Waits until the server's entries of `worker` match `expected`, oldest first. */
export function expectServerEntries(
  worker: TestWorker,
  expected: Partial<TimeEntry>[],
): Promise<void> {
  return expect.poll(async () => (await worker.getState()).entries).toMatchObject(expected);
}

/** Goes offline once the punch screens and the QR decoder, which precede the map, are preloaded. */
export async function goOfflineAfterPreload(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('/MapScreen-')),
  );
  await page.context().setOffline(true);
}
