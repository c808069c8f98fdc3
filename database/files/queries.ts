import { and, asc, between, desc, eq, gte, not, sql, type SQL } from 'drizzle-orm';
import { EARLIEST_BELIEVABLE_DATE } from '../../domain/age';
import { CATEGORIES, type Category } from '../../domain/category';
import type { Tally } from '../../domain/file';
import type { FileFilter, FileSort } from '../../domain/fileFilter';
import type { Source } from '../../domain/place';
import { DAY_MS } from '../../domain/units';
import type { Orm } from '../database';
import { isKept } from '../keeps';
import { files, folders } from '../schema/files';
import { matchesSearch, tallyColumns } from '../sql';
import { inItsFolder } from './entries';

/** SQLite uses the index of large files only when a query repeats its condition word for word. */
const INDEXED_BYTES = 10_000_000;

const nameKey = sql`coalesce(${files.searchKey}, ${files.name})`;

const when = <Value>(value: Value | undefined, condition: (value: Value) => SQL | undefined) =>
  value === undefined ? undefined : condition(value);

export const matching = (filter: FileFilter, now: number) =>
  and(
    when(filter.minBytes, (bytes) => gte(files.sizeBytes, bytes)),
    (filter.minBytes ?? 0) >= INDEXED_BYTES
      ? sql.raw(`files.size_bytes >= ${INDEXED_BYTES}`)
      : undefined,
    when(filter.category, (category) => eq(files.category, category)),
    when(filter.olderThanDays, (days) =>
      between(files.modifiedAt, EARLIEST_BELIEVABLE_DATE, now - days * DAY_MS),
    ),
    when(filter.source, (source) => eq(folders.source, source)),
    when(filter.volume, (volume) => eq(folders.volume, volume)),
    when(filter.folder, (folder) => eq(folders.path, folder)),
    when(filter.search, (search) => matchesSearch(search, [nameKey, folders.searchKey])),
    when(filter.kept, (kept) => (kept === 'only' ? isKept() : not(isKept()))),
  );

const FILE_ORDER: Record<FileSort, SQL> = {
  largest: desc(files.sizeBytes),
  smallest: asc(files.sizeBytes),
  oldest: asc(files.modifiedAt),
  newest: desc(files.modifiedAt),
  name: sql`${nameKey} COLLATE NOCASE`,
};

/** Ties are broken, so that pages neither repeat a file nor miss one. */
export const orderedBy = (sort: FileSort) => [
  FILE_ORDER[sort],
  asc(files.folderId),
  asc(files.name),
];

export async function tallyFiles(orm: Orm, where?: SQL) {
  const [tally] = await orm
    .select({
      ...tallyColumns(files.sizeBytes),
      largestBytes: sql<number>`coalesce(max(${files.sizeBytes}), 0)`,
    })
    .from(files)
    .innerJoin(folders, inItsFolder)
    .where(where);
  return tally ?? { count: 0, bytes: 0, largestBytes: 0 };
}

export async function tallyCategories(orm: Orm, where?: SQL): Promise<Record<Category, Tally>> {
  const rows = await orm
    .select({ category: files.category, ...tallyColumns(files.sizeBytes) })
    .from(files)
    .innerJoin(folders, inItsFolder)
    .where(where)
    .groupBy(files.category);
  return Object.fromEntries([
    ...CATEGORIES.map((category) => [category, { count: 0, bytes: 0 }]),
    ...rows.map(({ category, ...tally }) => [category, tally]),
  ]);
}

export interface FolderTally extends Tally {
  path: string;
  /** When its newest file was modified. */
  modifiedAt: number;
}

const folderColumns = {
  path: folders.path,
  modifiedAt: sql<number>`max(${files.modifiedAt})`,
  ...tallyColumns(files.sizeBytes),
};

const FOLDER_ORDER: Record<FileSort, SQL> = {
  largest: desc(folderColumns.bytes),
  smallest: asc(folderColumns.bytes),
  oldest: asc(folderColumns.modifiedAt),
  newest: desc(folderColumns.modifiedAt),
  name: asc(folders.searchKey),
};

/** The folders whose own matching files add up to `minBytes`. */
export const tallyFolders = (
  orm: Orm,
  where: SQL | undefined,
  minBytes: number,
  sort: FileSort,
): Promise<FolderTally[]> =>
  orm
    .select(folderColumns)
    .from(folders)
    .innerJoin(files, inItsFolder)
    .where(where)
    .groupBy(folders.id)
    .having(gte(folderColumns.bytes, minBytes))
    .orderBy(FOLDER_ORDER[sort]);

export async function sourcesInUse(orm: Orm): Promise<Source[]> {
  const rows = await orm.selectDistinct({ source: folders.source }).from(folders);
  return rows.flatMap(({ source }) => source ?? []);
}
