import { spawnSync } from 'node:child_process';
import { readdirSync, watch } from 'node:fs';
import path from 'node:path';
import { DEV_DIRECTORY } from '../paths';

const CORE_DIRECTORY = path.join(DEV_DIRECTORY, '../core');
const DEBOUNCE_MS = 100;

/** Rebuilds core/dist, which Metro reads, after each change to core/src. */
export function watchCore(signal: AbortSignal): void {
  let timer: NodeJS.Timeout | undefined;

  function scheduleBuild(): void {
    clearTimeout(timer);
    timer = setTimeout(
      () =>
        spawnSync('npm run --silent generate', {
          cwd: CORE_DIRECTORY,
          shell: true,
          stdio: 'inherit',
        }),
      DEBOUNCE_MS,
    );
  }

  // On Linux, Node's recursive mode loses a file once an editor has replaced it.
  const sourceDirectory = path.join(CORE_DIRECTORY, 'src');
  const subdirectories = readdirSync(sourceDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => path.join(entry.parentPath, entry.name));
  const watchers = [sourceDirectory, ...subdirectories].map((directory) =>
    watch(directory, scheduleBuild),
  );
  // One listener for all, because Node warns about more than ten on a signal.
  signal.addEventListener('abort', () => watchers.forEach((watcher) => watcher.close()));
}
