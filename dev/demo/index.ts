import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { ServerContext } from '@crewstamp/backend/services/context';
import { DAY_MS } from '@crewstamp/core';
import { computeSchemaHash } from '../seeding/schemaHash';
import { seedBilling } from './billing';
import { createDemoCompany } from './company';
import { seedPayroll } from './payroll';
import { HISTORY_DAY_COUNT, runTimeline, type Timeline } from './timeline';
import { ORDER_LEAD_DAY_COUNT } from './events/workOrders';

const MANIFEST_FILE_NAME = 'demo.json';

interface Manifest extends Timeline {
  schemaHash: string;
}

function readManifest(dataDirectory: string): Manifest | null {
  const manifestPath = path.join(dataDirectory, MANIFEST_FILE_NAME);
  return existsSync(manifestPath) ? JSON.parse(readFileSync(manifestPath, 'utf8')) : null;
}

async function createManifest(context: ServerContext): Promise<Manifest> {
  const seededAtMs = context.getTime();
  return {
    ...(await createDemoCompany(context)),
    schemaHash: computeSchemaHash(),
    seededAtMs,
    simulatedUntilMs: seededAtMs - (HISTORY_DAY_COUNT + ORDER_LEAD_DAY_COUNT + 2) * DAY_MS,
  };
}

/** Deletes data that has another schema, or whose seeding did not finish. */
export function deleteOutdatedDemo(dataDirectory: string): void {
  if (readManifest(dataDirectory)?.schemaHash === computeSchemaHash()) return;
  rmSync(dataDirectory, { recursive: true, force: true });
}

/** Creates the demo company if it is missing, and simulates its work up to the current time. */
export async function advanceDemo(context: ServerContext): Promise<Timeline> {
  const { dataDirectory } = context.settings;
  const storedManifest = readManifest(dataDirectory);
  const previous = storedManifest ?? (await createManifest(context));
  const manifest = {
    ...previous,
    simulatedUntilMs: Math.max(previous.simulatedUntilMs, context.getTime()),
  };
  await runTimeline(context, previous, manifest.simulatedUntilMs);
  if (previous.simulatedUntilMs < previous.seededAtMs) await seedBilling(context, manifest);
  if (!storedManifest) await seedPayroll(context, manifest.administrator);
  writeFileSync(path.join(dataDirectory, MANIFEST_FILE_NAME), JSON.stringify(manifest));
  return manifest;
}
