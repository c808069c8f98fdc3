import type { DeleteRequest } from './bin/items';
import { asSurvivor } from './duplicates';
import type { FileEntry, Tally } from './file';

/** The most bits in which the difference hashes of similar photos differ. */
export const MAX_SIMILAR_DISTANCE = 6;

/** A photo whose Laplacian variance is below this is blurry. */
export const MIN_SHARPNESS = 60;

/** The limit is above the 200 megapixels of the largest phone cameras. */
export const PHOTO_SCALE = { longEdge: 256, maxPixels: 250_000_000 };

/** Pictures with no shape, only texture or one gradient, hash like this whatever they show. */
export const SHAPELESS_HASHES = ['0000000000000000', 'ffffffffffffffff'];

/** In a file's or a folder's name. Screenshots of one layout all hash alike, so they are left out. */
export const SCREENSHOT_PHRASES = [
  'screen shot',
  'screencap',
  'screen capture',
  'captura pantalla',
  'capture écran',
  'bildschirmfoto',
  'скриншот',
  'снимок экрана',
  'スクリーンショット',
  '스크린샷',
  '截屏',
  '截图',
];

export type PhotoGroupKind = 'similar' | 'blurry';

/** A photo in a cluster of similar ones, or in the Blurry group. */
export interface GroupedPhoto extends FileEntry, DeleteRequest {
  /** Its group's photos, and the bytes of all but the keeper. */
  group: Tally & { id: number };
  /** Why it is never suggested for deletion, or null. */
  spared: 'sharpest' | 'original' | 'kept' | 'moreSecure' | null;
}

/**
 * The owner may pick a keeper too. A photo whose survivor is picked then leans on the sharpest one
 * of its cluster that stays. `emptied` counts the clusters in which none does.
 */
export function requestsFor(picked: GroupedPhoto[], clustered: GroupedPhoto[]) {
  const going = new Set(picked.map(({ path }) => path));
  const staying = new Map<number, GroupedPhoto | undefined>();
  for (const photo of clustered) {
    if (!staying.get(photo.group.id))
      staying.set(photo.group.id, going.has(photo.path) ? undefined : photo);
  }
  const stayingFor = new Map(clustered.map(({ path, group }) => [path, staying.get(group.id)]));

  const requests = picked.map((photo): DeleteRequest => {
    if (photo.survivor && !going.has(photo.survivor.path)) return photo;
    const other = stayingFor.get(photo.path);
    return { ...photo, survivor: other && asSurvivor(other, false) };
  });
  return { requests, emptied: [...staying.values()].filter((photo) => !photo).length };
}
