import mitt from 'mitt';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Device } from '../../device/device';
import type { EngineTransport } from '../../device/engine/call';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { startServices } from '../../services';
import type { ServiceEvents } from '../../services/events';
import { defaultConditions } from '../../test/standIn/conditions';
import { standInSystem } from '../../test/standIn/system';
import { desktopStorage } from './desktopStorage';
import { openNodeSqlite } from './nodeSqlite';

export const sqliteIn =
  (stateFolder: string): Device['openDatabase'] =>
  async (where) =>
    openNodeSqlite(where === 'disk' ? join(stateFolder, 'unstow.db') : undefined);

/** The real engine and real SQLite on real folders, with stand-ins for the rest of a phone. */
export function desktopDevice(
  transport: EngineTransport,
  folders: string[],
  stateFolder: string,
  conditions = defaultConditions(),
): Device {
  mkdirSync(stateFolder, { recursive: true });
  return {
    ...standInSystem(conditions).system,
    storage: desktopStorage(transport, folders, stateFolder),
    openDatabase: sqliteIn(stateFolder),
  };
}

/** Starts the services as the app does, and waits until the bin is recovered and expiry is over. */
export async function launchWithoutScreens(
  device: Device,
  preferences = DEFAULT_PREFERENCES,
  onProblem = console.error,
) {
  const events: ServiceEvents = mitt();
  events.on('problem', onProblem);
  const services = await startServices({ device, events, preferences: () => preferences });
  await services.purgeBinOnLaunch();
  return services;
}

/** For throw-away state, which must leave the folder's real bin alone: the bin looks unreadable. */
export const launchForScanOnly = (device: Device) =>
  launchWithoutScreens({
    ...device,
    storage: { ...device.storage, listBatches: async () => null },
  });
