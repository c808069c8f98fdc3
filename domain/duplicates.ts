import type { DeleteRequest } from './bin/items';
import type { FileEntry, FileStamp } from './file';
import type { FileKind } from './fileKind';
import { MESSENGERS } from './messengers';
import type { Place } from './place';

/** The attributes that decide whether one copy of a file can replace another. */
export type CopyAttributes = Pick<Place, 'area' | 'source' | 'transient'> & { kind: FileKind };

export type OriginalAttributes = CopyAttributes & { sameVolume: boolean };

/** One file of a group of identical ones. */
export interface Duplicate extends FileEntry, DeleteRequest {
  contentHash: string;
  groupSize: number;
  /** `original` stays because it is the oldest, and `chosen` because the owner said so. */
  role: 'original' | 'chosen' | 'copy';
  /** Why a copy is not suggested for deletion. `moreSecure` is beside the file that stays. */
  heldBack: 'kept' | 'appData' | 'moreSecure' | null;
}

export const isInMessenger = ({ source }: CopyAttributes) =>
  source !== null && source in MESSENGERS;

/** Android deletes an app-specific directory on uninstall, and a messenger can clear its own. */
const DURABILITY = { appSpecific: 0, messenger: 1, user: 2 };

function getDurability(file: CopyAttributes) {
  if (file.area === 'appMedia' || file.area === 'appPrivate') return DURABILITY.appSpecific;
  return isInMessenger(file) ? DURABILITY.messenger : DURABILITY.user;
}

/** Apps find files by extension, so `8f3a9c.0` cannot replace `photo.jpg` even with equal bytes. */
const hasUsableExtension = ({ kind }: CopyAttributes) => kind !== 'other' && kind !== 'unfinished';

export const isAsSecure = (original: OriginalAttributes, copy: CopyAttributes) =>
  original.sameVolume &&
  getDurability(original) >= getDurability(copy) &&
  (!original.transient || copy.transient) &&
  (copy.area !== 'dcim' || original.area === 'dcim') &&
  (original.kind === copy.kind || !hasUsableExtension(copy));

/** `isAsSecure` for two indexed files. */
export const canReplaceFile = (survivor: FileEntry, file: FileEntry) =>
  isAsSecure(
    { ...survivor.place, kind: survivor.kind, sameVolume: survivor.volume === file.volume },
    { ...file.place, kind: file.kind },
  );

export function getExclusionReason(
  copy: FileEntry,
  original: FileEntry,
  isKept: boolean,
): Duplicate['heldBack'] {
  if (isKept) return 'kept';
  if (copy.category === 'appData') return 'appData';
  return canReplaceFile(original, copy) ? null : 'moreSecure';
}

export const asSurvivor = ({ path, sizeBytes, modifiedAt }: FileStamp, identical: boolean) => ({
  path,
  sizeBytes,
  modifiedAt,
  identical,
});
