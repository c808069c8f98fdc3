import type { DeleteRequest } from '../../domain/bin/items';
import { isUnchanged } from '../../domain/file';
import type { BinJob } from './job';

/** Called just before files move: returns those whose surviving copy, if they name one, really does survive. */
export async function withSurvivorsIntact<Request extends DeleteRequest>(
  job: BinJob,
  requests: Request[],
): Promise<Request[]> {
  const spare = requests.flatMap(({ path, survivor }) => (survivor ? [{ path, survivor }] : []));
  if (spare.length === 0) return requests;

  const found = await job.storage.statFiles(spare.map(({ survivor }) => survivor.path));
  const backed = job.sift(spare, ({ survivor }, at) =>
    isUnchanged(survivor, found[at]) ? null : 'survivorGone',
  );
  const copies = backed.filter(({ survivor }) => survivor.identical);
  const same = await job.storage.compareFiles(
    copies.map(({ path, survivor }) => [path, survivor.path]),
  );
  const proven = job.sift(copies, (_, at) => (same[at] ? null : 'notIdentical'));

  const cleared = new Set(
    [...proven, ...backed.filter(({ survivor }) => !survivor.identical)].map(({ path }) => path),
  );
  return requests.filter(({ path, survivor }) => !survivor || cleared.has(path));
}
