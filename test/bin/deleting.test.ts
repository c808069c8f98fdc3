import * as fs from 'node:fs';
import { locationOf } from '../../domain/bin/items';
import { MB } from '../../domain/units';
import { realPhone } from '../support/realPhone';
import { AGREEING } from '../support/withApp';
import {
  beforeCall,
  binnedPaths,
  emptyBin,
  indexedPaths,
  launchAndDelete,
  pathsOf,
  recordsOn,
  restoreAll,
  stampAt,
  watchOffers,
  writeMany,
} from './support/files';

let phone;
beforeEach(() => {
  phone = realPhone();
});

test.each(['internal', 'card'])('a delete on %s storage is a rename within it', async (volume) => {
  const file = phone.write(`${phone[volume]}/Movies/film.mp4`, { size: 4000 * MB });
  const { ino } = fs.statSync(file.path);
  const app = await phone.launchAndScan();
  await app.bin.deleteFiles([file], AGREEING);

  expect(phone.exists(file.path)).toBe(false);
  expect(phone.heldOnDisk(phone[volume]).map((path) => fs.statSync(path).ino)).toEqual([ino]);
  expect(await indexedPaths(app)).toEqual([]);
  expect(await app.bin.items()).toMatchObject([
    { originalPath: file.path, sizeBytes: 4000 * MB, daysLeft: 30, available: true },
  ]);
});

test('the record names every file before the first one moves', async () => {
  let record;
  beforeCall(phone, 'moveToTrash', 1, () => (record = phone.read(recordsOn(phone)[0])));
  const files = writeMany(phone, 100);
  await (await phone.launch()).bin.deleteFiles(files, AGREEING);
  expect(record.match(/"DCIM\/Camera\/IMG_\d+\.jpg"/g)).toHaveLength(100);
});

test('any name survives a delete, the loss of the app’s data, a preview and a restore', async () => {
  const names = [
    '🐊.mp4',
    '50% #1.mp4',
    ' two  spaces .jpg',
    'line\nbreak "quoted" \\.png',
    'Cafe\u0301.JPG',
    'صورة.jpg',
    '.record',
    '.restoring',
    'ends with dots...',
    `${'长'.repeat(83)}.jpeg`,
  ];
  const { files } = await launchAndDelete(phone, ...names.map((name) => `Módulo 🐊/${name}`));
  await phone.wipeAppData();
  const app = await phone.launch();

  expect(await binnedPaths(app)).toEqual(pathsOf(files));
  for (const item of await app.bin.items()) {
    expect(phone.read(locationOf(item))).toBe(item.originalPath.slice(phone.internal.length + 1));
    expect(item.daysLeft).toBe(30);
  }
  await restoreAll(app);
  expect(files.map(({ path }) => stampAt(path))).toEqual(files);
  expect(phone.filesUnder('.unstow')).toEqual([phone.at('.unstow/.nomedia')]);
});

test('a delete from a read-only folder fails, and leaves no trace in the bin', async () => {
  const file = phone.write('Locked/a.jpg');
  phone.makeReadOnly('Locked');
  const app = await phone.launchAndScan();
  const offers = watchOffers(app);

  expect(await app.bin.deleteFiles([file], AGREEING)).toMatchObject({
    done: [],
    failed: [{ path: file.path, fault: 'readOnly' }],
  });
  expect(stampAt(file.path)).toEqual(file);
  expect(await indexedPaths(app)).toEqual([file.path]);
  expect([await app.bin.items(), recordsOn(phone), offers()]).toEqual([[], [], []]);
});

test('a partial failure says what moved, and why the rest did not', async () => {
  const [fine, changed, missing, locked, apps] = [
    'a/fine',
    'a/changed',
    'a/missing',
    'locked/file',
    'android/DATA/app/file',
  ].map((path) => phone.write(path));
  const app = await phone.launchAndScan();
  const edited = phone.write(changed.path, { content: 'edited since the scan' });
  phone.remove(missing.path);
  phone.makeReadOnly('locked');
  const [escaping, elsewhere] = [
    `${phone.internal}/../state/reserve`,
    `${phone.state}/reserve`,
  ].map((path) => ({ ...fine, path }));

  const { done, failed } = await app.bin.deleteFiles(
    [fine, fine, changed, missing, locked, apps, escaping, elsewhere],
    AGREEING,
  );
  expect(done).toEqual([fine]);
  expect(Object.fromEntries(failed.map(({ path, fault }) => [fault, path]))).toEqual({
    changed: changed.path,
    missing: missing.path,
    readOnly: locked.path,
    otherMount: apps.path,
    outside: escaping.path,
    unavailable: elsewhere.path,
  });
  expect(await app.files.find([changed.path, missing.path])).toMatchObject([edited]);
});

test.each([
  ['a file', () => phone.write('.unstow')],
  ['a link', () => fs.symlinkSync(phone.card, phone.at('.unstow'))],
])('with %s in place of the bin, nothing is deleted', async (_, block) => {
  const file = phone.write('a.jpg');
  block();
  const { failed } = await (await phone.launch()).bin.deleteFiles([file], AGREEING);
  expect(failed).toEqual([{ path: file.path, fault: 'binBlocked' }]);
  expect([stampAt(file.path), phone.filesUnder(phone.card)]).toEqual([file, []]);
});

