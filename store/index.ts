import { configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { persistReducer, persistStore } from 'redux-persist';
import type { KeyValueStore } from '../device/device';
import type { ServiceEvents } from '../services/events';
import { activity, activityChanged } from './activity';
import { preferences } from './preferences';

const UNSAVED = 'That setting could not be saved. It holds until you close Unstow.';

/** Resolves once the saved preferences are in. */
export async function openStore(storage: KeyValueStore, events: ServiceEvents) {
  const persistence = {
    key: 'preferences',
    version: 1,
    storage,
    // After a timeout, the defaults would be saved over what a slow disk had yet to return.
    timeout: 0,
    writeFailHandler: () => events.emit('problem', UNSAVED),
  };
  const savedPreferences = persistReducer(persistence, preferences.reducer);
  const store = configureStore({
    reducer: {
      preferences: savedPreferences,
      activity: activity.reducer,
    },
    middleware: (defaults) => defaults({ serializableCheck: false }),
  });
  events.on('scan', (scan) => store.dispatch(activityChanged({ scan })));
  events.on('analysis', (analysis) => store.dispatch(activityChanged({ analysis })));
  events.on('binProgress', (binProgress) => store.dispatch(activityChanged({ binProgress })));
  events.on('undoOffers', (undoOffers) => store.dispatch(activityChanged({ undoOffers })));
  events.on('problem', (problem) =>
    store.dispatch(activityChanged({ problem, announcement: { text: problem } })),
  );
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  return store;
}

export type Store = Awaited<ReturnType<typeof openStore>>;

export const useAppSelector = useSelector.withTypes<ReturnType<Store['getState']>>();
export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();
