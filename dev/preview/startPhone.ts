import { runtimeOf } from '../../app/runtime';
import type { Device } from '../../device/device';
import { preferencesChanged } from '../../store/preferences';
import { hostAddressIn } from '../folderHost/address';
import { appIconUri } from '../pictures/appIcon';
import { phoneControls } from './controls';
import { databaseOf } from './databases';
import type { PhoneDescription } from './description';
import { hostedFolder } from './folderHardware';
import { announceChange } from './lastingConditions';
import { PHONE_IN_MEMORY } from './memoryHardware';
import { savedState } from './savedState';

/** Does what the owner is described as having done already. */
async function skipAhead(device: Device, { start = 'fresh', preferences }: PhoneDescription) {
  if (start === 'fresh' && !preferences) return;
  const { store, services } = await runtimeOf(device);
  store.dispatch(preferencesChanged({ onboarded: start !== 'fresh', ...preferences }));
  if (start !== 'scanned') return;
  const outcome = await services.checkup.run();
  if (outcome.status === 'failed') throw new Error(outcome.message);
}

/** Builds the phone that the page asks for, as it was left, and returns its device. */
export async function startPhone(): Promise<Device> {
  const description = window.phoneDescription ?? {};
  const host = hostAddressIn(location.hash);
  const { id, name, assemble } = host ? await hostedFolder(host) : PHONE_IN_MEMORY;
  const saved = savedState(id);
  const madeEarlier = saved.read<number>('madeAt');
  const isNew = madeEarlier === null;
  if (isNew) saved.clear();
  const openDatabase = await databaseOf(id, isNew);
  const madeAt = madeEarlier ?? Date.now();
  saved.write('madeAt', madeAt);

  const hardware = assemble({ description, madeAt, saved, openDatabase });
  const device: Device = {
    ...hardware.device,
    preferenceStore: saved.store('preferences'),
    secureStore: saved.store('secure'),
    viewer: { ...hardware.device.viewer, appIconUri: async (packageId) => appIconUri(packageId) },
  };
  if (isNew) await skipAhead(device, description);

  window.phone = {
    name,
    inMemory: hardware.disk !== null,
    controls: phoneControls(hardware, async () => (await runtimeOf(device)).services),
    relaunch: () => location.reload(),
    reset() {
      saved.write('madeAt', null);
      location.reload();
    },
  };
  announceChange();
  return device;
}
