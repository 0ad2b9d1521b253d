-- A search index is updated in the background from its backlog, because indexing in the trigger
-- would lengthen the commit of an import, for which punches wait.
CREATE VIRTUAL TABLE work_orders_search USING fts5 (
  search_text, content = '', contentless_delete = 1, detail = none,
  tokenize = 'trigram case_sensitive 1'
);
CREATE VIRTUAL TABLE work_orders_trigrams USING fts5vocab (work_orders_search, instance);
CREATE TABLE work_orders_search_backlog (row_id INTEGER PRIMARY KEY) STRICT;
CREATE TRIGGER work_orders_search_after_insert AFTER INSERT ON work_orders
BEGIN INSERT INTO work_orders_search_backlog VALUES (new.rowid) ON CONFLICT DO NOTHING; END;
CREATE TRIGGER work_orders_search_after_update AFTER UPDATE OF search_text ON work_orders
WHEN new.search_text <> old.search_text
BEGIN INSERT INTO work_orders_search_backlog VALUES (new.rowid) ON CONFLICT DO NOTHING; END;
CREATE TRIGGER work_orders_search_after_delete AFTER DELETE ON work_orders
BEGIN INSERT INTO work_orders_search_backlog VALUES (old.rowid) ON CONFLICT DO NOTHING; END;
INSERT INTO work_orders_search_backlog SELECT rowid FROM work_orders;

CREATE VIRTUAL TABLE expenses_search USING fts5 (
  search_text, content = '', contentless_delete = 1, detail = none,
  tokenize = 'trigram case_sensitive 1'
);
CREATE VIRTUAL TABLE expenses_trigrams USING fts5vocab (expenses_search, instance);
CREATE TABLE expenses_search_backlog (row_id INTEGER PRIMARY KEY) STRICT;
CREATE TRIGGER expenses_search_after_insert AFTER INSERT ON expenses
BEGIN INSERT INTO expenses_search_backlog VALUES (new.rowid) ON CONFLICT DO NOTHING; END;
CREATE TRIGGER expenses_search_after_update AFTER UPDATE OF search_text ON expenses
WHEN new.search_text <> old.search_text
BEGIN INSERT INTO expenses_search_backlog VALUES (new.rowid) ON CONFLICT DO NOTHING; END;
CREATE TRIGGER expenses_search_after_delete AFTER DELETE ON expenses
BEGIN INSERT INTO expenses_search_backlog VALUES (old.rowid) ON CONFLICT DO NOTHING; END;
INSERT INTO expenses_search_backlog SELECT rowid FROM expenses;

CREATE VIRTUAL TABLE audit_events_search USING fts5 (
  search_text, content = '', contentless_delete = 1, detail = none,
  tokenize = 'trigram case_sensitive 1'
);
CREATE VIRTUAL TABLE audit_events_trigrams USING fts5vocab (audit_events_search, instance);
CREATE TABLE audit_events_search_backlog (row_id INTEGER PRIMARY KEY) STRICT;
CREATE TRIGGER audit_events_search_after_insert AFTER INSERT ON audit_events
BEGIN INSERT INTO audit_events_search_backlog VALUES (new.rowid) ON CONFLICT DO NOTHING; END;
CREATE TRIGGER audit_events_search_after_update AFTER UPDATE OF search_text ON audit_events
WHEN new.search_text <> old.search_text
BEGIN INSERT INTO audit_events_search_backlog VALUES (new.rowid) ON CONFLICT DO NOTHING; END;
CREATE TRIGGER audit_events_search_after_delete AFTER DELETE ON audit_events
BEGIN INSERT INTO audit_events_search_backlog VALUES (old.rowid) ON CONFLICT DO NOTHING; END;
INSERT INTO audit_events_search_backlog SELECT rowid FROM audit_events;

CREATE INDEX time_entries_list_by_site ON time_entries (site_id, start_at, id, end_at);
CREATE INDEX time_entries_before_break ON time_entries (company_id, end_at) WHERE out_reason = 'Break';

-- Each index that holds every order lengthens the commit of an import.
DROP INDEX work_orders_by_duration;
CREATE INDEX work_orders_by_duration
  ON work_orders (company_id, unixepoch(end_at) - unixepoch(start_at))
  WHERE unixepoch(end_at) - unixepoch(start_at) > 43200;
