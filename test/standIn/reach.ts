import { isMedia, kindOf } from '../../domain/fileKind';
import { isWithin, nameOf } from '../../domain/paths';
import type { Conditions } from './conditions';
import type { MemoryDisk, MemoryFile } from './memoryDisk';

export interface MemoryPhone {
  disk: MemoryDisk;
  conditions: Conditions;
}

export const isUnderAny = (path: string, folders: string[]) =>
  folders.some((folder) => isWithin(path, folder));

export const canEnter = ({ conditions }: MemoryPhone, folder: string) =>
  conditions.grants.storage !== 'none' &&
  !isUnderAny(folder, conditions.ejectedVolumes) &&
  !isUnderAny(folder, conditions.unreadableFolders);

export const canSee = (phone: MemoryPhone, path: string) =>
  canEnter(phone, path) &&
  (phone.conditions.grants.storage === 'all' ||
    (isMedia(kindOf(nameOf(path))) && !path.includes('/.')));

/** As on Android, a file that the app may not see looks the same as one that is not there. */
export const visibleFile = (phone: MemoryPhone, path: string): MemoryFile | undefined =>
  canSee(phone, path) ? phone.disk.get(path) : undefined;
