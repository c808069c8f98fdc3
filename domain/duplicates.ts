import type { DeleteRequest } from './bin/items';
import type { FileEntry, FileStamp } from './file';
import { MESSENGERS } from './messengers';
import type { Place } from './place';

/** As much of a place as decides how secure a file is there. */
export type Spot = Pick<Place, 'area' | 'source'>;

export type OriginalSpot = Spot & { sameVolume: boolean };

/** One file of a group of identical ones. */
export interface Duplicate extends FileEntry, DeleteRequest {
  contentHash: string;
  groupSize: number;
  /** `original` stays because it is the oldest, and `chosen` because the owner said so. */
  role: 'original' | 'chosen' | 'copy';
  /** Why a copy is not suggested for deletion. `moreSecure` is beside the file that stays. */
  heldBack: 'kept' | 'appData' | 'moreSecure' | null;
}

export const isInMessenger = ({ source }: Spot) => source !== null && source in MESSENGERS;

/** An app can clear its own folders at any time. */
const belongsToAnApp = (spot: Spot) =>
  isInMessenger(spot) || spot.area === 'appMedia' || spot.area === 'appPrivate';

export const isAsSecure = (original: OriginalSpot, copy: Spot) =>
  original.sameVolume &&
  (!belongsToAnApp(original) || belongsToAnApp(copy)) &&
  (copy.area !== 'dcim' || original.area === 'dcim');

export function reasonToHoldBack(
  copy: FileEntry,
  original: FileEntry,
  kept: boolean,
): Duplicate['heldBack'] {
  if (kept) return 'kept';
  if (copy.category === 'appData') return 'appData';
  const sameVolume = original.volume === copy.volume;
  return isAsSecure({ ...original.place, sameVolume }, copy.place) ? null : 'moreSecure';
}

export const asSurvivor = ({ path, sizeBytes, modifiedAt }: FileStamp, identical: boolean) => ({
  path,
  sizeBytes,
  modifiedAt,
  identical,
});
