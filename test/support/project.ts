import { createRequire } from 'node:module';
import path from 'node:path';

/** Jest has no `import.meta`, and Playwright has no `require`, so both start at the working directory. */
export const requireFromProject = createRequire(path.resolve('package.json'));

export const PROJECT_DIRECTORY = path.resolve(
  requireFromProject.resolve('@crewstamp/test/package.json'),
  '../..',
);
