import type { Device } from '../../device/device';
import type { Conditions } from '../../test/standIn/conditions';
import type { MemoryDisk } from '../../test/standIn/memoryDisk';
import type { standInSystem } from '../../test/standIn/system';
import type { PhoneDescription } from './description';
import type { SavedState } from './savedState';

/** What a previewed phone is built from. */
export interface PhoneParts {
  description: PhoneDescription;
  madeAt: number;
  saved: SavedState;
  openDatabase: Device['openDatabase'];
}

/** A device for the app, with the handles that act on it from outside. */
export interface Hardware {
  device: Device;
  conditions: Conditions;
  happenings: ReturnType<typeof standInSystem>['happenings'];
  /** Null for a real folder. */
  disk: MemoryDisk | null;
}

export interface PhoneKind {
  /** Names its saved state and its database. */
  id: string;
  name: string;
  assemble(parts: PhoneParts): Hardware;
}
