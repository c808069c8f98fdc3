import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AnalysisProgress, BinProgress, ScanState, UndoOffer } from '../services/events';

export interface Message {
  title: string;
  detail?: string;
}

interface Activity {
  scan: ScanState;
  analysis: AnalysisProgress | null;
  binProgress: BinProgress | null;
  undoOffers: UndoOffer[];
  /** Shown briefly. */
  message: Message | null;
  /** Shown until it is dismissed. */
  problem: string | null;
  /** For the screen reader. It is an object so that the same words can be said twice. */
  announcement: { text: string } | null;
}

const initialState: Activity = {
  scan: { status: 'idle' },
  analysis: null,
  binProgress: null,
  undoOffers: [],
  message: null,
  problem: null,
  announcement: null,
};

/** What the services are doing now. None of it is saved. */
export const activity = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    activityChanged: (state, { payload }: PayloadAction<Partial<Activity>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { activityChanged } = activity.actions;
