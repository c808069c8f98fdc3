import type { DeleteRequest } from '../../domain/bin/items';
import type { FileEntry } from '../../domain/file';
import type { Rating } from '../../domain/rating';
import type { CoreServices } from '../core';

export function createAnalysisServices(_core: CoreServices) {
  return {
    analysis: {
      run: async (_options?: { photos?: boolean; signal?: AbortSignal }) => {},
      cancel: async () => {},
    },
    duplicates: {
      copiesOf: async (_file: FileEntry): Promise<FileEntry[] | null> => null,
      reclaimableBytes: async (): Promise<number | null> => null,
    },
    photos: { reclaimableBytes: async (): Promise<number | null> => null },
    recommendations: {
      ratingOf: async (_file: FileEntry): Promise<Rating | null> => null,
      safeBytes: async (_volume: string): Promise<number | null> => null,
      safeRequests: async (): Promise<DeleteRequest[]> => [],
    },
  };
}
