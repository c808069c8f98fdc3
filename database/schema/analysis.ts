import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { CardId } from '../../domain/cards';

export type Step = 'duplicates' | 'photos';

/** One row of counters, which triggers on the index move on. They tell what must be worked out again. */
export const revisions = sqliteTable('revisions', {
  /** Files have joined the index, so there may be content to read. */
  arrivals: integer('arrivals').notNull(),
  /** Files have joined or left, or more is known of them, so the groups may differ. */
  edits: integer('edits').notNull(),
  /** The keeps have changed. */
  choices: integer('choices').notNull(),
  /** What `edits` was when each step's groups were made. */
  duplicates: integer('duplicates_grouped').notNull(),
  photos: integer('photos_grouped').notNull(),
});

export const finishedSteps = sqliteTable('finished_steps', {
  step: text('step').$type<Step>().primaryKey(),
  scanId: integer('scan_id').notNull(),
  arrivals: integer('arrivals').notNull(),
  /** Files that could not be read. The next run tries them again. */
  unread: integer('unread').notNull(),
  /** Photos that were read, but are damaged, too large or of an unsupported type. */
  unusable: integer('unusable').notNull(),
});

/** A group outlives its copies, so that the last file with its content still counts as an original. */
export const duplicateGroups = sqliteTable('duplicate_groups', {
  hash: text('hash').primaryKey(),
  sizeBytes: integer('size_bytes').notNull(),
  /** The position of the file that stays. */
  firstPosition: integer('first_position').notNull(),
  fileCount: integer('file_count').notNull(),
  chosenPath: text('chosen_path'),
});

export const photoGroups = sqliteTable('photo_groups', {
  id: integer('id').primaryKey(),
  /** Null for the Blurry group. */
  keeperPosition: integer('keeper_position'),
  photoCount: integer('photo_count').notNull(),
  spareBytes: integer('spare_bytes').notNull(),
});

export const dismissedCards = sqliteTable('dismissed_cards', {
  id: text('id').$type<CardId>().primaryKey(),
});
