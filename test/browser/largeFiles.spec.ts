import { range } from 'es-toolkit';
import { GB, MB } from '../../domain/units';
import { CARD, expect, INTERNAL, test } from './support';
import { ownerOf } from './support/owner';

const CHAT = 'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Video';

const numbered = (count, describe) => Object.fromEntries(range(count).map(describe));

async function openLargeFiles({ page, openPhone }, description) {
  const phone = await openPhone({ start: 'scanned', ...description });
  await ownerOf(page).tap(/^Large files/);
  return { ...ownerOf(page), phone };
}

test('free 5 GB on a 99 % full phone, and see free space rise', async ({ page, openPhone }) => {
  const { phone, tap, type, text, answer } = await openLargeFiles(
    { page, openPhone },
    {
      internal: { totalBytes: 100 * GB, freeBytes: GB },
      files: {
        'Documents/thesis.pdf': { size: 6 * GB },
        [`${CARD}/film.mp4`]: { size: 7 * GB },
        'Movies/a.mp4': { size: 3 * GB },
        'Movies/b.mp4': { size: 2.5 * GB },
        'Movies/c.mp4': { size: GB },
      },
    },
  );
  await tap('I need space');
  await type('Space needed, in GB', 'lots');
  await answer('Select files');
  await expect(page.getByRole('alert')).toContainText(/number/);
  await type('Space needed, in GB', '7,5');
  await answer('Select files');
  await expect(text('These fall 1 GB short of 7.5 GB.')).toBeVisible();

  await tap('I need space');
  await type('Space needed, in GB', '5');
  await answer('Select files');
  await tap('Delete 2 files · 5.5 GB');
  await expect(text('5.5 GB moved to the bin, where it still takes space')).toBeVisible();
  await tap('Free now');
  expect((await phone.diskStats()).freeBytes).toBeLessThanOrEqual(GB);
  await answer('Delete forever');
  await tap('Back');

  await expect(text('6.5 GB free')).toBeVisible();
  expect(await phone.filesUnder('Movies')).toEqual([`${INTERNAL}/Movies/c.mp4`]);
  expect(await phone.exists('Documents/thesis.pdf')).toBe(true);
});

test('clear chat videos older than a year, while keeping one', async ({ page, openPhone }) => {
  const { phone, tap, choose, text, row, answer } = await openLargeFiles(
    { page, openPhone },
    {
      files: {
        ...numbered(1000, (number) => [
          `${CHAT}/old-${number}.mp4`,
          { size: 8 * MB + number, daysOld: 400 },
        ]),
        [`${CHAT}/first steps.mp4`]: { size: 9 * MB, daysOld: 500 },
        [`${CHAT}/recent.mp4`]: { size: 9.5 * MB, daysOld: 300 },
        'DCIM/Camera/old.mp4': { size: GB, daysOld: 900 },
      },
    },
  );
  await tap('Filters');
  await choose('1 year');
  await choose('WhatsApp');
  await answer('Done');
  await choose('Folders');
  await row('WhatsApp Video').click();
  await row('first steps.mp4').click();
  await answer('Keep');
  await expect(text('1 kept file hidden · 9 MB')).toBeVisible();

  await tap('Select all');
  await tap('Delete 1,000 files · 8 GB');

  await expect(text('1,000 items deleted')).toBeVisible();
  expect(await phone.filesUnder(CHAT)).toEqual(
    ['first steps.mp4', 'recent.mp4'].map((name) => `${INTERNAL}/${CHAT}/${name}`),
  );
  expect(await phone.exists('DCIM/Camera/old.mp4')).toBe(true);
});

test('find a 4.6 GB file on the SD card by part of its name', async ({ page, openPhone }) => {
  const path = `${CARD}/Films/Fête à Noël.MKV`;
  const { phone, tap, type, text, row, answer } = await openLargeFiles(
    { page, openPhone },
    {
      internal: { totalBytes: 512 * GB },
      files: {
        ...numbered(70, (number) => [`Movies/${number}.mp4`, { size: 5 * GB + number }]),
        [path]: {
          size: 4.6 * GB,
          daysOld: 152,
          durationMs: 1_082_000,
          picture: { scene: 1, width: 1920, height: 1080 },
        },
      },
    },
  );
  await tap('Search');
  await type('Search names and folders', 'noel');
  await expect(text('1 file · 4.6 GB')).toBeVisible();

  await row('Fête à Noël.MKV').click();
  for (const fact of [
    'SD card/Films',
    'Video · 1920 × 1080 · 18:02',
    'Review',
    '152 days ago',
    'No other copy',
  ]) {
    await expect(page.getByRole('dialog')).toContainText(fact);
  }
  await answer('Open');
  await expect.poll(async () => (await phone.conditions()).opened).toEqual([path]);
});

