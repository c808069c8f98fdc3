import { maxBy, sumBy } from 'es-toolkit';
import type { FileFilter, FileSort } from '../../../domain/fileFilter';
import { useLiveQuery } from '../../hooks/useLiveQuery';

export type FolderList = ReturnType<typeof useFolderList>;

/** Adding up folders reads every file's row, so it waits for a filter to be given. */
export function useFolderList(filter: FileFilter | null, sort: FileSort) {
  const query = useLiveQuery(
    async ({ files }) => (filter ? files.folders(filter, sort) : undefined),
    [filter, sort],
    ['files', 'keeps'],
  );
  const items = query.data ?? [];
  return {
    query,
    items,
    total: query.data && { count: items.length, bytes: sumBy(items, ({ bytes }) => bytes) },
    largestBytes: maxBy(items, ({ bytes }) => bytes)?.bytes ?? 1,
  };
}
