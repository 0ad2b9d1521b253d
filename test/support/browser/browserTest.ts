/* eslint no-empty-pattern: ["error", { "allowObjectPatternsAsParameters": true }] -- Playwright reads the dependencies of a fixture from this pattern. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Coordinates } from '@crewstamp/core';
import type { OfficeSite } from '@crewstamp/core/office';
import { expect, test as baseTest, type BrowserContext, type Page } from '@playwright/test';
import { createTestCompany, SITE_DEFAULTS, type TestCompany } from '../company';
import { startServerProcess, type ServerProcess } from '../servers/serverProcess';
import { createFakeCamera, type FakeCamera } from './camera';
import { findChromium, LOOPBACK_ONLY_ARGUMENTS, LOW_CPU_ARGUMENTS } from './chromium';
import { startCompanyFactory } from './companyFactory';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

interface WorkerFixtures {
  /** The production build. Tests of one Playwright worker share it, each with its own company. */
  server: ServerProcess;
  camera: FakeCamera;
}

interface TestFixtures {
  company: TestCompany;
  site: OfficeSite;
  /** A phone-sized page in its own context, at the position of `site`. `page` is desktop-sized. */
  phonePage: Page;
  /** Opens a page like `phonePage`, for a test with several phones. */
  openPhonePage(): Promise<Page>;
  /** Uncaught page errors and requests that leave loopback. Any entry fails the test. */
  browserViolations: string[];
}

function recordViolations(context: BrowserContext, violations: string[]): void {
  context.on('weberror', (webError) => {
    const error = webError.error();
    violations.push(`Uncaught error: ${error.stack || error.message}`);
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(hostname)) {
      violations.push(`Request outside loopback: ${request.url()}`);
    }
  });
}

export function setPosition(page: Page, { lat, lng }: Coordinates, accuracyM = 10): Promise<void> {
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: accuracyM });
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startServerProcess();
      const { runCreateCompany, stop } = startCompanyFactory(server.environment);
      await provide({ ...server, runCreateCompany });
      await stop();
      await server.close();
    },
    { scope: 'worker' },
  ],
  camera: [
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'crewstamp-camera-'));
      await provide(await createFakeCamera(path.join(directory, 'camera.y4m')));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ camera }, provide) =>
      provide({
        executablePath: findChromium(),
        args: [...LOW_CPU_ARGUMENTS, ...LOOPBACK_ONLY_ARGUMENTS, ...camera.chromiumArguments],
      }),
    { scope: 'worker' },
  ],

  baseURL: async ({ server }, provide) => {
    await provide(server.url);
    server.proxy.clearFaults();
  },
  company: async ({ server }, provide) => provide(await createTestCompany(server)),
  site: async ({ company }, provide) => provide(await company.createSite()),
  browserViolations: async ({}, provide) => {
    const violations: string[] = [];
    await provide(violations);
    expect(violations).toEqual([]);
  },
  context: async ({ context, browserViolations }, provide) => {
    recordViolations(context, browserViolations);
    await provide(context);
  },
  openPhonePage: async ({ browser, browserViolations, camera }, provide) => {
    await camera.showBlankFrame();
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        permissions: ['camera', 'geolocation'],
      });
      contexts.push(context);
      recordViolations(context, browserViolations);
      const page = await context.newPage();
      await setPosition(page, SITE_DEFAULTS);
      return page;
    });
    for (const context of contexts) await context.close();
  },
  phonePage: async ({ openPhonePage }, provide) => provide(await openPhonePage()),
});
