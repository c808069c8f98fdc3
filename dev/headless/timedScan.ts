import { MB } from '../../domain/units';
import type { Services } from '../../services';
import type { ScanState } from '../../services/events';

const FIRST_PAGE = 60;

export const largeFilter = ({ preferences }: Services) =>
  ({ minBytes: preferences().largeThresholdMB * MB, kept: 'hide' }) as const;

/** Scans, reading the first page of Large files as its screen would. Times are from the scan's start. */
export async function timedScan(services: Services) {
  const { events, files, scan } = services;
  const began = performance.now();
  const elapsed = () => performance.now() - began;
  let firstLarge: number | undefined;
  let allLarge: Promise<number> | undefined;

  async function readPage() {
    const page = await files.page(largeFilter(services), 'largest', 0, FIRST_PAGE);
    if (page.length > 0) firstLarge ??= elapsed();
    return elapsed();
  }
  const onChanged = () => firstLarge ?? readPage();
  const onScan = (state: ScanState) =>
    state.status === 'running' && state.allLargeFound && (allLarge ??= readPage());

  events.on('changed', onChanged);
  events.on('scan', onScan);
  const outcome = await scan.run();
  const saved = elapsed();
  events.off('changed', onChanged);
  events.off('scan', onScan);
  if (outcome.status === 'failed') throw new Error(outcome.message);

  const largeFiles = await (allLarge ?? readPage());
  return { firstLarge: firstLarge ?? largeFiles, largeFiles, saved, elapsed };
}
