import type { FileStamp } from '../../domain/file';

/** Some or all of the files that lie directly in one folder, as parallel arrays. */
export interface FolderListing {
  path: string;
  names: string[];
  sizes: number[];
  modifiedAts: number[];
}

export interface ListingBatch {
  fileCount: number;
  currentFolder: string;
  folders: FolderListing[];
}

export interface ListingSummary {
  fileCount: number;
  /** Folders and names that could not be read. */
  skipped: number;
}

/** Reads what is on a volume. Follows no link and leaves out the bin. */
export interface FileListing {
  /** The walk waits while `onProgress` is behind. */
  listFiles(
    roots: string[],
    onProgress: (batch: ListingBatch) => Promise<void>,
    options?: { signal?: AbortSignal },
  ): Promise<ListingSummary>;
  /** The bytes in and under a folder, or null when it cannot be read. */
  measureFolder(path: string): Promise<number | null>;
  /** Null for whatever is not a readable, regular file. */
  statFiles(paths: string[]): Promise<(FileStamp | null)[]>;
}
