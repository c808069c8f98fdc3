import { HASHES, PHOTO_MEASURES, SAMPLES } from '../../database/analysis/caches';
import type { Step } from '../../database/schema/analysis';
import type { FileAnalysis } from '../../device/storage/analysis';
import { PHOTO_SCALE } from '../../domain/photos';
import { MB } from '../../domain/units';
import type { AnalysisProgress } from '../events';
import type { Pass } from './fillCache';

/** How much there is to hash is known only after sampling, so that step counts in percent. */
const SAMPLING_PERCENT = 30;

export function passesOf(
  storage: FileAnalysis,
  report: (progress: AnalysisProgress) => void,
): Record<Step, Pass[]> {
  const reportPercent = (percent: number) =>
    report({ step: 'duplicates', done: Math.floor(percent), total: 100 });
  return {
    duplicates: [
      {
        cache: SAMPLES,
        batch: { count: 4000, bytes: Infinity },
        read: (files, signal) => storage.sampleFiles(files, signal),
        onProgress: (done, total) => reportPercent((SAMPLING_PERCENT * done.count) / total.count),
      },
      {
        cache: HASHES,
        batch: { count: 1000, bytes: 200 * MB },
        read: (files, signal) => storage.hashFiles(files, signal),
        onProgress: (done, total) =>
          reportPercent(SAMPLING_PERCENT + ((100 - SAMPLING_PERCENT) * done.bytes) / total.bytes),
      },
    ],
    photos: [
      {
        cache: PHOTO_MEASURES,
        batch: { count: 200, bytes: 40 * MB },
        read: (files, signal) => storage.measurePhotos(files, PHOTO_SCALE, signal),
        onProgress: (done, total) =>
          report({ step: 'photos', done: done.count, total: total.count }),
      },
    ],
  };
}
