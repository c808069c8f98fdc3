import { pageOfPhotos, tallyPhotos, type WhichPhotos } from '../../database/analysis/photos';
import { allPages } from './allPages';
import type { Groups } from './groups';

export function createPhotosService(groups: Groups) {
  const tally = () =>
    groups.readIfFinished('photos', async (orm) => ({
      similar: await tallyPhotos(orm, 'similar'),
      blurry: await tallyPhotos(orm, 'blurry'),
    }));
  const page = (which: WhichPhotos, offset: number, limit: number) =>
    groups.read('photos', (orm) => pageOfPhotos(orm, which, offset, limit));
  const all = (which: WhichPhotos) => allPages((offset, limit) => page(which, offset, limit));

  return {
    tally,
    /** Cluster after cluster, each led by its keeper; or the blurriest first. */
    page,
    all,
    suggested: async (which: WhichPhotos) => (await all(which)).filter(({ spared }) => !spared),
    async reclaimableBytes() {
      const found = await tally();
      return found && found.similar.bytes + found.blurry.bytes;
    },
  };
}
