import { cpSync, readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

const manifest: { dependencies: Record<string, string> } = JSON.parse(
  readFileSync('package.json', 'utf8'),
);

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'src/main.ts',
    admin: 'src/commands/admin.ts',
    taskWorker: 'src/services/tasks/executeTask.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // core/ is TypeScript source, so it is the one dependency that must be compiled in.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@crewstamp/core'),
});
for (const directory of ['data/migrations', 'views/templates']) {
  cpSync(`src/${directory}`, `dist/${directory}`, { recursive: true });
}
