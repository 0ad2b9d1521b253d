import { execSync } from 'node:child_process';
import { PROJECT_DIRECTORY } from './project';

/** The global setup of Vitest and Jest. Builds the files that `startServerProcess` runs. */
export default function buildServer(): void {
  execSync('npm run --silent build -w backend', { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}
