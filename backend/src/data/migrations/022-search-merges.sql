-- An automatic merge after many changed rows held one commit for most of a second. The background
-- job merges instead, a few pages at a time.
INSERT INTO users_search (users_search, rank) VALUES ('automerge', 0);
INSERT INTO clients_search (clients_search, rank) VALUES ('automerge', 0);
INSERT INTO sites_search (sites_search, rank) VALUES ('automerge', 0);
INSERT INTO devices_search (devices_search, rank) VALUES ('automerge', 0);
INSERT INTO work_orders_search (work_orders_search, rank) VALUES ('automerge', 0);
INSERT INTO expenses_search (expenses_search, rank) VALUES ('automerge', 0);
INSERT INTO audit_events_search (audit_events_search, rank) VALUES ('automerge', 0);
