import mitt from 'mitt';
import type { Device } from '../device/device';
import { startServices, type Services } from '../services';
import type { ServiceEvents } from '../services/events';
import { openStore, type Store } from '../store';

export interface Runtime {
  store: Store;
  services: Services;
}

const started = new WeakMap<Device, Promise<Runtime>>();

async function start(device: Device): Promise<Runtime> {
  const events: ServiceEvents = mitt();
  const store = await openStore(device.preferenceStore, events);
  const services = await startServices({
    device,
    events,
    preferences: () => store.getState().preferences,
  });
  return { store, services };
}

/** The screens and the background job share one runtime, and so one database and one bin. */
export function runtimeOf(device: Device): Promise<Runtime> {
  const runtime = started.get(device) ?? start(device);
  started.set(device, runtime);
  runtime.catch(() => started.delete(device));
  return runtime;
}
