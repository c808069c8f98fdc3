import { orderBy, sumBy } from 'es-toolkit';
import { CATEGORIES, type Category } from './category';
import type { Tally } from './file';

export interface Share {
  of: Category | 'apps' | 'bin' | 'system';
  bytes: number;
}

export interface Usage {
  usedBytes: number;
  categories: Record<Category, Tally>;
  /** Scanned files under Android/, which Android counts in each app's size as well. */
  appFolderBytes: number;
  binBytes: number;
}

/** Accounts for every used byte, largest share first. `appBytes` is null when Android does not tell. */
export function breakDown(
  { usedBytes, categories, appFolderBytes, binBytes }: Usage,
  appBytes: number | null,
): Share[] {
  const shares: Share[] = CATEGORIES.map((of) => ({ of, bytes: categories[of].bytes }));
  const unexplained = () => Math.max(0, usedBytes - sumBy(shares, ({ bytes }) => bytes));
  if (binBytes > 0) shares.push({ of: 'bin', bytes: binBytes });
  if (appBytes !== null) {
    shares.push({
      of: 'apps',
      bytes: Math.min(unexplained(), Math.max(0, appBytes - appFolderBytes)),
    });
  }
  return [...orderBy(shares, ['bytes'], ['desc']), { of: 'system', bytes: unexplained() }];
}
