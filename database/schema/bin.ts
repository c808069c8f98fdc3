import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Hold } from '../../domain/bin/terms';

/** A copy of what the records on disk say, for paging and for volumes that are away. */
export const binBatches = sqliteTable('bin_batches', {
  id: integer('id').primaryKey(),
  volume: text('volume').notNull(),
  /** Its folder in the volume's bin. Null when Android holds the files. */
  batch: text('folder'),
  hold: text('hold').$type<Hold>().notNull(),
  deletedAt: integer('deleted_at').notNull(),
  expiresAt: integer('expires_at'),
  stayMs: integer('stay_ms'),
  bootId: text('boot_id'),
  uptimeMs: integer('uptime_ms'),
  /** When the owner saw it in the bin after a leap in the date. */
  seenAt: integer('seen_at'),
});

export const binItems = sqliteTable('bin_items', {
  batchId: integer('batch_id').notNull(),
  heldAs: text('held_as').notNull(),
  originalPath: text('original_path').notNull(),
  sizeBytes: integer('size_bytes').notNull(),
  modifiedAt: integer('modified_at').notNull(),
  searchKey: text('search_key'),
});

export const clockMark = sqliteTable('clock_mark', {
  id: integer('id').primaryKey(),
  date: integer('date').notNull(),
  bootId: text('boot_id').notNull(),
  uptimeMs: integer('uptime_ms').notNull(),
});
