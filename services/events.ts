import type { Emitter } from 'mitt';
import type { Tally } from '../domain/file';

/** What has changed, so that screens know what to read again. */
export type Topic =
  'files' | 'keeps' | 'bin' | 'analysis' | 'timeline' | 'watch' | 'autoClean' | 'lock' | 'device';

export type ScanState =
  | { status: 'idle' }
  | { status: 'running'; fileCount: number; currentFolder: string; allLargeFound: boolean }
  | { status: 'failed'; message: string };

export interface AnalysisProgress {
  step: 'duplicates' | 'photos';
  done: number;
  total: number;
}

export interface BinProgress {
  action: 'delete' | 'restore' | 'purge';
  done: number;
  total: number;
}

export interface UndoOffer extends Tally {
  id: number;
  /** Who holds the files once the offer ends. With retention Off, nobody does. */
  heldBy: 'bin' | 'android' | 'nobody';
}

export type ServiceEvents = Emitter<{
  changed: Topic;
  scan: ScanState;
  analysis: AnalysisProgress | null;
  binProgress: BinProgress | null;
  undoOffers: UndoOffer[];
  /** Something went wrong that no caller is waiting to hear of. Written for the owner. */
  problem: string;
}>;
