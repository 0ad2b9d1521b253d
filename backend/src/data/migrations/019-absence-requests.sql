-- 1 when the worker asks to void the entry.
ALTER TABLE correction_requests ADD COLUMN was_absent INTEGER NOT NULL DEFAULT 0;
