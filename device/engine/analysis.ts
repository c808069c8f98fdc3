import type { FileStamp } from '../../domain/file';
import type { FileAnalysis } from '../storage/analysis';
import type { EngineCall } from './call';

export function engineAnalysis(call: EngineCall): FileAnalysis {
  /** Closing a reading early stops it, even in the middle of a file. */
  async function reading<Result>(
    files: FileStamp[],
    signal: AbortSignal | undefined,
    read: (args: object) => Promise<Result>,
  ) {
    const id = await call<number>('openReading', {});
    // If the engine has gone, `read` reports it.
    const close = () => call('closeReading', { id }).catch(() => {});
    signal?.addEventListener('abort', close);
    try {
      if (signal?.aborted) await close();
      return await read({
        id,
        paths: files.map(({ path }) => path),
        sizes: files.map(({ sizeBytes }) => sizeBytes),
        modifiedAts: files.map(({ modifiedAt }) => modifiedAt),
      });
    } finally {
      signal?.removeEventListener('abort', close);
      void close();
    }
  }

  return {
    sampleFiles: (files, signal) => reading(files, signal, (args) => call('sampleFiles', args)),
    hashFiles: (files, signal) => reading(files, signal, (args) => call('hashFiles', args)),
    measurePhotos: (files, scale, signal) =>
      reading(files, signal, (args) => call('measurePhotos', { ...args, ...scale })),
    clusterPhotos: (hashes, maxDistance) => call('clusterPhotos', { hashes, maxDistance }),
    compareFiles: (pairs) =>
      call('compareFiles', { pairs: pairs.map(([first, second]) => ({ first, second })) }),
  };
}
