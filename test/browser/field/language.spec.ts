import { HOUR_MS } from '@crewstamp/core';
import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import {
  getButton,
  getHeading,
  openDrawerScreen,
  openSignedIn,
} from '../../support/browser/fieldApp';
import { installWebNfc } from '../../support/browser/webNfc';
import { systemClock } from '../../support/clock';
import { sendCorrectionRequest } from '../../support/steps/corrections';
import { createCrewJob } from '../../support/steps/crews';
import { setMileageRate } from '../../support/steps/mileage';
import { JOB_DEFAULTS } from '../../support/steps/schedule';
import { readAppTexts } from '../../support/translations';
import { createOpenEntry } from './clockSteps';

const GERMAN_TEXTS = readAppTexts('de');
const ENGLISH_TEXTS = readAppTexts('en');

/** Waits for the screen named `title`, and expects none of the app's English texts on the page. */
async function expectGermanScreen(page: Page, title: string): Promise<void> {
  await expect(getHeading(page, title).first()).toBeVisible();
  const lines = (await page.locator('body').innerText()).split('\n');
  const englishLines = lines.filter((line) => ENGLISH_TEXTS.has(line) && !GERMAN_TEXTS.has(line));
  expect(englishLines, `English texts on "${title}"`).toEqual([]);
}

async function visitDrawerScreen(page: Page, title: string): Promise<void> {
  await getButton(page, 'Menü öffnen').click();
  await getButton(page.getByRole('navigation'), title).click();
  await expectGermanScreen(page, title);
}

/** Presses each of `buttonNames` in turn. A name matches as a substring. */
async function openScreen(page: Page, title: string, buttonNames: string[]): Promise<void> {
  for (const name of buttonNames) await page.getByRole('button', { name }).first().click();
  await expectGermanScreen(page, title);
}

async function visitScreen(page: Page, title: string, buttonNames = [title]): Promise<void> {
  await openScreen(page, title, buttonNames);
  await getButton(page, 'Zurück').click();
}

test('Acceptance check 12: Language switch', async ({ phonePage: page, company, site }) => {
  test.slow();
  const worker = await company.createWorker();
  await setMileageRate(company);
  await createCrewJob(company, site, worker, [await company.createPerson()], {
    startAt: systemClock.getInstant(0),
    endAt: systemClock.getInstant(HOUR_MS),
  });
  await sendCorrectionRequest(worker, {
    siteId: site.id,
    startAt: systemClock.getInstant(-50 * HOUR_MS),
    endAt: systemClock.getInstant(-48 * HOUR_MS),
    reason: 'Akku leer',
  });
  await installWebNfc(page);
  await openSignedIn(page, worker);
  const pageLoadTime = await page.evaluate(() => performance.timeOrigin);

  await test.step('switch while the screens of the drawer are mounted', async () => {
    for (const name of ['Map', 'Work orders', 'Timesheet', 'Expenses', 'Settings']) {
      await openDrawerScreen(page, name);
    }
    await getButton(page, 'Language: Same as device').click();
    await page.getByRole('dialog').getByText('Deutsch').click();
    await expectGermanScreen(page, 'Einstellungen');
    await expectAccessible(page);
  });

  await test.step('visit the screens of a worker who is clocked out', async () => {
    await visitScreen(page, 'Datenschutz', ['Was Ihre Firma sehen kann']);
    await visitDrawerScreen(page, 'Karte');
    await visitDrawerScreen(page, 'Ausgaben');
    await visitDrawerScreen(page, 'Aufträge');
    await openScreen(page, 'Auftrag', [JOB_DEFAULTS.title]);
    await visitScreen(page, 'Ausgabe', ['Ausgabe erfassen']);
    await visitScreen(page, 'Fahrtkosten', ['Fahrt abrechnen']);
    await visitScreen(page, 'Abnahme');
    await visitScreen(page, 'Team stempeln');
    await getButton(page, 'Zurück').click();
    await visitDrawerScreen(page, 'Heute');
    await visitScreen(page, 'Ankunft', ['Einstempeln']);
    await visitScreen(page, 'QR scannen');
    await visitScreen(page, 'NFC nutzen');
    await visitScreen(page, 'Einsatzort wählen');
  });

  await test.step('visit the screens of a worker who forgot to clock out', async () => {
    await createOpenEntry(worker, site, 11 * HOUR_MS);
    await visitScreen(page, 'Synchronisierung', ['Synchronisierung', 'Synchronisieren']);
    await visitScreen(page, 'Ende nachtragen', ['Arbeitsende eingeben']);
    await visitScreen(page, 'Nicht vor Ort', ['Außerhalb ausstempeln', 'Ich höre jetzt auf']);
    await visitDrawerScreen(page, 'Stundenzettel');
    await visitScreen(page, 'Zeiteintrag', [site.name]);
    await visitScreen(page, 'Zeit melden');
    await visitScreen(page, 'Korrekturen', ['Stundenänderungen']);
  });

  expect(await page.evaluate(() => performance.timeOrigin)).toBe(pageLoadTime);
  await expect.poll(async () => (await worker.getState()).profile.language).toBe('de');
});
