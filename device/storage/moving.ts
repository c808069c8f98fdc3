import type { Fault } from '../../domain/fault';
import type { FileStamp } from '../../domain/file';

/** One folder of a volume's bin. */
export interface BatchAddress {
  volume: string;
  batch: string;
}

export interface BatchSummary {
  id: string;
  /** Null when its folder cannot be read. */
  fileCount: number | null;
  /** Set when a restore began at this time, by the disk's clock, and never ended. */
  restoringSince: number | null;
}

/** One per file, in order. Null means that it worked. */
export type Faults = (Fault | null)[];

/** Renames files into and out of the bin. Never copies, overwrites or leaves the volume. */
export interface FileMoving {
  /** Makes the batch's folder, and writes and syncs its record. */
  createBatch(address: BatchAddress, record: string): Promise<Fault | null>;
  /** Leaves a file alone if its size or time differs from the stamp. */
  moveToTrash(address: BatchAddress, files: (FileStamp & { heldName: string })[]): Promise<Faults>;
  /** Recreates missing folders. Answers `taken` when anything is at `path`. */
  restore(address: BatchAddress, files: { heldName: string; path: string }[]): Promise<Faults>;
  purge(address: BatchAddress, heldNames: string[]): Promise<Faults>;
  /** Deletes for good, past the bin, unless size or time differs from the stamp. */
  deleteNow(volume: string, files: FileStamp[]): Promise<Faults>;
  /** Clears `restoringSince`, and removes the batch if it holds nothing. */
  tidyBatch(address: BatchAddress): Promise<void>;
  /** Null when the bin cannot be read. */
  listBatches(volume: string): Promise<BatchSummary[] | null>;
  /** Null when its folder cannot be read. The record is empty when it is missing or unreadable. */
  readBatch(address: BatchAddress): Promise<{ record: string; files: FileStamp[] } | null>;
  /** Grows the reserve to this size. Never shrinks it. */
  fillReserve(folder: string, bytes: number): Promise<void>;
  /** Gives up this much of the reserve. False if none was left. */
  releaseReserve(folder: string, bytes: number): Promise<boolean>;
}
