-- Each entry as the office last approved it. Payroll and client statements read only this table, so
-- a late punch changes neither until a person has approved the result.
CREATE TABLE approved_time (
  -- No foreign key: a merge can delete the entry. Approving its successor withdraws this row.
  entry_id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  user_id TEXT NOT NULL REFERENCES users,
  start_at TEXT NOT NULL,
  end_at TEXT NOT NULL,
  minutes INTEGER NOT NULL,
  site_id TEXT,
  out_site_id TEXT,
  work_order_id TEXT,
  out_reason TEXT,
  -- 1 once the entry has been voided or superseded. The row stays, so that exports can reverse it.
  withdrawn INTEGER NOT NULL,
  -- Starts at 1, and is incremented by every change to the row.
  revision INTEGER NOT NULL,
  approved_at TEXT NOT NULL
) STRICT;
CREATE INDEX approved_time_by_user ON approved_time (user_id, start_at);
