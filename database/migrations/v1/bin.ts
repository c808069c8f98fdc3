export const BIN_TABLES = `
CREATE TABLE bin_batches (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  volume TEXT NOT NULL,
  folder TEXT,
  hold TEXT NOT NULL,
  deleted_at INTEGER NOT NULL,
  expires_at INTEGER,
  stay_ms INTEGER,
  boot_id TEXT,
  uptime_ms INTEGER,
  seen_at INTEGER,
  UNIQUE (volume, folder)
);

CREATE TABLE bin_items (
  batch_id INTEGER NOT NULL,
  held_as TEXT NOT NULL,
  original_path TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  modified_at INTEGER NOT NULL,
  search_key TEXT,
  PRIMARY KEY (batch_id, held_as)
) WITHOUT ROWID;

CREATE TABLE clock_mark (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  date INTEGER NOT NULL,
  boot_id TEXT NOT NULL,
  uptime_ms INTEGER NOT NULL
);
`;
