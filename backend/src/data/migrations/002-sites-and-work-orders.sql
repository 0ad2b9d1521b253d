CREATE TABLE clients (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  name TEXT NOT NULL,
  external_ref TEXT,
  search_text TEXT NOT NULL,
  UNIQUE (company_id, external_ref)
) STRICT;
CREATE INDEX clients_by_name ON clients (company_id, search_text, id);

CREATE TABLE sites (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  client_id TEXT NOT NULL REFERENCES clients,
  name TEXT NOT NULL,
  address TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  radius_m INTEGER NOT NULL,
  site_token TEXT NOT NULL UNIQUE,
  external_ref TEXT,
  deactivated_at TEXT,
  search_text TEXT NOT NULL,
  UNIQUE (company_id, external_ref)
) STRICT;
CREATE INDEX sites_by_name ON sites (company_id, search_text, id);
CREATE INDEX sites_by_client ON sites (client_id, search_text, id);

-- A punch made before the replacement can arrive after it, and still counts.
CREATE TABLE replaced_site_tokens (
  site_token TEXT PRIMARY KEY,
  site_id TEXT NOT NULL REFERENCES sites,
  replaced_at TEXT NOT NULL
) STRICT;

CREATE TABLE work_orders (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  external_ref TEXT,
  site_id TEXT NOT NULL REFERENCES sites,
  assignee_id TEXT NOT NULL REFERENCES users,
  title TEXT NOT NULL,
  description TEXT NOT NULL,
  contact_notes TEXT NOT NULL,
  start_at TEXT NOT NULL,
  end_at TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('Assigned', 'InProgress', 'Completed', 'Cancelled')),
  -- The phone's clock when the worker started or completed the order.
  started_at TEXT,
  completed_at TEXT,
  cancelled_at TEXT,
  -- Strictly increasing within a company, so that a delta misses no tie.
  updated_at TEXT NOT NULL,
  search_text TEXT NOT NULL,
  UNIQUE (company_id, external_ref),
  UNIQUE (company_id, updated_at)
) STRICT;
CREATE INDEX work_orders_delta ON work_orders (assignee_id, updated_at);

-- Orders that were taken from a user. The delta reports them, and the user may still book on them.
CREATE TABLE work_order_removals (
  user_id TEXT NOT NULL REFERENCES users,
  work_order_id TEXT NOT NULL REFERENCES work_orders,
  removed_at TEXT NOT NULL,
  PRIMARY KEY (user_id, work_order_id)
) STRICT;
