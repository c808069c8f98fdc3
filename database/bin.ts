import { and, asc, count, desc, eq, getTableColumns, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { groupBy, omit } from 'es-toolkit';
import type { HeldFile } from '../domain/bin/items';
import type { Moment, Terms } from '../domain/bin/terms';
import type { Tally } from '../domain/file';
import type { Orm } from './database';
import { binBatches, binItems, clockMark } from './schema/bin';
import { eachOf, isOneOf, matchesSearch, storedSearchKey, tallyColumns } from './sql';

type Address = Pick<HeldFile, 'volume' | 'batch'>;

export type KnownBatch = typeof binBatches.$inferSelect & { fileCount: number };

export interface BinFilter {
  search?: string;
  volume?: string;
}

const inItsBatch = eq(binItems.batchId, binBatches.id);

const isAt = ({ volume, batch }: Address) =>
  and(
    eq(binBatches.volume, volume),
    batch === null ? isNull(binBatches.batch) : eq(binBatches.batch, batch),
  );

export const inBatches = (batches: KnownBatch[]) =>
  isOneOf(
    binBatches.id,
    batches.map(({ id }) => id),
  );

/** What waits only for an undo is not shown as being in the bin. */
export const shownInBin = ({ search = '', volume }: BinFilter) =>
  and(
    ne(binBatches.hold, 'undo'),
    volume ? eq(binBatches.volume, volume) : undefined,
    matchesSearch(search, [
      sql`substr(coalesce(${binItems.searchKey}, ${binItems.originalPath}), length(${binBatches.volume}) + 2)`,
    ]),
  );

export const groupByBatch = <File extends Address>(files: File[]) =>
  Object.values(groupBy(files, ({ volume, batch }) => `${volume}/${batch ?? ''}`)) as [
    File,
    ...File[],
  ][];

/** Newest deletion first. */
export const selectHeld = (
  orm: Orm,
  where?: SQL,
  offset = 0,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<(HeldFile & Terms)[]> =>
  orm
    .select({
      ...omit(getTableColumns(binBatches), ['id', 'seenAt']),
      ...omit(getTableColumns(binItems), ['batchId', 'searchKey']),
    })
    .from(binItems)
    .innerJoin(binBatches, inItsBatch)
    .where(where)
    .orderBy(
      desc(binBatches.deletedAt),
      desc(binBatches.id),
      desc(binItems.sizeBytes),
      asc(binItems.heldAs),
    )
    .limit(limit)
    .offset(offset);

export async function tallyHeld(orm: Orm, where?: SQL): Promise<Tally> {
  const [tally] = await orm
    .select(tallyColumns(binItems.sizeBytes))
    .from(binItems)
    .innerJoin(binBatches, inItsBatch)
    .where(where);
  return tally ?? { count: 0, bytes: 0 };
}

export const knownBatches = (orm: Orm): Promise<KnownBatch[]> =>
  orm
    .select({ ...getTableColumns(binBatches), fileCount: count(binItems.heldAs) })
    .from(binBatches)
    .leftJoin(binItems, inItsBatch)
    .groupBy(binBatches.id);

export async function addBatch(tx: Orm, { volume, batch }: Address, terms: Terms): Promise<number> {
  const [added] = await tx
    .insert(binBatches)
    .values({ volume, batch, ...terms })
    .returning({ id: binBatches.id });
  return Number(added?.id);
}

export const amendTerms = (tx: Orm, where: SQL | undefined, terms: Partial<Terms>) =>
  tx.update(binBatches).set(terms).where(where);

export const markSeen = (tx: Orm, batches: KnownBatch[], seenAt: number) =>
  tx.update(binBatches).set({ seenAt }).where(inBatches(batches));

/** Shows the batch in the bin, and leaves it there until the owner decides. */
export const holdIndefinitely = (tx: Orm, address: Address) =>
  amendTerms(tx, isAt(address), { hold: 'indefinite', expiresAt: null });

export function addHeld(tx: Orm, batchId: number, files: HeldFile[]) {
  const rows = files.map((file) => [
    file.heldAs,
    file.originalPath,
    file.sizeBytes,
    file.modifiedAt,
    storedSearchKey(file.originalPath),
  ]);
  return tx.run(sql`
    INSERT OR REPLACE INTO bin_items
    SELECT ${batchId}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM ${eachOf(rows)}`);
}

export async function removeHeld(tx: Orm, files: HeldFile[]) {
  for (const group of groupByBatch(files)) {
    const batchIds = tx.select({ id: binBatches.id }).from(binBatches).where(isAt(group[0]));
    await tx.delete(binItems).where(
      and(
        sql`${binItems.batchId} IN ${batchIds}`,
        isOneOf(
          binItems.heldAs,
          group.map(({ heldAs }) => heldAs),
        ),
      ),
    );
  }
  await tx.run(
    sql`DELETE FROM bin_batches WHERE NOT EXISTS (SELECT 1 FROM bin_items WHERE batch_id = bin_batches.id)`,
  );
}

export const readClockMark = async (orm: Orm): Promise<Moment | null> =>
  (await orm.select().from(clockMark))[0] ?? null;

export const saveClockMark = (tx: Orm, mark: Moment) =>
  tx
    .insert(clockMark)
    .values({ id: 1, ...mark })
    .onConflictDoUpdate({ target: clockMark.id, set: mark });
