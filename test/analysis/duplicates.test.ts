import { range } from 'es-toolkit';
import { linkSync, symlinkSync, utimesSync } from 'node:fs';
import { memoryPhone } from '../support/memoryPhone';
import { realPhone } from '../support/realPhone';
import { AGREEING } from '../support/withApp';
import { cardsIn, duplicatesIn, launchAndAnalyse, watchReads, WHATSAPP } from './support';

/** The first is the oldest. */
const writeCopies = (phone, ...paths) =>
  paths.map((path, at) => phone.write(path, { content: paths[0], daysOld: 20 - at }));

test('the oldest file is the original, and of two as old, the shorter path', async () => {
  const phone = realPhone();
  writeCopies(phone, 'Movies/a long name.mp4', 'b.mp4', 'Download/🐊.bin');
  for (const path of ['Music/aa.mp3', 'Music/z.mp3']) {
    utimesSync(phone.write(path, { content: 'song' }).path, 2e9, 2e9);
  }
  phone.write('Music/same size.mp3', { content: 'sang' });
  const app = await launchAndAnalyse(phone);
  expect(await duplicatesIn(phone, app)).toEqual([
    ['Movies/a long name.mp4', 'b.mp4', 'Download/🐊.bin'],
    ['Music/z.mp3', 'Music/aa.mp3'],
  ]);
  expect(await app.duplicates.tally()).toEqual({ groups: 2, count: 3, bytes: 2 * 22 + 4 });
});

test('empty files, hidden files and a second path to one file join no group', async () => {
  const phone = realPhone();
  const [{ path }] = writeCopies(phone, 'DCIM/a.mp4', 'DCIM/.trashed-a.mp4', '.bin/a.mp4');
  linkSync(path, phone.at('DCIM/hard link.mp4'));
  symlinkSync(phone.at('DCIM'), phone.at('Camera'));
  for (const name of ['empty', 'void']) phone.write(name, { content: '' });
  const app = await launchAndAnalyse(phone);
  expect(await duplicatesIn(phone, app)).toEqual([]);
  expect(await cardsIn(phone, app)).toEqual({});
});

test('two files of one size that vanish before hashing are counted, and form no group', async () => {
  const phone = realPhone();
  for (const name of ['gone/a', 'gone/b']) phone.write(name);
  const app = await phone.launchAndScan();
  phone.remove('gone');
  await app.analysis.run();
  expect(await duplicatesIn(phone, app)).toEqual([]);
  expect(await app.analysis.status('duplicates')).toEqual({ finished: true, skipped: 2 });
});

test.each(['Download/b.pdf', 'Books/b.pdf'])('the owner can keep %s', async (wanted) => {
  const phone = realPhone();
  writeCopies(phone, 'Download/b.pdf', 'Books/b.pdf');
  let app = await launchAndAnalyse(phone);
  const group = await app.duplicates.page(0, 2);
  await app.duplicates.keepInstead(group.find(({ path }) => path === phone.at(wanted)));
  phone.passDays(100);
  app = await launchAndAnalyse(phone);
  expect(await cardsIn(phone, app)).not.toHaveProperty([wanted]);

  await app.bin.deleteFiles(await app.duplicates.suggested(), AGREEING);
  expect(group.map(({ path }) => path).filter(phone.exists)).toEqual([phone.at(wanted)]);
  expect(await cardsIn(phone, app)).toEqual({});
});

test('kept copies, app data and copies more secure than their original are not preselected', async () => {
  const phone = memoryPhone();
  const { card } = phone;
  writeCopies(
    phone,
    'Pictures/a.jpg',
    'Download/a.jpg',
    'Kept/a.jpg',
    'DCIM/a.jpg',
    `${card}/a.jpg`,
    'Android/media/app/a.bin',
  );
  writeCopies(phone, `${WHATSAPP}/b.jpg`, 'Pictures/b.jpg', `${WHATSAPP}/Sent/b.jpg`);
  const app = await launchAndAnalyse(phone);
  await app.keeps.add({ path: phone.at('Kept'), reason: 'folder' });
  expect((await app.duplicates.suggested()).map(({ path }) => path)).toEqual(
    [`${WHATSAPP}/Sent/b.jpg`, 'Download/a.jpg'].map(phone.at),
  );
});

