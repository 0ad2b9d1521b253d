import type { ServerResponse } from 'node:http';
import { pruneDeliveryLog } from '@crewstamp/backend/services/webhooks/deliveries';
import { createWebhookDispatcher } from '@crewstamp/backend/services/webhooks/dispatcher';
import { DAY_MS, SECOND_MS } from '@crewstamp/core';
import type { CreatedWebhook, NewWebhook, WebhookDelivery } from '@crewstamp/core/office';
import { describe, expect, onTestFinished } from 'vitest';
import { createTestCompany, type TestCompany } from '../../support/company';
import { START_INSTANT, type FakeServer } from '../../support/servers/fakeServer';
import { listItems, readBody } from '../../support/httpClient';
import { buildInPunch } from '../../support/steps/punches';
import { startServerProcess } from '../../support/servers/serverProcess';
import { expectApiError, test as serverTest } from '../../support/serverTest';
import { waitUntil } from '../../support/waitUntil';
import { startWebhookReceiver, type WebhookReceiver } from '../../support/servers/webhookReceiver';
import { createWorkOrder } from '../../support/steps/workOrders';

interface TestWebhook extends CreatedWebhook {
  path: string;
  sendTestEvent(): Promise<WebhookDelivery>;
  listDeliveries(): Promise<WebhookDelivery[]>;
}

/** Uses an API key, which stays valid when a test advances the clock by days. */
async function createWebhook(company: TestCompany, input: NewWebhook): Promise<TestWebhook> {
  const { http } = await company.createApiKey();
  const webhook = await readBody(http.post<CreatedWebhook>('/api/v1/webhooks', input));
  const path = `/api/v1/webhooks/${webhook.id}`;
  return {
    ...webhook,
    path,
    sendTestEvent: () => readBody(http.post<WebhookDelivery>(`${path}/test`)),
    listDeliveries: () => listItems(http, `${path}/deliveries`),
  };
}

async function dispatchWebhooks({ context }: FakeServer): Promise<void> {
  const dispatcher = createWebhookDispatcher(context);
  await dispatcher.startDeliveries();
  await dispatcher.waitUntilIdle();
}

function listEventTypes({ requests }: WebhookReceiver): string[] {
  return requests.map(({ body }) => JSON.parse(body).type);
}

const test = serverTest.extend<{ receiver: WebhookReceiver; webhook: TestWebhook }>({
  receiver: async ({ onTestFinished }, provide) => {
    const receiver = await startWebhookReceiver();
    onTestFinished(receiver.close);
    await provide(receiver);
  },
  webhook: async ({ company, receiver }, provide) =>
    provide(await createWebhook(company, { url: receiver.url })),
});

test.for(['127.0.0.1', 'localhost'])(
  'by default nothing is sent to %s',
  async (host, { server, company, receiver }) => {
    const webhook = await createWebhook(company, { url: receiver.url.replace('127.0.0.1', host) });
    await webhook.sendTestEvent();
    await dispatchWebhooks(server);
    expect(receiver.requests).toEqual([]);
    expect(await webhook.listDeliveries()).toMatchObject([{ failure: 'PrivateAddress' }]);
  },
);

test('an address that is not HTTP is refused', async ({ company, receiver }) => {
  const reply = await company.http.post('/api/v1/webhooks', {
    url: receiver.url.replace('http', 'ftp'),
  });
  expectApiError(reply, 'InvalidInput', { url: { code: 'Invalid' } });
});

test('the secret is in no later reply', async ({ company, webhook }) => {
  for (const path of [webhook.path, '/api/v1/webhooks', '/api/v1/audit-events']) {
    expect(JSON.stringify(await readBody(company.http.get(path)))).not.toContain(webhook.secret);
  }
});

test("another company's webhook is not found", async ({ otherCompany, webhook }) => {
  const { http } = otherCompany;
  const delivery = await webhook.sendTestEvent();
  const replies = await Promise.all([
    http.get(`${webhook.path}/deliveries`),
    http.patch(webhook.path, { active: false }),
    http.delete(webhook.path),
    http.post(`${webhook.path}/test`),
    http.post(`/api/v1/webhook-deliveries/${delivery.id}/resend`),
  ]);
  for (const reply of replies) expectApiError(reply, 'NotFound');
});

