import { range } from 'es-toolkit';
import * as fs from 'node:fs';
import { AGREEING } from '../../support/withApp';

export const writeMany = (phone, count, folder = 'DCIM/Camera') =>
  range(count).map((at) => phone.write(`${folder}/IMG_${at}.jpg`));

/** Writes the files, launches the app and deletes them as one batch. */
export async function launchAndDelete(phone, ...paths) {
  const files = paths.map((path) => phone.write(path));
  const app = await phone.launch();
  expect(await app.bin.deleteFiles(files, AGREEING)).toMatchObject({ done: files, failed: [] });
  return { app, files };
}

export const pathsOf = (files) => files.map(({ path }) => path).sort();

export const binnedPaths = async ({ bin }) =>
  (await bin.items()).map(({ originalPath }) => originalPath).sort();

export const indexedPaths = async ({ files }) => pathsOf(await files.all({}));

export const restoreAll = async ({ bin }) => bin.restore(await bin.items());

export const emptyBin = async ({ bin }) => bin.purge(await bin.items());

export const recordsOn = (phone) =>
  phone.filesUnder('.unstow').filter((path) => path.endsWith('/.record'));

/** What is really at the path, read without the engine. */
export function stampAt(path) {
  const { size, mtimeMs } = fs.statSync(path);
  return { path, sizeBytes: size, modifiedAt: Math.floor(mtimeMs) };
}

/** Really takes the card's files out of reach. Returns the way to put it back. */
export function ejectCard({ card, conditions }) {
  fs.renameSync(card, `${card}.ejected`);
  conditions.ejectedVolumes = [card];
  return () => {
    fs.renameSync(`${card}.ejected`, card);
    conditions.ejectedVolumes = [];
  };
}

/** Runs `act` just before the nth call, counted from 1, to one of the device's storage methods. */
export function beforeCall({ device: { storage } }, method, nth, act) {
  const original = storage[method];
  let calls = 0;
  storage[method] = async (...args) => {
    if (++calls === nth) await act(...args);
    return original(...args);
  };
}

/** Returns a reader of the undo offers that the screens would be showing. */
export function watchOffers({ events }) {
  let offers = [];
  events.on('undoOffers', (latest) => (offers = latest));
  return () => offers;
}

/** Only the undo timer is faked: the engine and SQLite go on in real time. */
export function fakeUndoTimer() {
  beforeEach(() =>
    jest.useFakeTimers({
      doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
    }),
  );
  afterEach(() => jest.useRealTimers());
}

/** Lets time pass for the undo timer, and waits for the work that this sets off. */
export async function wait({ bin }, ms) {
  jest.advanceTimersByTime(ms);
  await bin.restore([]);
}
