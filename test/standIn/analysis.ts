import type { FileAnalysis } from '../../device/storage/analysis';
import { visibleFile, type MemoryPhone } from './reach';

export const memoryAnalysis = (phone: MemoryPhone): FileAnalysis => ({
  compareFiles: async (pairs) =>
    pairs.map((pair) => {
      const [first, second] = pair.map((path) => visibleFile(phone, path));
      if (!first || !second || first === second) return false;
      return first.sizeBytes === second.sizeBytes && first.content === second.content;
    }),
});
