import type { DeliveriesQuery, Page, WebhookDelivery } from '@crewstamp/core/office';
import { buildBatchClause } from '../batches';
import type { Database } from '../database';
import { selectPage } from '../pagination';

interface NewDelivery extends Pick<
  WebhookDelivery,
  'id' | 'webhookId' | 'eventType' | 'createdAt'
> {
  userId: string | null;
  payload: string;
}

export interface DueDelivery extends WebhookDelivery {
  url: string;
  secret: string;
  payload: string;
}

const DELIVERY_COLUMNS = `delivery.id, webhook_id AS webhookId, event_type AS eventType, status,
  delivery.created_at AS createdAt, attempt_count AS attemptCount, next_attempt_at AS nextAttemptAt,
  response_status AS responseStatus, failure`;
const DELIVERY_TABLES = 'webhook_deliveries AS delivery JOIN webhooks ON webhooks.id = webhook_id';

export function insertDelivery(database: Database, delivery: NewDelivery): void {
  database.run(
    `INSERT INTO webhook_deliveries (id, webhook_id, user_id, event_type, status, created_at,
       attempt_count, next_attempt_at, payload)
     VALUES (@id, @webhookId, @userId, @eventType, 'Pending', @createdAt, 0, @createdAt, @payload)`,
    delivery,
  );
}

export function saveDeliveryState(database: Database, delivery: WebhookDelivery): void {
  database.run(
    `UPDATE webhook_deliveries SET status = @status, attempt_count = @attemptCount,
       next_attempt_at = @nextAttemptAt, response_status = @responseStatus, failure = @failure
     WHERE id = @id`,
    delivery,
  );
}

export function findDelivery(
  database: Database,
  companyId: string,
  id: string,
): WebhookDelivery | undefined {
  return database.getRow(
    `SELECT ${DELIVERY_COLUMNS} FROM ${DELIVERY_TABLES} WHERE company_id = @companyId AND delivery.id = @id`,
    { companyId, id },
  );
}

export function selectDeliveriesPage(
  database: Database,
  webhookId: string,
  query: DeliveriesQuery,
): Page<WebhookDelivery> {
  return selectPage<WebhookDelivery>(database, query, {
    columns: DELIVERY_COLUMNS,
    from: 'webhook_deliveries AS delivery',
    where: ['webhook_id = @webhookId', query.status && 'status = @status'],
    parameters: { webhookId, status: query.status },
    sortColumn: 'created_at',
    idColumn: 'id',
    defaultOrder: 'desc',
  });
}

export function listWebhookIdsWithDueDeliveries(database: Database, now: string): string[] {
  return database
    .getRows<{ id: string }>(
      `SELECT id FROM webhooks WHERE active AND EXISTS (
         SELECT 1 FROM webhook_deliveries WHERE webhook_id = webhooks.id AND next_attempt_at <= @now)`,
      { now },
    )
    .map(({ id }) => id);
}

export function findDueDelivery(
  database: Database,
  webhookId: string,
  now: string,
): DueDelivery | undefined {
  return database.getRow(
    `SELECT ${DELIVERY_COLUMNS}, url, secret, payload FROM ${DELIVERY_TABLES}
     WHERE webhook_id = @webhookId AND active AND next_attempt_at <= @now
     ORDER BY next_attempt_at, delivery.id LIMIT 1`,
    { webhookId, now },
  );
}

/** Deletes one batch, and returns its row count. */
export function deleteDeliveriesBefore(database: Database, cutoff: string): number {
  return database.run(
    `DELETE FROM webhook_deliveries ${buildBatchClause('webhook_deliveries', 'created_at < @cutoff')}`,
    { cutoff },
  );
}
