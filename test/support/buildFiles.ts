import { readdirSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './project';

export const NATIVE_SCRIPT_DIRECTORIES = {
  iOS: 'frontend/dist-native/_expo/static/js/ios',
  Android: 'frontend/dist-native/_expo/static/js/android',
};

/** Lists the matching files below `directory`, which is relative to the project. Throws if there is none. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  const root = path.join(PROJECT_DIRECTORY, directory);
  const names = readdirSync(root, { recursive: true, encoding: 'utf8' }).filter((name) =>
    pattern.test(name),
  );
  if (names.length === 0) throw new Error(`No file in ${directory} matches ${pattern}`);
  return names.map((name) => path.join(root, name));
}
