-- No index, because it would cost every punch a write and only `admin verify` reads in this order.
ALTER TABLE punches ADD COLUMN receipt_number INTEGER;
ALTER TABLE punches ADD COLUMN receipt_hash BLOB;

-- The newest receipt of each company.
CREATE TABLE receipt_chain_heads (
  company_id TEXT PRIMARY KEY REFERENCES companies,
  number INTEGER NOT NULL,
  hash BLOB NOT NULL,
  -- Keyed, and overwritten by each punch, so the head cannot be moved back without the key.
  signature BLOB NOT NULL
) STRICT, WITHOUT ROWID;

-- What remains of a punch after the retention period.
CREATE TABLE erased_punches (
  company_id TEXT NOT NULL REFERENCES companies,
  number INTEGER NOT NULL,
  hash BLOB NOT NULL,
  -- Keyed, so a deletion cannot be presented as an erasure without the key.
  signature BLOB NOT NULL,
  PRIMARY KEY (company_id, number)
) STRICT, WITHOUT ROWID;
