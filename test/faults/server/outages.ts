import assert from 'node:assert/strict';
import type { Invitation, Webhook, WebhookDelivery } from '@crewstamp/core/office';
import { listItems, readBody } from '../../support/httpClient';
import { startLoopbackServer, TILE_PNG } from '../../support/servers/loopbackServers';
import { takeMessage, waitUntil } from '../../support/waitUntil';
import type { FaultSuite } from '../suite';
import { assertRetryable, runScenario, WRITES_PER_PHASE, type Scenario } from './scenario';
import { startTcpProxy, type Outage, type TcpProxy } from './tcpProxy';

interface Dependency {
  name: string;
  getEnvironment(proxyHost: string): Record<string, string>;
  /** Starts during the outage. Checks the server's answer, ends the outage and checks the recovery. */
  check(scenario: Scenario, proxy: TcpProxy, outage: Outage): Promise<void>;
}

const smtp: Dependency = {
  name: 'smtp',
  getEnvironment: (host) => ({ SMTP_URL: `smtp://${host}` }),
  async check({ server, company, worker }, proxy) {
    const invitationPath = `/api/v1/people/${worker.id}/invitation`;
    const sendInvitation = () =>
      readBody(company.http.post<Invitation>(invitationPath, { sendEmail: true }));

    const { emailSent, setupUrl } = await sendInvitation();
    assert.equal(emailSent, false);
    await readBody(server.http.get(setupUrl));
    await company.signInWorker(worker);

    await proxy.forwardTo(server.inbox.url);
    assert.equal((await sendInvitation()).emailSent, true);
    await takeMessage(server.inbox, worker.email);
  },
};

const tiles: Dependency = {
  name: 'tiles',
  getEnvironment: (host) => ({ TILE_URL: `http://${host}/{z}/{x}/{y}.png` }),
  async check({ server, worker }, proxy) {
    const tilePath = `/tiles/1/0/0.png?key=${(await worker.getState()).tileKey}`;
    assertRetryable(await server.http.get(tilePath));

    await proxy.forwardTo(server.tileServer.url);
    assert.deepEqual((await server.http.get(tilePath)).bytes, TILE_PNG);
  },
};

const webhook: Dependency = {
  name: 'webhook',
  getEnvironment: () => ({ ALLOW_PRIVATE_WEBHOOKS: 'true' }),
  async check({ company: { http } }, proxy, outage) {
    const input = { url: `http://${proxy.host}`, types: ['WorkOrder'] };
    const webhookPath = `/api/v1/webhooks/${(await readBody(http.post<Webhook>('/api/v1/webhooks', input))).id}`;
    // A second subscription gets the changes of the load, so that its backlog grows meanwhile.
    await readBody(http.post('/api/v1/webhooks', { url: input.url }));
    async function getDelivery(): Promise<WebhookDelivery | undefined> {
      return (await listItems<WebhookDelivery>(http, `${webhookPath}/deliveries`))[0];
    }

    await readBody(http.post(`${webhookPath}/test`));
    const failure = await waitUntil(async () => (await getDelivery())?.failure);
    assert.equal(failure, outage === 'down' ? 'Unreachable' : 'Timeout');

    const receiver = await startLoopbackServer((_request, response) => response.end());
    try {
      await proxy.forwardTo(receiver.url);
      await waitUntil(async () => (await getDelivery())?.status === 'Delivered');
    } finally {
      await receiver.close();
    }
  },
};

async function runOutage(dependency: Dependency, outage: Outage): Promise<string[]> {
  const proxy = await startTcpProxy();
  try {
    return await runScenario(async (scenario) => {
      await proxy.startOutage(outage);
      await Promise.all([
        dependency.check(scenario, proxy, outage),
        scenario.load.waitForWrites(WRITES_PER_PHASE),
      ]);
      assert.deepEqual(scenario.load.retries, [], 'A write failed during the outage');
    }, dependency.getEnvironment(proxy.host));
  } finally {
    await proxy.close();
  }
}

export const outageSuites: FaultSuite[] = [smtp, tiles, webhook].flatMap((dependency) =>
  (['down', 'hanging'] as const).map((outage) => ({
    name: `${dependency.name}-${outage}`,
    run: () => runOutage(dependency, outage),
  })),
);
