CREATE TABLE expenses (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  user_id TEXT NOT NULL REFERENCES users,
  client_id TEXT NOT NULL REFERENCES clients,
  work_order_id TEXT REFERENCES work_orders,
  supplier TEXT NOT NULL,
  amount_minor INTEGER NOT NULL,
  currency TEXT NOT NULL,
  -- A calendar date, YYYY-MM-DD.
  date TEXT NOT NULL,
  category TEXT NOT NULL,
  kind TEXT NOT NULL,
  paid_by TEXT NOT NULL,
  note TEXT,
  -- The phone's local time, with its offset, at the first submission.
  submitted_at TEXT NOT NULL,
  received_at TEXT NOT NULL,
  revision INTEGER NOT NULL,
  handed_over INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('Submitted', 'Approved', 'Rejected', 'Exported')),
  reject_reason TEXT,
  decided_at TEXT,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX expenses_by_user ON expenses (user_id, received_at);

CREATE TABLE receipt_photos (
  expense_id TEXT NOT NULL REFERENCES expenses,
  id TEXT NOT NULL,
  position INTEGER NOT NULL,
  -- These three are null until the photo has been uploaded.
  sha256 TEXT,
  width_px INTEGER,
  bytes INTEGER,
  PRIMARY KEY (expense_id, id)
) STRICT;
CREATE INDEX receipt_photos_by_content ON receipt_photos (sha256);

CREATE TABLE deletion_requests (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  user_id TEXT NOT NULL REFERENCES users,
  requested_at TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('Open', 'Done')),
  completed_at TEXT
) STRICT;
CREATE UNIQUE INDEX deletion_requests_open ON deletion_requests (user_id) WHERE status = 'Open';
CREATE INDEX deletion_requests_by_time ON deletion_requests (company_id, requested_at, id);
