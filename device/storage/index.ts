import type { FileAnalysis } from './analysis';
import type { FileListing } from './listing';
import type { FileMoving } from './moving';
import type { SystemStorage } from './system';

/** The part that the Kotlin engine provides, the same on a phone and on a desktop. */
export type EngineStorage = FileListing & FileMoving & FileAnalysis;

export type DeviceStorage = EngineStorage & SystemStorage;
