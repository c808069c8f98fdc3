export const UPKEEP_TABLES = `
CREATE TABLE snapshots (
  day TEXT PRIMARY KEY,
  used_bytes INTEGER NOT NULL,
  total_bytes INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE watch_folders (
  path TEXT PRIMARY KEY,
  limit_bytes INTEGER NOT NULL,
  last_bytes INTEGER NOT NULL,
  state TEXT NOT NULL,
  readable INTEGER NOT NULL,
  measured_at INTEGER NOT NULL,
  last_alert_at INTEGER
) WITHOUT ROWID;

CREATE TABLE watch_check (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  checked_at INTEGER NOT NULL
);

CREATE TABLE auto_clean_config (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  enabled INTEGER NOT NULL,
  frequency TEXT NOT NULL,
  hour INTEGER NOT NULL,
  purge_expired INTEGER NOT NULL,
  due_at INTEGER
);

CREATE TABLE auto_clean_run (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  last_run_at INTEGER NOT NULL,
  delay_ms INTEGER NOT NULL,
  last_freed_bytes INTEGER NOT NULL,
  moved_count INTEGER NOT NULL,
  left_count INTEGER NOT NULL,
  purged_bytes INTEGER NOT NULL,
  problem TEXT
);
`;
