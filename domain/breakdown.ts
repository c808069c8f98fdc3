import { orderBy, sumBy } from 'es-toolkit';
import type { AppUsage } from './apps';
import { CATEGORIES, type Category } from './category';
import type { Tally } from './file';

export interface Share {
  of: Category | 'apps' | 'bin' | 'system';
  bytes: number;
}

export interface Usage {
  usedBytes: number;
  categories: Record<Category, Tally>;
  /** Bytes scanned under Android/, by package id. Android includes them in that app's `dataBytes`. */
  scannedBytesByPackage: Record<string, number>;
  binBytes: number;
}

/** Accounts for every used byte, largest share first. `apps` is null without usage access. */
export function breakDown(
  { usedBytes, categories, scannedBytesByPackage, binBytes }: Usage,
  apps: AppUsage[] | null,
): Share[] {
  const shares: Share[] = CATEGORIES.map((of) => ({ of, bytes: categories[of].bytes }));
  const getRemainingBytes = () => Math.max(0, usedBytes - sumBy(shares, ({ bytes }) => bytes));
  if (binBytes > 0) shares.push({ of: 'bin', bytes: binBytes });
  if (apps) {
    const getUnscannedBytes = ({ packageId, installBytes, dataBytes }: AppUsage) =>
      installBytes + Math.max(0, (dataBytes ?? 0) - (scannedBytesByPackage[packageId] ?? 0));
    shares.push({
      of: 'apps',
      bytes: Math.min(getRemainingBytes(), sumBy(apps, getUnscannedBytes)),
    });
  }
  return [...orderBy(shares, ['bytes'], ['desc']), { of: 'system', bytes: getRemainingBytes() }];
}
