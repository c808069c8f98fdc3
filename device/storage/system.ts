import type { AppUsage } from '../../domain/apps';
import type { DiskStats, Volume } from '../../domain/volume';

/** A file in Android's own media bin. */
export interface SystemHeldFile {
  /** Its MediaStore address. */
  uri: string;
  originalPath: string;
  sizeBytes: number;
  expiresAt: number;
}

/** Android refuses a system dialog for more items than this. */
export const MEDIA_REQUEST_LIMIT = 2000;

/** What only Android can answer or do. The `request` calls show a dialog; false means declined. */
export interface SystemStorage {
  /** The mounted volumes, internal storage first. */
  getVolumes(): Promise<Volume[]>;
  getDiskStats(root: string): Promise<DiskStats>;
  getAppUsage(): Promise<AppUsage[]>;
  /** The app's private folder, on internal storage. */
  getPrivateFolder(): Promise<string>;
  /** Has MediaStore look at these paths again, so galleries follow a move. Does not wait for it. */
  announceChanges(paths: string[]): Promise<void>;
  /** Null for a file that MediaStore does not list as a photo, video or audio file. */
  findMediaUris(paths: string[]): Promise<(string | null)[]>;
  /** Where each item lies now. Null while Android holds it, and once it has gone. */
  findMediaPaths(uris: string[]): Promise<(string | null)[]>;
  /** Everything in Android's media bin, whichever app put it there. */
  listSystemHeld(): Promise<SystemHeldFile[]>;
  /** Moves the items to Android's media bin. */
  requestMediaDelete(uris: string[]): Promise<boolean>;
  requestMediaRestore(uris: string[]): Promise<boolean>;
  /** Deletes the items for good. */
  requestMediaPurge(uris: string[]): Promise<boolean>;
}
