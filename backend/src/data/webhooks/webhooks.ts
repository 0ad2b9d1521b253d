import type { CreatedWebhook, ListQuery, Page } from '@crewstamp/core/office';
import type { Database, WithIntegerBooleans } from '../database';
import { selectPage } from '../pagination';

export interface StoredWebhook extends CreatedWebhook {
  companyId: string;
  enqueuedSequence: number;
}

type WebhookRow = WithIntegerBooleans<Omit<StoredWebhook, 'types'>> & { types: string };

const WEBHOOK_COLUMNS = `id, company_id AS companyId, url, secret, types, active, failing,
  enqueued_sequence AS enqueuedSequence, created_at AS createdAt`;

function toWebhook(row: WebhookRow): StoredWebhook {
  return {
    ...row,
    types: JSON.parse(row.types),
    active: Boolean(row.active),
    failing: Boolean(row.failing),
  };
}

export function findWebhook(
  database: Database,
  companyId: string,
  id: string,
): StoredWebhook | undefined {
  const row = database.getRow<WebhookRow>(
    `SELECT ${WEBHOOK_COLUMNS} FROM webhooks WHERE company_id = @companyId AND id = @id`,
    { companyId, id },
  );
  return row && toWebhook(row);
}

export function selectWebhooksPage(
  database: Database,
  companyId: string,
  query: ListQuery,
): Page<StoredWebhook> {
  return selectPage(
    database,
    query,
    {
      columns: WEBHOOK_COLUMNS,
      from: 'webhooks',
      where: ['company_id = @companyId'],
      parameters: { companyId },
      sortColumn: 'created_at',
      idColumn: 'id',
      searchColumns: ['lower(url)'],
    },
    toWebhook,
  );
}

export function countWebhooks(database: Database, companyId: string): number {
  return database.getValue('SELECT count(*) FROM webhooks WHERE company_id = @companyId', {
    companyId,
  });
}

/** Lists the active webhooks, of all companies, that have changes to enqueue. */
export function listWebhooksWithChanges(
  database: Database,
): Pick<StoredWebhook, 'id' | 'companyId'>[] {
  return database.getRows(
    `SELECT id, company_id AS companyId FROM webhooks
     WHERE active AND EXISTS (
       SELECT 1 FROM changes WHERE company_id = webhooks.company_id AND sequence > enqueued_sequence)`,
  );
}

export function saveWebhook(database: Database, webhook: StoredWebhook): void {
  database.run(
    `INSERT INTO webhooks (id, company_id, url, secret, types, active, failing, enqueued_sequence, created_at)
     VALUES (@id, @companyId, @url, @secret, @types, @active, 0, @enqueuedSequence, @createdAt)
     ON CONFLICT (id) DO UPDATE SET
       url = @url, types = @types, active = @active, enqueued_sequence = @enqueuedSequence`,
    { ...webhook, types: JSON.stringify(webhook.types), active: Number(webhook.active) },
  );
}

export function saveWebhookHealth(database: Database, id: string, isFailing: boolean): void {
  database.run('UPDATE webhooks SET failing = @failing WHERE id = @id', {
    id,
    failing: Number(isFailing),
  });
}

export function deleteWebhookRow(database: Database, id: string): void {
  database.run('DELETE FROM webhooks WHERE id = @id', { id });
}
