import { Semaphore } from 'async-mutex';
import type { MediaDetails } from '../device';
import { native } from './nativeModule';

const UNKNOWN: MediaDetails = { width: null, height: null, durationMs: null };
const FIRST_SIDEWAYS_EXIF_ORIENTATION = 5;

/** A list asks about all its videos at once, and each takes a thread and a media extractor. */
const readers = new Semaphore(3);

const known = (value: number | null) => (value !== null && value > 0 ? value : null);

/** A camera stores an upright picture on its side, with a note to turn it. */
const asShown = (width: number | null, height: number | null, sideways: boolean) => ({
  width: known(sideways ? height : width),
  height: known(sideways ? width : height),
});

async function measure(uri: string, mimeType: string): Promise<MediaDetails> {
  if (mimeType.startsWith('image/')) {
    const { width, height, exifOrientation } = await native.measurePicture(uri);
    return {
      ...asShown(width, height, exifOrientation >= FIRST_SIDEWAYS_EXIF_ORIENTATION),
      durationMs: null,
    };
  }
  if (/^(video|audio)\//.test(mimeType)) {
    const { width, height, rotationDegrees, durationMs } = await native.measureRecording(uri);
    return {
      ...asShown(width, height, (rotationDegrees ?? 0) % 180 !== 0),
      durationMs: known(durationMs),
    };
  }
  return UNKNOWN;
}

/** A damaged file has no measures, but the rest of its details can still be shown. */
export const mediaDetails = (uri: string, mimeType: string) =>
  readers.runExclusive(() => measure(uri, mimeType)).catch(() => UNKNOWN);
