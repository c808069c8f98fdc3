import type { DeviceStorage } from './storage';

export type StorageAccess = 'all' | 'media' | 'none';

export interface Grants {
  storage: StorageAccess;
  usage: boolean;
  notifications: boolean;
}

/** Each `request` and `open` resolves when the owner is back; `read` then tells the answer. */
export interface Permissions {
  read(): Promise<Grants>;
  /** Whether each manifest permission is granted, by its full Android name. */
  check(names: readonly string[]): Promise<Record<string, boolean>>;
  requestAllFiles(): Promise<void>;
  requestMedia(): Promise<void>;
  requestUsage(): Promise<void>;
  requestNotifications(): Promise<void>;
  openOwnSettings(): Promise<void>;
}

export interface MediaDetails {
  width: number | null;
  height: number | null;
  durationMs: number | null;
}

/** Shows files and apps to the owner. */
export interface Viewer {
  /** An address from which an image view draws a photo, or a frame of a video. */
  previewUri(path: string): string;
  mediaDetails(path: string, mimeType: string): Promise<MediaDetails>;
  /** Hands the file to another app, read-only. Rejects with a `Problem` when none can open it. */
  openFile(path: string, mimeType: string): Promise<void>;
  appIconUri(packageId: string): Promise<string | null>;
  openAppInfo(packageId: string): Promise<void>;
}

export interface Clock {
  /** The date, which the owner or the network can change. */
  now(): number;
  /** Time since boot, sleep included. Nobody can set it. */
  uptimeMs(): number;
  /** Differs after a restart, when uptimes stop being comparable. */
  bootId(): string;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Hashing {
  randomHex(bytes: number): Promise<string>;
  sha256Hex(text: string): Promise<string>;
}

export interface Biometrics {
  isEnrolled(): Promise<boolean>;
  /** Never offers the phone's own PIN. */
  authenticate(): Promise<boolean>;
}

export interface Notifications {
  show(alert: { title: string; body: string }): Promise<void>;
  /** Also fires for the notification that launched the app. Returns the way to stop listening. */
  onOpened(listener: () => void): () => void;
}

export interface Scheduler {
  /** While on, the system runs the background job about hourly, or later if it sees fit. */
  setEnabled(enabled: boolean): Promise<void>;
}

export interface Screen {
  /** Blanks the app in the recent-apps view and in screenshots. */
  setConcealed(concealed: boolean): Promise<void>;
  /** Returns the way to stop listening. */
  onForegroundChange(listener: (inForeground: boolean) => void): () => void;
  vibrate(moment: 'deleted' | 'undone'): void;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays. Result columns need distinct names. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs any number of statements. */
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
}

/** All that the app needs from what it runs on. An entry point builds one and hands it in. */
export interface Device {
  storage: DeviceStorage;
  permissions: Permissions;
  viewer: Viewer;
  clock: Clock;
  /** `memory` is for a disk too full to write to. */
  openDatabase(where: 'disk' | 'memory'): Promise<SqlConnection>;
  preferenceStore: KeyValueStore;
  secureStore: KeyValueStore;
  hashing: Hashing;
  biometrics: Biometrics;
  notifications: Notifications;
  scheduler: Scheduler;
  screen: Screen;
}
