import type { Database } from './database';

export interface QueuedMail {
  id: string;
  to: string;
  subject: string;
  text: string;
  createdAt: string;
  attemptCount: number;
}

export function insertQueuedMail(database: Database, mail: QueuedMail): void {
  database.run(
    `INSERT INTO mail_outbox (id, recipient, subject, text, created_at, attempt_count, next_attempt_at)
     VALUES (@id, @to, @subject, @text, @createdAt, @attemptCount, @createdAt)`,
    mail,
  );
}

export function listDueMail(database: Database, now: string): QueuedMail[] {
  return database.getRows(
    `SELECT id, recipient AS "to", subject, text, created_at AS createdAt, attempt_count AS attemptCount
     FROM mail_outbox WHERE next_attempt_at <= @now ORDER BY id`,
    { now },
  );
}

export function scheduleMailRetry(database: Database, id: string, nextAttemptAt: string): void {
  database.run(
    `UPDATE mail_outbox SET attempt_count = attempt_count + 1, next_attempt_at = @nextAttemptAt
     WHERE id = @id`,
    { id, nextAttemptAt },
  );
}

export function deleteQueuedMail(database: Database, id: string): void {
  database.run('DELETE FROM mail_outbox WHERE id = @id', { id });
}
