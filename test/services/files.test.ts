import { range, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { tallyOf } from '../../domain/file';
import { FILE_SORTS } from '../../domain/fileFilter';
import { GB, MB } from '../../domain/units';
import { memoryPhone } from '../support/memoryPhone';

const CHAT = 'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Video';
const LARGE = { minBytes: 50 * MB, kept: 'hide' };

let phone, app;
const names = async (filter, sort = 'largest') =>
  (await app.files.page({ ...LARGE, ...filter }, sort, 0, 100)).map(({ name }) => name);

beforeEach(async () => {
  phone = memoryPhone();
  phone.write(`${phone.card}/Films/Cafe\u0301  Münster.mkv`, { size: 4600 * MB, daysOld: 30 });
  phone.write('Download/thesis.pdf', { size: 3 * GB, daysOld: 500 });
  phone.write('DCIM/Camera/VID_1.mp4', { size: 2 * GB, daysOld: 400 });
  phone.write(`${CHAT}/VID-1.mp4`, { size: GB, daysOld: 364 });
  phone.write('DCIM/Camera2/100% ΟΔΌΣ.mp4', { size: 60 * MB, daysOld: 20_000 });
  phone.write('Музыка/Ёлка.wav', { size: 50 * MB, daysOld: 2 });
  phone.write('Movies/just under.mp4', { size: 50 * MB - 1 });
  for (const number of range(300)) phone.write(`${CHAT}/Sent/${number}.mp4`, { size: 8 * MB });
  app = await phone.launchAndScan();
});

test('large files are those at or above the threshold, on every volume, largest first', async () => {
  expect((await app.files.all(LARGE)).map(({ sizeBytes }) => sizeBytes / MB)).toEqual([
    4600, 3000, 2000, 1000, 60, 50,
  ]);
});

test.each([
  [{ category: 'audio' }, ['Ёлка.wav']],
  [{ olderThanDays: 365 }, ['thesis.pdf', 'VID_1.mp4']],
  [{ source: 'whatsapp' }, ['VID-1.mp4']],
  [{ source: 'downloads' }, ['thesis.pdf']],
  [{ volume: '/storage/1A2B-3C4D' }, ['Cafe\u0301  Münster.mkv']],
  [{ search: ' CAFÉ munster ' }, ['Cafe\u0301  Münster.mkv']],
  [{ search: 'οδος' }, ['100% ΟΔΌΣ.mp4']],
  [{ search: 'музыка елка' }, ['Ёлка.wav']],
  [{ search: 'camera vid' }, ['VID_1.mp4']],
  [{ search: '%' }, ['100% ΟΔΌΣ.mp4']],
  [{ search: 'vid_' }, ['VID_1.mp4']],
  [{ search: '\\' }, []],
  [{ search: 'emulated' }, []],
])('the filter %j', async (filter, expected) => {
  expect(await names(filter)).toEqual(expected);
});

test('sorts by date and by name', async () => {
  expect(await names({ minBytes: GB }, 'oldest')).toEqual([
    'thesis.pdf',
    'VID_1.mp4',
    'VID-1.mp4',
    'Cafe\u0301  Münster.mkv',
  ]);
  expect(await names({ minBytes: GB }, 'name')).toEqual([
    'Cafe\u0301  Münster.mkv',
    'thesis.pdf',
    'VID-1.mp4',
    'VID_1.mp4',
  ]);
});

test('small files that add up show in the folder view, under their own folder only', async () => {
  expect(await app.files.folders({ ...LARGE, source: 'whatsapp' }, 'largest')).toMatchObject([
    { path: phone.at(`${CHAT}/Sent`), count: 300, bytes: 2400 * MB },
    { path: phone.at(CHAT), count: 1, bytes: GB },
  ]);
  expect(await app.files.folders({ ...LARGE, search: 'under' }, 'largest')).toEqual([]);
});

test('a Keep hides a file or a whole folder until it is taken back, and outlives a rescan', async () => {
  const folder = { path: phone.at('DCIM/Camera'), reason: 'folder' };
  await app.keeps.add(folder);
  await app.keeps.add({ path: phone.at('Android'), reason: 'folder' });
  await app.keeps.add({ path: phone.at('Download/thesis.pdf'), reason: 'file' });
  app = await phone.launchAndScan();

  expect(await names({})).toEqual(['Cafe\u0301  Münster.mkv', '100% ΟΔΌΣ.mp4', 'Ёлка.wav']);
  expect(await app.files.tally({ ...LARGE, kept: 'only' })).toMatchObject({
    count: 3,
    bytes: 6 * GB,
  });
  await app.keeps.remove(folder);
  expect(await names({})).toContain('VID_1.mp4');
});

test('a space goal never picks a Caution file, a kept one or one on the SD card', async () => {
  const selectNames = async (bytes) =>
    (await app.spaceGoal.selectFiles(bytes, LARGE)).map(({ name }) => name);
  expect(await selectNames(2.5 * GB)).toEqual(['VID_1.mp4', 'VID-1.mp4']);
  await app.keeps.add({ path: phone.at('DCIM'), reason: 'folder' });
  expect(await selectNames(2.5 * GB)).toEqual(['VID-1.mp4', 'Ёлка.wav']);
});

test('a space goal selects a copy but never its original', async () => {
  phone.write('DCIM/original.mp4', { content: 'same', size: 5 * GB, daysOld: 9 });
  phone.write('Download/copy.mp4', { content: 'same', size: 5 * GB });
  await app.checkup.run();
  expect(await app.spaceGoal.selectFiles(7 * GB, LARGE)).toMatchObject([
    { name: 'copy.mp4' },
    { name: 'VID_1.mp4' },
  ]);
});

test('under any filter and order, the pages hold each file once and match every total', async () => {
  await app.keeps.add({ path: phone.at(`${CHAT}/Sent/7.mp4`), reason: 'file' });
  const filters = fc.record(
    {
      minBytes: fc.constantFrom(MB, 10 * MB, GB),
      category: fc.constantFrom('video', 'download'),
      olderThanDays: fc.constantFrom(0, 90),
      source: fc.constantFrom('camera', 'whatsapp'),
      search: fc.constantFrom('1', 'MP4', 'é'),
      kept: fc.constantFrom('hide', 'only'),
    },
    { requiredKeys: [] },
  );
  await fc.assert(
    fc.asyncProperty(filters, fc.constantFrom(...FILE_SORTS), async (filter, sort) => {
      const listed = (
        await Promise.all(
          range(0, 350, 70).map((offset) => app.files.page(filter, sort, offset, 70)),
        )
      ).flat();
      const { count, bytes } = tallyOf(listed);
      expect(new Set(listed.map(({ path }) => path)).size).toBe(count);
      expect(await app.files.tally(filter)).toMatchObject({ count, bytes });
      expect(sumBy(Object.values(await app.files.categories(filter)), (tally) => tally.bytes)).toBe(
        bytes,
      );
    }),
    {
      seed: 1,
      numRuns: 60,
      examples: [
        [{}, 'largest'],
        [{ kept: 'hide' }, 'newest'],
      ],
    },
  );
});
