-- Append-only. The latest correction of an entry overrides what its punches say.
CREATE TABLE corrections (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  company_id TEXT NOT NULL REFERENCES companies,
  user_id TEXT NOT NULL REFERENCES users,
  -- The id of an added entry, or of a punch. The correction follows that punch through any merge.
  entry_id TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('Added', 'Amended', 'Voided')),
  -- JSON: { startAt, endAt, siteId } or null
  times_before TEXT NOT NULL,
  times_after TEXT NOT NULL,
  -- JSON array of { type, at }
  seen_punch_times TEXT NOT NULL,
  seen_correction_count INTEGER NOT NULL,
  reason TEXT NOT NULL,
  actor_id TEXT,
  actor_name TEXT NOT NULL,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX corrections_by_entry ON corrections (entry_id);
CREATE INDEX corrections_by_user ON corrections (user_id, at);

CREATE TABLE correction_requests (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  user_id TEXT NOT NULL REFERENCES users,
  -- Null for missing time. No foreign key: a merge can delete the entry.
  entry_id TEXT,
  site_id TEXT NOT NULL REFERENCES sites,
  start_at TEXT NOT NULL,
  end_at TEXT NOT NULL,
  reason TEXT NOT NULL,
  handed_over INTEGER NOT NULL,
  requested_at TEXT NOT NULL,
  status TEXT NOT NULL,
  answer TEXT,
  decided_by TEXT,
  decided_at TEXT
) STRICT;
CREATE INDEX correction_requests_by_user ON correction_requests (user_id, requested_at);
CREATE INDEX correction_requests_open ON correction_requests (company_id) WHERE status = 'Open';

-- The kind of the correction that is in effect.
ALTER TABLE time_entries ADD COLUMN correction TEXT;

-- Set once the office has decided that the punch stays rejected.
ALTER TABLE rejected_punches ADD COLUMN dismiss_reason TEXT;
