import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { addToInstant, HOUR_MS } from '@crewstamp/core';
import type {
  ChangesPage,
  CreatedWebhook,
  Invitation,
  OfficeSite,
  Person,
} from '@crewstamp/core/office';
import { Webhook } from 'standardwebhooks';
import { expect, onTestFinished, test } from 'vitest';
import { createTestCompany } from '../../support/company';
import { PROJECT_DIRECTORY } from '../../support/project';
import { buildInPunch, buildOutPunch } from '../../support/steps/punches';
import { startServerProcess } from '../../support/servers/serverProcess';
import { waitUntil } from '../../support/waitUntil';
import { startWebhookReceiver } from '../../support/servers/webhookReceiver';

const PASSWORD = 'a password of her own';

/** Maps each heading of docs/api.md to the shell example below it. */
function readExamples(): Map<string, string> {
  const manual = readFileSync(path.join(PROJECT_DIRECTORY, 'docs/api.md'), 'utf8');
  const examples = new Map<string, string>();
  for (const section of manual.split(/^#+ /m)) {
    const [, heading, script] = /^(.+?)\n.*?```sh\n(.+?)```/s.exec(section) ?? [];
    if (heading && script) examples.set(heading, script);
  }
  return examples;
}

test(
  "the manual's curl examples do a company system's whole part",
  { timeout: 180_000 },
  async () => {
    const server = await startServerProcess({ environment: { ALLOW_PRIVATE_WEBHOOKS: 'true' } });
    onTestFinished(server.close);
    const receiver = await startWebhookReceiver();
    onTestFinished(receiver.close);
    const company = await createTestCompany(server);
    const { key } = await company.createApiKey();
    const examples = readExamples();
    const executedHeadings = new Set<string>();

    async function runExample<Reply = { id: string }>(
      heading: string,
      variables = {},
    ): Promise<Reply> {
      executedHeadings.add(heading);
      const env = {
        ...process.env,
        no_proxy: '*',
        CREWSTAMP_URL: server.url,
        API_KEY: key,
        ...variables,
      };
      const { stdout } = await promisify(execFile)('sh', ['-uc', examples.get(heading)!], { env });
      const reply = JSON.parse(stdout);
      expect(reply.error, heading).toBeUndefined();
      return reply;
    }

    const { secret } = await runExample<CreatedWebhook>('Register a webhook', {
      RECEIVER_URL: receiver.url,
    });
    const client = await runExample('Send a client');
    const site = await runExample<OfficeSite>('Send a site', { CLIENT_ID: client.id });
    const person = await runExample<Person & { email: string }>('Send a person');
    const ids = { SITE_ID: site.id, PERSON_ID: person.id };
    const { setupUrl } = await runExample<Invitation>('Invite a person', ids);
    const order = await runExample('Send a work order', ids);
    expect(await runExample('Send a work order', ids)).toEqual(order);
    const { nextCursor } = await runExample<ChangesPage>('Follow changes', { CURSOR: '' });

    await server.http.postForm(setupUrl, { password: PASSWORD });
    const worker = await company.signInWorker({ ...person, password: PASSWORD });
    const inPunch = buildInPunch(site, server.clock.getInstant(-HOUR_MS), {
      workOrderId: order.id,
    });
    await worker.sendPunches([inPunch, buildOutPunch(inPunch, addToInstant(inPunch.at, HOUR_MS))]);

    const entry = { id: inPunch.id, workOrderId: order.id, minutes: 60 };
    const startedOrder = { externalRef: 'W-400', status: 'InProgress' };
    expect(await runExample('List time entries', ids)).toMatchObject({ items: [entry] });
    expect(await runExample('Follow changes', { CURSOR: nextCursor })).toMatchObject({
      items: [{ data: startedOrder }, { data: entry }],
    });
    const { body, headers } = await waitUntil(() =>
      receiver.requests.find((request) => request.body.includes(inPunch.id)),
    );
    expect(new Webhook(secret).verify(body, headers)).toMatchObject({
      type: 'time_entry.changed',
      data: entry,
    });
    expect(executedHeadings).toEqual(new Set(examples.keys()));
  },
);
