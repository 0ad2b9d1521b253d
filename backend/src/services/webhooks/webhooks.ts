import { randomBytes } from 'node:crypto';
import {
  CHANGE_TYPES,
  MAX_WEBHOOK_COUNT,
  type CreatedWebhook,
  type ListQuery,
  type NewWebhook,
  type Page,
  type Webhook,
  type WebhookChange,
} from '@crewstamp/core/office';
import { getLatestSequence } from '../../data/changes';
import {
  countWebhooks,
  deleteWebhookRow,
  findWebhook,
  saveWebhook,
  selectWebhooksPage,
  type StoredWebhook,
} from '../../data/webhooks/webhooks';
import { recordAuditEvent, type AuditedChange } from '../audit';
import type { OfficeCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { ApiError, requireRecord } from '../errors';
import { createId } from '../identifiers';

const SECRET_BYTE_COUNT = 32;

export function toAuditSubject({ id, url }: Webhook): AuditedChange['subject'] {
  return { type: 'Webhook', id, name: new URL(url).host };
}

export function getWebhook(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): StoredWebhook {
  return requireRecord(findWebhook(context.database, caller.companyId, id));
}

export function listWebhooks(
  context: ServerContext,
  caller: OfficeCaller,
  query: ListQuery,
): Page<Webhook> {
  return selectWebhooksPage(context.database, caller.companyId, query);
}

/** The webhook receives the changes from now on. */
export function createWebhook(
  context: ServerContext,
  caller: OfficeCaller,
  { url, types = [...CHANGE_TYPES], active = true }: NewWebhook,
): Promise<CreatedWebhook> {
  const { database } = context;
  const { companyId } = caller;
  return database.commit(() => {
    if (countWebhooks(database, companyId) >= MAX_WEBHOOK_COUNT) {
      throw new ApiError('Conflict', {
        message: `A company can have at most ${MAX_WEBHOOK_COUNT} webhooks.`,
      });
    }
    const webhook: StoredWebhook = {
      id: createId(),
      companyId,
      url,
      types,
      active,
      failing: false,
      secret: `whsec_${randomBytes(SECRET_BYTE_COUNT).toString('base64')}`,
      enqueuedSequence: getLatestSequence(database, companyId),
      createdAt: getNow(context),
    };
    saveWebhook(database, webhook);
    recordAuditEvent(context, caller, {
      subject: toAuditSubject(webhook),
      after: { url, types, active },
    });
    return webhook;
  });
}

export function updateWebhook(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
  change: WebhookChange,
): Promise<Webhook> {
  return context.database.commit(() => {
    const before = getWebhook(context, caller, id);
    const after = { ...before, ...change };
    saveWebhook(context.database, after);
    recordAuditEvent(context, caller, { subject: toAuditSubject(after), before, after });
    return after;
  });
}

export function deleteWebhook(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): Promise<void> {
  return context.database.commit(() => {
    const webhook = getWebhook(context, caller, id);
    deleteWebhookRow(context.database, id);
    recordAuditEvent(context, caller, { subject: toAuditSubject(webhook), action: 'Deleted' });
  });
}