test('a copy stays if its original was rewritten with the same size and time', async () => {
  const phone = realPhone();
  const [original, copy] = writeCopies(phone, 'a.mp4', 'b.mp4');
  const app = await launchAndAnalyse(phone);
  phone.write('a.mp4', { content: 'other' });
  utimesSync(original.path, 0, original.modifiedAt / 1000);
  const { failed } = await app.bin.deleteFiles(await app.recommendations.safeRequests(), AGREEING);
  expect(failed).toEqual([{ path: copy.path, fault: 'notIdentical' }]);
});

test('deletes and restores update the groups without a rescan', async () => {
  const phone = realPhone();
  const [original] = writeCopies(phone, 'a.mp4', 'b.mp4', 'c.mp4');
  const app = await launchAndAnalyse(phone);
  await app.bin.deleteFiles([original], AGREEING);
  expect(await duplicatesIn(phone, app)).toEqual([['b.mp4', 'c.mp4']]);
  expect(await cardsIn(phone, app)).toEqual({ 'c.mp4': 'duplicates/safe' });

  phone.write('a.mp4', { content: 'took its name' });
  const caughtUp = new Promise((resolve) =>
    app.events.on('changed', (topic) => topic === 'analysis' && resolve()),
  );
  await app.bin.restore(await app.bin.items());
  await caughtUp;
  expect(await duplicatesIn(phone, app)).toEqual([['a (restored).mp4', 'b.mp4', 'c.mp4']]);
});

test('a rescan reads only files that are new or changed', async () => {
  const phone = realPhone();
  writeCopies(phone, 'a.jpg', 'b.jpg');
  await launchAndAnalyse(phone);
  const read = watchReads(phone);
  await launchAndAnalyse(phone);
  expect(read).toEqual([]);

  const changed = phone.write('b.jpg', { content: 'b.jpg', daysOld: 3 });
  const added = phone.write('c.jpg', { content: 'a.jpg' });
  const app = await launchAndAnalyse(phone);
  expect(new Set(read)).toEqual(new Set([changed.path, added.path]));
  expect(await duplicatesIn(phone, app)).toEqual([['a.jpg', 'c.jpg']]);
});

test('a cancelled analysis claims nothing, and resumes from what it had read', async () => {
  const phone = memoryPhone();
  const files = range(20_000).map((at) =>
    phone.write(`Music/${at}.mp3`, { content: `${at >> 1}`, size: 9 }),
  );
  const app = await phone.launchAndScan();
  const cancelMidway = (progress) => progress?.done > 0 && app.analysis.cancel();
  app.events.on('analysis', cancelMidway);
  await app.analysis.run();
  app.events.off('analysis', cancelMidway);
  expect(await app.duplicates.copiesOf(files[0])).toBeNull();
  expect(await app.recommendations.safeBytes(phone.internal)).toBeNull();
  expect(await app.recommendations.safeRequests()).toEqual([]);

  const sampled = watchReads(phone, ['sampleFiles']);
  await app.analysis.run();
  expect(sampled.length).toBeLessThan(files.length);
  expect(await app.duplicates.copiesOf(files[0])).toMatchObject([files[1]]);
  expect(await app.duplicates.suggested()).toHaveLength(10_000);
  expect(await app.recommendations.safeRequests()).toHaveLength(10_000);
});

test('an engine that fails is reported, and the next run finishes', async () => {
  const phone = memoryPhone();
  writeCopies(phone, 'a.mp4', 'b.mp4');
  const app = await phone.launchAndScan();
  jest.spyOn(phone.device.storage, 'hashFiles').mockRejectedValueOnce(new Error('EIO'));
  await app.analysis.run();
  expect(phone.problems).toEqual([expect.stringMatching(/could not finish/)]);
  await app.analysis.run();
  expect(await app.duplicates.reclaimableBytes()).toBe(5);
});
