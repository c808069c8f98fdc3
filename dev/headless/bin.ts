import { keyBy, uniq } from 'es-toolkit';
import type { HeldFile } from '../../domain/bin/items';
import type { Failure, Fault } from '../../domain/fault';
import type { Services } from '../../services';
import { outcomeReport } from './outcomeReport';

/** Names the file on disk, so that it still holds after the state folder is wiped. */
const idOf = ({ batch, heldAs }: HeldFile) => `${batch}/${encodeURIComponent(heldAs)}`;

/** Naming a path is the owner's yes to Caution, but never to a delete that skips the bin. */
const owner = { confirmCaution: async () => true, confirmPermanent: async () => false };

function lookUp<Item>(keys: string[], known: Record<string, Item>, fault: Fault) {
  const unknown: Failure[] = keys
    .filter((key) => !Object.hasOwn(known, key))
    .map((path) => ({ path, fault }));
  return {
    found: uniq(keys)
      .filter((key) => Object.hasOwn(known, key))
      .map((key) => known[key] as Item),
    unknown,
  };
}

export async function deletePaths({ bin, files, device }: Services, paths: string[]) {
  const onDisk = (await device.storage.statFiles(paths)).filter((stamp) => stamp !== null);
  // What the scan saw comes last and so wins: a file that has changed since is refused.
  const stamps = keyBy([...onDisk, ...(await files.find(paths))], ({ path }) => path);
  const { found, unknown } = lookUp(paths, stamps, 'missing');
  const { done, failed } = await bin.deleteFiles(found, { owner });
  return outcomeReport(
    done.map(({ path }) => path),
    [...unknown, ...failed],
  );
}

export async function restoreIds({ bin }: Services, ids: string[]) {
  const { found, unknown } = lookUp(ids, keyBy(await bin.items(), idOf), 'notInBin');
  const { done, failed } = await bin.restore(found);
  return outcomeReport(
    done.map(({ path }) => path),
    [...unknown, ...failed],
  );
}

export async function purgeIds({ bin }: Services, ids: string[]) {
  const { found, unknown } = lookUp(ids, keyBy(await bin.items(), idOf), 'notInBin');
  const { done, failed } = await bin.purge(found);
  return outcomeReport(
    done.map(({ originalPath }) => originalPath),
    [...unknown, ...failed],
  );
}

export async function listBin({ bin }: Services) {
  await bin.visit();
  return (await bin.items()).map((item) => ({
    id: idOf(item),
    originalPath: item.originalPath,
    sizeBytes: item.sizeBytes,
    expiresAt: item.expiresAt === null ? null : new Date(item.expiresAt).toISOString(),
  }));
}
