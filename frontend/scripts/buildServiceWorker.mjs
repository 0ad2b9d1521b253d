// Bundles the service worker into the web build, with the list of files that it precaches.
import path from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

const FRONTEND_DIRECTORY = path.dirname(import.meta.dirname);
const [buildDirectory] = process.argv.slice(2);
if (!buildDirectory) throw new Error('Usage: buildServiceWorker.mjs <build directory>');

const { manifestEntries, warnings } = await getManifest({
  globDirectory: buildDirectory,
  globPatterns: ['index.html', 'icons/icon-192.png', '{_expo,assets}/**/*'],
  globIgnores: [
    '**/*.{br,gz,map}',
    '**/{OfficeApp,officeNamespaces}-*.js',
    // The images of the navigators' default headers, which the app replaces.
    '**/@react-navigation/**',
  ],
  // These names hold a content hash, so the browser's HTTP cache can supply the files.
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 4 * 1024 * 1024,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

await build({
  entryPoints: [path.join(FRONTEND_DIRECTORY, 'serviceWorker/index.ts')],
  outfile: path.join(buildDirectory, 'service-worker.js'),
  define: { 'self.__WB_MANIFEST': JSON.stringify(manifestEntries) },
  target: 'es2020',
  bundle: true,
  minify: true,
});
