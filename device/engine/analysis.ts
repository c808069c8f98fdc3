import type { FileAnalysis } from '../storage/analysis';
import type { EngineCall } from './call';

export const engineAnalysis = (call: EngineCall): FileAnalysis => ({
  compareFiles: (pairs) =>
    call('compareFiles', { pairs: pairs.map(([first, second]) => ({ first, second })) }),
});
