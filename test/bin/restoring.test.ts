import * as fs from 'node:fs';
import { dirname } from 'node:path';
import { locationOf } from '../../domain/bin/items';
import { nameOf } from '../../domain/paths';
import { realPhone } from '../support/realPhone';
import { AGREEING } from '../support/withApp';
import {
  binnedPaths,
  indexedPaths,
  launchAndDelete,
  pathsOf,
  recordsOn,
  restoreAll,
  stampAt,
} from './support/files';

let phone;
beforeEach(() => {
  phone = realPhone();
});

test('a folder that has gone is made again, and the file is back in the lists', async () => {
  const { app, files } = await launchAndDelete(phone, 'Trips/2019/Rome/a.jpg');
  phone.remove('Trips');
  expect((await restoreAll(app)).done).toMatchObject(files);
  expect(stampAt(files[0].path)).toEqual(files[0]);
  expect([await indexedPaths(app), await binnedPaths(app)]).toEqual([pathsOf(files), []]);
});

test('of three files, the one whose folder is read-only stays in the bin, with the reason', async () => {
  const { app, files } = await launchAndDelete(phone, 'a/1.jpg', 'b/2.jpg', 'c/3.jpg');
  phone.makeReadOnly('b');
  const { done, failed } = await restoreAll(app);
  expect(pathsOf(done)).toEqual([files[0].path, files[2].path]);
  expect(failed).toEqual([{ path: files[1].path, fault: 'readOnly' }]);
  expect(await binnedPaths(app)).toEqual([files[1].path]);
  expect(phone.heldOnDisk().map(phone.read)).toEqual(['b/2.jpg']);
});

test('a failed move leaves no empty file in the way', async () => {
  const { app, files } = await launchAndDelete(phone, 'a/1.jpg');
  phone.makeReadOnly(dirname(recordsOn(phone)[0]));
  expect((await restoreAll(app)).failed).toMatchObject([{ fault: 'readOnly' }]);
  expect([phone.filesUnder('a'), await binnedPaths(app)]).toEqual([[], pathsOf(files)]);
});

test.each([
  ['a.jpg', ['a (restored).jpg', 'a (restored 2).jpg']],
  ['notes', ['notes (restored)', 'notes (restored 2)']],
  ['.hidden', ['.hidden (restored)', '.hidden (restored 2)']],
  [
    `${'🐊'.repeat(62)}.mp4`,
    [`${'🐊'.repeat(60)} (restored).mp4`, `${'🐊'.repeat(59)} (restored 2).mp4`],
  ],
])('a taken name is never overwritten (%#)', async (name, restoredNames) => {
  const app = await phone.launch();
  for (const content of ['first', 'second'])
    await app.bin.deleteFiles([phone.write(name, { content })], AGREEING);
  phone.write(name, { content: 'third' });

  const { done } = await restoreAll(app);
  expect(done.map(({ path }) => nameOf(path))).toEqual(restoredNames);
  expect([name, ...restoredNames].map(phone.read)).toEqual(['third', 'second', 'first']);
});

test.each([
  ['a folder', (path) => fs.mkdirSync(path)],
  ['an empty file', (path) => fs.writeFileSync(path, '')],
  ['a link to nowhere', (path) => fs.symlinkSync(`${phone.card}/nowhere`, path)],
])('%s at the original path is left alone', async (_, occupy) => {
  const { app } = await launchAndDelete(phone, 'a.jpg');
  occupy(phone.at('a.jpg'));
  const { ino } = fs.lstatSync(phone.at('a.jpg'));
  await restoreAll(app);
  expect([fs.lstatSync(phone.at('a.jpg')).ino, phone.read('a (restored).jpg')]).toEqual([
    ino,
    'a.jpg',
  ]);
});

test.each([
  ['a file', 'blocked', () => phone.write('Trips')],
  ['a link off the volume', 'outside', () => fs.symlinkSync(phone.card, phone.at('Trips'))],
  ['a link into the bin', 'outside', () => fs.symlinkSync(phone.at('.unstow'), phone.at('Trips'))],
])('with %s in place of its folder, the file stays in the bin', async (_, fault, replace) => {
  const { app, files } = await launchAndDelete(phone, 'Trips/Rome/a.jpg');
  phone.remove('Trips');
  replace();
  expect((await restoreAll(app)).failed).toEqual([{ path: files[0].path, fault }]);
  expect([await binnedPaths(app), fs.readdirSync(phone.card)]).toEqual([pathsOf(files), []]);
});

describe.each([
  ['internal', 'a launch'],
  ['card', 'the next restore'],
])('after a restore on %s storage was cut off, %s', (volume, next) => {
  test('clears the names that it had reserved, and no empty file of the owner’s', async () => {
    const folder = `${phone[volume]}/a`;
    const [free, taken] = [`${folder}/free.jpg`, `${folder}/taken.jpg`];
    let { app } = await launchAndDelete(phone, free, taken);
    phone.write(taken, { content: '' });
    const mark = `${dirname(phone.heldOnDisk(phone[volume])[0])}/.restoring`;
    for (const path of [mark, free, `${folder}/taken (restored).jpg`]) fs.writeFileSync(path, '');

    if (next === 'a launch') {
      app = await phone.launch();
      expect(phone.filesUnder(folder)).toEqual([taken]);
    }
    await restoreAll(app);
    expect(phone.filesUnder(folder).sort().map(phone.read)).toEqual([free, taken, '']);
  });
});

test('a name that Android no longer permits still goes to the bin, and returns plainly', async () => {
  const { storage } = phone.device;
  // Android's storage answers EPERM to a new path with such a character.
  for (const [method, target] of [
    ['moveToTrash', 'heldName'],
    ['restore', 'path'],
  ]) {
    const move = storage[method];
    storage[method] = async (address, [file]) =>
      /[:?]/.test(file[target]) ? ['forbidden'] : move(address, [file]);
  }
  const { app } = await launchAndDelete(phone, 'Live: 1999/What?.mp3');
  expect(pathsOf((await restoreAll(app)).done)).toEqual([phone.at('Live_ 1999/What_.mp3')]);
  expect(phone.read('Live_ 1999/What_.mp3')).toBe('Live: 1999/What?.mp3');
});

test('a held file that another app renamed comes back into view', async () => {
  const { app } = await launchAndDelete(phone, 'a.jpg');
  const location = locationOf((await app.bin.items())[0]);
  fs.renameSync(location, `${dirname(location)}/renamed.jpg`);

  expect((await restoreAll(app)).failed).toMatchObject([{ fault: 'missing' }]);
  await restoreAll(app);
  expect(phone.read('Recovered by Unstow/renamed.jpg')).toBe('a.jpg');
});
