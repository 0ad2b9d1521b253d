-- In minor units of the company's currency. An order's rate overrides its client's.
ALTER TABLE clients ADD COLUMN hourly_rate_minor INTEGER;
ALTER TABLE work_orders ADD COLUMN hourly_rate_minor INTEGER;

CREATE TABLE billing_settings (
  company_id TEXT PRIMARY KEY REFERENCES companies,
  -- JSON
  settings TEXT NOT NULL
) STRICT;

-- A statement and its rows copy every name and setting that its files show, so they never change.
CREATE TABLE statements (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  client_id TEXT NOT NULL REFERENCES clients,
  number INTEGER NOT NULL,
  company_name TEXT NOT NULL,
  client_name TEXT NOT NULL,
  language TEXT NOT NULL,
  created_at TEXT NOT NULL,
  issue_date TEXT NOT NULL,
  due_date TEXT NOT NULL,
  first_date TEXT NOT NULL,
  last_date TEXT NOT NULL,
  minutes INTEGER NOT NULL,
  -- Both JSON
  totals TEXT NOT NULL,
  settings TEXT NOT NULL,
  search_text TEXT NOT NULL,
  UNIQUE (company_id, number)
) STRICT;
CREATE INDEX statements_by_time ON statements (company_id, created_at, id);
CREATE INDEX statements_by_client ON statements (client_id, created_at, id);

CREATE TABLE statement_lines (
  id TEXT PRIMARY KEY,
  statement_id TEXT NOT NULL REFERENCES statements,
  position INTEGER NOT NULL,
  -- The line that first billed the time: its own id, except on a plus or minus line.
  original_line_id TEXT NOT NULL REFERENCES statement_lines,
  site_name TEXT NOT NULL,
  order_title TEXT,
  minutes INTEGER NOT NULL,
  hourly_rate_minor INTEGER NOT NULL,
  amount_minor INTEGER NOT NULL,
  currency TEXT NOT NULL,
  UNIQUE (statement_id, position)
) STRICT;
CREATE INDEX statement_lines_by_original ON statement_lines (original_line_id);

-- The sum of minutes for an entry and a site is what has been billed for them.
CREATE TABLE statement_entries (
  statement_id TEXT NOT NULL REFERENCES statements,
  position INTEGER NOT NULL,
  original_line_id TEXT NOT NULL REFERENCES statement_lines,
  entry_id TEXT NOT NULL,
  site_id TEXT NOT NULL,
  job_id TEXT,
  user_id TEXT NOT NULL,
  user_name TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('Worked', 'Changed', 'Removed')),
  -- YYYY-MM-DDTHH:mm in the person's time zone, or else the company's.
  local_start TEXT NOT NULL,
  local_end TEXT NOT NULL,
  minutes INTEGER NOT NULL,
  PRIMARY KEY (statement_id, position)
) STRICT;
CREATE INDEX statement_entries_by_entry ON statement_entries (entry_id, site_id);
CREATE INDEX statement_entries_by_user ON statement_entries (user_id);

CREATE TABLE statement_expenses (
  -- No foreign key: the charge outlives the retention period of the expense.
  expense_id TEXT PRIMARY KEY,
  statement_id TEXT NOT NULL REFERENCES statements,
  date TEXT NOT NULL,
  supplier TEXT NOT NULL,
  category TEXT NOT NULL,
  amount_minor INTEGER NOT NULL,
  currency TEXT NOT NULL
) STRICT;
CREATE INDEX statement_expenses_by_statement ON statement_expenses (statement_id, date, expense_id);

-- Approved time that was written since it was last billed, so that billing reads no history. An
-- entry that moves to another site has a row for each site.
CREATE TABLE billing_queue (
  site_id TEXT NOT NULL,
  entry_id TEXT NOT NULL,
  company_id TEXT NOT NULL,
  user_id TEXT NOT NULL,
  revision INTEGER NOT NULL,
  PRIMARY KEY (company_id, site_id, entry_id)
) STRICT;

INSERT INTO billing_queue
SELECT site_id, entry_id, company_id, user_id, revision FROM approved_time WHERE site_id IS NOT NULL;

CREATE TRIGGER billing_queue_after_insert AFTER INSERT ON approved_time WHEN new.site_id IS NOT NULL
BEGIN
  INSERT INTO billing_queue
  VALUES (new.site_id, new.entry_id, new.company_id, new.user_id, new.revision)
  ON CONFLICT DO UPDATE SET revision = excluded.revision;
END;

CREATE TRIGGER billing_queue_after_update AFTER UPDATE OF revision ON approved_time
BEGIN
  INSERT INTO billing_queue
  SELECT site_id, new.entry_id, new.company_id, new.user_id, new.revision
  FROM (SELECT old.site_id AS site_id UNION SELECT new.site_id) WHERE site_id IS NOT NULL
  ON CONFLICT DO UPDATE SET revision = excluded.revision;
END;
