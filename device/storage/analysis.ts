import type { FileStamp } from '../../domain/file';

export interface ContentHash {
  /** The same for every path to one file, as with hard links. */
  identity: string;
  /** SHA-256, in base64. */
  hash: string;
}

/** The measures are null for a picture that is damaged, too large or of an unsupported type. */
export interface PhotoMeasures {
  identity: string;
  /** The 64-bit difference hash, as 16 hex digits. */
  hash: string | null;
  /** The variance of the Laplacian. */
  sharpness: number | null;
  /** The longer dimension of the full image, in pixels. */
  longEdge: number | null;
}

export interface PhotoScale {
  /** The size at which a picture is measured. */
  longEdge: number;
  maxPixels: number;
}

/**
 * One per file, in order. Null for a file that cannot be read, that differs from its stamp, or that
 * was not finished when the signal came.
 */
export type Readings<Reading> = Promise<(Reading | null)[]>;

/** Reads what is inside files. Writes nothing. */
export interface FileAnalysis {
  /** A checksum of a few kilobytes. Files whose samples differ are not copies. */
  sampleFiles(files: FileStamp[], signal?: AbortSignal): Readings<number>;
  hashFiles(files: FileStamp[], signal?: AbortSignal): Readings<ContentHash>;
  measurePhotos(
    files: FileStamp[],
    scale: PhotoScale,
    signal?: AbortSignal,
  ): Readings<PhotoMeasures>;
  /**
   * Takes difference hashes end to end, best photo first. Each joins the nearest earlier keeper
   * within the distance, or becomes one. Returns the positions in each cluster, keeper first.
   */
  clusterPhotos(hashes: string, maxDistance: number): Promise<number[][]>;
  /** For each pair: are these two distinct, readable files with the same bytes? Uses no cache. */
  compareFiles(pairs: [string, string][]): Promise<boolean[]>;
}
