import type { FileStamp } from '../../domain/file';
import { folderOf, isWithin } from '../../domain/paths';
import { volumeOf, type DiskStats, type Volume } from '../../domain/volume';

export interface MemoryFile extends FileStamp {
  /** Stands for the bytes: files with the same content and size are identical. */
  content: string;
  /** What a decoder would find in a photo or video. */
  picture?: {
    /** Which of the preview's drawings shows it. */
    scene: number;
    width: number;
    height: number;
    /** The difference hash, as 16 hex digits. */
    hash?: string;
    sharpness?: number;
  };
  durationMs?: number;
}

export interface MemoryVolume extends Volume {
  totalBytes: number;
  /** The system and apps, which no scan can see. */
  unreadableBytes: number;
}

/** Shared storage ignores letter case. */
const keyOf = (path: string) => path.toLowerCase();

/** A phone's shared storage, in memory. A folder exists while it has files. */
export class MemoryDisk {
  /** Hears of every write, so that the preview can replay them after a reload. */
  onChange?: (path: string, file: MemoryFile | null) => void;
  private readonly folders = new Map<string, Map<string, MemoryFile>>();
  private readonly fileBytes = new Map<string | undefined, number>();

  constructor(readonly volumes: MemoryVolume[]) {}

  get(path: string) {
    return this.folders.get(keyOf(folderOf(path)))?.get(keyOf(path));
  }

  put(file: MemoryFile) {
    this.remove(file.path);
    const key = keyOf(folderOf(file.path));
    this.folders.set(key, (this.folders.get(key) ?? new Map()).set(keyOf(file.path), file));
    this.count(file, 1);
    this.onChange?.(file.path, file);
  }

  remove(path: string) {
    const file = this.get(path);
    if (!file) return;
    this.folders.get(keyOf(folderOf(path)))?.delete(keyOf(path));
    this.count(file, -1);
    this.onChange?.(file.path, null);
  }

  move(file: MemoryFile, path: string) {
    this.remove(file.path);
    this.put({ ...file, path });
  }

  /** The files in and under the folder, a list for each folder. */
  foldersUnder(folder: string): [MemoryFile, ...MemoryFile[]][] {
    return [...this.folders]
      .filter(([key, files]) => files.size > 0 && isWithin(key, keyOf(folder)))
      .map(([, files]) => [...files.values()] as [MemoryFile]);
  }

  statsOf(root: string): DiskStats {
    const { totalBytes = 0, unreadableBytes = 0 } =
      this.volumes.find((volume) => volume.root === root) ?? {};
    const usedBytes = unreadableBytes + (this.fileBytes.get(root) ?? 0);
    return { totalBytes, usedBytes, freeBytes: Math.max(0, totalBytes - usedBytes) };
  }

  private count({ path, sizeBytes }: MemoryFile, sign: 1 | -1) {
    const root = volumeOf(path, this.volumes)?.root;
    this.fileBytes.set(root, (this.fileBytes.get(root) ?? 0) + sign * sizeBytes);
  }
}
