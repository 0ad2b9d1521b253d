import { setTimeout as sleep } from 'node:timers/promises';
import { addToInstant, HOUR_MS, MINUTE_MS, SECOND_MS } from '@crewstamp/core';
import type { WebhookDelivery } from '@crewstamp/core/office';
import { Webhook as WebhookSigner } from 'standardwebhooks';
import {
  findDueDelivery,
  listWebhookIdsWithDueDeliveries,
  saveDeliveryState,
  type DueDelivery,
} from '../../data/webhooks/deliveries';
import { saveWebhookHealth } from '../../data/webhooks/webhooks';
import { getNow, type ServerContext } from '../context';
import type { WebhookRequest, WebhookResult } from '../external/webhookSender';
import { enqueueChanges } from './outbox';

const POLL_INTERVAL_MS = 500;
/** The delay after each failed attempt. They add up to about three days. */
const RETRY_DELAYS_MS = [
  5 * SECOND_MS,
  30 * SECOND_MS,
  5 * MINUTE_MS,
  30 * MINUTE_MS,
  2 * HOUR_MS,
  6 * HOUR_MS,
  15 * HOUR_MS,
  24 * HOUR_MS,
  24 * HOUR_MS,
];

interface WebhookDispatcher {
  /** Enqueues new changes and starts the due deliveries. It does not wait for any receiver. */
  startDeliveries(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

function buildSignedRequest(
  { id, url, secret, payload }: DueDelivery,
  nowMs: number,
): WebhookRequest {
  return {
    url,
    body: payload,
    headers: {
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(nowMs / SECOND_MS)),
      'webhook-signature': new WebhookSigner(secret).sign(id, new Date(nowMs), payload),
    },
  };
}

function applyResult(
  delivery: WebhookDelivery,
  result: WebhookResult,
  now: string,
): WebhookDelivery {
  const attempted = { ...delivery, ...result, attemptCount: delivery.attemptCount + 1 };
  if (!result.failure) return { ...attempted, status: 'Delivered', nextAttemptAt: null };
  const delayMs = RETRY_DELAYS_MS[delivery.attemptCount];
  if (delayMs === undefined) return { ...attempted, status: 'Failed', nextAttemptAt: null };
  return { ...attempted, status: 'Pending', nextAttemptAt: addToInstant(now, delayMs) };
}

/** Sends one at a time, and stops at a failure so that a failing receiver gets one request a poll. */
async function sendDueDeliveries(
  context: ServerContext,
  webhookId: string,
  signal?: AbortSignal,
): Promise<void> {
  const { database, webhookSender } = context;
  while (!signal?.aborted) {
    const delivery = findDueDelivery(database, webhookId, getNow(context));
    if (!delivery) return;
    const result = await webhookSender.sendWebhook(buildSignedRequest(delivery, context.getTime()));
    await database.commit(() => {
      saveDeliveryState(database, applyResult(delivery, result, getNow(context)));
      saveWebhookHealth(database, webhookId, result.failure !== null);
    });
    if (result.failure) return;
  }
}

/** Each webhook has its own send loop, so a slow receiver delays no other. */
export function createWebhookDispatcher(
  context: ServerContext,
  signal?: AbortSignal,
): WebhookDispatcher {
  const loopsByWebhookId = new Map<string, Promise<unknown>>();
  return {
    async startDeliveries() {
      await enqueueChanges(context);
      for (const webhookId of listWebhookIdsWithDueDeliveries(context.database, getNow(context))) {
        if (loopsByWebhookId.has(webhookId)) continue;
        const loop = sendDueDeliveries(context, webhookId, signal)
          .catch((error: unknown) =>
            context.logger.error({ err: error, webhookId }, 'webhook send loop failed'),
          )
          .finally(() => loopsByWebhookId.delete(webhookId));
        loopsByWebhookId.set(webhookId, loop);
      }
    },
    async waitUntilIdle() {
      await Promise.all(loopsByWebhookId.values());
    },
  };
}

/** Polls the outbox until `signal` aborts, then waits for the requests in progress. */
export async function runWebhookDispatcher(
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  const dispatcher = createWebhookDispatcher(context, signal);
  try {
    while (!signal.aborted) {
      await dispatcher.startDeliveries();
      await sleep(POLL_INTERVAL_MS);
    }
  } finally {
    await dispatcher.waitUntilIdle();
  }
}
