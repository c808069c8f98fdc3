import { discardStaging, lastFinishedScan } from '../../database/files/staging';
import { explain } from '../../domain/problem';
import type { ServiceContext } from '../context';
import { scanVolumes } from './scanVolumes';

export type ScanOutcome = { status: 'done' | 'cancelled' } | { status: 'failed'; message: string };

export function createScanService(context: ServiceContext) {
  const { database, device, events } = context;
  let running: { outcome: Promise<ScanOutcome>; control: AbortController } | null = null;

  /** If this fails too, the staged rows stay hidden and the next scan drops them. */
  const discard = (status: 'cancelled' | 'failed') =>
    database.write((tx) => discardStaging(tx, status, device.clock.now())).catch(() => {});

  async function scan(signal: AbortSignal): Promise<ScanOutcome> {
    events.emit('scan', {
      status: 'running',
      fileCount: 0,
      currentFolder: '',
      allLargeFound: false,
    });
    const outcome = await scanVolumes(context, signal).then(
      (published): ScanOutcome => ({ status: published ? 'done' : 'cancelled' }),
      (error: unknown): ScanOutcome => ({
        status: 'failed',
        message: explain(error, 'The scan could not finish. Nothing was changed. Try again.'),
      }),
    );
    if (outcome.status !== 'done') await discard(outcome.status);
    running = null;
    events.emit('scan', outcome.status === 'failed' ? outcome : { status: 'idle' });
    events.emit('changed', 'files');
    return outcome;
  }

  return {
    /** Joins the scan that is running, if there is one. Never rejects. */
    run() {
      const control = new AbortController();
      running ??= { control, outcome: scan(control.signal) };
      return running.outcome;
    },
    cancel: () => running?.control.abort(),
    last: () => lastFinishedScan(database.read),
    /** Drops what a scan had staged when the app died. */
    recover: () => discard('failed'),
  };
}
