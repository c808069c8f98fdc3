import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Frequency } from '../../domain/autoClean';
import type { WatchState } from '../../domain/watch';

/** The key of a table that holds one row. */
const onlyRow = () => integer('id').primaryKey().default(1);

export const snapshots = sqliteTable('snapshots', {
  day: text('day').primaryKey(),
  usedBytes: integer('used_bytes').notNull(),
  totalBytes: integer('total_bytes').notNull(),
});

export const watchFolders = sqliteTable('watch_folders', {
  path: text('path').primaryKey(),
  limitBytes: integer('limit_bytes').notNull(),
  lastBytes: integer('last_bytes').notNull(),
  state: text('state').$type<WatchState>().notNull(),
  readable: integer('readable', { mode: 'boolean' }).notNull(),
  measuredAt: integer('measured_at').notNull(),
  lastAlertAt: integer('last_alert_at'),
});

/** When the background job last went through the watch list. */
export const watchCheck = sqliteTable('watch_check', {
  id: onlyRow(),
  checkedAt: integer('checked_at').notNull(),
});

export const autoCleanConfig = sqliteTable('auto_clean_config', {
  id: onlyRow(),
  enabled: integer('enabled', { mode: 'boolean' }).notNull(),
  frequency: text('frequency').$type<Frequency>().notNull(),
  hour: integer('hour').notNull(),
  purgeExpired: integer('purge_expired', { mode: 'boolean' }).notNull(),
  dueAt: integer('due_at'),
});

export const autoCleanRun = sqliteTable('auto_clean_run', {
  id: onlyRow(),
  lastRunAt: integer('last_run_at').notNull(),
  delayMs: integer('delay_ms').notNull(),
  lastFreedBytes: integer('last_freed_bytes').notNull(),
  movedCount: integer('moved_count').notNull(),
  leftCount: integer('left_count').notNull(),
  purgedBytes: integer('purged_bytes').notNull(),
  problem: text('problem'),
});
