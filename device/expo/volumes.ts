import { isWithin } from '../../domain/paths';
import type { DiskStats, Volume } from '../../domain/volume';
import { native, type NativeDisk } from './nativeModule';

/** A USB drive that Android does not share with apps is mounted elsewhere. */
const SHARED_MOUNTS = '/storage';

export async function getVolumes(): Promise<Volume[]> {
  return (await native.listVolumes())
    .sort((first, second) => Number(second.primary) - Number(first.primary))
    .flatMap(({ root, description, primary }) =>
      root && (primary || isWithin(root, SHARED_MOUNTS))
        ? { root, label: primary ? 'Internal storage' : description, removable: !primary }
        : [],
    );
}

function capacityOf({ fileSystemBytes, advertisedBytes }: NativeDisk): number {
  if (advertisedBytes === null || advertisedBytes < fileSystemBytes) return fileSystemBytes;
  // Some phones report double their capacity. The system never takes half of a phone.
  const half = Math.floor(advertisedBytes / 2);
  return half >= fileSystemBytes ? half : advertisedBytes;
}

export async function getDiskStats(root: string): Promise<DiskStats> {
  const disk = await native.measureDisk(root);
  const totalBytes = capacityOf(disk);
  return {
    totalBytes,
    usedBytes: totalBytes - disk.availableBytes,
    freeBytes: disk.availableBytes,
  };
}
