import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { searchKeyOf } from '../domain/searchKey';

/** A whole list as one parameter: far quicker than a parameter per value, and with no limit on its length. */
export const eachOf = (values: object) => sql`json_each(${JSON.stringify(values)})`;

export const isOneOf = (column: SQLWrapper, values: readonly (string | number)[]) =>
  sql`${column} IN (SELECT value FROM ${eachOf(values)})`;

export const tallyColumns = (size: SQLWrapper) => ({
  count: sql<number>`count(*)`,
  bytes: sql<number>`coalesce(sum(${size}), 0)`,
});

/** SQLite's LIKE folds ASCII case by itself, so only other text needs a stored key. */
export const storedSearchKey = (text: string) => (/^[ -~]*$/.test(text) ? null : searchKeyOf(text));

/** Every word must be in one of the texts. `%` and `_` are plain characters. */
export function matchesSearch(search: string, texts: SQLWrapper[]): SQL | undefined {
  const words = searchKeyOf(search).split(' ').filter(Boolean);
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return and(
    ...patterns.map((pattern) =>
      or(...texts.map((text) => sql`${text} LIKE ${pattern} ESCAPE '\\'`)),
    ),
  );
}

/** The folder itself and all beneath it. `0` is the character after `/`. */
export const isWithinFolder = (path: SQLWrapper, folder: SQLWrapper | string) =>
  sql`(${path} = ${folder} OR (${path} > ${folder} || '/' AND ${path} < ${folder} || '0'))`;