describe.each([
  ['delete', (app, files) => app.bin.deleteFiles(files, AGREEING)],
  ['restore', restoreAll],
  ['purge', emptyBin],
])('a long %s', (action, act) => {
  test('shows progress, stops when asked, and accounts for every file', async () => {
    const files = writeMany(phone, 300);
    const app = await phone.launchAndScan();
    if (action !== 'delete') await app.bin.deleteFiles(files, AGREEING);
    const progress = [];
    app.events.on('binProgress', (step) => {
      progress.push(step);
      if (step?.done > 0) app.bin.stop();
    });

    const { done, failed, stopped } = await act(app, files);
    expect({ failed, stopped }).toEqual({ failed: [], stopped: true });
    expect(progress).toEqual([
      { action, done: 0, total: 300 },
      { action, done: done.length, total: 300 },
      null,
    ]);
    const rest = 300 - done.length;
    const [atHome, held] = {
      delete: [rest, done.length],
      restore: [done.length, rest],
      purge: [0, rest],
    }[action];
    expect([phone.filesUnder('DCIM').length, (await indexedPaths(app)).length]).toEqual([
      atHome,
      atHome,
    ]);
    expect([phone.heldOnDisk().length, (await app.bin.tally()).count]).toEqual([held, held]);
  });
});

describe('a file marked Caution', () => {
  test('calls off the whole delete if the owner says no', async () => {
    const files = [phone.write('Documents/will.pdf'), phone.write('a.jpg')];
    const confirmCaution = jest.fn(async () => false);
    const outcome = await (
      await phone.launch()
    ).bin.deleteFiles(files, { owner: { confirmCaution } });
    expect(confirmCaution.mock.calls).toMatchObject([[[files[0]]]]);
    expect(outcome).toMatchObject({ done: [], stopped: true });
    expect(phone.heldOnDisk()).toEqual([]);
  });

  test('stays when nobody is there to ask', async () => {
    const [will, photo] = [phone.write('Documents/will.pdf'), phone.write('a.jpg')];
    expect(
      await (await phone.launch()).bin.deleteFiles([will, photo], { owner: null }),
    ).toMatchObject({ done: [photo], failed: [{ path: will.path, fault: 'caution' }] });
  });
});

describe('a copy that names the file that stays', () => {
  let original, copy;
  const spare = (file, survivor) => ({ ...file, survivor: { ...survivor, identical: true } });
  beforeEach(() => {
    [original, copy] = ['DCIM/a.jpg', 'Download/a.jpg'].map((path) =>
      phone.write(path, { content: 'same' }),
    );
  });

  test('goes when the two are still identical', async () => {
    const { done } = await (
      await phone.launch()
    ).bin.deleteFiles([spare(copy, original)], AGREEING);
    expect(done).toEqual([copy]);
  });

  test.each([
    ['has gone', 'survivorGone', () => (phone.remove(original.path), [spare(copy, original)])],
    [
      'has other bytes',
      'notIdentical',
      () => [spare(copy, phone.write(original.path, { content: 'SAME' }))],
    ],
    ['is being deleted too', 'survivorGone', () => [spare(copy, original), spare(original, copy)]],
    [
      'is itself, in other letter case',
      'survivorGone',
      () => [spare(copy, phone.write('DOWNLOAD/A.JPG', { content: 'same' }))],
    ],
  ])('stays when that file %s', async (_, fault, arrange) => {
    const { done, failed } = await (await phone.launch()).bin.deleteFiles(arrange(), AGREEING);
    expect([done, failed[0]]).toEqual([[], { path: copy.path, fault }]);
    expect(stampAt(copy.path)).toEqual(copy);
  });
});

test('the bin lists the newest deletion first, in pages, and finds by name or folder', async () => {
  await launchAndDelete(phone, 'Music/CAFÉ 100%.mp3');
  phone.passDays(2);
  const { app } = await launchAndDelete(phone, `${phone.card}/Trips/Rome.jpg`);
  const found = async (...query) => (await app.bin.items(...query)).map(({ heldAs }) => heldAs);

  expect(await app.bin.items()).toMatchObject([{ daysLeft: 30 }, { daysLeft: 28 }]);
  expect(await found({}, 1, 1)).toEqual(['1-CAFÉ 100%.mp3']);
  expect(await found({ search: '% cafe' })).toEqual(['1-CAFÉ 100%.mp3']);
  expect(await found({ search: 'trips' })).toEqual(['1-Rome.jpg']);
  expect(await app.bin.tally({ volume: phone.card })).toMatchObject({ count: 1 });
});

test('the screens, the background job and a scan can all work at once', async () => {
  const { files: expiring } = await launchAndDelete(phone, 'Old/a.jpg', 'Old/b.jpg');
  const files = writeMany(phone, 200);
  const app = await phone.launchAndScan();
  const [rescued] = await app.bin.items({ search: 'a.jpg' });
  phone.passDays(31);

  const [restored, expired, again, byOwner, byJob] = await Promise.all([
    app.bin.restore([rescued]),
    app.bin.purgeExpired(),
    app.bin.purge([rescued]),
    app.bin.deleteFiles(files.slice(0, 150), AGREEING),
    app.bin.deleteFiles(files.slice(50), { owner: null }),
    app.bin.visit(),
    app.scan.run(),
  ]);
  expect([restored.done.length, expired.done.length, again.done.length]).toEqual([1, 1, 0]);
  expect(pathsOf([...byOwner.done, ...byJob.done])).toEqual(pathsOf(files));
  expect(await binnedPaths(app)).toEqual(pathsOf(files));
  expect(phone.heldOnDisk()).toHaveLength(200);
  expect(await app.files.all({})).toMatchObject([expiring[0]]);
  expect(phone.problems).toEqual([]);
});
