import { readAutoClean, readLastRun, saveAutoClean, saveLastRun } from '../../database/autoClean';
import {
  nextRunAfter,
  withChoices,
  type AutoCleanChoices,
  type AutoCleanConfig,
} from '../../domain/autoClean';
import type { Failure } from '../../domain/fault';
import { tallyOf, type FileStamp } from '../../domain/file';
import { explain, Problem } from '../../domain/problem';
import type { AnalysedServices } from './analysed';
import type { CheckupService } from './checkup';
import type { Schedule } from './schedule';

interface Cleaning {
  done: FileStamp[];
  failed: Failure[];
  purgedBytes: number;
  problem: string | null;
}

const NO_ACCESS = 'Nothing was cleaned, because Unstow did not have all-files access.';
const SCAN_STOPPED = 'Nothing was cleaned, because the scan did not finish.';
const OUT_OF_TIME = 'Android’s time for the job ran out. It carries on at the next chance.';

export function createAutoCleanService(
  { analysis, bin, database, device, events, recommendations, scan }: AnalysedServices,
  checkup: CheckupService,
  schedule: Schedule,
) {
  const { clock } = device;
  const config = () => readAutoClean(database.read);

  async function change(edit: (before: AutoCleanConfig) => AutoCleanConfig) {
    await database.write(async (tx) => saveAutoClean(tx, edit(await readAutoClean(tx))));
    events.emit('changed', 'autoClean');
  }

  const moveToNextRun = () =>
    change((before) =>
      before.enabled ? { ...before, dueAt: nextRunAfter(before, clock.now()) } : before,
    );

  /** What was Safe at the last scan may not be now, so the phone is looked at afresh. */
  async function findSafeFiles(signal?: AbortSignal) {
    if (signal?.aborted) return [];
    signal?.addEventListener('abort', scan.cancel);
    const scanned = await checkup.rescan();
    signal?.removeEventListener('abort', scan.cancel);
    if (scanned.status !== 'done')
      throw new Problem(scanned.status === 'failed' ? scanned.message : SCAN_STOPPED);
    // No photo is Safe for being similar or blurry, so that slow step is left out.
    await analysis.run({ photos: false, signal });
    if (signal?.aborted) return [];
    if (!(await analysis.status('duplicates')).finished) throw new Problem(SCAN_STOPPED);
    return recommendations.safeRequests();
  }

  async function clean(isWanted: () => Promise<boolean>, signal?: AbortSignal): Promise<Cleaning> {
    let purgedBytes = 0;
    try {
      if ((await device.permissions.read()).storage !== 'all') throw new Problem(NO_ACCESS);
      // First, since on a full phone this makes the room that the scan needs.
      if ((await config()).purgeExpired)
        purgedBytes = tallyOf((await bin.purgeExpired(signal)).done).bytes;
      const safe = await findSafeFiles(signal);
      const { done, failed } = await bin.deleteFiles((await isWanted()) ? safe : [], {
        owner: null,
        signal,
      });
      return { done, failed, purgedBytes, problem: signal?.aborted ? OUT_OF_TIME : null };
    } catch (error) {
      const problem = explain(error, 'It could not finish. Whatever it had moved is in the bin.');
      return { done: [], failed: [], purgedBytes, problem };
    }
  }

  async function run(dueAt: number, isWanted: () => Promise<boolean>, signal?: AbortSignal) {
    const lastRunAt = clock.now();
    const cleaning = await clean(isWanted, signal);
    await database.write((tx) =>
      saveLastRun(tx, {
        lastRunAt,
        delayMs: lastRunAt - dueAt,
        lastFreedBytes: tallyOf(cleaning.done).bytes,
        movedCount: cleaning.done.length,
        leftCount: cleaning.failed.length,
        purgedBytes: cleaning.purgedBytes,
        problem: cleaning.problem,
      }),
    );
    events.emit('changed', 'autoClean');
    return cleaning;
  }

  return {
    config,
    lastRun: () => readLastRun(database.read),
    async choose(choices: Partial<AutoCleanChoices>) {
      await change((before) => withChoices(before, choices, clock.now()));
      await schedule();
    },
    /** Whatever the schedule says. */
    runNow: () => run(clock.now(), async () => true),
    async runIfDue(signal: AbortSignal) {
      const current = await config();
      if (current.dueAt === null) return;
      if (current.dueAt <= clock.now()) {
        // The owner may open the app and turn it off while it is still scanning.
        const { problem } = await run(current.dueAt, async () => (await config()).enabled, signal);
        if (problem !== OUT_OF_TIME) await moveToNextRun();
      } else if (current.dueAt > nextRunAfter(current, clock.now())) {
        // The date or the time zone has been put back since the run was planned.
        await moveToNextRun();
      }
    },
  };
}
