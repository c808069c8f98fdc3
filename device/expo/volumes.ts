import { isWithin, nameOf } from '../../domain/paths';
import type { DiskStats, Volume } from '../../domain/volume';
import { native, type NativeDisk } from './nativeModule';

/** A USB drive that Android does not share with apps is mounted elsewhere. */
const SHARED_MOUNTS = '/storage';

/** Appends the serial number, which is the last segment of `root`, to a duplicate `label`. */
function disambiguateLabel(volume: Volume, volumes: Volume[]): Volume {
  const isDuplicate = volumes.some((other) => other !== volume && other.label === volume.label);
  return isDuplicate ? { ...volume, label: `${volume.label} (${nameOf(volume.root)})` } : volume;
}

export async function getVolumes(): Promise<Volume[]> {
  const volumes = (await native.listVolumes())
    .sort((first, second) => Number(second.primary) - Number(first.primary))
    .flatMap(({ root, description, primary }) =>
      root && (primary || isWithin(root, SHARED_MOUNTS))
        ? { root, label: primary ? 'Internal storage' : description, removable: !primary }
        : [],
    );
  return volumes.map((volume) => disambiguateLabel(volume, volumes));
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
