import type { Database } from '../database/database';
import type { Device } from '../device/device';
import type { Preferences } from '../domain/preferences';
import type { ServiceEvents } from './events';

/** What every service is built from. Nothing here needs a screen. */
export interface ServiceContext {
  device: Device;
  database: Database;
  events: ServiceEvents;
  preferences(): Preferences;
}
