export const FILE_TABLES = `
CREATE TABLE scans (
  id INTEGER PRIMARY KEY,
  started_at INTEGER NOT NULL,
  finished_at INTEGER,
  status TEXT NOT NULL,
  first_run_id INTEGER NOT NULL,
  total_bytes INTEGER NOT NULL DEFAULT 0,
  used_bytes INTEGER NOT NULL DEFAULT 0,
  free_bytes INTEGER NOT NULL DEFAULT 0,
  file_count INTEGER NOT NULL DEFAULT 0,
  skipped INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE folders (
  id INTEGER PRIMARY KEY,
  path TEXT NOT NULL UNIQUE,
  volume TEXT NOT NULL,
  area TEXT NOT NULL,
  source TEXT,
  hidden INTEGER NOT NULL,
  transient INTEGER NOT NULL,
  disposable INTEGER NOT NULL,
  search_key TEXT NOT NULL
);

CREATE TABLE runs (
  id INTEGER PRIMARY KEY,
  folder_id INTEGER NOT NULL,
  digest INTEGER
);

CREATE TABLE file_rows (
  folder_id INTEGER NOT NULL,
  run_id INTEGER NOT NULL,
  name TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  modified_at INTEGER NOT NULL,
  category INTEGER NOT NULL,
  kind INTEGER NOT NULL,
  caution INTEGER NOT NULL,
  search_key TEXT,
  PRIMARY KEY (folder_id, run_id, name)
) WITHOUT ROWID;

-- Covers the Large files queries. run_id comes first so that a scan appends to the index.
CREATE INDEX large_file_rows ON file_rows (run_id, size_bytes, modified_at, category, search_key)
  WHERE size_bytes >= 10000000;

CREATE VIEW files AS SELECT * FROM file_rows
  WHERE +run_id < (SELECT coalesce(min(first_run_id), 9000000000000000) FROM scans WHERE status = 'running');

CREATE TABLE edits_during_scan (path TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TABLE keeps (
  path TEXT NOT NULL,
  reason TEXT NOT NULL,
  PRIMARY KEY (reason, path)
) WITHOUT ROWID;
`;
