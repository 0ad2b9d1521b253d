-- The role and firm that a person had before ended_at. Payroll reads them for work done until then.
CREATE TABLE past_roles (
  user_id TEXT NOT NULL REFERENCES users,
  ended_at TEXT NOT NULL,
  role TEXT NOT NULL,
  firm TEXT,
  PRIMARY KEY (user_id, ended_at)
) STRICT;

-- The entries of an issued statement, until short commits have moved them to statement_entries.
CREATE TABLE statement_entry_chunks (
  sequence INTEGER PRIMARY KEY,
  statement_id TEXT NOT NULL REFERENCES statements,
  -- JSON array
  entries TEXT NOT NULL
) STRICT;
