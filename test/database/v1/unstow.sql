-- What version 1 saved. Every later release must open this, so it is never edited.
PRAGMA user_version = 1;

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
INSERT INTO scans VALUES (1, 1799323200000, 1799323200000, 'done', 1, 96000000000, 8369967297, 87630032703, 5, 0);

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
INSERT INTO folders VALUES (1, '/storage/emulated/0/Movies', '/storage/emulated/0', 'general', NULL, 0, 0, 0, 'MOVIES');
INSERT INTO folders VALUES (2, '/storage/1A2B-3C4D/DCIM', '/storage/1A2B-3C4D', 'dcim', 'camera', 0, 0, 0, 'DCIM');
INSERT INTO folders VALUES (3, '/storage/emulated/0/Music', '/storage/emulated/0', 'general', NULL, 0, 0, 0, 'MUSIC');
INSERT INTO folders VALUES (4, '/storage/emulated/0/Download', '/storage/emulated/0', 'download', 'downloads', 0, 0, 0, 'DOWNLOAD');
INSERT INTO folders VALUES (5, '/storage/1A2B-3C4D/Download', '/storage/1A2B-3C4D', 'download', 'downloads', 0, 0, 0, 'DOWNLOAD');

CREATE TABLE runs (
  id INTEGER PRIMARY KEY,
  folder_id INTEGER NOT NULL,
  digest INTEGER
);
INSERT INTO runs VALUES (1, 1, 3475385470746115);
INSERT INTO runs VALUES (2, 3, 4096315017193586);
INSERT INTO runs VALUES (3, 4, 2677681142677396);
INSERT INTO runs VALUES (4, 2, NULL);
INSERT INTO runs VALUES (5, 5, NULL);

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
INSERT INTO file_rows VALUES (1, 1, 'film.mp4', 4294967297, 1780272000000, 1, 1, 0, NULL);
INSERT INTO file_rows VALUES (3, 2, 'song.mp3', 5000000, 1780272000000, 2, 2, 0, NULL);
INSERT INTO file_rows VALUES (4, 3, 'song.mp3', 5000000, 1780272000000, 4, 2, 0, NULL);

