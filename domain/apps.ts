import { orderBy } from 'es-toolkit';

/** Android tells data, cache and last use only with usage access; they are null without it. */
export interface AppUsage {
  packageId: string;
  label: string;
  installBytes: number;
  /** Includes `cacheBytes`, as Android reports it. */
  dataBytes: number | null;
  cacheBytes: number | null;
  lastUsedAt: number | null;
}

export const appTotalBytes = (app: AppUsage) => app.installBytes + (app.dataBytes ?? 0);

/** Without the cache, so that install, data and cache add up to the total. */
export const appDataBytes = ({ dataBytes, cacheBytes }: AppUsage) =>
  dataBytes === null ? null : Math.max(0, dataBytes - (cacheBytes ?? 0));

export const appCacheBytes = (app: AppUsage) => app.cacheBytes ?? 0;

export type AppSort = 'largest' | 'unused' | 'cache';

const RANK: Record<AppSort, (app: AppUsage) => number> = {
  largest: appTotalBytes,
  // No use on record means none for as long as Android remembers.
  unused: ({ lastUsedAt }) => -(lastUsedAt ?? 0),
  cache: appCacheBytes,
};

export const sortApps = (apps: AppUsage[], sort: AppSort) =>
  orderBy(apps, [RANK[sort], appTotalBytes], ['desc']);
