import { selectAllSites } from '@crewstamp/backend/data/company/sites';
import type { ServerContext } from '@crewstamp/backend/services/context';
import { registerDevice } from '@crewstamp/backend/services/company/devices';
import { parseInput } from '@crewstamp/backend/services/errors';
import { formatSiteCode } from '@crewstamp/core';
import { newDeviceSchema } from '@crewstamp/core/office';
import { json, Router } from 'express';
import type { DemoRecords } from '../demo/company';
import { DIESEL } from '../demo/events/expenses';
import { TEST_LOGINS } from '../demo/logins';
import { drawReceipt } from '../demo/events/receiptImage';
import { DEV_PATHS, type DemoDescription } from '../demoApi';

/** The routes behind the simulator panel. */
export function createDemoRouter(
  context: ServerContext,
  { administrator, siteIds }: DemoRecords,
): Router {
  const router = Router();
  router.get(DEV_PATHS.demo, (_request, response) => {
    const sites = selectAllSites(context.database, administrator.companyId).map(
      ({ id, name, lat, lng, siteToken }) => ({
        id,
        name,
        lat,
        lng,
        code: formatSiteCode(siteToken),
      }),
    );
    response.json({
      logins: TEST_LOGINS,
      sites,
      defaultSiteId: siteIds.dockHouse,
      serverProcessId: process.pid,
    } satisfies DemoDescription);
  });
  router.post(DEV_PATHS.devices, json(), async (request, response) => {
    await registerDevice(context, administrator, parseInput(newDeviceSchema, request.body));
    response.sendStatus(204);
  });
  router.get(DEV_PATHS.receipt, async (_request, response) => {
    response.type('jpeg').send(await drawReceipt(DIESEL, context.getTime()));
  });
  return router;
}
