import { difference, uniq } from 'es-toolkit';
import type { DeleteRequest } from '../../domain/bin/items';
import { isUnchanged } from '../../domain/file';
import type { BinJob } from './job';

/** Returns the `requests` that have no `survivor`, or whose `survivor` is still intact on disk. */
export async function verifySurvivors<Request extends DeleteRequest>(
  job: BinJob,
  requests: Request[],
): Promise<Request[]> {
  const pairs = requests.flatMap(({ path, survivor }) => (survivor ? [{ path, survivor }] : []));
  if (pairs.length === 0) return requests;

  const stamps = await job.storage.statFiles(pairs.map(({ survivor }) => survivor.path));
  const unchangedPairs = job.sift(pairs, ({ survivor }, index) =>
    isUnchanged(survivor, stamps[index]) ? null : 'survivorGone',
  );
  // Otherwise the screens would list the stale survivor until the next scan.
  const stalePairs = difference(pairs, unchangedPairs);
  await job.refreshIndex(uniq(stalePairs.map(({ survivor }) => survivor.path)));

  const duplicatePairs = unchangedPairs.filter(({ survivor }) => survivor.identical);
  const otherPairs = unchangedPairs.filter(({ survivor }) => !survivor.identical);
  const comparisons = await job.storage.compareFiles(
    duplicatePairs.map(({ path, survivor }) => [path, survivor.path]),
  );
  const equalPairs = job.sift(duplicatePairs, (_, index) =>
    comparisons[index] ? null : 'notIdentical',
  );

  const verifiedPaths = new Set([...equalPairs, ...otherPairs].map(({ path }) => path));
  return requests.filter(({ path, survivor }) => !survivor || verifiedPaths.has(path));
}
