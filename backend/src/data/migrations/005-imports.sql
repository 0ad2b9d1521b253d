-- An import is planned on a snapshot. This version tells its commit whether people changed since.
ALTER TABLE companies ADD COLUMN people_version INTEGER NOT NULL DEFAULT 0;

CREATE TRIGGER people_version_after_insert AFTER INSERT ON users
BEGIN
  UPDATE companies SET people_version = people_version + 1 WHERE id = new.company_id;
END;

CREATE TRIGGER people_version_after_update
AFTER UPDATE OF display_name, email, phone, role, language, time_zone, payroll_number, firm,
  external_ref, active ON users
BEGIN
  UPDATE companies SET people_version = people_version + 1 WHERE id = new.company_id;
END;

-- Finds the order that an imported row without an externalRef describes.
CREATE INDEX work_orders_by_assignee_and_start ON work_orders (assignee_id, start_at);
