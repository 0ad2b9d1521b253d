import { execFile } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createWebAppRouter } from '@crewstamp/backend/controllers/webApp';
import express from 'express';
import { answerRequest } from '../servers/faultProxy';
import { startLoopbackServer, type LoopbackServer } from '../servers/loopbackServers';
import { PROJECT_DIRECTORY } from '../project';

const FRONTEND_DIRECTORY = path.join(PROJECT_DIRECTORY, 'frontend');
const SCRIPT_DIRECTORY = '_expo/static/js/web';

export const NEXT_RELEASE_SUFFIX = '-next.js';

export interface ReleaseServer extends LoopbackServer {
  /** Renames every script, as a release that changes them does. The old names then answer 404. */
  deployNextRelease(): Promise<void>;
}

function renameScripts(text: string): string {
  return text.replaceAll(/(?<=-[0-9a-f]{32})\.js/g, NEXT_RELEASE_SUFFIX);
}

/** Serves a private copy of the web build, and forwards all other requests to `apiUrl`. */
export async function startReleaseServer(apiUrl: string): Promise<ReleaseServer> {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'crewstamp-release-'));
  await cp(path.join(FRONTEND_DIRECTORY, 'dist'), buildDirectory, {
    recursive: true,
    filter: (filePath) => !/\.(br|gz)$/.test(filePath),
  });
  const server = await startLoopbackServer(
    express()
      .use(createWebAppRouter(buildDirectory))
      .use((request, response) => answerRequest(apiUrl, undefined, request, response)),
  );

  return {
    url: server.url,
    async deployNextRelease() {
      const scriptNames = await readdir(path.join(buildDirectory, SCRIPT_DIRECTORY));
      const scriptPaths = scriptNames.map((name) => path.join(SCRIPT_DIRECTORY, name));
      for (const relativePath of ['index.html', ...scriptPaths]) {
        const filePath = path.join(buildDirectory, relativePath);
        const content = await readFile(filePath, 'utf8');
        await rm(filePath);
        await writeFile(renameScripts(filePath), renameScripts(content));
      }
      await promisify(execFile)(process.execPath, [
        path.join(FRONTEND_DIRECTORY, 'scripts/buildServiceWorker.mjs'),
        buildDirectory,
      ]);
    },
    async close() {
      await server.close();
      await rm(buildDirectory, { recursive: true });
    },
  };
}
