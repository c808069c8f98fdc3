import { pageOfPhotos, tallyPhotos } from '../../database/analysis/photos';
import type { PhotoGroupKind } from '../../domain/photos';
import { allPages } from './allPages';
import type { Groups } from './groups';

export function createPhotosService(groups: Groups) {
  const tally = () =>
    groups.ifFinished('photos', () =>
      groups.read('photos', async (orm) => ({
        similar: await tallyPhotos(orm, 'similar'),
        blurry: await tallyPhotos(orm, 'blurry'),
      })),
    );
  const page = (kind: PhotoGroupKind, offset: number, limit: number) =>
    groups.read('photos', (orm) => pageOfPhotos(orm, kind, offset, limit));

  return {
    tally,
    /** Cluster after cluster, each led by its keeper; or the blurriest first. */
    page,
    all: (kind: PhotoGroupKind) => allPages((offset, limit) => page(kind, offset, limit)),
    async reclaimableBytes() {
      const found = await tally();
      return found && found.similar.bytes + found.blurry.bytes;
    },
  };
}
