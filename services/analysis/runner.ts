import { Mutex } from 'async-mutex';
import { countUnusablePhotos, forgetGoneFiles } from '../../database/analysis/caches';
import {
  outdateGroups,
  readFinishedSteps,
  readRevisions,
  saveFinishedStep,
} from '../../database/analysis/state';
import { lastFinishedScan } from '../../database/files/staging';
import type { Step } from '../../database/schema/analysis';
import { explain } from '../../domain/problem';
import type { ServiceContext } from '../context';
import type { AnalysisProgress } from '../events';
import { fillCache } from './fillCache';
import type { Groups } from './groups';
import { passesOf } from './passes';

const STEPS: Step[] = ['duplicates', 'photos'];

const FAILED = 'Unstow could not finish looking for duplicates and similar photos. Try again.';

type Report = (progress: AnalysisProgress | null) => void;

/** Reads the content that the groups need, one run at a time. */
export function createRunner({ database, device, events }: ServiceContext, groups: Groups) {
  const { read } = database;
  const turn = new Mutex();
  const runs = new Set<AbortController>();

  const readAccess = async () => (await device.permissions.read()).storage;

  async function runStep(step: Step, signal: AbortSignal, report: Report | null) {
    const scan = await lastFinishedScan(read);
    const { arrivals } = await readRevisions(read);
    const last = (await readFinishedSteps(read))[step];
    if (!scan || signal.aborted) return;
    // Files that could not be read get another try after each scan.
    if (last?.arrivals === arrivals && (last.unread === 0 || last.scanId === scan.id)) return;
    const access = await readAccess();
    if (access === 'none') return;

    report?.({ step, done: 0, total: 0 });
    let unread = 0;
    for (const pass of passesOf(device.storage, (progress) => report?.(progress))[step]) {
      if (last && last.scanId !== scan.id)
        await database.writeBulk((tx) => forgetGoneFiles(tx, pass.cache));
      unread += await fillCache(database, pass, signal);
    }
    if (signal.aborted || access !== (await readAccess())) return;

    await database.writeBulk(async (tx) => {
      const unusable = step === 'photos' ? await countUnusablePhotos(tx) : 0;
      await saveFinishedStep(tx, { step, scanId: scan.id, arrivals, unread, unusable });
      await outdateGroups(tx, step);
    });
    // Grouped now, so that each original is on record before any of its copies can go.
    await groups.read(step, async () => {});
    events.emit('changed', 'analysis');
  }

  async function inTurn(work: (signal: AbortSignal) => Promise<void>, outer?: AbortSignal) {
    const control = new AbortController();
    const abort = () => control.abort();
    if (outer?.aborted) return;
    outer?.addEventListener('abort', abort);
    runs.add(control);
    await turn
      .runExclusive(() => work(control.signal))
      .catch((error: unknown) => events.emit('problem', explain(error, FAILED)));
    runs.delete(control);
    outer?.removeEventListener('abort', abort);
  }

  return {
    /** Never rejects. Without `photos`, it looks only for duplicates. */
    run: ({ photos = true, signal }: { photos?: boolean; signal?: AbortSignal } = {}) =>
      inTurn(async (stop) => {
        const report: Report = (progress) => events.emit('analysis', progress);
        try {
          await runStep('duplicates', stop, report);
          if (photos) await runStep('photos', stop, report);
        } finally {
          report(null);
        }
      }, signal),

    /** Quietly reads files that came back under a new name. It never resumes what the owner cancelled. */
    catchUp: () =>
      inTurn(async (stop) => {
        for (const step of STEPS) {
          if (!stop.aborted && (await groups.status(step)).finished)
            await runStep(step, stop, null);
        }
      }),

    /** Resolves once every run has stopped. */
    async cancel() {
      for (const control of runs) control.abort();
      await turn.waitForUnlock();
    },
  };
}
