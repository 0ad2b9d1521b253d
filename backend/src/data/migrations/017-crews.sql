-- A replaced lead is kept, because a punch made before the replacement can arrive after it.
CREATE TABLE job_leads (
  job_id TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  replaced_at TEXT,
  PRIMARY KEY (job_id, user_id)
) STRICT;
CREATE INDEX job_leads_by_user ON job_leads (user_id);

ALTER TABLE work_orders ADD COLUMN contact_phone TEXT;

-- Null for a person's own punch.
ALTER TABLE punches ADD COLUMN lead_id TEXT;
ALTER TABLE punches ADD COLUMN lead_name TEXT;
CREATE INDEX punches_by_lead ON punches (lead_id) WHERE lead_id IS NOT NULL;
ALTER TABLE time_entries ADD COLUMN in_lead_name TEXT;
ALTER TABLE time_entries ADD COLUMN out_lead_name TEXT;
