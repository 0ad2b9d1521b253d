ALTER TABLE api_keys ADD COLUMN last_used_at TEXT;

CREATE INDEX audit_events_by_subject ON audit_events (subject_id, at, id);
CREATE INDEX audit_events_by_type ON audit_events (company_id, subject_type, at, id);

-- The changes feed. A record has one row, which each change moves to the end. The row of a deleted
-- record stays, so a company's highest sequence never decreases.
CREATE TABLE changes (
  company_id TEXT NOT NULL,
  -- Counted per company, so that a cursor reveals nothing of another company's activity.
  sequence INTEGER NOT NULL,
  type TEXT NOT NULL,
  record_id TEXT NOT NULL,
  PRIMARY KEY (company_id, sequence),
  UNIQUE (record_id, type, company_id)
) STRICT, WITHOUT ROWID;

INSERT INTO changes (company_id, sequence, type, record_id)
SELECT company_id, row_number() OVER (PARTITION BY company_id ORDER BY at, id), type, id
FROM (
  SELECT company_id, 'TimeEntry' AS type, id, coalesce(end_at, start_at) AS at FROM time_entries
  UNION ALL SELECT company_id, 'Expense', id, coalesce(decided_at, received_at) FROM expenses
  UNION ALL SELECT company_id, 'WorkOrder', id, updated_at FROM work_orders
);

-- SQLite has no stored procedures. Inserting into this view records a change.
CREATE VIEW change_input AS SELECT company_id, type, record_id FROM changes WHERE false;
CREATE TRIGGER record_change INSTEAD OF INSERT ON change_input
BEGIN
  INSERT INTO changes (company_id, sequence, type, record_id)
  VALUES (
    new.company_id,
    coalesce((SELECT max(sequence) FROM changes WHERE company_id = new.company_id), 0) + 1,
    new.type,
    new.record_id
  )
  ON CONFLICT (record_id, type, company_id) DO UPDATE SET sequence = excluded.sequence;
END;

CREATE TRIGGER change_after_entry_insert AFTER INSERT ON time_entries
BEGIN INSERT INTO change_input VALUES (new.company_id, 'TimeEntry', new.id); END;
CREATE TRIGGER change_after_entry_update AFTER UPDATE ON time_entries
BEGIN INSERT INTO change_input VALUES (new.company_id, 'TimeEntry', new.id); END;
CREATE TRIGGER change_after_entry_delete AFTER DELETE ON time_entries
BEGIN INSERT INTO change_input VALUES (old.company_id, 'TimeEntry', old.id); END;

CREATE TRIGGER change_after_expense_insert AFTER INSERT ON expenses
BEGIN INSERT INTO change_input VALUES (new.company_id, 'Expense', new.id); END;
CREATE TRIGGER change_after_expense_update AFTER UPDATE ON expenses
BEGIN INSERT INTO change_input VALUES (new.company_id, 'Expense', new.id); END;
CREATE TRIGGER change_after_expense_delete AFTER DELETE ON expenses
BEGIN INSERT INTO change_input VALUES (old.company_id, 'Expense', old.id); END;
CREATE TRIGGER change_after_photo_upload AFTER UPDATE OF sha256 ON receipt_photos
BEGIN
  INSERT INTO change_input SELECT company_id, 'Expense', id FROM expenses WHERE id = new.expense_id;
END;

CREATE TRIGGER change_after_order_insert AFTER INSERT ON work_orders
BEGIN INSERT INTO change_input VALUES (new.company_id, 'WorkOrder', new.id); END;
CREATE TRIGGER change_after_order_update AFTER UPDATE OF status, started_at, completed_at ON work_orders
WHEN (new.status, new.started_at, new.completed_at) IS NOT (old.status, old.started_at, old.completed_at)
BEGIN INSERT INTO change_input VALUES (new.company_id, 'WorkOrder', new.id); END;
CREATE TRIGGER change_after_order_delete AFTER DELETE ON work_orders
BEGIN INSERT INTO change_input VALUES (old.company_id, 'WorkOrder', old.id); END;

CREATE TABLE webhooks (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  url TEXT NOT NULL,
  -- Not hashed, because signing needs it.
  secret TEXT NOT NULL,
  -- JSON array
  types TEXT NOT NULL,
  active INTEGER NOT NULL,
  failing INTEGER NOT NULL,
  -- The changes up to this sequence have been copied to webhook_deliveries.
  enqueued_sequence INTEGER NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX webhooks_by_age ON webhooks (company_id, created_at, id);

-- Both the outbox and the delivery log.
CREATE TABLE webhook_deliveries (
  id TEXT PRIMARY KEY,
  -- No foreign key: the log of a deleted webhook expires in batches, not in one long commit.
  webhook_id TEXT NOT NULL,
  -- The person whom the payload is about.
  user_id TEXT,
  event_type TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('Pending', 'Delivered', 'Failed')),
  created_at TEXT NOT NULL,
  attempt_count INTEGER NOT NULL,
  next_attempt_at TEXT,
  response_status INTEGER,
  failure TEXT,
  payload TEXT NOT NULL
) STRICT;
CREATE INDEX webhook_deliveries_log ON webhook_deliveries (webhook_id, created_at, id);
CREATE INDEX webhook_deliveries_by_status ON webhook_deliveries (webhook_id, status, created_at, id);
CREATE INDEX webhook_deliveries_due ON webhook_deliveries (webhook_id, next_attempt_at, id)
  WHERE next_attempt_at IS NOT NULL;
CREATE INDEX webhook_deliveries_by_user ON webhook_deliveries (user_id);
CREATE INDEX webhook_deliveries_by_age ON webhook_deliveries (created_at);
