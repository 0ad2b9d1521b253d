-- JSON. pay_rules is null until the company has chosen.
ALTER TABLE companies ADD COLUMN pay_rules TEXT NOT NULL DEFAULT 'null';
ALTER TABLE companies ADD COLUMN payroll_codes TEXT NOT NULL DEFAULT '{}';

CREATE INDEX time_entries_unexported ON time_entries (company_id, status, start_at, id)
  WHERE status IN ('Closed', 'Approved');

-- Gaps between two sites that the office has decided to pay.
CREATE TABLE travel_marks (
  user_id TEXT NOT NULL REFERENCES users,
  start_at TEXT NOT NULL,
  end_at TEXT NOT NULL,
  PRIMARY KEY (user_id, start_at, end_at)
) STRICT;

CREATE TABLE payroll_batches (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  number INTEGER NOT NULL,
  from_date TEXT NOT NULL,
  to_date TEXT NOT NULL,
  format TEXT NOT NULL,
  created_at TEXT NOT NULL,
  -- JSON: the rules, time zones, currency and codes at closing. They apply to this period for good.
  settings TEXT NOT NULL,
  -- The batch reflects every row of payroll_changes up to this one.
  change_sequence INTEGER NOT NULL,
  -- JSON. Null in a draft, whose lines are still being written and count for nothing.
  summary TEXT,
  -- 1 once the batch's entries and expenses have the status Exported.
  records_marked INTEGER NOT NULL DEFAULT 0,
  UNIQUE (company_id, number),
  UNIQUE (company_id, to_date)
) STRICT;
CREATE VIEW closed_payroll_batches AS SELECT * FROM payroll_batches WHERE summary IS NOT NULL;

-- The ledger. The lines of an entry or expense add up to what has been paid for it.
CREATE TABLE payroll_lines (
  sequence INTEGER PRIMARY KEY,
  batch_id TEXT NOT NULL REFERENCES payroll_batches,
  user_id TEXT NOT NULL REFERENCES users,
  -- The number of the batch in whose period the time was worked. 0 for an expense.
  period_number INTEGER NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('Time', 'Expense')),
  -- No foreign key: a merge can delete an entry.
  source_id TEXT NOT NULL,
  display_name TEXT NOT NULL,
  payroll_number TEXT,
  firm TEXT,
  date TEXT NOT NULL,
  local_start TEXT,
  local_end TEXT,
  client_name TEXT,
  description TEXT,
  regular_minutes INTEGER NOT NULL,
  overtime_minutes INTEGER NOT NULL,
  double_minutes INTEGER NOT NULL,
  travel_minutes INTEGER NOT NULL,
  paid_break_minutes INTEGER NOT NULL,
  amount_minor INTEGER NOT NULL,
  currency TEXT
) STRICT;
CREATE INDEX payroll_lines_by_batch ON payroll_lines (batch_id, user_id);
CREATE INDEX payroll_lines_by_user ON payroll_lines (user_id, period_number);
CREATE INDEX payroll_lines_of_expenses ON payroll_lines (batch_id, source_id) WHERE type = 'Expense';

-- A file is stored at its first download, so that not even a new release changes its bytes.
CREATE TABLE payroll_files (
  batch_id TEXT NOT NULL REFERENCES payroll_batches,
  type TEXT NOT NULL,
  gzip BLOB NOT NULL,
  PRIMARY KEY (batch_id, type)
) STRICT;

-- Changes to time that a batch may already cover. A close calculates only these people's history again.
CREATE TABLE payroll_changes (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id TEXT NOT NULL REFERENCES users,
  start_at TEXT NOT NULL
) STRICT;
CREATE INDEX payroll_changes_by_user ON payroll_changes (user_id, sequence);

-- Two days after to_date begins in UTC, it has ended in every time zone.
CREATE TRIGGER payroll_change_after_approval AFTER INSERT ON approved_time
WHEN new.start_at <
  (SELECT date(max(to_date), '+2 days') FROM payroll_batches WHERE company_id = new.company_id)
BEGIN INSERT INTO payroll_changes (user_id, start_at) VALUES (new.user_id, new.start_at); END;
CREATE TRIGGER payroll_change_after_revision AFTER UPDATE OF revision ON approved_time
BEGIN
  INSERT INTO payroll_changes (user_id, start_at)
  SELECT old.user_id, old.start_at UNION SELECT new.user_id, new.start_at;
END;
CREATE TRIGGER payroll_change_after_mark_insert AFTER INSERT ON travel_marks
BEGIN INSERT INTO payroll_changes (user_id, start_at) VALUES (new.user_id, new.start_at); END;
CREATE TRIGGER payroll_change_after_mark_delete AFTER DELETE ON travel_marks
BEGIN INSERT INTO payroll_changes (user_id, start_at) VALUES (old.user_id, old.start_at); END;
