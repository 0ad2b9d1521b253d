import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { PROJECT_DIRECTORY } from '../support/project';

const eslint = new ESLint({ cwd: PROJECT_DIRECTORY });

async function listViolatedRules(filePath: string, specifier: string): Promise<(string | null)[]> {
  const [result] = await eslint.lintText(`export { value } from '${specifier}';\n`, { filePath });
  return result!.messages.map(({ ruleId }) => ruleId);
}

test.each([
  ['core/src/example.ts', 'node:fs'],
  ['core/src/example.ts', 'react'],
  ['backend/src/example.ts', '../../dev/server/smtpInbox'],
  ['backend/src/controllers/example.ts', '../data/sites'],
  ['backend/src/services/example.ts', '../controllers/route'],
  ['backend/src/services/example.ts', 'better-sqlite3'],
  ['backend/src/data/example.ts', '../services/sites'],
  ['frontend/example.ts', '../test/support/memoryPlatform'],
  ['frontend/example.ts', '@crewstamp/backend/app'],
  ['frontend/app/Example.tsx', '../services/preferences'],
  ['frontend/hooks/example.ts', '../app/Root'],
  ['frontend/services/example.ts', '../hooks/useFormat'],
  ['frontend/services/example.ts', 'react'],
])('%s must not import %s', async (filePath, specifier) => {
  expect(await listViolatedRules(filePath, specifier)).toEqual([
    '@typescript-eslint/no-restricted-imports',
  ]);
});

test.each([
  ['backend/src/controllers/example.ts', '../services/sites'],
  ['backend/src/services/example.ts', '../data/sites'],
  ['frontend/app/Example.tsx', '../hooks/useFormat'],
  ['frontend/hooks/example.ts', '../services/preferences'],
])('%s may import %s', async (filePath, specifier) => {
  expect(await listViolatedRules(filePath, specifier)).toEqual([]);
});
