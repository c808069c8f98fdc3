import {
  chooseToStay,
  groupAt,
  pageOfDuplicates,
  tallyDuplicates,
} from '../../database/analysis/duplicates';
import type { Duplicate } from '../../domain/duplicates';
import type { FileEntry } from '../../domain/file';
import type { ServiceContext } from '../context';
import { allPages } from './allPages';
import type { Groups } from './groups';

export function createDuplicatesService({ database, events }: ServiceContext, groups: Groups) {
  const tally = () => groups.readIfFinished('duplicates', tallyDuplicates);
  const page = (offset: number, limit: number) =>
    groups.read('duplicates', (orm) => pageOfDuplicates(orm, offset, limit));
  const copies = async () => (await allPages(page)).filter(({ role }) => role === 'copy');

  return {
    tally,
    /** Group after group, each led by the file that stays. */
    page,
    /** Every file that may go. Each names the one that stays as its survivor. */
    copies,
    suggested: async () => (await copies()).filter(({ heldBack }) => !heldBack),
    reclaimableBytes: async () => (await tally())?.bytes ?? null,
    copiesOf: ({ path }: FileEntry) =>
      groups.readIfFinished('duplicates', async (orm) =>
        (await groupAt(orm, path)).filter((other) => other.path !== path),
      ),
    /** From now on this copy is the one that stays, on every screen and for auto-clean. */
    async keepInstead(copy: Duplicate) {
      await database.write((tx) => chooseToStay(tx, copy));
      events.emit('changed', 'analysis');
    },
  };
}
