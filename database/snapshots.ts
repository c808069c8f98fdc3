import { lt } from 'drizzle-orm';
import type { Snapshot } from '../domain/timeline';
import type { Orm } from './database';
import { snapshots } from './schema/upkeep';

export const listSnapshots = async (orm: Orm): Promise<Snapshot[]> =>
  orm.select().from(snapshots).orderBy(snapshots.day);

export const saveSnapshot = (tx: Orm, snapshot: Snapshot) =>
  tx
    .insert(snapshots)
    .values(snapshot)
    .onConflictDoUpdate({ target: snapshots.day, set: snapshot });

export const dropSnapshotsBefore = (tx: Orm, day: string) =>
  tx.delete(snapshots).where(lt(snapshots.day, day));

export const dropAllSnapshots = (tx: Orm) => tx.delete(snapshots);
