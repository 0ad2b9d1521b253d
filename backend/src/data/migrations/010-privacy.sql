-- Set when the retention period has ended and the person's remaining records have been erased.
ALTER TABLE deletion_requests ADD COLUMN purged_at TEXT;
CREATE INDEX deletion_requests_by_user ON deletion_requests (user_id, requested_at);
CREATE INDEX audit_events_by_actor ON audit_events (actor_id);

-- A row is deleted once the SMTP server has accepted its message.
CREATE TABLE mail_outbox (
  id TEXT PRIMARY KEY,
  recipient TEXT NOT NULL,
  subject TEXT NOT NULL,
  text TEXT NOT NULL,
  created_at TEXT NOT NULL,
  attempt_count INTEGER NOT NULL,
  next_attempt_at TEXT NOT NULL
) STRICT;

-- Photo files that lost a reference. Each is deleted unless another record still has that content.
CREATE TABLE released_photos (sha256 TEXT PRIMARY KEY) STRICT;
CREATE TRIGGER release_receipt_photo AFTER DELETE ON receipt_photos WHEN old.sha256 IS NOT NULL
BEGIN INSERT INTO released_photos VALUES (old.sha256) ON CONFLICT DO NOTHING; END;

-- The phone of an erased person can still hand over its queue. The hours count, but the position
-- and the device are not kept.
CREATE TRIGGER redact_late_punch AFTER INSERT ON punches
WHEN (SELECT email IS NULL FROM users WHERE id = new.user_id)
BEGIN
  UPDATE punches SET lat = NULL, lng = NULL, accuracy_m = NULL, device_id = NULL WHERE id = new.id;
END;

CREATE TRIGGER redact_late_rejected_punch AFTER INSERT ON rejected_punches
WHEN (SELECT email IS NULL FROM users WHERE id = new.user_id)
BEGIN
  UPDATE rejected_punches
  SET punch = json_replace(punch, '$.lat', NULL, '$.lng', NULL, '$.accuracyM', NULL, '$.deviceId', NULL)
  WHERE id = new.id AND user_id = new.user_id;
END;
