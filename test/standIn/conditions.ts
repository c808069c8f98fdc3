import type { Grants } from '../../device/device';
import type { AppUsage } from '../../domain/apps';

/** What a test or the preview's panel can set about the stand-in phone, or read back. Plain data. */
export interface Conditions {
  grants: Grants;
  /** Whether the owner says yes when Android asks for a permission. */
  grantsOnRequest: boolean;
  /** Whether the owner says yes to Android's media dialogs. */
  acceptsDialogs: boolean;
  biometrics: 'none' | 'recognises' | 'fails';
  /** The pause after each batch of a listing. */
  listingDelayMs: number;
  readOnlyFolders: string[];
  unreadableFolders: string[];
  ejectedVolumes: string[];
  apps: AppUsage[];
  /** Time that has really passed: it moves the date and the uptime. */
  passedMs: number;
  /** How wrongly the date is set. */
  dateErrorMs: number;
  boots: number;
  notifications: { title: string; body: string }[];
  /** What the app has handed to Android to show: files, app-info pages, settings. */
  opened: string[];
  scheduled: boolean;
  concealed: boolean;
}

export const defaultConditions = (): Conditions => ({
  grants: { storage: 'all', usage: true, notifications: true },
  grantsOnRequest: true,
  acceptsDialogs: true,
  biometrics: 'recognises',
  listingDelayMs: 0,
  readOnlyFolders: [],
  unreadableFolders: [],
  ejectedVolumes: [],
  apps: [],
  passedMs: 0,
  dateErrorMs: 0,
  boots: 0,
  notifications: [],
  opened: [],
  scheduled: false,
  concealed: false,
});
