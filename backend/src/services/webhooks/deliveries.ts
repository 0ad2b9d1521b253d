import { addToInstant, DAY_MS } from '@crewstamp/core';
import type { DeliveriesQuery, Page, WebhookDelivery } from '@crewstamp/core/office';
import { commitInBatches } from '../../data/batches';
import {
  deleteDeliveriesBefore,
  findDelivery,
  saveDeliveryState,
  selectDeliveriesPage,
} from '../../data/webhooks/deliveries';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { requireRecord } from '../errors';
import { enqueueEvent } from './outbox';
import { getWebhook, toAuditSubject } from './webhooks';

const LOG_RETENTION_MS = 30 * DAY_MS;

function getDelivery(context: ServerContext, caller: OfficeCaller, id: string): WebhookDelivery {
  return requireRecord(findDelivery(context.database, caller.companyId, id));
}

export function listDeliveries(
  context: ServerContext,
  caller: OfficeCaller,
  webhookId: string,
  query: DeliveriesQuery,
): Page<WebhookDelivery> {
  return selectDeliveriesPage(context.database, getWebhook(context, caller, webhookId).id, query);
}

export function enqueueTestEvent(
  context: ServerContext,
  caller: OfficeCaller,
  webhookId: string,
): Promise<WebhookDelivery> {
  return context.database.commit(() => {
    const subject = toAuditSubject(getWebhook(context, caller, webhookId));
    const id = enqueueEvent(context, webhookId, { type: 'webhook.test', data: { id: webhookId } });
    recordAuditEvent(context, caller, { subject, action: 'Tested' });
    return getDelivery(context, caller, id);
  });
}

/** Makes a delivery due now, with its original id and payload. */
export function resendDelivery(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): Promise<WebhookDelivery> {
  return context.database.commit(() => {
    const delivery: WebhookDelivery = {
      ...getDelivery(context, caller, id),
      status: 'Pending',
      nextAttemptAt: getNow(context),
    };
    saveDeliveryState(context.database, delivery);
    const subject = toAuditSubject(getWebhook(context, caller, delivery.webhookId));
    recordAuditEvent(context, caller, { subject, action: 'Resent' });
    return delivery;
  });
}

export function pruneDeliveryLog(context: ServerContext): Promise<void> {
  const cutoff = addToInstant(getNow(context), -LOG_RETENTION_MS);
  return commitInBatches(context.database, () => deleteDeliveriesBefore(context.database, cutoff));
}
