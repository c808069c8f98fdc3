import { isWithin } from '../../domain/paths';
import { MemoryDisk } from '../../test/standIn/memoryDisk';
import { CARD, describedFile, EMPTY_VOLUMES, type PhoneContents } from './description';

export function describedDisk({ files, internal, card }: PhoneContents, madeAt: number) {
  const hasCard = card ?? Object.keys(files).some((path) => isWithin(path, CARD));
  const volumes = [
    { ...EMPTY_VOLUMES.internal, ...internal },
    ...(hasCard ? [{ ...EMPTY_VOLUMES.card, ...card }] : []),
  ];
  const disk = new MemoryDisk(volumes);
  for (const [path, file] of Object.entries(files)) disk.put(describedFile(path, file, madeAt));

  for (const volume of volumes) {
    const { totalBytes, usedBytes } = disk.statsOf(volume.root);
    if (volume.freeBytes !== undefined)
      volume.unreadableBytes += totalBytes - usedBytes - volume.freeBytes;
    if (volume.unreadableBytes < 0)
      throw new Error(
        `The files on ${volume.label} leave less than ${volume.freeBytes} bytes free.`,
      );
  }
  return disk;
}
