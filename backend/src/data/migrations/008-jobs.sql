-- The orders of one crew share a job_id. An order that was created alone has its own id there.
ALTER TABLE work_orders ADD COLUMN job_id TEXT;
UPDATE work_orders SET job_id = id;

-- The jobs of a weekly repetition.
CREATE TABLE series_jobs (
  job_id TEXT PRIMARY KEY,
  series_id TEXT NOT NULL,
  week_index INTEGER NOT NULL,
  UNIQUE (series_id, week_index)
) STRICT;

CREATE INDEX work_orders_by_job ON work_orders (job_id);
CREATE INDEX work_orders_list ON work_orders (company_id, start_at, id);
CREATE INDEX work_orders_list_by_status ON work_orders (company_id, status, start_at, id);
CREATE INDEX work_orders_list_by_site ON work_orders (company_id, site_id, start_at, id);
-- The longest duration gives a query for overlapping orders its lower bound on start_at.
CREATE INDEX work_orders_by_duration
  ON work_orders (company_id, unixepoch(end_at) - unixepoch(start_at));
