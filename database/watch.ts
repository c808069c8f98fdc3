import { eq } from 'drizzle-orm';
import type { WatchFolder } from '../domain/watch';
import type { Orm } from './database';
import { watchCheck, watchFolders } from './schema/upkeep';

export const listWatched = async (orm: Orm): Promise<WatchFolder[]> =>
  orm.select().from(watchFolders).orderBy(watchFolders.path);

export const saveWatched = (tx: Orm, folder: WatchFolder) =>
  tx
    .insert(watchFolders)
    .values(folder)
    .onConflictDoUpdate({ target: watchFolders.path, set: folder });

export const dropWatched = (tx: Orm, path: string) =>
  tx.delete(watchFolders).where(eq(watchFolders.path, path));

export const readWatchCheck = async (orm: Orm) =>
  (await orm.select().from(watchCheck))[0]?.checkedAt ?? null;

export const saveWatchCheck = (tx: Orm, checkedAt: number) =>
  tx
    .insert(watchCheck)
    .values({ checkedAt })
    .onConflictDoUpdate({ target: watchCheck.id, set: { checkedAt } });
