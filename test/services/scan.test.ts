import { range } from 'es-toolkit';
import { execFileSync } from 'node:child_process';
import { mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { callThrough } from '../../device/engine/call';
import { engineListing } from '../../device/engine/listing';
import { MAX_FOLDER_DEPTH, MAX_SCANNED_FILES } from '../../domain/limits';
import { MB } from '../../domain/units';
import { memoryPhone } from '../support/memoryPhone';
import { engineTransport, realPhone } from '../support/realPhone';
import { AGREEING } from '../support/withApp';

const namesIn = async (app) => (await app.files.page({}, 'name', 0, 100)).map(({ name }) => name);

/** Runs `act` once, after the walk has seen the files and before the app has staged them. */
function duringScan({ device: { storage } }, act) {
  const { listFiles } = storage;
  storage.listFiles = (roots, stage, options) =>
    listFiles(
      roots,
      async (batch) => {
        if (batch.walked && storage.listFiles !== listFiles) {
          storage.listFiles = listFiles;
          await act(batch);
        }
        await stage(batch);
      },
      options,
    );
}

test('sizes past 2³¹ and 2³² are exact in lists and totals', async () => {
  const phone = realPhone();
  const files = [2 ** 32 + 1, 2 ** 31 + 1].map((size) => phone.write(`${size}.mp4`, { size }));
  const app = await phone.launchAndScan();
  expect(await app.files.all({ minBytes: 50 * MB })).toMatchObject(files);
  expect((await app.files.categories({})).video).toEqual({
    count: 2,
    bytes: 2 ** 32 + 2 ** 31 + 2,
  });
  await app.bin.deleteFiles(files, AGREEING);
  expect(await app.bin.tally()).toEqual({ count: 2, bytes: 2 ** 32 + 2 ** 31 + 2 });
});

test('links and pipes are not followed or counted', async () => {
  const phone = realPhone();
  const { path } = phone.write('a/file');
  symlinkSync('..', phone.at('a/loop'));
  symlinkSync(path, phone.at('link'));
  execFileSync('mkfifo', [phone.at('pipe')]);
  expect(await namesIn(await phone.launchAndScan())).toEqual(['file']);
});

test('a name that is not UTF-8 is counted as skipped', async () => {
  const phone = realPhone();
  phone.write('fine \uFFFD');
  writeFileSync(Buffer.concat([Buffer.from(phone.at('bad')), Buffer.of(0x82)]), 'x');
  const app = await phone.launchAndScan();
  expect(await app.scan.last()).toMatchObject({ fileCount: 1, skipped: 1 });
});

test('with 50,000 files in one folder, the walk waits for the app, progress moves and Cancel acts', async () => {
  const phone = realPhone();
  mkdirSync(phone.at('flat'));
  for (const number of range(50_000)) writeFileSync(phone.at(`flat/${number}`), '');
  Object.assign(phone.device.storage, engineListing(callThrough(engineTransport()), 50_000));
  const app = await phone.launch();
  const counts = new Set();
  app.events.on(
    'scan',
    ({ fileCount }) => fileCount > 0 && counts.add(fileCount).size === 2 && app.scan.cancel(),
  );

  expect(await app.scan.run()).toEqual({ status: 'cancelled' });
  expect(Math.max(...counts)).toBeLessThan(40_000);
  expect((await app.files.tally({})).count).toBe(0);

  counts.add('past cancelling');
  await app.scan.run();
  expect(counts.size).toBeGreaterThan(6);
  expect((await app.files.tally({})).count).toBe(50_000);
});

test('a rescan follows added, changed and removed files', async () => {
  const phone = realPhone();
  for (const path of ['a/same', 'a/removed', 'b/changed', 'c/folder gone']) phone.write(path);
  const app = await phone.launchAndScan();
  phone.remove('a/removed');
  phone.remove('c');
  phone.write('d/added');
  const changed = phone.write('b/changed', { size: 99 });

  await app.scan.run();

  expect(await namesIn(app)).toEqual(['added', 'changed', 'same']);
  expect(await app.files.find([changed.path])).toMatchObject([changed]);
});

test('during a first scan, large files show before the rest', async () => {
  const phone = realPhone();
  phone.write('large.mp4', { size: 60 * MB });
  phone.write('small.jpg');
  const app = await phone.launch();
  let shown;
  app.events.on('scan', ({ allLargeFound }) => allLargeFound && (shown ??= namesIn(app)));
  await app.scan.run();
  expect(await shown).toEqual(['large.mp4']);
  expect(await namesIn(app)).toEqual(['large.mp4', 'small.jpg']);
});

test.each([
  ['is cancelled', (app) => app.scan.cancel(), { status: 'cancelled' }],
  [
    'breaks',
    () => Promise.reject(new Error('EIO')),
    { message: expect.stringMatching(/^The scan could not/) },
  ],
  [
    'loses access',
    (_, phone) => (phone.conditions.grants.storage = 'none'),
    { message: expect.stringMatching(/access/) },
  ],
  [
    'loses the card',
    (_, phone) => phone.conditions.ejectedVolumes.push(phone.card),
    { message: expect.stringMatching(/SD card/) },
  ],
  [
    'meets too many files',
    (_, __, batch) => (batch.fileCount = MAX_SCANNED_FILES + 1),
    { message: expect.stringMatching(/5,000,000 files/) },
  ],
])('a scan that %s keeps the previous results', async (_, interrupt, outcome) => {
  const phone = memoryPhone();
  phone.write('old');
  const app = await phone.launchAndScan();
  const before = await app.scan.last();
  phone.remove('old');
  phone.write('new');
  duringScan(phone, (batch) => interrupt(app, phone, batch));

  expect(await app.scan.run()).toMatchObject(outcome);

  expect(await namesIn(app)).toEqual(['old']);
  expect(await app.scan.last()).toEqual(before);
});

test('folders nested past the limit get a clear refusal', async () => {
  const phone = realPhone();
  phone.write(`${'d/'.repeat(MAX_FOLDER_DEPTH)}deep`);
  const app = await phone.launchAndScan();
  phone.write(`${'d/'.repeat(MAX_FOLDER_DEPTH + 1)}deeper`);
  expect((await app.scan.run()).message).toMatch(/nested more than 1,000 deep/);
});

describe.each(['ends', 'is cancelled'])('when the scan %s', (ending) => {
  test.each([true, false])(
    'a delete and a restore made during it stand (folder changed: %s)',
    async (changed) => {
      const phone = realPhone();
      const [deleted, restored] = ['deleted', 'restored', 'stays'].map((name) =>
        phone.write(`a/${name}`),
      );
      const app = await phone.launchAndScan();
      await app.bin.deleteFiles([restored], AGREEING);
      await app.scan.run();
      if (changed) phone.write('a/stays', { size: 99 });
      duringScan(phone, async () => {
        await app.bin.restore(await app.bin.items());
        await app.bin.deleteFiles([deleted], AGREEING);
        if (ending === 'is cancelled') app.scan.cancel();
      });

      await app.scan.run();
      expect(await namesIn(app)).toEqual(['restored', 'stays']);
      await app.scan.run();
      expect(await namesIn(app)).toEqual(['restored', 'stays']);
    },
  );
});

test('a file that returns behind the app’s back, just as it was, is found again', async () => {
  const phone = memoryPhone();
  const stamp = phone.write('a/file');
  const file = phone.disk.get(stamp.path);
  const app = await phone.launchAndScan();
  await app.bin.deleteFiles([stamp], AGREEING);
  phone.disk.put(file);
  await app.scan.run();
  expect(await namesIn(app)).toEqual(['file']);
});
