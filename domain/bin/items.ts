import type { FileStamp } from '../file';
import { heldPath } from './names';

export interface HeldFile {
  volume: string;
  /** Its folder in the volume's bin. Null when Android holds the file. */
  batch: string | null;
  /** Its name in that folder, or its MediaStore address. */
  heldAs: string;
  originalPath: string;
  sizeBytes: number;
  modifiedAt: number;
}

/** Where the file's bytes are now, which also tells it from every other held file. */
export const locationOf = ({ volume, batch, heldAs }: HeldFile) =>
  batch === null ? heldAs : heldPath(volume, batch, heldAs);

export interface BinItem extends HeldFile {
  deletedAt: number;
  expiresAt: number | null;
  /** Null when it stays until the owner decides. */
  daysLeft: number | null;
  /** False while its SD card or drive is out. */
  available: boolean;
}

export interface DeleteRequest extends FileStamp {
  /**
   * The file that makes this one spare. The delete goes ahead only if it is still there unchanged
   * and, when `identical`, has the same bytes.
   */
  survivor?: FileStamp & { identical: boolean };
}