describe('with ALLOW_PRIVATE_WEBHOOKS', () => {
  test.override({ serverOptions: { environment: { ALLOW_PRIVATE_WEBHOOKS: 'true' } } });

  test('only later changes of the chosen types are sent, each once', async ({
    server,
    company,
    site,
    worker,
    receiver,
  }) => {
    await createWorkOrder(server, site, worker);
    await createWebhook(company, { url: receiver.url, types: ['WorkOrder'] });
    await worker.sendPunches([buildInPunch(site, START_INSTANT)]);
    await createWorkOrder(server, site, worker);
    await dispatchWebhooks(server);
    await dispatchWebhooks(server);
    expect(listEventTypes(receiver)).toEqual(['work_order.changed']);
  });

  test("another company's changes are not sent", async ({
    server,
    otherCompany,
    site,
    worker,
    receiver,
  }) => {
    await createWebhook(otherCompany, { url: receiver.url });
    await createWorkOrder(server, site, worker);
    await dispatchWebhooks(server);
    expect(receiver.requests).toEqual([]);
  });

  test('a receiver that never answers times out', async ({ server, receiver, webhook }) => {
    receiver.sendResponse = () => undefined;
    await webhook.sendTestEvent();
    await dispatchWebhooks(server);
    expect(await webhook.listDeliveries()).toMatchObject([
      { status: 'Pending', failure: 'Timeout' },
    ]);
  });

  test('a delivery that a crash interrupts is repeated with its id', async ({ receiver }) => {
    const server = await startServerProcess({ environment: { ALLOW_PRIVATE_WEBHOOKS: 'true' } });
    onTestFinished(server.close);
    const webhook = await createWebhook(await createTestCompany(server), { url: receiver.url });
    receiver.sendResponse = () => undefined;
    const { id } = await webhook.sendTestEvent();
    await waitUntil(() => receiver.requests.length > 0);

    await server.stop('SIGKILL');
    receiver.sendResponse = (response) => response.end();
    await server.start();

    await waitUntil(async () => (await webhook.listDeliveries())[0]?.status === 'Delivered');
    expect(receiver.requests.map(({ headers }) => headers['webhook-id'])).toEqual([id, id]);
  });

  test('a failed delivery waits for its retry delay', async ({ server, receiver, webhook }) => {
    receiver.sendResponse = (response) =>
      response.writeHead(receiver.requests.length === 1 ? 500 : 204).end();
    await webhook.sendTestEvent();
    await dispatchWebhooks(server);
    await dispatchWebhooks(server);
    expect(await webhook.listDeliveries()).toMatchObject([
      { status: 'Pending', responseStatus: 500 },
    ]);
    server.clock.advance(5 * SECOND_MS);
    await dispatchWebhooks(server);
    expect(await webhook.listDeliveries()).toMatchObject([
      { status: 'Delivered', attemptCount: 2 },
    ]);
  });

  test('a delivery fails after ten attempts', async ({ server, receiver, webhook }) => {
    receiver.sendResponse = (response) => response.destroy();
    await webhook.sendTestEvent();
    for (let dayIndex = 0; dayIndex < 12; dayIndex += 1) {
      await dispatchWebhooks(server);
      server.clock.advance(DAY_MS);
    }
    expect(await webhook.listDeliveries()).toMatchObject([
      { status: 'Failed', attemptCount: 10, failure: 'Unreachable' },
    ]);
  });

  test('sending again repeats the id and the body', async ({
    server,
    company,
    receiver,
    webhook,
  }) => {
    const { id } = await webhook.sendTestEvent();
    await dispatchWebhooks(server);
    await readBody(company.http.post(`/api/v1/webhook-deliveries/${id}/resend`));
    await dispatchWebhooks(server);
    const expected = { headers: { 'webhook-id': id }, body: receiver.requests[0]?.body };
    expect(receiver.requests).toMatchObject([expected, expected]);
  });

  test('a redirect is not followed', async ({ server, receiver, webhook }) => {
    receiver.sendResponse = (response) =>
      response.writeHead(307, { Location: `${receiver.url}/moved` }).end();
    await webhook.sendTestEvent();
    await dispatchWebhooks(server);
    expect(receiver.requests).toHaveLength(1);
    expect(await webhook.listDeliveries()).toMatchObject([{ failure: 'Redirect' }]);
  });

  test('a reply whose body never ends is disconnected', async ({ server, receiver, webhook }) => {
    let isClosed = false;
    receiver.sendResponse = (response) =>
      response.on('close', () => (isClosed = true)).write('x'.repeat(100_000));
    await webhook.sendTestEvent();
    await dispatchWebhooks(server);
    await waitUntil(() => isClosed);
    expect(await webhook.listDeliveries()).toMatchObject([{ status: 'Delivered' }]);
  });

  test('a receiver that hangs delays no other', async ({ server, company, receiver, webhook }) => {
    const slowReceiver = await startWebhookReceiver();
    onTestFinished(slowReceiver.close);
    const pendingResponse = new Promise<ServerResponse>(
      (resolve) => (slowReceiver.sendResponse = resolve),
    );
    const slowWebhook = await createWebhook(company, { url: slowReceiver.url });
    const dispatcher = createWebhookDispatcher(server.context);
    await slowWebhook.sendTestEvent();
    await dispatcher.startDeliveries();

    await webhook.sendTestEvent();
    await dispatcher.startDeliveries();
    await waitUntil(() => receiver.requests.length === 1);
    expect(await slowWebhook.listDeliveries()).toMatchObject([{ attemptCount: 0 }]);
    (await pendingResponse).end();
    await dispatcher.waitUntilIdle();
  });

  test('a paused webhook catches up when it is resumed', async ({
    server,
    company,
    site,
    worker,
    receiver,
    webhook,
  }) => {
    await readBody(company.http.patch(webhook.path, { active: false }));
    await worker.sendPunches([buildInPunch(site, START_INSTANT)]);
    await dispatchWebhooks(server);
    expect(receiver.requests).toEqual([]);
    await readBody(company.http.patch(webhook.path, { active: true }));
    await dispatchWebhooks(server);
    expect(listEventTypes(receiver)).toEqual(['time_entry.changed']);
  });

  test("a deleted webhook's pending deliveries are not sent", async ({
    server,
    company,
    receiver,
    webhook,
  }) => {
    await webhook.sendTestEvent();
    await readBody(company.http.delete(webhook.path));
    await dispatchWebhooks(server);
    expect(receiver.requests).toEqual([]);
  });
});

test('the log keeps 30 days', async ({ server, webhook }) => {
  await webhook.sendTestEvent();
  server.clock.advance(31 * DAY_MS);
  const recentDelivery = await webhook.sendTestEvent();
  await pruneDeliveryLog(server.context);
  expect(await webhook.listDeliveries()).toEqual([recentDelivery]);
});
