import { explain } from '../../domain/problem';
import type { AnalysedServices } from './analysed';
import type { TimelineService } from './timeline';

export type CheckupService = ReturnType<typeof createCheckupService>;

/** A scan with all that belongs around it. Neither call rejects. */
export function createCheckupService(
  { analysis, scan, events }: AnalysedServices,
  timeline: TimelineService,
) {
  const reportAs = (message: string) => (error: unknown) =>
    events.emit('problem', explain(error, message));
  const analysisFailed = reportAs('The search for duplicates and similar photos could not finish.');

  async function rescan() {
    await analysis.cancel().catch(analysisFailed);
    const outcome = await scan.run();
    if (outcome.status === 'done')
      await timeline.record().catch(reportAs('Today’s point on the timeline could not be saved.'));
    return outcome;
  }

  return {
    /** Leaves the analysis to the caller. */
    rescan,
    async run() {
      const outcome = await rescan();
      if (outcome.status === 'done') await analysis.run().catch(analysisFailed);
      return outcome;
    },
  };
}
