import { str as crc32 } from 'crc-32';
import type { FileAnalysis } from '../../device/storage/analysis';
import { isUnchanged, type FileStamp } from '../../domain/file';
import type { MemoryFile } from './memoryDisk';
import { visibleFile, type MemoryPhone } from './reach';

/** The preview runs this on the page's own thread, which must get a turn now and then. */
const COMPARISONS_PER_TURN = 2_000_000;

function countBits(word: number) {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Compares each photo with every keeper, so it is also the reference for the engine's index. */
async function clusterPhotos(hashes: string, maxDistance: number) {
  const clusters: { high: number; low: number; members: number[] }[] = [];
  let comparisons = 0;
  for (const [position, hash] of (hashes.match(/.{16}/g) ?? []).entries()) {
    const high = parseInt(hash.slice(0, 8), 16) | 0;
    const low = parseInt(hash.slice(8), 16) | 0;
    let nearest: number[] | undefined;
    let least = maxDistance + 1;
    for (const keeper of clusters) {
      const distance = countBits(keeper.high ^ high) + countBits(keeper.low ^ low);
      if (distance < least) [nearest, least] = [keeper.members, distance];
    }
    if (nearest) nearest.push(position);
    else clusters.push({ high, low, members: [position] });

    comparisons += clusters.length;
    if (comparisons > COMPARISONS_PER_TURN) {
      comparisons = 0;
      await new Promise((resume) => setTimeout(resume));
    }
  }
  return clusters.map(({ members }) => members).filter(({ length }) => length > 1);
}

export function memoryAnalysis(phone: MemoryPhone): FileAnalysis {
  const readEach = async <Reading>(
    stamps: FileStamp[],
    signal: AbortSignal | undefined,
    read: (file: MemoryFile) => Reading,
  ) =>
    stamps.map((stamp) => {
      const file = visibleFile(phone, stamp.path);
      return file && isUnchanged(stamp, file) && !signal?.aborted ? read(file) : null;
    });

  return {
    sampleFiles: (files, signal) => readEach(files, signal, ({ content }) => crc32(content)),
    hashFiles: (files, signal) =>
      readEach(files, signal, ({ path, sizeBytes, content }) => ({
        identity: path,
        hash: `${sizeBytes} ${content}`,
      })),
    measurePhotos: (files, { maxPixels }, signal) =>
      readEach(files, signal, ({ path, picture }) => {
        const decoded = picture && picture.width * picture.height <= maxPixels ? picture : null;
        return {
          identity: path,
          hash: decoded?.hash ?? null,
          sharpness: decoded?.sharpness ?? null,
          longEdge: decoded && Math.max(decoded.width, decoded.height),
        };
      }),
    clusterPhotos,
    compareFiles: async (pairs) =>
      pairs.map((pair) => {
        const [first, second] = pair.map((path) => visibleFile(phone, path));
        if (!first || !second || first === second) return false;
        return first.sizeBytes === second.sizeBytes && first.content === second.content;
      }),
  };
}
