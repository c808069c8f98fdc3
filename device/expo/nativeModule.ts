import { requireNativeModule } from 'expo';

export interface NativeVolume {
  /** Null unless it is mounted. */
  root: string | null;
  description: string;
  primary: boolean;
}

export interface NativeDisk {
  fileSystemBytes: number;
  availableBytes: number;
  /** The capacity on the phone's box, system included. An SD card has none. */
  advertisedBytes: number | null;
}

/** The nullable figures need usage access. */
export interface NativeApp {
  packageId: string;
  label: string;
  /** It came with the phone. */
  system: boolean;
  updated: boolean;
  apkBytes: number;
  /** The APKs with their compiled code and expansion files. */
  appBytes: number | null;
  dataBytes: number | null;
  cacheBytes: number | null;
  lastUsedAt: number | null;
}

export interface NativeMediaItem {
  uri: string;
  /** Android renames a file that it holds, and keeps the old name in `name`. */
  path: string;
  name: string;
  sizeBytes: number;
  trashed: boolean;
  expiresAtSeconds: number;
}

export interface AskingState {
  canAskAgain: boolean;
}

interface PictureMeasures {
  width: number;
  height: number;
  exifOrientation: number;
}

interface RecordingMeasures {
  width: number | null;
  height: number | null;
  rotationDegrees: number | null;
  durationMs: number | null;
}

/** The functions of DeviceStorageModule.kt. */
export interface DeviceStorageModule {
  callEngine(name: string, argumentsJson: string): Promise<string>;
  listVolumes(): Promise<NativeVolume[]>;
  measureDisk(root: string): Promise<NativeDisk>;
  privateFolder(): Promise<string>;
  listApps(): Promise<NativeApp[]>;
  checkPermissions(names: string[]): Promise<Record<string, boolean>>;
  askingState(names: string[]): Promise<AskingState>;
  askPermissions(names: string[]): Promise<AskingState>;
  rescanMedia(paths: string[]): Promise<void>;
  queryMedia(selection: string, values: string[]): Promise<NativeMediaItem[]>;
  askToTrash(uris: string[], trashed: boolean): Promise<boolean>;
  askToDelete(uris: string[]): Promise<boolean>;
  measurePicture(uri: string): Promise<PictureMeasures>;
  measureRecording(uri: string): Promise<RecordingMeasures>;
  shareableUri(path: string): Promise<string>;
  openInOtherApp(uri: string, mimeType: string): Promise<void>;
  setConcealed(concealed: boolean): Promise<void>;
  uptimeMs(): number;
  bootCount(): number;
}

export const native = requireNativeModule<DeviceStorageModule>('DeviceStorage');
