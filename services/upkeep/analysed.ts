import type { createAnalysisServices } from '../analysis';
import type { CoreServices } from '../core';

export type AnalysedServices = CoreServices & ReturnType<typeof createAnalysisServices>;