CREATE TABLE edits_during_scan (path TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TABLE keeps (
  path TEXT NOT NULL,
  reason TEXT NOT NULL,
  PRIMARY KEY (reason, path)
) WITHOUT ROWID;
INSERT INTO keeps VALUES ('/storage/emulated/0/Music', 'folder');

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
INSERT INTO bin_batches VALUES (1, '/storage/1A2B-3C4D', 'mylikqo0-c85lh6wg', 'retention', 1799323200000, 1801915200000, 2592000000, '41', 3600000, NULL);

CREATE TABLE bin_items (
  batch_id INTEGER NOT NULL,
  held_as TEXT NOT NULL,
  original_path TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  modified_at INTEGER NOT NULL,
  search_key TEXT,
  PRIMARY KEY (batch_id, held_as)
) WITHOUT ROWID;
INSERT INTO bin_items VALUES (1, '1-🐊.mp4', '/storage/1A2B-3C4D/DCIM/🐊.mp4', 60000000, 1780272000000, '/STORAGE/1A2B-3C4D/DCIM/🐊.MP4');
INSERT INTO bin_items VALUES (1, '2-50% #1.zip', '/storage/1A2B-3C4D/Download/50% #1.zip', 1000000, 1780272000000, NULL);

CREATE TABLE clock_mark (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  date INTEGER NOT NULL,
  boot_id TEXT NOT NULL,
  uptime_ms INTEGER NOT NULL
);
INSERT INTO clock_mark VALUES (1, 1799323200000, '41', 3600000);

CREATE TABLE samples (
  size_bytes INTEGER NOT NULL,
  path TEXT NOT NULL,
  modified_at INTEGER NOT NULL,
  sample INTEGER NOT NULL,
  PRIMARY KEY (size_bytes, path)
) WITHOUT ROWID;
INSERT INTO samples VALUES (5000000, '/storage/emulated/0/Download/song.mp3', 1780272000000, 871231137);
INSERT INTO samples VALUES (5000000, '/storage/emulated/0/Music/song.mp3', 1780272000000, 871231137);

CREATE TABLE hashes (
  size_bytes INTEGER NOT NULL,
  path TEXT NOT NULL,
  modified_at INTEGER NOT NULL,
  identity TEXT NOT NULL,
  hash TEXT NOT NULL,
  PRIMARY KEY (size_bytes, path)
) WITHOUT ROWID;
INSERT INTO hashes VALUES (5000000, '/storage/emulated/0/Download/song.mp3', 1780272000000, '/storage/emulated/0/Download/song.mp3', '5000000 song');
INSERT INTO hashes VALUES (5000000, '/storage/emulated/0/Music/song.mp3', 1780272000000, '/storage/emulated/0/Music/song.mp3', '5000000 song');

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
INSERT INTO duplicate_groups VALUES ('5000000 song', 5000000, 871231137, 1, 2, NULL);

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
INSERT INTO duplicate_files VALUES (1, 3, 'song.mp3', 5000000, 1780272000000, 2, '5000000 song', '/storage/emulated/0/Music/song.mp3');
INSERT INTO duplicate_files VALUES (2, 4, 'song.mp3', 5000000, 1780272000000, 2, '5000000 song', '/storage/emulated/0/Download/song.mp3');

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
INSERT INTO finished_steps VALUES ('duplicates', 1, 3, 0, 0);
INSERT INTO finished_steps VALUES ('photos', 1, 3, 0, 0);

CREATE TABLE revisions (
  arrivals INTEGER NOT NULL,
  edits INTEGER NOT NULL,
  choices INTEGER NOT NULL,
  duplicates_grouped INTEGER NOT NULL,
  photos_grouped INTEGER NOT NULL
);
INSERT INTO revisions VALUES (3, 9, 1, 7, 7);

CREATE TABLE snapshots (
  day TEXT PRIMARY KEY,
  used_bytes INTEGER NOT NULL,
  total_bytes INTEGER NOT NULL
) WITHOUT ROWID;
INSERT INTO snapshots VALUES ('2027-01-07', 8308967297, 64000000000);

CREATE TABLE watch_folders (
  path TEXT PRIMARY KEY,
  limit_bytes INTEGER NOT NULL,
  last_bytes INTEGER NOT NULL,
  state TEXT NOT NULL,
  readable INTEGER NOT NULL,
  measured_at INTEGER NOT NULL,
  last_alert_at INTEGER
) WITHOUT ROWID;
INSERT INTO watch_folders VALUES ('/storage/emulated/0/Download', 10000000, 5000000, 'ok', 1, 1799323200000, NULL);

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
INSERT INTO auto_clean_config VALUES (1, 1, 'daily', 3, 1, 1799377200000);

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

CREATE INDEX large_file_rows ON file_rows (run_id, size_bytes, modified_at, category, search_key)
  WHERE size_bytes >= 10000000;

CREATE VIEW files AS SELECT * FROM file_rows
  WHERE +run_id < (SELECT coalesce(min(first_run_id), 9000000000000000) FROM scans WHERE status = 'running');

CREATE TRIGGER runs_published AFTER UPDATE OF status ON scans
  WHEN new.status = 'done' AND EXISTS (SELECT 1 FROM runs WHERE id >= new.first_run_id)
  BEGIN UPDATE revisions SET arrivals = arrivals + 1, edits = edits + 1; END;

CREATE TRIGGER run_shown AFTER INSERT ON runs WHEN new.id < 0
  BEGIN UPDATE revisions SET arrivals = arrivals + 1, edits = edits + 1; END;

CREATE TRIGGER run_edited AFTER UPDATE ON runs BEGIN UPDATE revisions SET edits = edits + 1; END;

CREATE TRIGGER run_dropped AFTER DELETE ON runs BEGIN UPDATE revisions SET edits = edits + 1; END;

CREATE TRIGGER keep_added AFTER INSERT ON keeps BEGIN UPDATE revisions SET choices = choices + 1; END;

CREATE TRIGGER keep_removed AFTER DELETE ON keeps BEGIN UPDATE revisions SET choices = choices + 1; END;
