-- A file is stored in parts, one per commit. It counts only when all of its parts are there.
CREATE TABLE new_payroll_files (
  batch_id TEXT NOT NULL REFERENCES payroll_batches,
  type TEXT NOT NULL,
  part_index INTEGER NOT NULL,
  part_count INTEGER NOT NULL,
  gzip BLOB NOT NULL,
  PRIMARY KEY (batch_id, type, part_index)
) STRICT;

INSERT INTO new_payroll_files SELECT batch_id, type, 0, 1, gzip FROM payroll_files;
DROP TABLE payroll_files;
ALTER TABLE new_payroll_files RENAME TO payroll_files;
