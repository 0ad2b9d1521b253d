import { createOperatorCaller } from '@crewstamp/backend/services/callers';
import { upsertSite } from '@crewstamp/backend/services/company/sites';
import { MINUTE_MS } from '@crewstamp/core';
import { newSiteSchema, type OfficeSite } from '@crewstamp/core/office';
import { describe, expect } from 'vitest';
import { selectActiveSites } from '../../../frontend/services/store/selectors';
import { selectEntries } from '../../../frontend/services/time/entries';
import {
  completeWorkOrder,
  selectWorkOrders,
} from '../../../frontend/services/workOrders/workOrders';
import { SITE_DEFAULTS } from '../../support/company';
import type { FakeServer } from '../../support/servers/fakeServer';
import {
  getRecords,
  reconnectPhone,
  scanSiteCode,
  test,
  type TestPhone,
} from '../../support/phoneTest';
import { waitUntil } from '../../support/waitUntil';
import { createWorkOrder, updateWorkOrder } from '../../support/steps/workOrders';
import { getClockState, listOfficeEntries, listQueueItems } from '../queries';

const ANDROID_MAX_ROW_BYTES = 2_000_000;

/** Alternates In and Out, 10 minutes apart. */
async function queuePunches(
  server: FakeServer,
  phone: TestPhone,
  site: OfficeSite,
  punchCount: number,
): Promise<void> {
  phone.platform.network.goOffline();
  for (let index = 0; index < punchCount; index += 1) {
    await scanSiteCode(phone, index % 2 === 0 ? 'In' : 'Out', site);
    server.clock.advance(10 * MINUTE_MS);
  }
  await phone.sync.runNow();
}

describe('a sync starts', () => {
  test('after a write', async ({ company, phone, site }) => {
    await scanSiteCode(phone, 'In', site);
    await waitUntil(() => listQueueItems(phone).length === 0);
    expect(await listOfficeEntries(company)).toHaveLength(1);
  });

  test('on reconnect', async ({ server, company, phone, site }) => {
    await queuePunches(server, phone, site, 1);
    phone.platform.network.goOnline();
    await waitUntil(() => listQueueItems(phone).length === 0);
    expect(await listOfficeEntries(company)).toHaveLength(1);
  });

  test('on coming to the foreground', async ({ server, phone, site, person }) => {
    const { id } = await createWorkOrder(server, site, person);
    phone.platform.lifecycle.emitForeground();
    expect(await waitUntil(() => selectWorkOrders(getRecords(phone))[0])).toMatchObject({ id });
  });
});

test('a Retry-After header counts even when another request fails too', async ({
  server,
  phone,
}) => {
  server.proxy.injectFault('GET /me/state', { type: 'Refuse' });
  server.proxy.injectFault('GET /sites', { type: 'Fail', status: 429, retryAfterSeconds: 600 });
  await phone.sync.runNow();
  server.proxy.requests.length = 0;
  await phone.sync.requestRun();
  expect(server.proxy.requests).toEqual([]);
});

test('a sync with nothing new has under 2 kB of bodies', async ({
  server,
  phone,
  site,
  person,
}) => {
  await createWorkOrder(server, site, person, { description: 'Long text. '.repeat(200) });
  await queuePunches(server, phone, site, 10);
  await reconnectPhone(phone);
  const bodies: unknown[] = [];
  phone.platform.httpClient.interceptors.response.use((response) => {
    bodies.push(response.config.data, response.data);
    return response;
  });
  await phone.sync.runNow();
  expect(bodies).not.toEqual([]);
  expect(JSON.stringify(bodies).length).toBeLessThan(2000);
});

describe('work orders', () => {
  test('an order that is reassigned leaves the phone', async ({
    server,
    company,
    phone,
    site,
    person,
  }) => {
    const order = await createWorkOrder(server, site, person);
    await phone.sync.runNow();
    await updateWorkOrder(server, order, { assigneeId: (await company.createPerson()).id });
    const { id } = await createWorkOrder(server, site, person);
    await phone.sync.runNow();
    expect(selectWorkOrders(getRecords(phone))).toMatchObject([{ id }]);
  });

  test('orders are sorted by start time', async ({ server, phone, site, person }) => {
    const laterOrder = await createWorkOrder(server, site, person, {
      startAt: server.clock.getInstant(MINUTE_MS),
    });
    const earlierOrder = await createWorkOrder(server, site, person);
    await phone.sync.runNow();
    expect(selectWorkOrders(getRecords(phone))).toMatchObject([
      { id: earlierOrder.id },
      { id: laterOrder.id },
    ]);
  });

  test('Cancelled overrides an offline Complete', async ({ server, phone, site, person }) => {
    const order = await createWorkOrder(server, site, person);
    await phone.sync.runNow();
    phone.platform.network.goOffline();
    await completeWorkOrder(phone, order.id);
    expect(selectWorkOrders(getRecords(phone))).toMatchObject([{ status: 'Completed' }]);

    await updateWorkOrder(server, order, {
      status: 'Cancelled',
      cancelledAt: server.clock.getInstant(),
    });
    await reconnectPhone(phone);
    expect(selectWorkOrders(getRecords(phone))).toMatchObject([{ status: 'Cancelled' }]);
  });
});

describe('capacity', { timeout: 4 * MINUTE_MS }, () => {
  test('2,000 sites are stored in rows that Android can read', async ({
    server,
    company,
    phone,
    site,
    restartOffline,
  }) => {
    const caller = createOperatorCaller(company.id);
    const input = newSiteSchema.parse({ ...SITE_DEFAULTS, clientId: site.clientId });
    await Promise.all(
      Array.from({ length: 1999 }, () => upsertSite(server.context, caller, input)),
    );
    await phone.sync.runNow();
    const rowLengths = [...phone.platform.storage.items.values()].map((json) => json.length);
    expect(Math.max(...rowLengths)).toBeLessThan(ANDROID_MAX_ROW_BYTES);
    expect(selectActiveSites(getRecords(await restartOffline(phone)))).toHaveLength(2000);
  });

  test('1,000 queued punches are delivered and pruned', async ({ server, phone, site }) => {
    await queuePunches(server, phone, site, 1000);
    await reconnectPhone(phone);
    expect(getRecords(phone).punches).toEqual({});
    expect(selectEntries(getRecords(phone)).map(({ minutes }) => minutes)).toEqual(
      Array(500).fill(10),
    );
  });

  test('a full store delivers its queue and keeps only the open punch', async ({
    server,
    company,
    phone,
    site,
    restartOffline,
  }) => {
    await queuePunches(server, phone, site, 5);
    phone.platform.storage.isFull = true;
    await reconnectPhone(phone);
    expect(await listOfficeEntries(company)).toHaveLength(3);
    expect(Object.keys(getRecords(phone).punches)).toHaveLength(1);
    expect(getClockState(await restartOffline(phone)).status).toBe('ClockedIn');
  });
});
