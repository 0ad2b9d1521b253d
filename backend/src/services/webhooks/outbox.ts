import type { Change, ChangeType, WebhookEventType } from '@crewstamp/core/office';
import { insertDelivery } from '../../data/webhooks/deliveries';
import {
  findWebhook,
  listWebhooksWithChanges,
  saveWebhook,
  type StoredWebhook,
} from '../../data/webhooks/webhooks';
import { readChanges } from '../changes';
import { getNow, type ServerContext } from '../context';
import { createId } from '../identifiers';

const CHANGES_PER_COMMIT = 100;

const EVENT_PREFIXES = {
  TimeEntry: 'time_entry',
  Expense: 'expense',
  WorkOrder: 'work_order',
} as const satisfies Record<ChangeType, string>;

interface WebhookEvent {
  type: WebhookEventType;
  sequence?: number;
  data: { id: string; userId?: string; assigneeId?: string };
}

/** Returns the id of the delivery. Must be called inside a commit. */
export function enqueueEvent(
  context: ServerContext,
  webhookId: string,
  { type, sequence, data }: WebhookEvent,
): string {
  const id = createId();
  const timestamp = getNow(context);
  insertDelivery(context.database, {
    id,
    webhookId,
    userId: data.userId ?? data.assigneeId ?? null,
    eventType: type,
    createdAt: timestamp,
    payload: JSON.stringify({ type, timestamp, sequence, data }),
  });
  return id;
}

function toEvent({ type, id, sequence, deleted, data }: Change): WebhookEvent {
  return {
    type: `${EVENT_PREFIXES[type]}.${deleted ? 'deleted' : 'changed'}`,
    sequence,
    data: data ?? { id },
  };
}

function enqueueNextChanges(context: ServerContext, webhook: StoredWebhook): void {
  const { companyId, enqueuedSequence: afterSequence } = webhook;
  const changes = readChanges(context, { companyId, afterSequence, limit: CHANGES_PER_COMMIT });
  for (const change of changes) {
    if (webhook.types.includes(change.type)) enqueueEvent(context, webhook.id, toEvent(change));
  }
  saveWebhook(context.database, {
    ...webhook,
    enqueuedSequence: changes.at(-1)?.sequence ?? afterSequence,
  });
}

/**
 * Copies a batch of the changes feed to each webhook's outbox. The deliveries and the webhook's
 * cursor share a commit, so a crash neither loses nor repeats an event.
 */
export async function enqueueChanges(context: ServerContext): Promise<void> {
  const { database } = context;
  for (const { companyId, id } of listWebhooksWithChanges(database)) {
    await database.commit(() => {
      const webhook = findWebhook(database, companyId, id);
      if (webhook) enqueueNextChanges(context, webhook);
    });
  }
}
