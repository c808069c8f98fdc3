import type { DeviceStorage } from '../device/storage';
import { MB } from '../domain/units';

const RESERVE_BYTES = 4 * MB;

/** On a full phone, a scan or another app soon takes whatever comes free, so it goes a slice at a time. */
const SLICE_BYTES = RESERVE_BYTES / 8;

/** True if space was given back, so a write that found the disk full is worth another try. */
export const releaseReserve = async (storage: DeviceStorage) =>
  storage.releaseReserve(await storage.getPrivateFolder(), SLICE_BYTES);

/** Never takes more than half of what is free. */
export async function refillReserve(storage: DeviceStorage) {
  const [internal] = await storage.getVolumes();
  if (!internal) return;
  const { freeBytes } = await storage.getDiskStats(internal.root);
  const bytes = Math.min(RESERVE_BYTES, Math.floor(freeBytes / 2));
  await storage.fillReserve(await storage.getPrivateFolder(), bytes);
}
