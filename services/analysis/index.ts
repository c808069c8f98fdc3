import type { FileEntry } from '../../domain/file';
import type { Rating } from '../../domain/rating';
import type { CoreServices } from '../core';

export function createAnalysisServices(_core: CoreServices) {
  return {
    analysis: { run: async () => {}, cancel: async () => {} },
    duplicates: { copiesOf: async (_file: FileEntry): Promise<FileEntry[] | null> => null },
    recommendations: {
      ratingOf: async (_file: FileEntry): Promise<Rating | null> => null,
      safeBytes: async (_volume: string): Promise<number | null> => null,
    },
  };
}
