import type { FileStamp } from '../../domain/file';

/** Neighbouring files of one folder, as parallel arrays. A small folder is one run. */
export interface FileRun {
  folder: string;
  /** Changes when the folder, or any name, size or time in the run, does. */
  digest: number;
  names: string[];
  sizes: number[];
  modifiedAts: number[];
}

export interface ListingOptions {
  maxDepth: number;
  /** Runs with these digests are counted but not handed over. */
  knownDigests?: number[];
  /** Files of at least this size are also handed over on their own, ahead of any run. */
  largeBytes?: number;
  signal?: AbortSignal;
}

export interface ListingBatch {
  fileCount: number;
  currentFolder: string;
  large: FileStamp[];
  runs: FileRun[];
  /** Every folder has been read, so only runs can follow. */
  walked: boolean;
}

export type ListingEnd =
  | { status: 'cancelled' | 'unreadableRoot' | 'tooDeep' }
  | {
      status: 'done';
      fileCount: number;
      /** Folders and names that could not be read. */
      skipped: number;
      /** The known digests that no run has any more. */
      goneDigests: number[];
    };

/** Reads what is on a volume. Follows no link and leaves out the bin. */
export interface FileListing {
  /** The walk waits when `onProgress` falls far behind. */
  listFiles(
    roots: string[],
    onProgress: (batch: ListingBatch) => Promise<void>,
    options: ListingOptions,
  ): Promise<ListingEnd>;
  /** The bytes in and under a folder, or null when it cannot be read. */
  measureFolder(path: string): Promise<number | null>;
  /** Null for whatever is not a readable, regular file. */
  statFiles(paths: string[]): Promise<(FileStamp | null)[]>;
}
