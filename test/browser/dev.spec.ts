import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect } from '@playwright/test';
import { test as baseTest } from '../support/browser/browserTest';
import { getButton } from '../support/browser/fieldApp';
import { PROJECT_DIRECTORY } from '../support/project';

/** Metro's first build starts with an empty cache. */
const STARTUP_TIMEOUT_MS = 360_000;

const test = baseTest.extend({
  baseURL: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide, testInfo) => {
      const child = spawn('npm', ['run', 'dev'], {
        cwd: PROJECT_DIRECTORY,
        env: {
          ...process.env,
          OFFLINE: '1',
          HOST: '127.0.0.1',
          PORT: '0',
          PUBLIC_URL: '',
          DEV_DATA_DIR: testInfo.outputPath('.data'),
        },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      // Every process of the tree holds stdout, so this waits for the last of them.
      const treeExit = once(child, 'close');
      let output = '';
      const appUrl = await new Promise<string>((resolve, reject) => {
        child.once('exit', () => reject(new Error(`npm run dev exited:\n${output}`)));
        child.stdout.on('data', (chunk) => {
          output += chunk;
          const match = /Field app +(\S+)\n/.exec(output);
          if (match) resolve(match[1]!);
        });
      });
      await provide(appUrl);
      child.kill();
      await treeExit;
    },
    { scope: 'test', timeout: STARTUP_TIMEOUT_MS },
  ],
});

test('a newcomer clocks in through the simulator of npm run dev', async ({ page }) => {
  const app = page.frameLocator('iframe[title="Field app"]').locator('body');

  await page.goto('/');
  await getButton(page, 'Register this device').click();
  await getButton(page, 'Marta Kowalska, worker').click();
  await expect(getButton(app, 'Sync: All synced')).toBeVisible();
  await getButton(app, 'Scan QR').click();

  await expect(app.getByRole('dialog', { name: 'Clocked in' })).toContainText('Dock House');
});
