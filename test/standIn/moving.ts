import type { BatchAddress, FileMoving } from '../../device/storage/moving';
import { BIN_FOLDER, heldPath } from '../../domain/bin/names';
import { isConfined } from '../../domain/bin/record';
import type { Fault } from '../../domain/fault';
import { isUnchanged, type FileStamp } from '../../domain/file';
import { folderOf, isWithin, nameOf, relativeTo } from '../../domain/paths';
import type { MemoryFile } from './memoryDisk';
import { canEnter, isUnderAny, visibleFile, type MemoryPhone } from './reach';

const RECORD = '.record';

const inBatch = ({ volume, batch }: BatchAddress, name: string) => heldPath(volume, batch, name);

const isHeld = ({ path }: MemoryFile) => nameOf(path) !== RECORD;

export function memoryMoving(phone: MemoryPhone): FileMoving {
  const { disk, conditions } = phone;
  const heldIn = (address: BatchAddress) =>
    disk
      .foldersUnder(folderOf(inBatch(address, RECORD)))
      .flat()
      .filter(isHeld);
  let reservedBytes = 0;

  function reserve(bytes: number) {
    for (const internal of disk.volumes.slice(0, 1))
      internal.unreadableBytes += bytes - reservedBytes;
    reservedBytes = bytes;
  }

  function writeFault(volume: string, path: string): Fault | null {
    if (!isWithin(path, volume) || !isConfined(relativeTo(path, volume))) return 'outside';
    return isUnderAny(path, conditions.readOnlyFolders) ? 'readOnly' : null;
  }

  function withUnchanged(
    volume: string,
    stamp: FileStamp,
    act: (file: MemoryFile) => void,
  ): Fault | null {
    const fault = writeFault(volume, stamp.path);
    const file = visibleFile(phone, stamp.path);
    if (fault || !file) return fault ?? 'missing';
    if (!isUnchanged(stamp, file)) return 'changed';
    act(file);
    return null;
  }

  function withHeld(
    address: BatchAddress,
    name: string,
    act: (file: MemoryFile) => Fault | void,
  ): Fault | null {
    if (name.includes('/')) return 'outside';
    const file = visibleFile(phone, inBatch(address, name));
    return file ? (act(file) ?? null) : 'missing';
  }

  return {
    async createBatch(address, record) {
      if (disk.statsOf(address.volume).freeBytes < record.length) return 'noSpace';
      if (disk.get(inBatch(address, RECORD))) return 'taken';
      disk.put({
        path: inBatch(address, RECORD),
        sizeBytes: record.length,
        modifiedAt: Date.now(),
        content: record,
      });
      return null;
    },
    moveToTrash: async (address, files) =>
      files.map((stamp) =>
        withUnchanged(address.volume, stamp, (file) =>
          disk.move(file, inBatch(address, stamp.heldName)),
        ),
      ),
    restore: async (address, files) =>
      files.map(({ heldName, path }) =>
        withHeld(address, heldName, (file) => {
          if (disk.get(folderOf(path))) return 'blocked';
          if (disk.get(path)) return 'taken';
          return writeFault(address.volume, path) ?? disk.move(file, path);
        }),
      ),
    purge: async (address, names) =>
      names.map((name) => withHeld(address, name, ({ path }) => disk.remove(path))),
    deleteNow: async (volume, files) =>
      files.map((stamp) => withUnchanged(volume, stamp, ({ path }) => disk.remove(path))),
    async tidyBatch(address) {
      if (heldIn(address).length === 0) disk.remove(inBatch(address, RECORD));
    },
    listBatches: async (volume) =>
      canEnter(phone, volume)
        ? disk.foldersUnder(`${volume}/${BIN_FOLDER}`).map((files) => ({
            id: nameOf(folderOf(files[0].path)),
            fileCount: files.filter(isHeld).length,
            restoringSince: null,
          }))
        : null,
    readBatch: async (address) => ({
      record: disk.get(inBatch(address, RECORD))?.content ?? '',
      files: heldIn(address).map(({ path, sizeBytes, modifiedAt }) => ({
        path,
        sizeBytes,
        modifiedAt,
      })),
    }),
    fillReserve: async (_, bytes) => reserve(Math.max(reservedBytes, bytes)),
    async releaseReserve(_, bytes) {
      const hadOne = reservedBytes > 0;
      reserve(Math.max(0, reservedBytes - bytes));
      return hadOne;
    },
  };
}
