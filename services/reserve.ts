import type { DeviceStorage } from '../device/storage';
import { MB } from '../domain/units';

export const RESERVE_BYTES = 4 * MB;

/** True if space was given back, so a write that found the disk full is worth another try. */
export const releaseReserve = async (storage: DeviceStorage) =>
  storage.releaseReserve(await storage.getPrivateFolder());

/** Never takes the last of the space, which is what the reserve is there to provide. */
export async function refillReserve(storage: DeviceStorage) {
  const [internal] = await storage.getVolumes();
  if (!internal || (await storage.getDiskStats(internal.root)).freeBytes < 2 * RESERVE_BYTES)
    return;
  await storage.fillReserve(await storage.getPrivateFolder(), RESERVE_BYTES);
}
