import { maxBy } from 'es-toolkit';
import { isWithin, relativeTo } from './paths';
import { classifyDirectory, sourceLabel } from './place';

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

/** As short as a row needs: "DCIM/Camera", "SD card/Movies", or "WhatsApp" for any of its long folders. */
export function shortPlace(folder: string, volumes: readonly Volume[]): string {
  const volume = volumeOf(folder, volumes);
  if (!volume || volume.removable || folder === volume.root) return readablePath(folder, volumes);
  const relative = relativeTo(folder, volume.root);
  const { messenger } = classifyDirectory(relative);
  return messenger ? sourceLabel(messenger) : relative;
}
