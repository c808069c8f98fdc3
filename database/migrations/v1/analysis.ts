export const ANALYSIS_TABLES = `
CREATE TABLE samples (
  size_bytes INTEGER NOT NULL,
  path TEXT NOT NULL,
  modified_at INTEGER NOT NULL,
  sample INTEGER NOT NULL,
  PRIMARY KEY (size_bytes, path)
) WITHOUT ROWID;

CREATE TABLE hashes (
  size_bytes INTEGER NOT NULL,
  path TEXT NOT NULL,
  modified_at INTEGER NOT NULL,
  identity TEXT NOT NULL,
  hash TEXT NOT NULL,
  PRIMARY KEY (size_bytes, path)
) WITHOUT ROWID;

CREATE TABLE photo_measures (
  size_bytes INTEGER NOT NULL,
  path TEXT NOT NULL,
  modified_at INTEGER NOT NULL,
  identity TEXT NOT NULL,
  hash TEXT,
  sharpness REAL,
  long_edge INTEGER,
  PRIMARY KEY (size_bytes, path)
) WITHOUT ROWID;

CREATE TABLE duplicate_groups (
  hash TEXT PRIMARY KEY,
  size_bytes INTEGER NOT NULL,
  sample INTEGER,
  first_position INTEGER NOT NULL,
  file_count INTEGER NOT NULL,
  chosen_path TEXT
) WITHOUT ROWID;

CREATE TABLE duplicate_files (
  position INTEGER PRIMARY KEY,
  folder_id INTEGER NOT NULL,
  name TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  modified_at INTEGER NOT NULL,
  kind INTEGER NOT NULL,
  hash TEXT NOT NULL,
  identity TEXT NOT NULL,
  UNIQUE (folder_id, name),
  UNIQUE (hash, identity)
);

CREATE TABLE photo_groups (
  id INTEGER PRIMARY KEY,
  keeper_position INTEGER,
  photo_count INTEGER NOT NULL,
  spare_bytes INTEGER NOT NULL
);

CREATE TABLE grouped_photos (
  position INTEGER PRIMARY KEY,
  folder_id INTEGER NOT NULL,
  name TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  modified_at INTEGER NOT NULL,
  group_id INTEGER NOT NULL,
  UNIQUE (folder_id, name)
);

CREATE TABLE keepers (path TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TABLE dismissed_cards (id TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TABLE finished_steps (
  step TEXT PRIMARY KEY,
  scan_id INTEGER NOT NULL,
  arrivals INTEGER NOT NULL,
  unread INTEGER NOT NULL,
  unusable INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE revisions (
  arrivals INTEGER NOT NULL,
  edits INTEGER NOT NULL,
  choices INTEGER NOT NULL,
  duplicates_grouped INTEGER NOT NULL,
  photos_grouped INTEGER NOT NULL
);
INSERT INTO revisions VALUES (0, 0, 0, 0, 0);

CREATE TRIGGER runs_published AFTER UPDATE OF status ON scans
  WHEN new.status = 'done' AND EXISTS (SELECT 1 FROM runs WHERE id >= new.first_run_id)
  BEGIN UPDATE revisions SET arrivals = arrivals + 1, edits = edits + 1; END;
CREATE TRIGGER run_shown AFTER INSERT ON runs WHEN new.id < 0
  BEGIN UPDATE revisions SET arrivals = arrivals + 1, edits = edits + 1; END;
CREATE TRIGGER run_edited AFTER UPDATE ON runs BEGIN UPDATE revisions SET edits = edits + 1; END;
CREATE TRIGGER run_dropped AFTER DELETE ON runs BEGIN UPDATE revisions SET edits = edits + 1; END;
CREATE TRIGGER keep_added AFTER INSERT ON keeps BEGIN UPDATE revisions SET choices = choices + 1; END;
CREATE TRIGGER keep_removed AFTER DELETE ON keeps BEGIN UPDATE revisions SET choices = choices + 1; END;
`;
