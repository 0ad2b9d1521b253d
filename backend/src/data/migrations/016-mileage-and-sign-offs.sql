CREATE TABLE mileage_rates (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  -- A calendar date, YYYY-MM-DD.
  valid_from TEXT NOT NULL,
  unit TEXT NOT NULL CHECK (unit IN ('km', 'mi')),
  -- Decimal text, in major units of currency.
  rate TEXT NOT NULL,
  currency TEXT NOT NULL,
  UNIQUE (company_id, valid_from)
) STRICT;

-- JSON: the trip and the rate at which it was priced. Null for a receipt.
ALTER TABLE expenses ADD COLUMN mileage TEXT;

-- One item per line.
ALTER TABLE work_orders ADD COLUMN checklist TEXT NOT NULL DEFAULT '';

CREATE TABLE sign_offs (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies,
  user_id TEXT NOT NULL REFERENCES users,
  work_order_id TEXT NOT NULL REFERENCES work_orders ON DELETE CASCADE,
  at TEXT NOT NULL,
  received_at TEXT NOT NULL,
  handed_over INTEGER NOT NULL,
  -- JSON: the items as the worker saw them, each with its state.
  checklist TEXT NOT NULL,
  notes TEXT NOT NULL,
  customer_name TEXT NOT NULL,
  -- JSON: strokes of [x, y] points. Empty when the customer did not sign.
  signature TEXT NOT NULL
) STRICT;
CREATE INDEX sign_offs_by_order ON sign_offs (work_order_id);
CREATE INDEX sign_offs_by_user ON sign_offs (user_id, at);

CREATE TABLE sign_off_photos (
  sign_off_id TEXT NOT NULL REFERENCES sign_offs ON DELETE CASCADE,
  id TEXT NOT NULL,
  position INTEGER NOT NULL,
  stage TEXT NOT NULL CHECK (stage IN ('Before', 'After')),
  -- These three are null until the photo has been uploaded.
  sha256 TEXT,
  width_px INTEGER,
  bytes INTEGER,
  PRIMARY KEY (sign_off_id, id)
) STRICT;
CREATE INDEX sign_off_photos_by_content ON sign_off_photos (sha256);

CREATE TRIGGER release_sign_off_photo AFTER DELETE ON sign_off_photos WHEN old.sha256 IS NOT NULL
BEGIN INSERT INTO released_photos VALUES (old.sha256) ON CONFLICT DO NOTHING; END;
