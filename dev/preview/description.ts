import type { Preferences } from '../../domain/preferences';
import { DAY_MS, GB } from '../../domain/units';
import type { Conditions } from '../../test/standIn/conditions';
import type { MemoryFile, MemoryVolume } from '../../test/standIn/memoryDisk';

export const INTERNAL = '/storage/emulated/0';
export const CARD = '/storage/1A2B-3C4D';

export interface FileDescription extends Pick<MemoryFile, 'picture' | 'durationMs'> {
  size?: number;
  daysOld?: number;
  /** Files with the same content and size are identical. */
  content?: string;
}

export interface VolumeDescription {
  totalBytes?: number;
  /** The system and apps, which no scan can see. */
  unreadableBytes?: number;
  /** Sets `unreadableBytes` to whatever leaves this much free. */
  freeBytes?: number;
}

/** What is on a phone. Plain data. */
export interface PhoneContents {
  /** By path. A relative path is on internal storage. */
  files: Record<string, FileDescription>;
  internal?: VolumeDescription;
  /** The phone has a card if this is given, or if a file is on it. */
  card?: VolumeDescription;
  conditions?: Partial<Conditions>;
}

/** Which phone to preview, and how far its owner has come. Without `files`, it is the sample phone. */
export interface PhoneDescription extends Partial<PhoneContents> {
  /** `fresh` is a new install with no permissions. The others have them all. */
  start?: 'fresh' | 'onboarded' | 'scanned';
  preferences?: Partial<Preferences>;
}

export const absolute = (path: string) => (path.startsWith('/') ? path : `${INTERNAL}/${path}`);

export const describedFile = (
  path: string,
  { content = path, size = content.length, daysOld = 1, ...media }: FileDescription,
  now: number,
): MemoryFile => ({
  path: absolute(path),
  sizeBytes: Math.round(size),
  modifiedAt: Math.round(now - daysOld * DAY_MS),
  content,
  ...media,
});

export const EMPTY_VOLUMES = {
  internal: {
    root: INTERNAL,
    label: 'Internal storage',
    removable: false,
    totalBytes: 64 * GB,
    unreadableBytes: 4 * GB,
  },
  card: { root: CARD, label: 'SD card', removable: true, totalBytes: 32 * GB, unreadableBytes: 0 },
} satisfies Record<string, MemoryVolume>;
