import { memoryPhone } from '../support/memoryPhone';
import { AGREEING } from '../support/withApp';
import {
  beforeCall,
  binnedPaths,
  emptyBin,
  fakeUndoTimer,
  indexedPaths,
  launchAndDelete,
  pathsOf,
  restoreAll,
  wait,
  watchOffers,
  writeMany,
} from './support/files';

let phone, storage;
beforeEach(() => {
  phone = memoryPhone();
  phone.conditions.grants.storage = 'media';
  storage = phone.device.storage;
});

const sizesOf = (dialog) => dialog.mock.calls.map(([uris]) => uris.length);

test('4,100 photos go to Android’s bin in three dialogs, and undo returns them all', async () => {
  const files = writeMany(phone, 4100);
  const app = await phone.launchAndScan();
  const offers = watchOffers(app);
  const dialogs = ['requestMediaDelete', 'requestMediaRestore'].map((name) =>
    jest.spyOn(storage, name),
  );

  await app.bin.deleteFiles(files, AGREEING);
  expect(offers()).toMatchObject([{ count: 4100, heldBy: 'android' }]);
  expect([await indexedPaths(app), await binnedPaths(app)]).toEqual([[], pathsOf(files)]);

  await app.bin.undo(offers()[0].id);
  expect(await storage.statFiles(files.map(({ path }) => path))).toEqual(files);
  expect([await indexedPaths(app), await binnedPaths(app)]).toEqual([pathsOf(files), []]);
  expect(dialogs.map(sizesOf)).toEqual([
    [2000, 2000, 100],
    [2000, 2000, 100],
  ]);
});

test.each([1, 2])(
  'declining dialog %d removes nothing more, and asks nothing more',
  async (nth) => {
    const files = writeMany(phone, 4100);
    const app = await phone.launchAndScan();
    beforeCall(phone, 'requestMediaDelete', nth, () => (phone.conditions.acceptsDialogs = false));
    const dialog = jest.spyOn(storage, 'requestMediaDelete');
    const agreed = files.splice(0, (nth - 1) * 2000);

    expect(await app.bin.deleteFiles([...agreed, ...files], AGREEING)).toEqual({
      done: agreed,
      erased: [],
      failed: [],
      stopped: true,
    });
    expect(dialog).toHaveBeenCalledTimes(nth);
    expect(files.every(({ path }) => phone.exists(path))).toBe(true);
    expect([await indexedPaths(app), await binnedPaths(app)]).toEqual([
      pathsOf(files),
      pathsOf(agreed),
    ]);
  },
);

test('a declined restore or purge leaves the item held, and an agreed purge ends it', async () => {
  const { app, files } = await launchAndDelete(phone, 'DCIM/a.jpg');
  phone.conditions.acceptsDialogs = false;
  for (const act of [restoreAll, emptyBin])
    expect(await act(app)).toEqual({ done: [], failed: [], stopped: true });
  expect(await binnedPaths(app)).toEqual(pathsOf(files));

  phone.conditions.acceptsDialogs = true;
  await emptyBin(app);
  expect([await binnedPaths(app), phone.filesUnder('DCIM')]).toEqual([[], []]);
});

describe.each([7, 'off'])('with retention %s', (retention) => {
  fakeUndoTimer();

  test('Android sets the expiry, and the app never purges by itself', async () => {
    phone.preferences.retentionDays = retention;
    const purge = jest.spyOn(storage, 'requestMediaPurge');
    const { app } = await launchAndDelete(phone, 'DCIM/a.jpg');
    await wait(app, 8000);
    expect(await app.bin.items()).toMatchObject([{ batch: null, daysLeft: 30 }]);
    phone.passDays(40);
    phone.conditions.grants.storage = 'all';
    await phone.launch();
    expect(purge).not.toHaveBeenCalled();
  });
});

test('an item that a gallery has restored is never purged through the bin', async () => {
  const { app, files } = await launchAndDelete(phone, 'DCIM/a.jpg');
  const items = await app.bin.items();
  await storage.requestMediaRestore([items[0].heldAs]);

  expect((await app.bin.purge(items)).failed).toMatchObject([{ fault: 'notInBin' }]);
  expect(phone.exists(files[0].path)).toBe(true);
  expect([await indexedPaths(app), await binnedPaths(app)]).toEqual([pathsOf(files), []]);
});

test('restore says where Android put a file whose name was taken', async () => {
  const { app } = await launchAndDelete(phone, 'DCIM/a.jpg');
  phone.write('DCIM/a.jpg', { daysOld: 0 });
  expect(pathsOf((await restoreAll(app)).done)).toEqual([phone.at('DCIM/a (1).jpg')]);
});

test('the item is saved before the dialog, during which Android may end the app', async () => {
  const file = phone.write('DCIM/a.jpg');
  const app = await phone.launch();
  let saved;
  beforeCall(phone, 'requestMediaDelete', 1, async () => (saved = await binnedPaths(app)));
  await app.bin.deleteFiles([file], AGREEING);
  expect(saved).toEqual([file.path]);
});

test('no dialog is shown for a changed file, or when nobody is there', async () => {
  const file = phone.write('DCIM/a.jpg');
  const { bin } = await phone.launch();
  const dialog = jest.spyOn(storage, 'requestMediaDelete');
  expect((await bin.deleteFiles([{ ...file, sizeBytes: 1 }], AGREEING)).failed).toMatchObject([
    { fault: 'changed' },
  ]);
  expect((await bin.deleteFiles([file], { owner: null })).failed).toMatchObject([
    { fault: 'noAccess' },
  ]);
  expect(dialog).not.toHaveBeenCalled();
});

test('both bins stay listed through every change of access', async () => {
  await launchAndDelete(phone, 'DCIM/androids.jpg');
  phone.conditions.grants.storage = 'all';
  await launchAndDelete(phone, 'DCIM/own.jpg');
  const both = [phone.at('DCIM/androids.jpg'), phone.at('DCIM/own.jpg')];

  for (const access of ['media', 'none', 'all']) {
    phone.conditions.grants.storage = access;
    expect(await binnedPaths(await phone.launch())).toEqual(both);
  }
  expect(pathsOf((await restoreAll(await phone.launch())).done)).toEqual(both);
});
