import { createRequire } from 'node:module';
import path from 'node:path';

const { resolve: resolveModule } = createRequire(import.meta.url);

// The build writes these to the same relative paths in dist/.
export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, 'data/migrations');
export const TEMPLATES_DIRECTORY = path.join(import.meta.dirname, 'views/templates');
export const TASK_WORKER_FILE = path.join(import.meta.dirname, 'taskWorker.js');

export const FONT_FILES = {
  regular: resolveModule('@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf'),
  bold: resolveModule('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf'),
};