const MIXED = {
  'Documents/deed.pdf': { size: 900 * MB },
  'Movies/a.mp4': { size: 800 * MB },
  'Movies/b.mp4': { size: 700 * MB },
  'Music/c.wav': { size: 60 * MB },
};

test('a file that a filter or the threshold hides is never deleted', async ({
  page,
  openPhone,
}) => {
  const { phone, tap, choose, control, text } = await openLargeFiles(
    { page, openPhone },
    { files: MIXED },
  );
  await tap('Select all');
  await expect(control('button', 'Delete 4 files · 2.46 GB')).toBeVisible();
  await tap('Larger');
  await expect(control('button', 'Delete 3 files · 2.4 GB')).toBeVisible();
  await choose('Videos · 1.5 GB');
  await tap('Delete 2 files · 1.5 GB');
  await expect(text('2 items deleted')).toBeVisible();
  expect([await phone.exists('Documents/deed.pdf'), await phone.exists('Music/c.wav')]).toEqual([
    true,
    true,
  ]);
});

test('a range is selected by holding a row, and its Caution files are named first', async ({
  page,
  openPhone,
}) => {
  const { phone, tap, tick, row, answer, text } = await openLargeFiles(
    { page, openPhone },
    { files: MIXED },
  );
  await expect(row('deed.pdf')).toContainText('Caution');
  await tick('deed.pdf');
  await row('b.mp4').hover();
  await page.mouse.down();
  await expect(text('Delete 3 files · 2.4 GB')).toBeVisible();
  await page.mouse.up();
  await tap('Delete 3 files · 2.4 GB');
  await expect(page.getByRole('dialog')).toContainText(/1 file is marked Caution.*deed\.pdf/);
  await answer('Cancel');
  expect(await phone.heldOnDisk()).toEqual([]);

  await tap('Delete 3 files · 2.4 GB');
  await answer('Delete anyway');
  await expect.poll(() => phone.heldOnDisk()).toHaveLength(3);
});

test('a kept folder leaves the list until Settings takes it back', async ({ page, openPhone }) => {
  const { tap, row, answer, text } = await openLargeFiles({ page, openPhone }, { files: MIXED });
  await row('a.mp4').click();
  await answer('Keep folder');
  await expect(text('2 kept files hidden · 1.5 GB')).toBeVisible();
  await expect(row('b.mp4')).toBeHidden();

  await tap('Back');
  await tap('Settings', 'tab');
  await tap(/^Kept files/);
  await tap('Stop keeping Movies');
  await tap('See large files');
  await expect(text('4 files · 2.46 GB')).toBeVisible();
});

test('among 10,000 pictures only the rows in view load, and the place holds after a delete', async ({
  page,
  openPhone,
}) => {
  const { tap, tick, row, text } = ownerOf(page);
  const files = numbered(10_000, (number) => [
    `DCIM/${number}.jpg`,
    { size: 200_000 - number, picture: { scene: number % 50, width: 4, height: 3 } },
  ]);
  await openPhone({ start: 'scanned', files });
  await tap(/^Photos, /);
  await row('0.jpg').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(row('130.jpg')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  expect(await page.locator('img').count()).toBeLessThan(40);

  await tick('130.jpg');
  const { y } = await row('130.jpg').boundingBox();
  await tap(/^Delete 1 file/);
  await expect(text(/^9,999 files/)).toBeVisible();
  expect((await row('131.jpg').boundingBox()).y).toBeCloseTo(y, 0);

  await tap('Back');
  await expect(page.locator('img')).toHaveCount(0);
});

test('a file modified since the scan is deselected after its delete is refused', async ({
  page,
  openPhone,
}) => {
  const { tap, tick, answer, control } = ownerOf(page);
  const phone = await openPhone({ start: 'scanned', files: { 'Movies/a.mp4': { size: GB } } });
  await tap(/^Large files/);
  await tick('a.mp4');
  await phone.write('Movies/a.mp4', { size: 2 * GB });

  await tap(/^Delete 1 file/);
  await answer('OK');

  await expect(control('checkbox', 'Select a.mp4')).not.toBeChecked();
});
