import { removeHeld } from '../../database/bin';
import { rememberFiles } from '../../database/files/edits';
import { addKeeps } from '../../database/keeps';
import type { HeldFile } from '../../domain/bin/items';
import type { BinJob } from './job';

/** `path` is where it is now, which is not its original path if that was taken. */
export type RestoredFile = HeldFile & { path: string };

export const recordRestored = (job: BinJob, restored: RestoredFile[]) =>
  job.record(async (tx) => {
    await removeHeld(tx, restored);
    await rememberFiles(tx, restored, job.volumes);
    await addKeeps(
      tx,
      restored.map(({ path }) => path),
      'restored',
    );
  });
