import type { createAnalysisServices } from '../analysis';
import type { CoreServices } from '../core';

export function createUpkeepServices(
  services: CoreServices & ReturnType<typeof createAnalysisServices>,
) {
  return {
    checkup: {
      async run() {
        await services.analysis.cancel();
        const outcome = await services.scan.run();
        if (outcome.status === 'done') await services.analysis.run();
        return outcome;
      },
    },
    background: { run: async () => {}, schedule: async () => {} },
  };
}
