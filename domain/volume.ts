import { maxBy } from 'es-toolkit';
import { isWithin, relativeTo } from './paths';

export interface Volume {
  root: string;
  /** What the owner calls it: "Internal storage", "SD card". */
  label: string;
  removable: boolean;
}

export interface DiskStats {
  totalBytes: number;
  usedBytes: number;
  freeBytes: number;
}

export const volumeOf = (path: string, volumes: readonly Volume[]): Volume | undefined =>
  maxBy(
    volumes.filter(({ root }) => isWithin(path, root)),
    ({ root }) => root.length,
  );

/** "Internal storage/Movies". */
export function readablePath(path: string, volumes: readonly Volume[]): string {
  const volume = volumeOf(path, volumes);
  return volume ? [volume.label, relativeTo(path, volume.root)].filter(Boolean).join('/') : path;
}
