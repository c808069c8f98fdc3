import type { Device } from '../../device/device';
import { memoryAnalysis } from './analysis';
import { memoryListing } from './listing';
import { memoryMediaStore } from './mediaStore';
import { memoryMoving } from './moving';
import type { MemoryPhone } from './reach';
import { standInSystem } from './system';

/** A whole phone in memory. Only the database is real, and is handed in. */
export function standInDevice(phone: MemoryPhone, openDatabase: Device['openDatabase']) {
  const { disk, conditions } = phone;
  const { system, happenings } = standInSystem(conditions);
  const { heldAt, ...mediaStore } = memoryMediaStore(phone, system.clock.now);
  /** Takes a path, or the address of something that Android holds. */
  const fileAt = (location: string) => disk.get(location) ?? heldAt(location);

  const device: Device = {
    ...system,
    openDatabase,
    storage: {
      ...memoryListing(phone),
      ...memoryMoving(phone),
      ...memoryAnalysis(phone),
      ...mediaStore,
      getVolumes: async () =>
        disk.volumes
          .filter(({ root }) => !conditions.ejectedVolumes.includes(root))
          .map(({ root, label, removable }) => ({ root, label, removable })),
      getDiskStats: async (root) => disk.statsOf(root),
      getPrivateFolder: async () => '/data/unstow',
      getAppUsage: async () =>
        conditions.apps.map((app) =>
          conditions.grants.usage
            ? app
            : { ...app, dataBytes: null, cacheBytes: null, lastUsedAt: null },
        ),
    },
    viewer: {
      ...system.viewer,
      async mediaDetails(location) {
        const { picture, durationMs = null } = fileAt(location) ?? {};
        return { width: picture?.width ?? null, height: picture?.height ?? null, durationMs };
      },
    },
  };
  return { device, happenings, fileAt };
}
