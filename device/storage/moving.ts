import type { Fault } from '../../domain/fault';
import type { FileStamp } from '../../domain/file';

/** One folder of a volume's bin. */
export interface BatchAddress {
  volume: string;
  batch: string;
}

export interface BatchSummary {
  id: string;
  fileCount: number;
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
  /** The record is empty when it is missing or unreadable. */
  readBatch(address: BatchAddress): Promise<{ record: string; files: FileStamp[] }>;
  fillReserve(folder: string, bytes: number): Promise<void>;
  /** True if there was a reserve to give up. */
  releaseReserve(folder: string): Promise<boolean>;
}
