import path from 'node:path';

export const DEV_DIRECTORY = import.meta.dirname;

// Not DATA_DIR, which may name a real server's data: reseeding deletes these directories.
const DATA_DIRECTORY = path.resolve(process.env.DEV_DATA_DIR || path.join(DEV_DIRECTORY, '.data'));
export const DEMO_DATA_DIRECTORY = path.join(DATA_DIRECTORY, 'demo');
export const BENCH_DATA_DIRECTORY = path.join(DATA_DIRECTORY, 'bench');
