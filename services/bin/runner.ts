import { Mutex } from 'async-mutex';
import type { Failure } from '../../domain/fault';
import type { ServiceContext } from '../context';
import type { BinProgress } from '../events';
import { BinJob } from './job';

export interface Outcome<Done> {
  done: Done[];
  failed: Failure[];
  /** The owner stopped it or declined a question, so some files were not tried. */
  stopped: boolean;
}

export type BinRunner = ReturnType<typeof createBinRunner>;

/**
 * Runs one job at a time, so that the screens and the background job never move the same file.
 * `recover` follows a job that threw.
 */
export function createBinRunner(
  context: ServiceContext,
  recover: (job: BinJob) => Promise<unknown>,
) {
  const { events } = context;
  const turn = new Mutex();
  let stopAsked = false;

  return {
    run: <Done>(
      work: Omit<BinProgress, 'done'> | null,
      act: (job: BinJob) => Promise<Done[]>,
      signal?: AbortSignal,
    ) =>
      turn.runExclusive(async (): Promise<Outcome<Done>> => {
        stopAsked = false;
        const job = await BinJob.begin(context, () => stopAsked || Boolean(signal?.aborted), work);
        try {
          job.advance(0);
          const done = await act(job);
          await job.explainFailures();
          return { done, failed: job.failures, stopped: job.stopped };
        } catch (error) {
          // Whatever did move must show in the bin now, not only after the next launch.
          await recover(job).catch(() => {});
          throw error;
        } finally {
          events.emit('binProgress', null);
          events.emit('changed', 'bin');
          events.emit('changed', 'files');
        }
      }),
    /** Ends the running job after its current step. */
    stop() {
      stopAsked = true;
    },
    idle: () => turn.waitForUnlock(),
  };
}
