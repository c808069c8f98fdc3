import { and } from 'drizzle-orm';
import { findEntries, isAtOneOf, selectEntries } from '../database/files/entries';
import {
  matching,
  orderedBy,
  sourcesInUse,
  tallyCategories,
  tallyFiles,
  tallyFolders,
} from '../database/files/queries';
import type { FileFilter, FileSort } from '../domain/fileFilter';
import { MAX_SELECTED_FILES } from '../domain/limits';
import { Problem } from '../domain/problem';
import { numberText } from '../domain/wording';
import type { ServiceContext } from './context';

/** Reads the index of scanned files. */
export function createFilesService({ database, device }: ServiceContext) {
  const { read } = database;
  const where = (filter: FileFilter) => matching(filter, device.clock.now());
  const tally = (filter: FileFilter) => tallyFiles(read, where(filter));

  async function all(filter: FileFilter) {
    if ((await tally(filter)).count > MAX_SELECTED_FILES) {
      throw new Problem(
        `Up to ${numberText(MAX_SELECTED_FILES)} files can be selected at once. Narrow the list first.`,
      );
    }
    return selectEntries(read, { where: where(filter), orderBy: orderedBy('largest') });
  }

  return {
    tally,
    /** Largest first. */
    all,
    page: (filter: FileFilter, sort: FileSort, offset: number, limit: number) =>
      selectEntries(read, { where: where(filter), orderBy: orderedBy(sort), offset, limit }),
    categories: (filter: FileFilter) => tallyCategories(read, where(filter)),
    /** Here `minBytes` is what a folder's files must add up to. */
    folders: ({ minBytes = 0, ...filter }: FileFilter, sort: FileSort) =>
      tallyFolders(read, where(filter), minBytes, sort),
    sources: () => sourcesInUse(read),
    find: (paths: string[]) => findEntries(read, paths),
    /** Those of the paths that the filter shows. */
    among: (paths: string[], filter: FileFilter) =>
      selectEntries(read, { where: and(isAtOneOf(paths), where(filter)) }),
  };
}
