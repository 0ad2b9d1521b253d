-- Append-only. Entries are derived from these rows.
CREATE TABLE punches (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  user_id TEXT NOT NULL REFERENCES users,
  device_id TEXT REFERENCES devices,
  type TEXT NOT NULL CHECK (type IN ('In', 'Out')),
  method TEXT NOT NULL,
  reason TEXT,
  at TEXT NOT NULL,
  claimed_at TEXT,
  server_at TEXT NOT NULL,
  site_id TEXT REFERENCES sites,
  work_order_id TEXT REFERENCES work_orders,
  -- No foreign key: an Out can arrive before its In.
  in_punch_id TEXT,
  lat REAL,
  lng REAL,
  accuracy_m REAL,
  -- The values that the punch was judged by. The site's pin and radius can change later.
  distance_m INTEGER,
  radius_m INTEGER,
  note TEXT,
  -- JSON array
  flags TEXT NOT NULL
) STRICT;
CREATE INDEX punches_by_user ON punches (user_id, at);
CREATE INDEX punches_by_in ON punches (in_punch_id) WHERE in_punch_id IS NOT NULL;

-- Keyed by punch, because an entry's id changes when a late punch is merged into it.
CREATE TABLE punch_notes (
  punch_id TEXT PRIMARY KEY REFERENCES punches,
  note TEXT NOT NULL,
  handed_over INTEGER NOT NULL
) STRICT;

CREATE TABLE rejected_punches (
  id TEXT NOT NULL,
  company_id TEXT NOT NULL REFERENCES companies,
  user_id TEXT NOT NULL REFERENCES users,
  server_at TEXT NOT NULL,
  reject_reason TEXT NOT NULL,
  -- JSON: the row that reinstating inserts into punches. For a malformed punch, its valid fields.
  punch TEXT NOT NULL,
  PRIMARY KEY (id, user_id)
) STRICT;
CREATE INDEX rejected_punches_by_time ON rejected_punches (company_id, server_at, id);
CREATE INDEX rejected_punches_by_user ON rejected_punches (user_id, server_at);

CREATE TABLE time_entries (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  user_id TEXT NOT NULL REFERENCES users,
  in_punch_id TEXT,
  out_punch_id TEXT,
  start_at TEXT NOT NULL,
  end_at TEXT,
  minutes INTEGER NOT NULL,
  site_id TEXT,
  out_site_id TEXT,
  work_order_id TEXT,
  in_method TEXT,
  out_method TEXT,
  in_reason TEXT,
  out_reason TEXT,
  note TEXT,
  -- JSON array
  flags TEXT NOT NULL,
  status TEXT NOT NULL,
  -- Covers every punch of the entry. It bounds what a new punch must derive again.
  extent_from TEXT NOT NULL,
  extent_to TEXT NOT NULL
) STRICT;
CREATE INDEX time_entries_by_user ON time_entries (user_id, extent_to);
CREATE INDEX time_entries_by_start ON time_entries (company_id, start_at, id);
CREATE INDEX time_entries_open ON time_entries (company_id, user_id) WHERE end_at IS NULL;
CREATE INDEX time_entries_unresolved ON time_entries (company_id, start_at, id)
  WHERE status IN ('Open', 'NeedsReview');
