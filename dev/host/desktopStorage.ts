import { statfsSync } from 'node:fs';
import { createEngineStorage } from '../../device/engine';
import type { EngineTransport } from '../../device/engine/call';
import type { DeviceStorage } from '../../device/storage';
import type { DiskStats, Volume } from '../../domain/volume';
import { WITHOUT_ANDROID } from './withoutAndroid';

/** The first folder plays internal storage, and the others SD cards. */
export const volumesOf = (folders: string[]): Volume[] =>
  folders.map((root, at) => ({
    root,
    removable: at > 0,
    label: at > 0 ? 'SD card' : 'Internal storage',
  }));

export function diskStatsOf(folder: string): DiskStats {
  const { bsize, blocks, bavail } = statfsSync(folder);
  return {
    totalBytes: blocks * bsize,
    freeBytes: bavail * bsize,
    usedBytes: (blocks - bavail) * bsize,
  };
}

export const desktopStorage = (
  transport: EngineTransport,
  folders: string[],
  stateFolder: string,
): DeviceStorage => ({
  ...createEngineStorage(transport),
  ...WITHOUT_ANDROID,
  getVolumes: async () => volumesOf(folders),
  getDiskStats: async (root) => diskStatsOf(root),
  getPrivateFolder: async () => stateFolder,
});
