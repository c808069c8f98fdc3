import { and, eq, inArray } from 'drizzle-orm';
import { groupBy, mapValues, sumBy } from 'es-toolkit';
import { tallyFolders } from '../database/files/queries';
import { folders } from '../database/schema/files';
import type { Usage } from '../domain/breakdown';
import { relativeTo } from '../domain/paths';
import type { DiskStats } from '../domain/volume';
import type { CoreServices } from './core';

/** `relativePath` has the form Android/<media|data|obb>/<package id>/…. */
const getPackageId = (relativePath: string) => relativePath.split('/')[2] ?? '';

async function sumBytesByPackage({ database }: CoreServices, volume: string) {
  const where = and(eq(folders.volume, volume), inArray(folders.area, ['appMedia', 'appPrivate']));
  const directories = await tallyFolders(database.read, where, 0, 'largest');
  const directoriesByPackage = groupBy(directories, ({ path }) =>
    getPackageId(relativeTo(path, volume)),
  );
  return mapValues(directoriesByPackage, (group) => sumBy(group, ({ bytes }) => bytes));
}

/** What fills one volume. */
export async function readUsage(
  services: CoreServices,
  volume: string,
): Promise<Usage & DiskStats> {
  const { device, files, bin } = services;
  return {
    ...(await device.storage.getDiskStats(volume)),
    categories: await files.categories({ volume }),
    scannedBytesByPackage: await sumBytesByPackage(services, volume),
    binBytes: (await bin.tally({ volume })).bytes,
  };
}
