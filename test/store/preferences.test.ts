import mitt from 'mitt';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { openStore } from '../../store';
import { preferencesChanged } from '../../store/preferences';
import { memoryStore } from '../standIn/system';

/** As release 1.0.0 saves them. Every later release must open this. */
const VERSION_1 =
  '{"theme":"\\"dark\\"","retentionDays":"7","largeThresholdMB":"200","onboarded":"true","_persist":"{\\"version\\":1,\\"rehydrated\\":true}"}';
const CHOSEN = { theme: 'dark', retentionDays: 7, largeThresholdMB: 200, onboarded: true };

test('a new install starts with the safe defaults, and saves changes in the released format', async () => {
  const storage = memoryStore();
  const saved = new Promise(
    (resolve) => (storage.setItem = async (_, text) => text.includes('dark') && resolve(text)),
  );
  const store = await openStore(storage, mitt());
  expect(store.getState().preferences).toMatchObject({ ...DEFAULT_PREFERENCES, retentionDays: 30 });
  store.dispatch(preferencesChanged(CHOSEN));
  expect(await saved).toBe(VERSION_1);
});

test('opens what release 1.0.0 saved', async () => {
  const storage = memoryStore();
  await storage.setItem('persist:preferences', VERSION_1);
  expect((await openStore(storage, mitt())).getState().preferences).toMatchObject(CHOSEN);
});

test('a failed write shows an error and keeps the choice in memory', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const events = mitt();
  const store = await openStore(
    { ...memoryStore(), setItem: () => Promise.reject(new Error('full')) },
    events,
  );
  store.dispatch(preferencesChanged({ theme: 'dark' }));
  await new Promise((resolve) => events.on('problem', resolve));
  expect(store.getState()).toMatchObject({
    preferences: { theme: 'dark' },
    activity: { problem: expect.stringMatching(/could not be saved/) },
  });
});

test('a problem from a service is announced to the screen reader', async () => {
  const events = mitt();
  const store = await openStore(memoryStore(), events);
  events.emit('problem', 'The phone is too full.');
  expect(store.getState().activity.announcement).toEqual({ text: 'The phone is too full.' });
});
