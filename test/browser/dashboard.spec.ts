import { range, sum } from 'es-toolkit';
import { GB, MB } from '../../domain/units';
import { CARD, expect, INTERNAL, test } from './support';
import { ownerOf } from './support/owner';

const FILES = {
  'DCIM/Camera/a.jpg': { size: 700 * MB },
  'Pictures/B.PNG': { size: 300 * MB },
  'Movies/film.mp4': { size: 3 * GB },
  'Music/song.flac': { size: 400 * MB },
  'Documents/book.pdf': { size: 200 * MB },
  'Download/clip.mp4': { size: 900 * MB },
  'Android/media/com.example/blob': { size: 350 * MB },
  'Backups/old.zip': { size: 150 * MB },
};

test('acceptance 1: after a first scan the categories add up to the used bytes, with a score and a label', async ({
  page,
  openPhone,
}) => {
  const { tap, text, control } = ownerOf(page);
  await openPhone({
    files: FILES,
    internal: { totalBytes: 16 * GB, unreadableBytes: 4 * GB },
    conditions: { unreadableFolders: [`${INTERNAL}/Shut`] },
  });
  await tap('Get started');
  await tap('Grant');
  await expect(text('Usage access')).toBeVisible();
  await tap('Skip');
  await expect(text('Run your first scan')).toBeVisible();

  await tap('Scan');

  const known = [
    'Photos, 1 GB',
    'Videos, 3 GB',
    'Audio, 400 MB',
    'Documents, 200 MB',
    'Downloads, 900 MB',
    'App data, 350 MB',
    'Other, 150 MB',
    'System and unreadable, 4 GB',
  ];
  for (const share of known) await expect(control('button', share)).toBeVisible();
  await expect(text('10 GB used of 16 GB')).toBeVisible();
  const spoken = await control('img', /^Used space/).getAttribute('aria-label');
  const shownBytes = sum(
    [...spoken.matchAll(/([\d.]+) (MB|GB)/g)].map(([, size, unit]) => size * { MB, GB }[unit]),
  );
  expect(shownBytes / (10 * GB)).toBeCloseTo(1, 2);
  await expect(control('img', 'Storage health 70 of 100, Fair')).toBeVisible();
  await expect(text('8 files scanned · 1 unreadable folder or file skipped')).toBeVisible();

  await tap('System and unreadable, 4 GB');
  await expect(text(/^4 GB is in use where no scan may look/)).toBeVisible();
});

test('without storage access the Dashboard is blocked until it is granted', async ({
  page,
  openPhone,
}) => {
  const { tap, text, control } = ownerOf(page);
  const phone = await openPhone({ files: FILES, conditions: { grantsOnRequest: false } });
  await tap('Get started');
  await tap('Grant');
  await expect(text(/^Android has not granted it/)).toBeVisible();
  await tap('Skip');
  await tap('Skip');
  await expect(text('Storage access needed')).toBeVisible();
  await expect(control('button', 'Scan')).toBeHidden();

  await phone.set({ grantsOnRequest: true });
  await tap('Allow only photos, videos and audio');
  await expect(text(/^Documents and downloads are hidden/)).toBeVisible();
  await tap('Allow all files');
  await expect(text(/^Documents and downloads are hidden/)).toBeHidden();
});

test('a scan shows its count and folder, lists large files as it goes, and can be cancelled', async ({
  page,
  openPhone,
}) => {
  const { tap, text, row } = ownerOf(page);
  const many = Object.fromEntries(range(9000).map((number) => [`Pictures/Many/${number}.jpg`, {}]));
  await openPhone({
    start: 'onboarded',
    files: { ...FILES, ...many },
    conditions: { listingDelayMs: 3000 },
  });
  await tap('Scan');
  await expect(text(/^Scanning… \d,\d+ files$/)).toBeVisible();
  await expect(text('Internal storage/Pictures/Many')).toBeVisible();

  await tap(/^Large files/);
  await expect(row('film.mp4')).toBeVisible();
  await expect(text('Still scanning. More may appear.')).toBeVisible();

  await tap('Back');
  await tap('Cancel');
  await expect(text('Run your first scan')).toBeVisible();
});

test('a category opens as a list that matches its figure, volume by volume', async ({
  page,
  openPhone,
}) => {
  const { tap, choose, text, row } = ownerOf(page);
  await openPhone({ start: 'scanned', files: { ...FILES, [`${CARD}/c.jpg`]: { size: 5 * MB } } });
  await tap('Photos, 1 GB');
  await expect(text('2 files · 1 GB')).toBeVisible();
  const topOf = async (name) => (await row(name).boundingBox()).y;
  expect(await topOf('a.jpg')).toBeLessThan(await topOf('B.PNG'));
  await tap(/^Sort/);
  await choose('Smallest first');
  await expect.poll(async () => (await topOf('a.jpg')) - (await topOf('B.PNG'))).toBeGreaterThan(0);

  await tap('Back');
  await choose('SD card');
  await tap('Photos, 5 MB');
  await expect(row('c.jpg')).toBeVisible();
});

test('the theme and the threshold hold across screens and a relaunch', async ({
  page,
  openPhone,
}) => {
  const { tap, choose, text } = ownerOf(page);
  const phone = await openPhone({
    start: 'scanned',
    files: FILES,
    preferences: { largeThresholdMB: 500 },
  });
  await tap('Settings', 'tab');
  await choose('Dark');
  await tap('Larger');
  await tap('Dashboard', 'tab');
  await expect(text('2 files from 750 MB')).toBeVisible();

  await phone.relaunch();
  await expect(text('2 files from 750 MB')).toBeVisible();
  await expect(text('Unstow')).toHaveCSS('color', 'rgb(245, 245, 245)');
});
