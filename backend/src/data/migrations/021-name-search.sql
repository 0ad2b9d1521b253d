-- The rows above last_row_id are new to a search index. An insert trigger would tell the same, but
-- lengthen the commit of an import. A deletion lowers the value, because SQLite reuses rowids.
CREATE TABLE search_progress (table_name TEXT PRIMARY KEY, last_row_id INTEGER NOT NULL) STRICT;

INSERT INTO search_progress SELECT 'work_orders', coalesce(max(rowid), 0) FROM work_orders;
DROP TRIGGER work_orders_search_after_insert;
DROP TRIGGER work_orders_search_after_delete;
CREATE TRIGGER work_orders_search_after_delete AFTER DELETE ON work_orders
BEGIN
  INSERT INTO work_orders_search_backlog VALUES (old.rowid) ON CONFLICT DO NOTHING;
  UPDATE search_progress
  SET last_row_id = min(last_row_id, coalesce((SELECT max(rowid) FROM work_orders), 0))
  WHERE table_name = 'work_orders';
END;

INSERT INTO search_progress SELECT 'expenses', coalesce(max(rowid), 0) FROM expenses;
DROP TRIGGER expenses_search_after_insert;
DROP TRIGGER expenses_search_after_delete;
CREATE TRIGGER expenses_search_after_delete AFTER DELETE ON expenses
BEGIN
  INSERT INTO expenses_search_backlog VALUES (old.rowid) ON CONFLICT DO NOTHING;
  UPDATE search_progress
  SET last_row_id = min(last_row_id, coalesce((SELECT max(rowid) FROM expenses), 0))
  WHERE table_name = 'expenses';
END;

INSERT INTO search_progress SELECT 'audit_events', coalesce(max(rowid), 0) FROM audit_events;
DROP TRIGGER audit_events_search_after_insert;
DROP TRIGGER audit_events_search_after_delete;
CREATE TRIGGER audit_events_search_after_delete AFTER DELETE ON audit_events
BEGIN
  INSERT INTO audit_events_search_backlog VALUES (old.rowid) ON CONFLICT DO NOTHING;
  UPDATE search_progress
  SET last_row_id = min(last_row_id, coalesce((SELECT max(rowid) FROM audit_events), 0))
  WHERE table_name = 'audit_events';
END;

INSERT INTO search_progress VALUES ('users', 0);
CREATE VIRTUAL TABLE users_search USING fts5 (
  search_text, content = '', contentless_delete = 1, detail = none,
  tokenize = 'trigram case_sensitive 1'
);
CREATE VIRTUAL TABLE users_trigrams USING fts5vocab (users_search, instance);
CREATE TABLE users_search_backlog (row_id INTEGER PRIMARY KEY) STRICT;
CREATE TRIGGER users_search_after_update AFTER UPDATE OF search_text ON users
WHEN new.search_text <> old.search_text
BEGIN INSERT INTO users_search_backlog VALUES (new.rowid) ON CONFLICT DO NOTHING; END;
CREATE TRIGGER users_search_after_delete AFTER DELETE ON users
BEGIN
  INSERT INTO users_search_backlog VALUES (old.rowid) ON CONFLICT DO NOTHING;
  UPDATE search_progress
  SET last_row_id = min(last_row_id, coalesce((SELECT max(rowid) FROM users), 0))
  WHERE table_name = 'users';
END;

INSERT INTO search_progress VALUES ('clients', 0);
CREATE VIRTUAL TABLE clients_search USING fts5 (
  search_text, content = '', contentless_delete = 1, detail = none,
  tokenize = 'trigram case_sensitive 1'
);
CREATE VIRTUAL TABLE clients_trigrams USING fts5vocab (clients_search, instance);
CREATE TABLE clients_search_backlog (row_id INTEGER PRIMARY KEY) STRICT;
CREATE TRIGGER clients_search_after_update AFTER UPDATE OF search_text ON clients
WHEN new.search_text <> old.search_text
BEGIN INSERT INTO clients_search_backlog VALUES (new.rowid) ON CONFLICT DO NOTHING; END;
CREATE TRIGGER clients_search_after_delete AFTER DELETE ON clients
BEGIN
  INSERT INTO clients_search_backlog VALUES (old.rowid) ON CONFLICT DO NOTHING;
  UPDATE search_progress
  SET last_row_id = min(last_row_id, coalesce((SELECT max(rowid) FROM clients), 0))
  WHERE table_name = 'clients';
END;

INSERT INTO search_progress VALUES ('sites', 0);
CREATE VIRTUAL TABLE sites_search USING fts5 (
  search_text, content = '', contentless_delete = 1, detail = none,
  tokenize = 'trigram case_sensitive 1'
);
CREATE VIRTUAL TABLE sites_trigrams USING fts5vocab (sites_search, instance);
CREATE TABLE sites_search_backlog (row_id INTEGER PRIMARY KEY) STRICT;
CREATE TRIGGER sites_search_after_update AFTER UPDATE OF search_text ON sites
WHEN new.search_text <> old.search_text
BEGIN INSERT INTO sites_search_backlog VALUES (new.rowid) ON CONFLICT DO NOTHING; END;
CREATE TRIGGER sites_search_after_delete AFTER DELETE ON sites
BEGIN
  INSERT INTO sites_search_backlog VALUES (old.rowid) ON CONFLICT DO NOTHING;
  UPDATE search_progress
  SET last_row_id = min(last_row_id, coalesce((SELECT max(rowid) FROM sites), 0))
  WHERE table_name = 'sites';
END;

INSERT INTO search_progress VALUES ('devices', 0);
CREATE VIRTUAL TABLE devices_search USING fts5 (
  search_text, content = '', contentless_delete = 1, detail = none,
  tokenize = 'trigram case_sensitive 1'
);
CREATE VIRTUAL TABLE devices_trigrams USING fts5vocab (devices_search, instance);
CREATE TABLE devices_search_backlog (row_id INTEGER PRIMARY KEY) STRICT;
CREATE TRIGGER devices_search_after_update AFTER UPDATE OF search_text ON devices
WHEN new.search_text <> old.search_text
BEGIN INSERT INTO devices_search_backlog VALUES (new.rowid) ON CONFLICT DO NOTHING; END;
CREATE TRIGGER devices_search_after_delete AFTER DELETE ON devices
BEGIN
  INSERT INTO devices_search_backlog VALUES (old.rowid) ON CONFLICT DO NOTHING;
  UPDATE search_progress
  SET last_row_id = min(last_row_id, coalesce((SELECT max(rowid) FROM devices), 0))
  WHERE table_name = 'devices';
END;

-- Punches wait for the commit of an import, whose length follows the number and size of these indexes.
DROP INDEX work_orders_not_started;
DROP INDEX work_orders_by_assignee_and_start;
CREATE INDEX work_orders_by_assignee_and_start ON work_orders (assignee_id, start_at, end_at);
DROP INDEX work_orders_list_by_site;
CREATE INDEX work_orders_list_by_site ON work_orders (site_id, start_at);

-- Takes half the time of an insert into change_input. A new order's id is never in the feed already.
DROP TRIGGER change_after_order_insert;
CREATE TRIGGER change_after_order_insert AFTER INSERT ON work_orders
BEGIN
  INSERT INTO changes (company_id, sequence, type, record_id)
  VALUES (
    new.company_id,
    coalesce((SELECT max(sequence) FROM changes WHERE company_id = new.company_id), 0) + 1,
    'WorkOrder',
    new.id
  );
END;
