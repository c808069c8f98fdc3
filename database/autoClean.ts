import { DEFAULT_AUTO_CLEAN, type AutoCleanConfig, type AutoCleanRun } from '../domain/autoClean';
import type { Orm } from './database';
import { autoCleanConfig, autoCleanRun } from './schema/upkeep';

export const readAutoClean = async (orm: Orm): Promise<AutoCleanConfig> =>
  (await orm.select().from(autoCleanConfig))[0] ?? DEFAULT_AUTO_CLEAN;

export const saveAutoClean = (tx: Orm, config: AutoCleanConfig) =>
  tx
    .insert(autoCleanConfig)
    .values(config)
    .onConflictDoUpdate({ target: autoCleanConfig.id, set: config });

export const readLastRun = async (orm: Orm): Promise<AutoCleanRun | null> =>
  (await orm.select().from(autoCleanRun))[0] ?? null;

export const saveLastRun = (tx: Orm, run: AutoCleanRun) =>
  tx.insert(autoCleanRun).values(run).onConflictDoUpdate({ target: autoCleanRun.id, set: run });
