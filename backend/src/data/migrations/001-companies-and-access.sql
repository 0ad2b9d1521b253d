-- Instants are UTC ISO 8601 text with milliseconds, so they sort in time order. Ids are UUIDs.

CREATE TABLE companies (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  time_zone TEXT NOT NULL,
  currency TEXT NOT NULL,
  retention_years INTEGER NOT NULL,
  -- Incremented on every change to sites or clients. It is the ETag of their lists.
  sites_version INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  display_name TEXT NOT NULL,
  email TEXT,
  phone TEXT,
  password_hash TEXT,
  role TEXT NOT NULL CHECK (role IN ('Worker', 'Subcontractor', 'Admin')),
  language TEXT NOT NULL,
  time_zone TEXT,
  payroll_number TEXT,
  firm TEXT,
  external_ref TEXT,
  active INTEGER NOT NULL,
  search_text TEXT NOT NULL,
  UNIQUE (email, company_id),
  UNIQUE (company_id, external_ref)
) STRICT;
CREATE INDEX users_by_name ON users (company_id, search_text, id);
CREATE INDEX users_by_role ON users (company_id, role, search_text, id);
CREATE INDEX users_with_time_zone ON users (company_id, time_zone) WHERE time_zone IS NOT NULL;

CREATE TABLE devices (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  code TEXT NOT NULL UNIQUE,
  -- Null until the device first presents its install id.
  install_id_hash TEXT,
  name TEXT,
  status TEXT NOT NULL CHECK (status IN ('Pending', 'Registered', 'Revoked')),
  created_at TEXT NOT NULL,
  registered_at TEXT,
  last_sync_at TEXT,
  last_user_id TEXT REFERENCES users,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX devices_by_age ON devices (company_id, created_at, id);
CREATE INDEX devices_by_status ON devices (company_id, status, created_at, id);
CREATE INDEX devices_by_user ON devices (last_user_id);

CREATE TABLE join_codes (
  code TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  expires_at TEXT NOT NULL
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users,
  -- Null for the back office.
  device_id TEXT REFERENCES devices,
  created_at TEXT NOT NULL,
  signed_in INTEGER NOT NULL,
  -- Outlives signed_in, so that a queue can still be delivered.
  can_hand_over INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_device ON sessions (device_id);

CREATE TABLE authorization_codes (
  code_hash TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users,
  device_code TEXT NOT NULL,
  code_challenge TEXT NOT NULL,
  expires_at TEXT NOT NULL
) STRICT;

CREATE TABLE one_time_codes (
  user_id TEXT PRIMARY KEY REFERENCES users,
  code_hash TEXT NOT NULL,
  attempt_count INTEGER NOT NULL,
  expires_at TEXT NOT NULL
) STRICT;

CREATE TABLE password_links (
  key_hash TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users,
  expires_at TEXT NOT NULL
) STRICT;
CREATE INDEX password_links_by_user ON password_links (user_id);

CREATE TABLE api_keys (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  name TEXT NOT NULL,
  key_hash TEXT NOT NULL UNIQUE,
  -- The last characters of the key, by which an administrator can recognise it.
  key_suffix TEXT NOT NULL,
  access TEXT NOT NULL CHECK (access IN ('ReadOnly', 'ReadWrite')),
  created_at TEXT NOT NULL,
  revoked_at TEXT,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX api_keys_by_age ON api_keys (company_id, created_at, id);

CREATE TABLE audit_events (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  at TEXT NOT NULL,
  actor_type TEXT NOT NULL CHECK (actor_type IN ('Administrator', 'ApiKey', 'Operator')),
  actor_id TEXT,
  actor_name TEXT NOT NULL,
  action TEXT NOT NULL,
  subject_type TEXT NOT NULL,
  subject_id TEXT NOT NULL,
  subject_name TEXT NOT NULL,
  -- JSON: { field: { before, after } }
  changes TEXT NOT NULL,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX audit_events_by_time ON audit_events (company_id, at, id);
