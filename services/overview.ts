import { and, eq, inArray } from 'drizzle-orm';
import { tallyFiles } from '../database/files/queries';
import { folders } from '../database/schema/files';
import type { Usage } from '../domain/breakdown';
import type { DiskStats } from '../domain/volume';
import type { CoreServices } from './core';

/** What fills one volume. */
export async function readUsage(
  { device, database, files, bin }: CoreServices,
  volume: string,
): Promise<Usage & DiskStats> {
  const inAppFolders = and(
    eq(folders.volume, volume),
    inArray(folders.area, ['appMedia', 'appPrivate']),
  );
  return {
    ...(await device.storage.getDiskStats(volume)),
    categories: await files.categories({ volume }),
    appFolderBytes: (await tallyFiles(database.read, inAppFolders)).bytes,
    binBytes: (await bin.tally({ volume })).bytes,
  };
}
