import { customType, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { CATEGORIES } from '../../domain/category';
import { FILE_KINDS } from '../../domain/fileKind';
import type { Place, Source } from '../../domain/place';

/** Stored as its position in `values`: one byte for each of a million files. */
const ordinal = <Value>(name: string, values: readonly Value[]) =>
  customType<{ data: Value; driverData: number }>({
    dataType: () => 'integer',
    toDriver: (value) => values.indexOf(value),
    fromDriver: (position) => values[position] as Value,
  })(name);

export const scans = sqliteTable('scans', {
  id: integer('id').primaryKey(),
  startedAt: integer('started_at').notNull(),
  finishedAt: integer('finished_at'),
  status: text('status').$type<'running' | 'done' | 'cancelled' | 'failed'>().notNull(),
  /** While the scan is running, runs from this one on are staged and `files` hides them. */
  firstRunId: integer('first_run_id').notNull(),
  totalBytes: integer('total_bytes').notNull().default(0),
  usedBytes: integer('used_bytes').notNull().default(0),
  freeBytes: integer('free_bytes').notNull().default(0),
  fileCount: integer('file_count').notNull().default(0),
  skipped: integer('skipped').notNull().default(0),
});

export type Scan = typeof scans.$inferSelect;

/** Only folders that hold files of their own. */
export const folders = sqliteTable('folders', {
  id: integer('id').primaryKey(),
  path: text('path').notNull(),
  volume: text('volume').notNull(),
  area: text('area').$type<Place['area']>().notNull(),
  source: text('source').$type<Source>(),
  hidden: integer('hidden', { mode: 'boolean' }).notNull(),
  transient: integer('transient', { mode: 'boolean' }).notNull(),
  disposable: integer('disposable', { mode: 'boolean' }).notNull(),
  searchKey: text('search_key').notNull(),
});

/** A run with a negative id shows at once. One without a digest is replaced by the next scan. */
export const runs = sqliteTable('runs', {
  id: integer('id').primaryKey(),
  folderId: integer('folder_id').notNull(),
  digest: integer('digest'),
});

const fileColumns = () => ({
  folderId: integer('folder_id').notNull(),
  runId: integer('run_id').notNull(),
  name: text('name').notNull(),
  sizeBytes: integer('size_bytes').notNull(),
  modifiedAt: integer('modified_at').notNull(),
  category: ordinal('category', CATEGORIES).notNull(),
  kind: ordinal('kind', FILE_KINDS).notNull(),
  caution: integer('caution', { mode: 'boolean' }).notNull(),
  /** Null when the name is plain ASCII, and so is its own key. */
  searchKey: text('search_key'),
});

/** Published and staged rows together. Only for writing. */
export const fileRows = sqliteTable('file_rows', fileColumns());

/** A view of the published rows. Every read goes through it. */
export const files = sqliteTable('files', fileColumns());

export const editsDuringScan = sqliteTable('edits_during_scan', {
  path: text('path').primaryKey(),
});

/**
 * `file` and `folder` are the owner's own Keep. `restored` and `survivor` (the original or keeper of
 * something that was deleted) only hold a file out of the recommendations.
 */
export type KeepReason = 'file' | 'folder' | 'restored' | 'survivor';

export const keeps = sqliteTable('keeps', {
  path: text('path').notNull(),
  reason: text('reason').$type<KeepReason>().notNull(),
});
